import { AppError } from '@minnebo/domain/errors.js';
import { MAX_MEDIA_URL_COUNT } from '@minnebo/domain/requestSchemas.js';
import pLimit from 'p-limit';
import {
  selectMissingOriginals,
  selectMissingThumbnails,
  selectOriginalFile,
  updateFilePath,
} from '../../database/missingFiles.js';
import { createTimeoutSignal, throwIfAborted } from '../../utils/cancellation.js';
import { groupByKey } from '../../utils/collections.js';
import { getErrorCode } from '../../utils/errors.js';
import { getUserId } from '../access.js';
import { createConnectionError, sendApiRequest, TRANSFER_TIMEOUT_MS } from '../api.js';
import { assertFreeSpace, createMediaPath, deleteMediaFiles } from '../mediaFiles.js';
import { getPartitionId, getPartitionParameters } from './partitions.js';

const CONCURRENT_DOWNLOAD_COUNT = 4;
// Small, so that the signed URLs do not expire and a new thumbnail does not wait long.
const ORIGINAL_BATCH_SIZE = 12;
// A download that is slower than this counts as stalled.
const MIN_BYTES_PER_MS = 4;

/** Downloads the missing thumbnails, and then the originals. A failed file delays no other. */
export async function downloadAllFiles(context, signal) {
  const skippedKeys = [];
  let lastError = null;
  let files = await selectNextFiles(context, skippedKeys);
  while (files.length > 0) {
    const urls = await fetchSignedUrls(context, files, signal);
    await pLimit(CONCURRENT_DOWNLOAD_COUNT).map(files, async (file) => {
      const url = urls[file.remoteKey];
      try {
        // A file without a URL was moved or deleted, which the next pull shows.
        if (url) await downloadFile(context, file, url, signal);
        else skippedKeys.push(file.remoteKey);
      } catch (error) {
        skippedKeys.push(file.remoteKey);
        lastError = error;
      }
    });
    files = await selectNextFiles(context, skippedKeys);
  }
  if (lastError) throw lastError;
}

/** Returns the `localPath` of a stored media item, and first downloads the file if it is missing. */
export async function downloadOriginal(context, item, signal) {
  if (item.localPath) return item.localPath;
  const file = await getOriginalFile(context, item);
  if (file.path) return file.path;
  const urls = await fetchSignedUrls(context, [file], signal);
  if (!urls[file.remoteKey]) throw createUnavailableError(item);
  await downloadFile(context, file, urls[file.remoteKey], signal);
  return (await getOriginalFile(context, item)).path;
}

async function getOriginalFile({ database }, item) {
  const file = await selectOriginalFile(database, item);
  if (!file) throw createUnavailableError(item);
  return file;
}

function createUnavailableError({ remoteKey }) {
  return new AppError('not_found', `remoteKey ${remoteKey} is not available`, { reason: 'media' });
}

async function selectNextFiles(context, skippedKeys) {
  const { database } = context;
  const thumbnails = await selectMissingThumbnails(database, {
    skippedKeys,
    limit: MAX_MEDIA_URL_COUNT,
  });
  if (thumbnails.length > 0) return thumbnails;
  const userId = await getUserId(context);
  return selectMissingOriginals(database, { userId, skippedKeys, limit: ORIGINAL_BATCH_SIZE });
}

async function fetchSignedUrls(context, files, signal) {
  const urls = {};
  for (const [partitionId, group] of groupByKey(files, getPartitionId)) {
    const remoteKeys = group.map((file) => file.remoteKey);
    const body = { ...getPartitionParameters(partitionId), remoteKeys };
    const response = await sendApiRequest(context, {
      method: 'POST',
      path: '/media/urls',
      body,
      signal,
    });
    Object.assign(urls, response.urls);
  }
  return urls;
}

async function downloadFile(context, file, url, signal) {
  throwIfAborted(signal);
  await assertFreeSpace(context, file.bytes);
  const path = createMediaPath(context, file.contentType);
  let isReferenced = false;
  try {
    await fetchFile(context, { url, path, bytes: file.bytes }, signal);
    isReferenced = await context.database.runTransaction((transaction) =>
      updateFilePath(transaction, file, path),
    );
  } finally {
    // The memory can have been deleted or made private during the download.
    if (!isReferenced) await deleteMediaFiles(context, [path]);
  }
}

async function fetchFile(context, { url, path, bytes }, signal) {
  const { files } = context;
  const timeout = createTimeoutSignal(signal, TRANSFER_TIMEOUT_MS + bytes / MIN_BYTES_PER_MS);
  try {
    await files.downloadFile(url, files.getDocumentUri(path), { signal: timeout.signal });
  } catch (error) {
    throwIfAborted(signal);
    throw getErrorCode(error) === 'disk_full' ? error : createConnectionError(context, error);
  } finally {
    timeout.releaseSignal();
  }
}
