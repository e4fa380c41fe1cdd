import { AppError } from '@minnebo/domain/errors.js';
import pLimit from 'p-limit';
import { selectOriginalFile } from '../../../database/media/missingFiles.js';
import { awaitWithSignal } from '../../../utils/cancellation.js';
import { prepareDownloads, storeDownloads } from './downloadBatch.js';
import { runForegroundTransfer } from './transferPriority.js';

const queuesByDatabase = new WeakMap();

export async function hasLocalOriginal({ files }, { localPath }) {
  return Boolean(localPath && (await files.getFileSize(files.getDocumentUri(localPath))));
}

/** Returns the `localPath` of a stored media item, and first downloads the file if it is missing. */
export async function downloadOriginal(context, item, signal) {
  if (await hasLocalOriginal(context, item)) return item.localPath;
  return replaceOriginal(context, item, signal);
}

/** Like `downloadOriginal`, for an `item` whose file is known to be missing or damaged. */
export function replaceOriginal(context, item, signal) {
  const transfer = runForegroundTransfer(context, () =>
    enqueueDownload(context, () => storeOriginal(context, item, signal)),
  );
  return awaitWithSignal(transfer, signal);
}

export async function fetchOriginalUrl(context, item, signal) {
  const { url } = await prepareDownload(context, await getSyncedOriginal(context, item), signal);
  return url;
}

/** One download runs at a time, so two requests for one file never write to its partial file. */
function enqueueDownload({ database }, download) {
  if (!queuesByDatabase.has(database)) queuesByDatabase.set(database, pLimit(1));
  return queuesByDatabase.get(database)(download);
}

async function storeOriginal(context, item, signal) {
  const file = await getSyncedOriginal(context, item);
  if (file.path && file.path !== item.localPath) return file.path;
  const downloadRun = { signal, lastError: null };
  await storeDownloads(context, downloadRun, [await prepareDownload(context, file, signal)]);
  if (downloadRun.lastError) throw downloadRun.lastError;
  return (await getSyncedOriginal(context, item)).path;
}

async function prepareDownload(context, file, signal) {
  const [download] = await prepareDownloads(context, [file], signal);
  if (!download) throw createUnavailableError(file);
  return download;
}

async function getSyncedOriginal({ database }, item) {
  const file = await selectOriginalFile(database, item);
  if (!file) throw createUnavailableError(item);
  return file;
}

function createUnavailableError({ remoteKey }) {
  return new AppError('not_found', `remoteKey ${remoteKey} is not available`, { reason: 'media' });
}
