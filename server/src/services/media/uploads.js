import { AppError } from '@minnebo/domain/errors.js';
import { MAX_MEDIA_BYTES } from '@minnebo/domain/media/media.js';
import { findFileStats } from '../../repositories/durableFiles.js';
import { calculateChecksum } from '../../repositories/media/checksums.js';
import {
  createMediaPath,
  resolveMediaPath,
  writeChunks,
} from '../../repositories/media/mediaFiles.js';
import {
  deleteMediaRow,
  findMediaRow,
  isStoredFile,
  saveMediaRow,
  updateMediaProgress,
} from '../../repositories/media/mediaRows.js';
import { insertReleasedPath } from '../../repositories/media/releasedPaths.js';
import { authorizeUpload } from '../access.js';
import { getRemainingQuota } from '../quota.js';
import { assertDiskReserve, enforceDiskReserve } from './diskReserve.js';
import { assertMediaMounted } from './mediaStore.js';
import {
  assertNoFileConflict,
  publishUpload,
  verifyReceivedFile,
  WRONG_CONTENT_CODES,
} from './uploadCompletion.js';

// An upload is `{ accountId, childId, partition, remoteKey, rowKey, contentType, checksum, range,
// declaredBytes }`. `rowKey` is the key of the row that receives the bytes. `range` is
// `{ startOffset, byteCount }`, or null for a whole file. `declaredBytes` is the size of the file, or
// null when the request has neither Content-Range nor Content-Length.

/** Stores a whole file or one range of it. Requests for the same file run one at a time. */
export function uploadMedia(context, accountId, { chunks, ...fields }) {
  const { database, mutex } = context;
  const { remoteKey } = fields;
  const { partition } = authorizeUpload(database, accountId, fields);
  return mutex.runExclusive(`${partition.id}/${remoteKey}`, () => {
    // A replacement has its own row until it is complete, so the damaged file is kept until then.
    const isReplacement = findMediaRow(database, partition, remoteKey)?.isDamaged;
    const rowKey = isReplacement ? `${remoteKey}/${accountId}` : remoteKey;
    return receiveUpload(context, { ...fields, accountId, partition, rowKey }, chunks);
  });
}

async function receiveUpload(context, upload, chunks) {
  const { database, config } = context;
  await assertMediaMounted(context);
  await discardTruncatedUpload(context, upload);
  assertNoFileConflict(database, upload, { checksum: upload.checksum });
  const storedRow = findMediaRow(database, upload.partition, upload.rowKey);
  if (storedRow?.isComplete) return formatProgress(storedRow);

  const availableBytes = getAvailableBytes(context, upload);
  validateFileSize(upload.declaredBytes ?? 0, availableBytes);
  validateResumption(upload, storedRow);
  await assertDiskReserve(config);
  const row = upload.range?.startOffset ? storedRow : await startFile(context, upload);
  if (row.isComplete) return formatProgress(row);
  try {
    const validChunks = validateChunks(chunks, upload.range, availableBytes);
    return formatProgress(await appendChunks(context, upload, row, validChunks));
  } catch (error) {
    await database.runTransaction(() => discardUnresumableFile(database, upload, row.path, error));
    throw error;
  }
}

/** An upload whose partial file has lost bytes starts again from offset 0. */
async function discardTruncatedUpload({ database, config }, { partition, rowKey }) {
  const row = findPartialRow(database, partition, rowKey);
  if (!row) return;
  const stats = await findFileStats(resolveMediaPath(config, row.path));
  if ((stats?.size ?? 0) >= row.receivedBytes) return;
  await database.runTransaction(() => {
    // A move can have replaced the row with a complete one meanwhile.
    if (findPartialRow(database, partition, rowKey)) deleteMediaRow(database, partition, rowKey);
  });
}

/** Replaces any earlier attempt with an empty row, which reserves the quota and a new path. */
function startFile(context, upload) {
  const { accountId, partition, rowKey, contentType } = upload;
  const totalBytes = upload.declaredBytes ?? 0;
  return changeRow(context, upload, totalBytes, () =>
    saveMediaRow(context.database, partition, {
      remoteKey: rowKey,
      path: createMediaPath(accountId),
      uploaderId: accountId,
      contentType,
      totalBytes,
      receivedBytes: 0,
      updatedAt: context.getNowMs(),
    }),
  );
}

async function appendChunks(context, upload, row, chunks) {
  const { database, config, getNowMs } = context;
  const filePath = resolveMediaPath(config, row.path);
  const { range, declaredBytes } = upload;
  const isComplete = !range || range.startOffset + range.byteCount === declaredBytes;
  const pendingWrite = writeChunks(filePath, row.receivedBytes, enforceDiskReserve(config, chunks));
  // A resumed write can overwrite the bytes of an interrupted one, so it must end before the hashing.
  if (row.receivedBytes > 0) await pendingWrite;
  const [byteCount, receivedChecksum] = await Promise.all([
    pendingWrite,
    isComplete && calculateChecksum(filePath, pendingWrite),
  ]);
  const receivedBytes = row.receivedBytes + byteCount;
  const totalBytes = declaredBytes ?? receivedBytes;
  const checksum = isComplete
    ? await verifyReceivedFile(context, upload, row, receivedChecksum)
    : null;

  return changeRow(context, upload, totalBytes, (currentRow) => {
    if (!currentRow) throw createOffsetError(row.receivedBytes, 0);
    assertNoFileConflict(database, upload, { checksum, totalBytes });
    const progress = { totalBytes, receivedBytes, checksum, updatedAt: getNowMs() };
    updateMediaProgress(database, upload.partition, { ...progress, remoteKey: upload.rowKey });
    if (isComplete) publishUpload(database, upload);
  });
}

/**
 * Calls `applyChange(row)` in a transaction unless the file is complete, and returns the resulting
 * row. The membership, the row and the quota can all have changed since the request began.
 */
function changeRow(context, upload, totalBytes, applyChange) {
  const { database } = context;
  const { accountId, partition, remoteKey, rowKey } = upload;
  return database.runTransaction(() => {
    authorizeUpload(database, accountId, upload);
    const row = findMediaRow(database, partition, rowKey);
    if (row?.isComplete) return row;
    // A move has brought in a damaged file, so the upload starts again as its replacement.
    if (row?.isDamaged) throw createOffsetError(upload.range?.startOffset, 0);
    validateFileSize(totalBytes, getAvailableBytes(context, upload));
    applyChange(row);
    return (
      findMediaRow(database, partition, rowKey) ?? findMediaRow(database, partition, remoteKey)
    );
  });
}

function findPartialRow(database, partition, rowKey) {
  const row = findMediaRow(database, partition, rowKey);
  return isStoredFile(row) ? undefined : row;
}

function discardUnresumableFile(database, { partition, rowKey }, path, error) {
  const row = findPartialRow(database, partition, rowKey);
  if (row && (row.receivedBytes === 0 || WRONG_CONTENT_CODES.includes(error.code))) {
    deleteMediaRow(database, partition, rowKey);
  }
  // The queue can have processed a deleted row's path before this request created the file.
  insertReleasedPath(database, partition.scope, path);
}

function formatProgress({ receivedBytes, isComplete }) {
  return { receivedBytes, isComplete: Boolean(isComplete) };
}

/** Returns the owner's remaining quota, counting the bytes that the file has reserved as available. */
function getAvailableBytes(context, upload) {
  const row = findMediaRow(context.database, upload.partition, upload.remoteKey);
  // The damaged file already counts, so its replacement fits even if the quota is exceeded.
  if (row?.isDamaged) return row.totalBytes;
  return getRemainingQuota(context, upload) + (row?.totalBytes ?? 0);
}

function validateFileSize(totalBytes, availableBytes) {
  if (totalBytes > MAX_MEDIA_BYTES) {
    throw new AppError('payload_too_large', `size ${totalBytes} exceeds ${MAX_MEDIA_BYTES} bytes`);
  }
  if (totalBytes > availableBytes) {
    throw new AppError('quota_exceeded', `size ${totalBytes} exceeds the remaining storage quota`);
  }
}

function validateResumption({ accountId, remoteKey, range, declaredBytes }, row) {
  if (row && row.uploaderId !== accountId) {
    throw new AppError('forbidden', `upload ${remoteKey} was started by another account`);
  }
  if (!range) return;
  const receivedBytes = row?.receivedBytes ?? 0;
  if (range.startOffset !== receivedBytes) {
    throw createOffsetError(range.startOffset, receivedBytes);
  }
  if (receivedBytes > 0 && row.totalBytes !== declaredBytes) {
    const message = `Content-Range total ${declaredBytes} is not the first chunk's ${row.totalBytes}`;
    throw new AppError('invalid_request', message);
  }
}

function createOffsetError(startOffset, receivedBytes) {
  const message = `Content-Range start ${startOffset} is not receivedBytes ${receivedBytes}`;
  return new AppError('offset_mismatch', message, { receivedBytes });
}

/** Yields `chunks`, and throws as soon as their size contradicts the request or a limit. */
async function* validateChunks(chunks, range, availableBytes) {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (range && byteCount > range.byteCount) break;
    validateFileSize(byteCount, availableBytes);
    yield chunk;
  }
  if (range && byteCount !== range.byteCount) {
    throw new AppError('invalid_request', `body length is not Content-Range's ${range.byteCount}`);
  }
  if (byteCount === 0) throw new AppError('invalid_request', 'body is empty');
}
