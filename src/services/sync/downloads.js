import { AppError } from '@minnebo/domain/errors.js';
import pLimit from 'p-limit';
import {
  selectMissingOriginals,
  selectMissingThumbnails,
  selectOriginalFile,
  updateFilePaths,
} from '../../database/missingFiles.js';
import { createTimeoutSignal, throwIfAborted } from '../../utils/cancellation.js';
import { groupByKey, splitBySize } from '../../utils/collections.js';
import { getErrorCode } from '../../utils/errors.js';
import { getUserId } from '../access.js';
import {
  CONCURRENT_TRANSFER_COUNT,
  createConnectionError,
  sendApiRequest,
  TRANSFER_TIMEOUT_MS,
} from '../api.js';
import {
  assertFreeSpace,
  createMediaPath,
  releaseMediaPaths,
  reserveMediaPaths,
} from '../media/files.js';
import { getPartitionId, getPartitionParameters } from './partitions.js';

// A batch shares one request for signed URLs and one commit. It is small enough that the URLs do not
// expire, and it holds at most 64 files, so that thumbnails appear steadily.
const MAX_BATCH_BYTES = 32 * 1024 ** 2;
const MIN_COUNTED_BYTES = MAX_BATCH_BYTES / 64;
// After this many, the newest are selected again, because a pull can have brought newer ones.
const THUMBNAILS_PER_QUERY = 512;
// A download that is slower than this counts as stalled.
const MIN_BYTES_PER_MS = 4;

/** Downloads the missing thumbnails, and then the originals. A failed file delays no other. */
export async function downloadAllFiles(context, signal) {
  const { database } = context;
  const run = { signal, skippedThumbnailKeys: [], lastError: null };
  await downloadThumbnails(context, run);
  const originals = await selectMissingOriginals(database, await getUserId(context));
  for (const batch of splitIntoBatches(originals)) {
    await downloadBatch(context, run, batch);
    // The originals can take hours, which the thumbnail of a new memory must not wait for.
    await downloadThumbnails(context, run);
  }
  if (run.lastError) throw run.lastError;
}

/** Returns the `localPath` of a stored media item, and first downloads the file if it is missing. */
export async function downloadOriginal(context, item, signal) {
  if (item.localPath) return item.localPath;
  const file = await getOriginalFile(context, item);
  if (file.path) return file.path;
  const urls = await fetchSignedUrls(context, [file], signal);
  if (!urls[file.remoteKey]) throw createUnavailableError(item);
  const download = createDownload(context, file, urls);
  const run = { signal, lastError: null };
  await storeDownloads(context, run, [download]);
  if (run.lastError) throw run.lastError;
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

async function downloadThumbnails(context, run) {
  let thumbnails;
  do {
    thumbnails = await selectMissingThumbnails(context.database, {
      skippedKeys: run.skippedThumbnailKeys,
      limit: THUMBNAILS_PER_QUERY,
    });
    for (const batch of splitIntoBatches(thumbnails)) {
      run.skippedThumbnailKeys.push(...(await downloadBatch(context, run, batch)));
    }
  } while (thumbnails.length > 0);
}

function splitIntoBatches(files) {
  return splitBySize(files, MAX_BATCH_BYTES, (file) => Math.max(file.bytes, MIN_COUNTED_BYTES));
}

/** Returns the remote keys of the files that it skipped. */
async function downloadBatch(context, run, batch) {
  const urls = await fetchSignedUrls(context, batch, run.signal);
  const downloads = batch.map((file) => createDownload(context, file, urls));
  // A file without a URL was moved or deleted, which the next pull shows.
  const availableDownloads = downloads.filter((download) => download.url);
  const completedDownloads = await storeDownloads(context, run, availableDownloads);
  // The remaining files are no smaller, so they would not fit either.
  if (run.lastError && getErrorCode(run.lastError) === 'disk_full') throw run.lastError;
  return downloads.filter((download) => !completedDownloads.includes(download)).map(getRemoteKey);
}

function createDownload(context, file, urls) {
  return { ...file, url: urls[file.remoteKey], path: createMediaPath(context, file.contentType) };
}

function getRemoteKey(file) {
  return file.remoteKey;
}

async function fetchSignedUrls(context, files, signal) {
  const urls = {};
  for (const [partitionId, group] of groupByKey(files, getPartitionId)) {
    const remoteKeys = group.map(getRemoteKey);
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

/** Returns the completed `downloads`, whose paths share one commit. A failure sets `run.lastError`. */
async function storeDownloads(context, run, downloads) {
  const { database, files } = context;
  const paths = downloads.map((download) => download.path);
  const completedDownloads = [];
  try {
    await reserveMediaPaths(context, paths);
    await pLimit(CONCURRENT_TRANSFER_COUNT).map(downloads, async (download) => {
      try {
        await fetchFile(context, download, files.getDocumentUri(download.path), run.signal);
        completedDownloads.push(download);
      } catch (error) {
        run.lastError = error;
      }
    });
    await database.runTransaction((transaction) =>
      updateFilePaths(transaction, completedDownloads),
    );
    return completedDownloads;
  } finally {
    await releaseMediaPaths(context, paths);
  }
}

async function fetchFile(context, { url, bytes }, targetUri, signal) {
  throwIfAborted(signal);
  await assertFreeSpace(context, bytes);
  const timeout = createTimeoutSignal(signal, TRANSFER_TIMEOUT_MS + bytes / MIN_BYTES_PER_MS);
  try {
    await context.files.downloadFile(url, targetUri, { signal: timeout.signal });
  } catch (error) {
    throwIfAborted(signal);
    throw getErrorCode(error) === 'disk_full' ? error : createConnectionError(context, error);
  } finally {
    timeout.releaseSignal();
  }
}
