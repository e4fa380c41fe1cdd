import { MAX_CACHE_BYTES } from '@minnebo/domain/media/storageLimits.js';
import { MAX_MEDIA_URL_COUNT } from '@minnebo/domain/requestSchemas.js';
import { difference } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import {
  clearOriginalPaths,
  deleteEvictedKeys,
  markOriginalOpened,
  selectEvictableOriginals,
} from '../../database/storage.js';
import { groupByKey, splitBySize } from '../../utils/collections.js';
import { logUnexpectedError } from '../../utils/errors.js';
import { runSteps } from '../../utils/progress.js';
import { getUserId } from '../common/access.js';
import { runInTransaction } from '../common/journal.js';
import { deleteReleasedFiles } from '../media/files.js';
import { getSetting, updateSettings } from '../settings.js';
import { prepareDownloads } from '../sync/files/downloadBatch.js';
import { downloadOriginal } from '../sync/files/originals.js';

// To evict an original is to delete the device's copy. Its record, thumbnail and remote key stay.

/** Evicts every original that the server confirms, and returns the number of freed bytes. */
export async function freeUpSpace(context, task) {
  return evictFiles(context, await listEvictableFiles(context), task);
}

export async function sumEvictableBytes(context) {
  return sumFileBytes(await listEvictableFiles(context));
}

/** With `keepsOriginals`, background downloads also fetch the evicted originals again. */
export function setKeepsOriginals(context, keepsOriginals) {
  return runInTransaction(context, async (transactionContext) => {
    if (keepsOriginals) await deleteEvictedKeys(transactionContext.database);
    await updateSettings(transactionContext, { evictsOriginals: !keepsOriginals });
  });
}

/** `downloadOriginal` for a file that the user has asked for, which becomes the cache's newest. */
export async function openOriginal(context, item, signal) {
  // A full disk or a lost connection must not hide a file that the device has.
  const logError = (error) => logUnexpectedError(context, error);
  await context.database
    .runTransaction((transaction) => markOriginalOpened(transaction, item.remoteKey))
    .catch(logError);
  const path = await downloadOriginal(context, item, signal);
  if (path !== item.localPath) await trimOriginalCache(context, signal).catch(logError);
  return path;
}

/**
 * Evicts what exceeds MAX_CACHE_BYTES, except the file that was opened last. The cache holds other
 * people's originals. With the setting `evictsOriginals`, it also holds the user's own once they are
 * opened, and the unopened ones are evicted.
 */
export async function trimOriginalCache(context, signal) {
  const includesOwned = await getSetting(context, 'evictsOriginals');
  const files = await listEvictableFiles(context, { includesOwned });
  const cacheableFiles = files.filter((file) => file.wasOpened || !file.isOwned);
  const [newestFiles = []] = splitBySize(cacheableFiles, MAX_CACHE_BYTES, (file) => file.bytes);
  await evictFiles(context, difference(files, newestFiles), { signal });
}

/** Returns one `{ path, bytes, uses }` per file. With sync off, ignores `includesOwned`. */
async function listEvictableFiles(context, { includesOwned = true, paths } = {}) {
  const rows = await selectEvictableOriginals(context.database, {
    userId: await getUserId(context),
    includesOwned: includesOwned && (await getSetting(context, 'isSyncEnabled')),
    paths,
  });
  return [...groupByKey(rows, (row) => row.path).values()].map((uses) => ({ ...uses[0], uses }));
}

async function evictFiles(context, files, task) {
  let freedBytes = 0;
  const batches = splitBySize(files, MAX_MEDIA_URL_COUNT, (file) => file.uses.length);
  await runSteps(batches, task, async (batch) => {
    freedBytes += sumFileBytes(await evictConfirmedFiles(context, batch, task?.signal));
    await deleteReleasedFiles(context);
  });
  return freedBytes;
}

async function evictConfirmedFiles(context, files, signal) {
  const uses = files.flatMap((file) => file.uses);
  const confirmedIds = new Set((await prepareDownloads(context, uses, signal)).map(getUseId));
  return runInTransaction(context, async (transactionContext) => {
    // An edit or a draft can have started to use a file while the server was answering.
    const paths = files.map((file) => file.path);
    const confirmedFiles = (await listEvictableFiles(transactionContext, { paths })).filter(
      (file) => file.uses.every((use) => confirmedIds.has(getUseId(use))),
    );
    const confirmedUses = confirmedFiles.flatMap((file) => file.uses);
    await clearOriginalPaths(transactionContext.database, confirmedUses);
    return confirmedFiles;
  });
}

function getUseId({ recordId, remoteKey }) {
  return `${recordId}/${remoteKey}`;
}

function sumFileBytes(files) {
  return sumBy(files, (file) => file.bytes);
}
