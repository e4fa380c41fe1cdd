import { rm } from 'node:fs/promises';
import { AppError } from '@minnebo/domain/errors.js';
import { MAX_MEDIA_BYTES } from '@minnebo/domain/media.js';
import { findChild } from '../repositories/children.js';
import { getPartialPath, writeChunks } from '../repositories/mediaFiles.js';
import { deleteMediaRow, findMediaRow, saveMediaRow } from '../repositories/mediaRows.js';
import { getUsedBytes } from '../repositories/partitions.js';
import { authorizeWrite } from './access.js';
import {
  flushDirectoryBeforeCommit,
  linkMediaFile,
  runMediaTransaction,
} from './mediaTransaction.js';

// An upload is `{ accountId, childId, partition, remoteKey, contentType, range, declaredBytes }`.
// `range` is `{ startOffset, byteCount }`, or null for a whole file. `declaredBytes` is the size of
// the file, or null when the request has neither Content-Range nor Content-Length.

/** Deletes the partial file of an upload that is neither running nor resumable. */
export function deleteOrphanedPartialFile({ database, config, mutex }, partition, remoteKey) {
  const partialPath = getPartialPath(config.dataDirectory, partition, remoteKey);
  return mutex.runExclusive(partialPath, async () => {
    const row = findMediaRow(database, partition, remoteKey);
    if (!row || row.isComplete) await rm(partialPath, { force: true });
  });
}

/** Stores a whole file or one range of it. Requests for the same file run one at a time. */
export async function uploadMedia(context, accountId, { chunks, ...fields }) {
  const { database, config, mutex } = context;
  const { partition } = authorizeWrite(database, accountId, fields.childId);
  const upload = { ...fields, accountId, partition };
  const partialPath = getPartialPath(config.dataDirectory, partition, upload.remoteKey);
  try {
    return await mutex.runExclusive(partialPath, () => receiveChunks(context, upload, chunks));
  } finally {
    await deleteOrphanedPartialFile(context, partition, upload.remoteKey);
  }
}

async function receiveChunks(context, upload, chunks) {
  const { database, config } = context;
  const { partition, remoteKey, range, declaredBytes } = upload;
  const row = findMediaRow(database, partition, remoteKey);
  if (row?.isComplete) return formatProgress(row);

  const availableBytes = getAvailableBytes(context, partition, row);
  validateFileSize(declaredBytes ?? 0, availableBytes);
  validateResumption(upload, row);
  if (row && !range) {
    // The row goes before its bytes do, or an interruption would leave a false receivedBytes.
    await database.runTransaction(() => {
      const currentRow = findMediaRow(database, partition, remoteKey);
      if (!currentRow?.isComplete) deleteMediaRow(database, partition, remoteKey);
    });
  }

  const startOffset = range?.startOffset ?? 0;
  const byteCount = await writeChunks(
    getPartialPath(config.dataDirectory, partition, remoteKey),
    startOffset,
    validateChunks(chunks, range, availableBytes),
  );
  return runMediaTransaction(context, (transaction) =>
    commitProgress(transaction, upload, startOffset + byteCount),
  );
}

function formatProgress({ receivedBytes, totalBytes }) {
  return { receivedBytes, isComplete: receivedBytes === totalBytes };
}

/** Returns the owner's remaining quota, counting the bytes that `row` has reserved as available. */
function getAvailableBytes({ database, config }, { scope, id }, row) {
  const ownerId = scope === 'shared' ? findChild(database, id).ownerId : id;
  return config.storageQuotaBytes - getUsedBytes(database, ownerId) + (row?.totalBytes ?? 0);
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
    const message = `Content-Range start ${range.startOffset} is not receivedBytes ${receivedBytes}`;
    throw new AppError('offset_mismatch', message, { receivedBytes });
  }
  if (row && row.totalBytes !== declaredBytes) {
    const message = `Content-Range total ${declaredBytes} is not the first chunk's ${row.totalBytes}`;
    throw new AppError('invalid_request', message);
  }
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

function commitProgress(transaction, upload, receivedBytes) {
  const { database, config, getNowMs } = transaction;
  const { accountId, childId, partition, remoteKey, contentType } = upload;
  const totalBytes = upload.declaredBytes ?? receivedBytes;

  // The membership, the file and the quota can all have changed while the body was streaming.
  authorizeWrite(database, accountId, childId);
  const row = findMediaRow(database, partition, remoteKey);
  if (row?.isComplete) return formatProgress(row);
  validateFileSize(totalBytes, getAvailableBytes(transaction, partition, row));

  const progress = formatProgress({ receivedBytes, totalBytes });
  if (progress.isComplete) {
    const partialPath = getPartialPath(config.dataDirectory, partition, remoteKey);
    linkMediaFile(transaction, partialPath, partition, remoteKey);
  } else if (!row) {
    flushDirectoryBeforeCommit(transaction, partition);
  }
  saveMediaRow(database, partition, {
    remoteKey,
    recordId: null,
    uploaderId: accountId,
    contentType: row?.contentType ?? contentType,
    totalBytes,
    receivedBytes,
    updatedAt: getNowMs(),
  });
  return progress;
}
