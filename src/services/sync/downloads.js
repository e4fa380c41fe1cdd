import { AppError } from '@minnebo/domain/errors.js';
import pLimit from 'p-limit';
import {
  selectDamagedFiles,
  selectMissingOriginals,
  selectMissingThumbnails,
  selectOriginalFile,
  updateFilePaths,
} from '../../database/missingFiles.js';
import { groupByKey, splitBySize } from '../../utils/collections.js';
import { getErrorCode } from '../../utils/errors.js';
import { getUserId } from '../access.js';
import { CONCURRENT_TRANSFER_COUNT, sendApiRequest } from '../api.js';
import { createMediaPath, releaseMediaPaths, reserveMediaPaths } from '../media/files.js';
import { fetchVerifiedFile } from './fileDownload.js';
import { getPartitionId, getPartitionParameters } from './partitions.js';

// A batch shares one request for signed URLs and one commit. It is small enough that the URLs do not
// expire, and it holds at most 64 files, so that thumbnails appear steadily.
const MAX_BATCH_BYTES = 32 * 1024 ** 2;
const MIN_COUNTED_BYTES = MAX_BATCH_BYTES / 64;
// After this many, the newest are selected again, because a pull can have brought newer ones.
const THUMBNAILS_PER_QUERY = 512;

/** Downloads the missing thumbnails first. A failed file delays no other. */
export async function downloadAllFiles(context, signal) {
  const { database } = context;
  const run = { signal, skippedThumbnailKeys: [], lastError: null };
  await downloadThumbnails(context, run);
  const originals = await selectMissingOriginals(database, await getUserId(context));
  const damagedFiles = await selectDamagedFiles(database);
  for (const batch of splitIntoBatches([...damagedFiles, ...originals])) {
    await downloadBatch(context, run, batch);
    // The originals can take hours, which the thumbnail of a new memory must not wait for.
    await downloadThumbnails(context, run);
  }
  if (run.lastError) throw run.lastError;
}

/** Returns the `localPath` of a stored media item, and first downloads the file if it is missing. */
export async function downloadOriginal(context, item, signal) {
  const { files } = context;
  const isStored =
    item.localPath && (await files.getFileSize(files.getDocumentUri(item.localPath)));
  return isStored ? item.localPath : replaceOriginal(context, item, signal);
}

/** Like `downloadOriginal`, for an `item` whose file is known to be missing or damaged. */
export async function replaceOriginal(context, item, signal) {
  const file = await getSyncedOriginal(context, item);
  if (file.path && file.path !== item.localPath) return file.path;
  const downloads = await prepareDownloads(context, [file], signal);
  if (downloads.length === 0) throw createUnavailableError(item);
  const run = { signal, lastError: null };
  await storeDownloads(context, run, downloads);
  if (run.lastError) throw run.lastError;
  return (await getSyncedOriginal(context, item)).path;
}

async function getSyncedOriginal({ database }, item) {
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
  const downloads = await prepareDownloads(context, batch, run.signal);
  const completedDownloads = await storeDownloads(context, run, downloads);
  // The remaining files are no smaller, so they would not fit either.
  if (run.lastError && getErrorCode(run.lastError) === 'disk_full') throw run.lastError;
  const isCompleted = ({ recordId, remoteKey }) =>
    completedDownloads.some((file) => file.recordId === recordId && file.remoteKey === remoteKey);
  return batch.filter((file) => !isCompleted(file)).map(getRemoteKey);
}

function getRemoteKey(file) {
  return file.remoteKey;
}

/** Returns a download for each of `files` that the server has. */
async function prepareDownloads(context, files, signal) {
  const downloads = [];
  for (const [partitionId, group] of groupByKey(files, getPartitionId)) {
    const body = { ...getPartitionParameters(partitionId), remoteKeys: group.map(getRemoteKey) };
    const request = { method: 'POST', path: '/media/urls', body, signal };
    const { urls, files: serverFiles } = await sendApiRequest(context, request);
    for (const file of group) {
      const serverFile = serverFiles[file.remoteKey];
      // An absent file was moved or deleted, which the next pull shows, or awaits its repair.
      if (!serverFile || !isSameFile(file, serverFile)) continue;
      downloads.push({
        ...file,
        url: urls[file.remoteKey],
        bytes: serverFile.bytes,
        checksum: serverFile.checksum,
        path: createMediaPath(context, file.contentType),
        previousPath: file.path,
      });
    }
  }
  return downloads;
}

/** An item of version 1.0.0 has no checksum, and a thumbnail no recorded size. */
function isSameFile({ checksum, bytes }, serverFile) {
  return checksum ? checksum === serverFile.checksum : !bytes || bytes === serverFile.bytes;
}

/** Returns the completed `downloads`, whose paths share one commit. A failure sets `run.lastError`. */
async function storeDownloads(context, run, downloads) {
  const { database } = context;
  const paths = downloads.map((download) => download.path);
  const completedDownloads = [];
  try {
    await reserveMediaPaths(context, paths);
    await pLimit(CONCURRENT_TRANSFER_COUNT).map(downloads, async (download) => {
      try {
        await fetchVerifiedFile(context, download, run.signal);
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
