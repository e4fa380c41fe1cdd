import { JPEG_CONTENT_TYPE, listRemoteKeys } from '@minnebo/domain/media.js';
import { getRecordScope } from '@minnebo/domain/scopes.js';
import pLimit from 'p-limit';
import { saveRecords } from '../../database/records.js';
import { CONCURRENT_TRANSFER_COUNT, sendApiRequest, TRANSFER_TIMEOUT_MS } from '../api.js';
import { runInTransaction } from '../journal.js';
import { cleanMediaFile } from '../media/videoCleaning.js';
import { isChildCreation } from './changes.js';
import { isRejection } from './failures.js';
import { loadLocalRecords } from './localRecords.js';
import { getPartitionId, getPartitionParameters } from './partitions.js';
import { applyRejection } from './results.js';

const CHUNK_BYTES = 4 * 1024 ** 2;
// After this much, the run pulls and pushes again, so a large video delays only its own memory.
// It also bounds the bytes that are in memory at once.
const CHUNKS_PER_ROUND = 4;
// So many failed records have a common cause, such as a full server, so the run uploads no more.
const MAX_FAILED_RECORD_COUNT = 5;

// `run.uploads` maps an upload's `id` to the server's last `{ receivedBytes, isComplete }`.
// `run.uploadErrors` maps a record's ID to the error that ended its uploads for this run.

export function needsUpload(run, localRecord) {
  return listUploads(localRecord).some((upload) => !isComplete(run, upload));
}

/** Once a record has referenced a file, the server can delete it, so it is never assumed again. */
export function clearUploadProgress(run, localRecords) {
  for (const upload of localRecords.flatMap(listUploads)) run.uploads.delete(upload.id);
}

/**
 * Uploads the files of `localRecords`, in order, until the round's bytes are used. Returns false if
 * there was no file to try.
 */
export async function uploadFiles(context, run, localRecords) {
  const round = { remainingBytes: CHUNKS_PER_ROUND * CHUNK_BYTES };
  const uploads = localRecords
    .flatMap(listUploads)
    .filter((upload) => canSendChunk(run, round, upload));
  await pLimit(CONCURRENT_TRANSFER_COUNT).map(uploads, async (upload) => {
    try {
      if (canSendChunk(run, round, upload)) await uploadFile(context, run, round, upload);
    } catch (error) {
      run.uploadErrors.set(upload.entry.id, error);
    }
  });
  return uploads.length > 0;
}

/** Returns the files that the record's base does not reference, addressed to its target scope. */
function listUploads(localRecord) {
  const { type, row, base, entry } = localRecord;
  if (!row?.media || isChildCreation(localRecord)) return [];
  const partitionId = getPartitionId({ scope: getRecordScope(type, row), childId: entry.childId });
  const baseKeys = listRemoteKeys(base?.data);
  return row.media
    .flatMap((item) => [
      { remoteKey: item.remoteKey, path: item.localPath, contentType: item.contentType },
      { remoteKey: item.thumbnailKey, path: item.thumbnailPath, contentType: JPEG_CONTENT_TYPE },
    ])
    .filter(({ remoteKey }) => remoteKey && !baseKeys.includes(remoteKey))
    .map((file) => ({ ...file, id: `${partitionId}/${file.remoteKey}`, partitionId, entry }));
}

function isComplete(run, upload) {
  return run.uploads.get(upload.id)?.isComplete;
}

function canSendChunk(run, round, upload) {
  const { uploadErrors } = run;
  const hasFailed =
    uploadErrors.has(upload.entry.id) || uploadErrors.size >= MAX_FAILED_RECORD_COUNT;
  return round.remainingBytes > 0 && !hasFailed && !isComplete(run, upload);
}

async function uploadFile(context, run, round, upload) {
  const { files } = context;
  await cleanMediaFile(context, upload);
  const uri = upload.path && files.getDocumentUri(upload.path);
  const totalBytes = uri && (await files.getFileSize(uri));
  if (!totalBytes) return dropFileReference(context, upload);

  try {
    await sendChunks(context, run, round, { ...upload, uri, totalBytes });
  } catch (error) {
    if (!isRejection(error)) throw error;
    await runInTransaction(context, (transactionContext) =>
      applyRejection(transactionContext, upload.entry, error.code),
    );
  }
}

async function sendChunks(context, run, round, upload) {
  while (canSendChunk(run, round, upload)) {
    const offset = run.uploads.get(upload.id)?.receivedBytes ?? 0;
    const byteCount = Math.min(CHUNK_BYTES, upload.totalBytes - offset);
    round.remainingBytes -= byteCount;
    const bytes = await context.files.readBytes(upload.uri, offset, byteCount);
    const progress = await sendChunk(context, run, upload, { bytes, offset });
    run.uploads.set(upload.id, progress);
    run.sentBytes += progress.receivedBytes - offset;
    run.onProgress();
  }
}

async function sendChunk(context, { signal }, upload, { bytes, offset }) {
  try {
    return await sendApiRequest(context, {
      method: 'PUT',
      path: `/media/${upload.remoteKey}`,
      query: getPartitionParameters(upload.partitionId),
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

/** Neither this device nor the server has the file, and the reference would block the record. */
function dropFileReference(context, { entry, remoteKey }) {
  return runInTransaction(context, async (transactionContext) => {
    const [{ row }] = await loadLocalRecords(transactionContext, [entry]);
    if (!row) return;
    const media = row.media
      .filter((item) => item.remoteKey !== remoteKey)
      .map((item) => (item.thumbnailKey === remoteKey ? { ...item, thumbnailKey: null } : item));
    await saveRecords(transactionContext.database, entry.type, [{ ...row, media }]);
  });
}
