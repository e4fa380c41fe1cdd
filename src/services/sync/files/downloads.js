import {
  selectDamagedFiles,
  selectMissingOriginals,
  selectMissingThumbnails,
  selectMissingThumbnailsOfItems,
} from '../../../database/media/missingFiles.js';
import { throwIfAborted } from '../../../utils/cancellation.js';
import { splitBySize } from '../../../utils/collections.js';
import { getErrorCode } from '../../../utils/errors.js';
import { getUserId } from '../../common/access.js';
import { prepareDownloads, storeDownloads } from './downloadBatch.js';
import { runBackgroundTransfer, runForegroundTransfer } from './transferPriority.js';

// A batch shares one request for signed URLs and one commit. It is small enough that the URLs do not
// expire, and it holds at most 64 files, so that thumbnails appear steadily.
const MAX_BATCH_BYTES = 32 * 1024 ** 2;
const MIN_COUNTED_BYTES = MAX_BATCH_BYTES / 64;
// The query is repeated after this many downloads, because a pull can have added newer memories.
const THUMBNAILS_PER_QUERY = 512;
// About one screen of cards, so that the next batch reflects the current scroll position.
const VISIBLE_THUMBNAILS_PER_BATCH = 8;

/**
 * Downloads the missing thumbnails first. A failed file delays no other. `filterFiles(files)` returns
 * those that may be downloaded now.
 */
export function downloadAllFiles(context, signal, filterFiles = (files) => files) {
  return runBackgroundTransfer(context, signal, (transferSignal) =>
    downloadRemainingFiles(context, transferSignal, filterFiles),
  );
}

/** Tries the thumbnail of each of `items` once. That Set can change during the call. */
export function downloadVisibleThumbnails(context, items, signal) {
  const downloadRun = { signal, lastError: null };
  const triedItems = new Set();
  const listNextItems = () =>
    [...items].filter((item) => !triedItems.has(item)).slice(0, VISIBLE_THUMBNAILS_PER_BATCH);
  return runForegroundTransfer(context, async () => {
    for (let batch = listNextItems(); batch.length > 0; batch = listNextItems()) {
      for (const item of batch) triedItems.add(item);
      const thumbnails = await selectMissingThumbnailsOfItems(context.database, batch);
      await downloadBatch(context, downloadRun, thumbnails);
    }
  });
}

async function downloadRemainingFiles(context, signal, filterFiles) {
  const { database } = context;
  const downloadRun = { signal, filterFiles, skippedThumbnailKeys: [], lastError: null };
  await downloadThumbnails(context, downloadRun);
  throwIfAborted(signal);
  const originals = await selectMissingOriginals(database, await getUserId(context));
  const damagedFiles = await selectDamagedFiles(database);
  for (const batch of splitIntoBatches(await filterFiles([...damagedFiles, ...originals]))) {
    // The network, the free space or a setting can have changed since the run started.
    await downloadBatch(context, downloadRun, await filterFiles(batch));
    // The originals can take hours, which the thumbnail of a new memory must not wait for.
    await downloadThumbnails(context, downloadRun);
  }
  if (downloadRun.lastError) throw downloadRun.lastError;
}

async function downloadThumbnails(context, downloadRun) {
  let thumbnails;
  do {
    const missingThumbnails = await selectMissingThumbnails(context.database, {
      skippedKeys: downloadRun.skippedThumbnailKeys,
      limit: THUMBNAILS_PER_QUERY,
    });
    thumbnails = await downloadRun.filterFiles(missingThumbnails);
    for (const batch of splitIntoBatches(thumbnails)) {
      downloadRun.skippedThumbnailKeys.push(...(await downloadBatch(context, downloadRun, batch)));
    }
  } while (thumbnails.length > 0);
}

function splitIntoBatches(files) {
  return splitBySize(files, MAX_BATCH_BYTES, (file) => Math.max(file.bytes, MIN_COUNTED_BYTES));
}

/** Returns the remote keys of the files that it skipped. */
async function downloadBatch(context, downloadRun, batch) {
  const downloads = await prepareDownloads(context, batch, downloadRun.signal);
  const completedDownloads = await storeDownloads(context, downloadRun, downloads);
  // After `disk_full`, every further download would fail too.
  if (downloadRun.lastError && getErrorCode(downloadRun.lastError) === 'disk_full') {
    throw downloadRun.lastError;
  }
  const isCompleted = ({ recordId, remoteKey }) =>
    completedDownloads.some((file) => file.recordId === recordId && file.remoteKey === remoteKey);
  return batch.filter((file) => !isCompleted(file)).map((file) => file.remoteKey);
}
