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
import { listAdoptableUploads, omitRepeatedUploads } from './sharedFiles.js';

const CHUNK_BYTES = 4 * 1024 ** 2;
// After this much, the run pulls and pushes again, so a large video delays only its own memory.
// It also bounds the bytes that are in memory at once.
const CHUNKS_PER_ROUND = 4;

// `run.uploads` maps an upload's `id` to the server's last `{ receivedBytes, isComplete }` with the
// verified `checksum`, or to `{ isMissing }` if the device cannot supply the file.

/** Returns an upload for each original and thumbnail of `row`. */
export function listFiles(row, partitionId) {
  return (row.media ?? [])
    .flatMap((item) => [getOriginalFile(item), getThumbnailFile(item)])
    .filter(({ remoteKey }) => remoteKey)
    .map((file) => ({
      ...file,
      id: `${partitionId}/${row.id}/${file.remoteKey}`,
      recordId: row.id,
      partitionId,
    }));
}

/** Returns the files that a queued record's base does not reference, addressed to its target scope. */
export function listUploads(localRecord) {
  const { row, base, entry } = localRecord;
  if (!row || hasPreliminaryChange(localRecord)) return [];
  const baseKeys = listRemoteKeys(base?.data);
  return listFiles(row, getPartitionId(entry))
    .filter(({ remoteKey }) => !baseKeys.includes(remoteKey))
    .map((file) => ({ ...file, entry }));
}

export function needsUpload(run, localRecord) {
  return listUploads(localRecord).some((upload) => !isFinished(run, upload));
}

/**
 * Returns `localRecords` with their `missingKeys`, and forgets their uploads. Once a record has
 * referenced a file, the server can delete it, so it is never assumed again.
 */
export function takeMissingKeys(run, localRecords) {
  return localRecords.map((localRecord) => {
    const uploads = listUploads(localRecord);
    const missingUploads = uploads.filter(({ id }) => run.uploads.get(id).isMissing);
    for (const { id } of uploads) run.uploads.delete(id);
    return { ...localRecord, missingKeys: missingUploads.map(({ remoteKey }) => remoteKey) };
  });
}

/** Uploads in order until the round's bytes are used. Returns false if there was no file to try. */
export async function uploadFiles(context, run, uploads) {
  const round = { remainingBytes: CHUNKS_PER_ROUND * CHUNK_BYTES };
  const pendingUploads = omitRepeatedUploads(uploads).filter((upload) =>
    canSendChunk(run, round, upload),
  );
  for (const upload of await listAdoptableUploads(context, pendingUploads)) {
    markMissing(run, upload);
  }
  await pLimit(CONCURRENT_TRANSFER_COUNT).map(pendingUploads, async (upload) => {
    try {
      if (canSendChunk(run, round, upload)) await uploadFile(context, run, round, upload);
    } catch (error) {
      if (!run.signal.aborted) run.uploadErrors.set(upload.recordId, error);
    }
  });
  throwIfAborted(run.signal);
  return pendingUploads.length > 0;
}

function isFinished(run, upload) {
  const progress = run.uploads.get(upload.id);
  return progress?.isComplete || progress?.isMissing;
}

function canSendChunk(run, round, upload) {
  const { uploadErrors } = run;
  const hasFailed = uploadErrors.has(upload.recordId) || hasTooManyFailures(uploadErrors);
  return round.remainingBytes > 0 && !hasFailed && !isFinished(run, upload);
}

async function uploadFile(context, run, round, upload) {
  const { files } = context;
  const checksum =
    run.uploads.get(upload.id)?.checksum ?? (await verifyStoredFile(context, upload));
  const uri = checksum && files.getDocumentUri(upload.path);
  const totalBytes = uri && (await files.getFileSize(uri));
  if (!totalBytes) return markMissing(run, upload);

  try {
    await sendChunks(context, run, round, { ...upload, uri, totalBytes, checksum });
  } catch (error) {
    if (error.code === 'file_conflict') return markMissing(run, upload);
    // The file was intact when it was read, so the transfer failed, and the next run repeats it.
    if (error.code === 'checksum_mismatch') throw createConnectionError(context, error);
    if (!isRejection(error) || !upload.entry) throw error;
    await runInTransaction(context, (transactionContext) =>
      applyRejection(transactionContext, upload.entry, error.code),
    );
  }
}

/** The record is pushed with its reference, so that a device that has the file can supply it. */
function markMissing(run, upload) {
  run.uploads.set(upload.id, { isMissing: true });
}

async function sendChunks(context, run, round, upload) {
  while (canSendChunk(run, round, upload)) {
    const offset = run.uploads.get(upload.id)?.receivedBytes ?? 0;
    const byteCount = Math.min(CHUNK_BYTES, upload.totalBytes - offset);
    round.remainingBytes -= byteCount;
    const bytes = await context.files.readBytes(upload.uri, offset, byteCount);
    const progress = await sendChunk(context, run, upload, { bytes, offset });
    run.uploads.set(upload.id, { ...progress, checksum: upload.checksum });
    run.onBytesSent(progress.receivedBytes - offset);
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
