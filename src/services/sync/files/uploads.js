import { listRemoteKeys } from '@minnebo/domain/media/media.js';
import pLimit from 'p-limit';
import { throwIfAborted } from '../../../utils/cancellation.js';
import {
  CONCURRENT_TRANSFER_COUNT,
  createConnectionError,
  sendApiRequest,
  TRANSFER_TIMEOUT_MS,
} from '../../common/api.js';
import { runInTransaction } from '../../common/journal.js';
import { getOriginalFile, getThumbnailFile, verifyStoredFile } from '../../media/verification.js';
import { hasTooManyFailures, isRejection } from '../failures.js';
import { getPartitionId, getPartitionParameters } from '../partitions.js';
import { hasPreliminaryChange } from '../push/changes.js';
import { applyRejection } from '../push/results.js';
import { listReusableUploads, omitRepeatedUploads } from './sharedFiles.js';

const CHUNK_BYTES = 4 * 1024 ** 2;
// After this many chunks, the sync run pulls and pushes again, so a large video delays only its own
// memory. It also bounds the bytes that are in RAM at once.
const CHUNKS_PER_ROUND = 4;

// `syncRun.uploads` maps an upload's `id` to the server's last `{ receivedBytes, isComplete }` with
// the verified `checksum`, or to `{ isMissing }` if the device does not send the file.

/** Returns an upload for each original and thumbnail of `localRow`. */
export function listRecordFiles(localRow, partitionId) {
  return (localRow.media ?? [])
    .flatMap((item) => [getOriginalFile(item), getThumbnailFile(item)])
    .filter(({ remoteKey }) => remoteKey)
    .map((file) => ({
      ...file,
      id: `${partitionId}/${localRow.id}/${file.remoteKey}`,
      recordId: localRow.id,
      partitionId,
    }));
}

/** Returns the uploads of the files that `localRow` references and `baseVersion` does not. */
export function listUploads(localRecord) {
  const { localRow, baseVersion, outboxEntry } = localRecord;
  if (!localRow || hasPreliminaryChange(localRecord)) return [];
  const baseKeys = listRemoteKeys(baseVersion?.data);
  return listRecordFiles(localRow, getPartitionId(outboxEntry))
    .filter(({ remoteKey }) => !baseKeys.includes(remoteKey))
    .map((file) => ({ ...file, outboxEntry }));
}

export function needsUpload(syncRun, localRecord) {
  return listUploads(localRecord).some((upload) => !isFinished(syncRun, upload));
}

/**
 * Returns `localRecords` with their `missingKeys`, and removes their files from `syncRun.uploads`.
 * The server deletes a file with its last reference, so a later push must upload it again.
 */
export function takeMissingKeys(syncRun, localRecords) {
  return localRecords.map((localRecord) => {
    const uploads = listUploads(localRecord);
    const missingUploads = uploads.filter(({ id }) => syncRun.uploads.get(id).isMissing);
    for (const { id } of uploads) syncRun.uploads.delete(id);
    return { ...localRecord, missingKeys: missingUploads.map(({ remoteKey }) => remoteKey) };
  });
}

/** Uploads in order until the round's bytes are used. Returns false if there was no file to try. */
export async function uploadFiles(context, syncRun, uploads) {
  const round = { remainingBytes: CHUNKS_PER_ROUND * CHUNK_BYTES };
  const pendingUploads = omitRepeatedUploads(uploads).filter((upload) =>
    canSendChunk(syncRun, round, upload),
  );
  for (const upload of await listReusableUploads(context, pendingUploads)) {
    markMissing(syncRun, upload);
  }
  await pLimit(CONCURRENT_TRANSFER_COUNT).map(pendingUploads, async (upload) => {
    try {
      if (canSendChunk(syncRun, round, upload)) await uploadFile(context, syncRun, round, upload);
    } catch (error) {
      if (!syncRun.signal.aborted) syncRun.uploadErrors.set(upload.recordId, error);
    }
  });
  throwIfAborted(syncRun.signal);
  return pendingUploads.length > 0;
}

function isFinished(syncRun, upload) {
  const progress = syncRun.uploads.get(upload.id);
  return progress?.isComplete || progress?.isMissing;
}

function canSendChunk(syncRun, round, upload) {
  const { uploadErrors } = syncRun;
  const hasFailed = uploadErrors.has(upload.recordId) || hasTooManyFailures(uploadErrors);
  return round.remainingBytes > 0 && !hasFailed && !isFinished(syncRun, upload);
}

async function uploadFile(context, syncRun, round, upload) {
  const { files } = context;
  const checksum =
    syncRun.uploads.get(upload.id)?.checksum ?? (await verifyStoredFile(context, upload));
  const uri = checksum && files.getDocumentUri(upload.path);
  const totalBytes = uri && (await files.getFileSize(uri));
  if (!totalBytes) return markMissing(syncRun, upload);

  try {
    await sendChunks(context, syncRun, round, { ...upload, uri, totalBytes, checksum });
  } catch (error) {
    if (error.code === 'file_conflict') return markMissing(syncRun, upload);
    // The file was intact when it was read, so the transfer failed, and the next run repeats it.
    if (error.code === 'checksum_mismatch') throw createConnectionError(context, error);
    if (!isRejection(error) || !upload.outboxEntry) throw error;
    await runInTransaction(context, (transactionContext) =>
      applyRejection(transactionContext, upload.outboxEntry, error.code),
    );
  }
}

/** The record is then pushed with the file in `missingKeys`, for another device to upload. */
function markMissing(syncRun, upload) {
  syncRun.uploads.set(upload.id, { isMissing: true });
}

async function sendChunks(context, syncRun, round, upload) {
  while (canSendChunk(syncRun, round, upload)) {
    const offset = syncRun.uploads.get(upload.id)?.receivedBytes ?? 0;
    const byteCount = Math.min(CHUNK_BYTES, upload.totalBytes - offset);
    round.remainingBytes -= byteCount;
    const bytes = await context.files.readBytes(upload.uri, offset, byteCount);
    const progress = await sendChunk(context, syncRun, upload, { bytes, offset });
    syncRun.uploads.set(upload.id, { ...progress, checksum: upload.checksum });
    syncRun.onBytesSent(progress.receivedBytes - offset);
  }
}

async function sendChunk(context, { signal }, upload, { bytes, offset }) {
  try {
    return await sendApiRequest(context, {
      method: 'PUT',
      path: `/media/${upload.remoteKey}`,
      query: { ...getPartitionParameters(upload.partitionId), checksum: upload.checksum },
      headers: {
        'Content-Type': upload.contentType,
        'Content-Range': `bytes ${offset}-${offset + bytes.length - 1}/${upload.totalBytes}`,
      },
      bytes,
      timeoutMs: CHUNKS_PER_ROUND * TRANSFER_TIMEOUT_MS,
      signal,
    });
  } catch (error) {
    if (error.code !== 'offset_mismatch') throw error;
    return { receivedBytes: error.details.receivedBytes, isComplete: false };
  }
}
