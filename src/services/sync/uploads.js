import { listRemoteKeys } from '@minnebo/domain/media.js';
import { getRecordScope } from '@minnebo/domain/scopes.js';
import pLimit from 'p-limit';
import { saveRecords } from '../../database/records.js';
import { sendApiRequest, TRANSFER_TIMEOUT_MS } from '../api.js';
import { runInTransaction } from '../journal.js';
import { isChildCreation } from './changes.js';
import { isRejection } from './failures.js';
import { loadLocalRecords } from './localRecords.js';
import { getPartitionId, getPartitionParameters } from './partitions.js';
import { applyRejection } from './results.js';

const CONCURRENT_UPLOAD_COUNT = 4;
const CHUNK_BYTES = 4 * 1024 ** 2;
// After this much, the run pulls and pushes again, so a large video delays only its own memory.
const MAX_BYTES_PER_ROUND = 2 * CHUNK_BYTES;

// `run.uploads` maps an upload's `id` to the server's last `{ receivedBytes, isComplete }`.

export function needsUpload(run, localRecord) {
  return listUploads(localRecord).some((upload) => !isComplete(run, upload));
}

/** Once a record has referenced a file, the server can delete it, so it is never assumed again. */
export function forgetUploads(run, localRecords) {
  for (const upload of localRecords.flatMap(listUploads)) run.uploads.delete(upload.id);
}

/** Uploads the files of `localRecords`, in order, until the round's bytes are used. */
export async function uploadFiles(context, run, localRecords) {
  const maxSentBytes = run.sentBytes + MAX_BYTES_PER_ROUND;
  let firstError = null;
  // Every upload settles before an error is thrown, so that none outlives its run.
  await pLimit(CONCURRENT_UPLOAD_COUNT).map(localRecords, async (localRecord) => {
    if (firstError || run.sentBytes >= maxSentBytes) return;
    try {
      await uploadRecordFiles(context, run, localRecord, maxSentBytes);
    } catch (error) {
      firstError ??= Object.assign(error, { recordIds: [localRecord.id] });
    }
  });
  if (firstError) throw firstError;
}

async function uploadRecordFiles(context, run, localRecord, maxSentBytes) {
  try {
    for (const upload of listUploads(localRecord))
      await uploadFile(context, run, upload, maxSentBytes);
  } catch (error) {
    if (!isRejection(error)) throw error;
    await runInTransaction(context, (transactionContext) =>
      applyRejection(transactionContext, localRecord.entry, error.code),
    );
  }
}

/** Returns the files that the record's base does not reference, addressed to its target scope. */
function listUploads(localRecord) {
  const { type, id, row, base, entry } = localRecord;
  if (!row?.media || isChildCreation(localRecord)) return [];
  const partitionId = getPartitionId({ scope: getRecordScope(type, row), childId: entry.childId });
  const baseKeys = listRemoteKeys(base?.data);
  return row.media
    .flatMap((item) => [
      { remoteKey: item.remoteKey, path: item.localPath, contentType: item.contentType },
      { remoteKey: item.thumbnailKey, path: item.thumbnailPath, contentType: 'image/jpeg' },
    ])
    .filter(({ remoteKey }) => remoteKey && !baseKeys.includes(remoteKey))
    .map((file) => ({
      ...file,
      id: `${partitionId}/${file.remoteKey}`,
      partitionId,
      record: { type, id },
    }));
}

function isComplete(run, upload) {
  return run.uploads.get(upload.id)?.isComplete;
}

async function uploadFile(context, run, upload, maxSentBytes) {
  const { files } = context;
  const uri = upload.path && files.getDocumentUri(upload.path);
  const totalBytes = uri && (await files.getFileSize(uri));
  if (!totalBytes) return dropFileReference(context, upload);

  while (!isComplete(run, upload) && run.sentBytes < maxSentBytes) {
    const offset = run.uploads.get(upload.id)?.receivedBytes ?? 0;
    const bytes = await files.readBytes(uri, offset, Math.min(CHUNK_BYTES, totalBytes - offset));
    const progress = await sendChunk(context, run, upload, { bytes, offset, totalBytes });
    run.uploads.set(upload.id, progress);
    run.sentBytes += progress.receivedBytes - offset;
    run.onProgress();
  }
}

async function sendChunk(context, { signal }, upload, { bytes, offset, totalBytes }) {
  try {
    return await sendApiRequest(context, {
      method: 'PUT',
      path: `/media/${upload.remoteKey}`,
      query: getPartitionParameters(upload.partitionId),
      headers: {
        'Content-Type': upload.contentType,
        'Content-Range': `bytes ${offset}-${offset + bytes.length - 1}/${totalBytes}`,
      },
      bytes,
      timeoutMs: CONCURRENT_UPLOAD_COUNT * TRANSFER_TIMEOUT_MS,
      signal,
    });
  } catch (error) {
    if (error.code !== 'offset_mismatch') throw error;
    return { receivedBytes: error.details.receivedBytes, isComplete: false };
  }
}

/** Neither this device nor the server has the file, and the reference would block the record. */
function dropFileReference(context, { record, remoteKey }) {
  return runInTransaction(context, async (transactionContext) => {
    const [{ row }] = await loadLocalRecords(transactionContext, [record]);
    if (!row) return;
    const media = row.media
      .filter((item) => item.remoteKey !== remoteKey)
      .map((item) => (item.thumbnailKey === remoteKey ? { ...item, thumbnailKey: null } : item));
    await saveRecords(transactionContext.database, record.type, [{ ...row, media }]);
  });
}
