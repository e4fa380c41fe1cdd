import { memoryTable } from '../database/memories.js';
import { selectMissingOriginals } from '../database/missingFiles.js';
import { selectByIds } from '../database/table.js';
import { awaitWithSignal } from '../utils/cancellation.js';
import { runInBackground } from '../utils/errors.js';
import { MAX_NAMED_MEMORY_COUNT } from '../utils/syncFormatters.js';
import { getUserId } from './access.js';
import { getAccount } from './session.js';
import { getSetting } from './settings.js';
import { downloadAllFiles } from './sync/downloads.js';
import { downloadMissingFiles } from './sync/index.js';

// The originals of the user's own records that only the server has.

/** Returns `{ fileCount, memoryCount, sampleMemories, canDownload }`. */
export async function summarizeMissingFiles(context) {
  const files = await listMissingOriginals(context);
  const memoryFiles = files.filter(({ recordId, childId }) => recordId !== childId);
  const memoryIds = [...new Set(memoryFiles.map((file) => file.recordId))];
  const sampleIds = memoryIds.slice(0, MAX_NAMED_MEMORY_COUNT);
  return {
    fileCount: files.length,
    memoryCount: memoryIds.length,
    sampleMemories: await selectByIds(context.database, memoryTable, sampleIds),
    canDownload: (await getAccount(context))?.id === (await getUserId(context)),
  };
}

/** Downloads the missing files with sync on or off. */
export async function completeDownloads(context, { signal, onProgress }) {
  const totalBytes = await sumMissingBytes(context);
  const reportProgress = async () =>
    onProgress(Math.max(0, 1 - (await sumMissingBytes(context)) / totalBytes));
  const removeListener = context.database.addChangeListener(() =>
    runInBackground(context, reportProgress),
  );
  try {
    // With sync on, the engine's task owns the staging directory. With sync off, it does not run.
    if (await getSetting(context, 'isSyncEnabled')) {
      await awaitWithSignal(downloadMissingFiles(context), signal);
    } else {
      await downloadAllFiles(context, signal);
    }
  } finally {
    removeListener();
  }
}

async function sumMissingBytes(context) {
  return (await listMissingOriginals(context)).reduce((sum, file) => sum + file.bytes, 0);
}

async function listMissingOriginals(context) {
  return selectMissingOriginals(context.database, await getUserId(context));
}
