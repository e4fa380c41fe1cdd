import { uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { selectByIds } from '../../database/common/table.js';
import { selectMissingOriginals } from '../../database/media/missingFiles.js';
import { memoryTable } from '../../database/memories/memories.js';
import { awaitWithSignal } from '../../utils/cancellation.js';
import { runInBackground } from '../../utils/errors.js';
import { MAX_NAMED_MEMORY_COUNT } from '../../utils/syncFormatters.js';
import { getUserId } from '../common/access.js';
import { getAccount } from '../common/session.js';
import { assertFreeSpace } from '../media/files.js';
import { getSetting } from '../settings.js';
import { downloadAllFiles } from '../sync/files/downloads.js';
import { downloadMissingFiles } from '../sync/index.js';
import { setKeepsOriginals } from './eviction.js';

// The originals of the user's own records that only the server has.

/** Returns `{ fileCount, memoryCount, sampleMemories, canDownload }`. */
export async function summarizeMissingFiles(context) {
  const files = await listServerOnlyOriginals(context);
  const memoryFiles = files.filter(({ recordId, childId }) => recordId !== childId);
  const memoryIds = uniq(memoryFiles.map((file) => file.recordId));
  const sampleIds = memoryIds.slice(0, MAX_NAMED_MEMORY_COUNT);
  return {
    fileCount: files.length,
    memoryCount: memoryIds.length,
    sampleMemories: await selectByIds(context.database, memoryTable, sampleIds),
    canDownload: await canDownloadOriginals(context),
  };
}

export async function canDownloadOriginals(context) {
  return (await getAccount(context))?.id === (await getUserId(context));
}

/** Downloads the missing files on any network and with sync on or off, and keeps them afterwards. */
export async function completeDownloads(context, { signal, onProgress }) {
  const totalBytes = await sumMissingBytes(context);
  await assertFreeSpace(context, totalBytes);
  await setKeepsOriginals(context, true);
  const reportProgress = async () =>
    onProgress(Math.max(0, 1 - (await sumMissingBytes(context)) / totalBytes));
  const removeListener = context.database.addChangeListener(() =>
    runInBackground(context, reportProgress),
  );
  try {
    // Run concurrently, these two would download the same files twice.
    await awaitWithSignal(downloadMissingFiles(context), signal);
    await downloadAllFiles(context, signal);
  } finally {
    removeListener();
  }
}

async function sumMissingBytes(context) {
  return sumBy(await listServerOnlyOriginals(context), (file) => file.bytes);
}

export function listServerOnlyOriginals(context) {
  return listMissingOriginals(context, { isLost: false });
}

/** Returns the originals that this device lacks. `isLost` selects whether the server lacks them too. */
export async function listMissingOriginals(context, { isLost }) {
  const serverMissingKeys = new Set(await getSetting(context, 'serverMissingKeys'));
  if (isLost && serverMissingKeys.size === 0) return [];
  const files = await selectMissingOriginals(context.database, await getUserId(context));
  return files.filter(({ remoteKey }) => serverMissingKeys.has(remoteKey) === isLost);
}
