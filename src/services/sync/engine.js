import { selectUnconfirmedHidings } from '../../database/sync/outbox.js';
import { getAccount } from '../common/session.js';
import { getSetting } from '../settings.js';
import { filterBackgroundDownloads } from '../storage/downloadPolicy.js';
import { trimOriginalCache } from '../storage/eviction.js';
import { isInterruption } from './failures.js';
import { downloadAllFiles, downloadVisibleThumbnails } from './files/downloads.js';
import { deleteObsoletePartialFiles } from './files/fileDownload.js';
import { createSerialTask } from './serialTask.js';
import { syncHidings, syncRecords } from './syncRun.js';

const INITIAL_TASK_STATE = {
  isRunning: false,
  hasPulled: false,
  hasPulledNewest: false,
  pullProgress: null,
  progress: null,
  error: null,
  failureCount: 0,
};

const enginesByDatabase = new WeakMap();

/**
 * Returns the journal's serial tasks. `records` pulls and pushes. `downloads` fetches files, which
 * can take hours and must not delay a push. `getActivity()` returns the state of these two.
 * `thumbnails` fetches the missing thumbnails of `visibleItems`, the media items on screen.
 */
export function getSyncEngine(context) {
  const { database } = context;
  if (!enginesByDatabase.has(database)) enginesByDatabase.set(database, createEngine(context));
  return enginesByDatabase.get(database);
}

/** True while a failed task waits for its retry. The failure of one record delays no other work. */
export function isBackingOff({ failureCount, error }) {
  return failureCount > 0 && !error.isRecordError;
}

export async function canSync(context) {
  const isSignedIn = (await getAccount(context)) !== null;
  return isSignedIn && !(await isOtherAccountSignedIn(context)) && isSyncEnabled(context);
}

function createEngine(context) {
  const listeners = new Set();
  const visibleItems = new Set();
  let pulledStatus = null;
  let activity = { records: INITIAL_TASK_STATE, downloads: INITIAL_TASK_STATE };

  function updateTaskState(taskName, fields) {
    activity = { ...activity, [taskName]: { ...activity[taskName], ...fields } };
    listeners.forEach((listener) => listener());
  }

  function createTrackedTask(taskName, execute) {
    return createSerialTask(async (signal) => {
      updateTaskState(taskName, { isRunning: true });
      try {
        if (!(await isOtherAccountSignedIn(context))) await execute(signal);
        updateTaskState(taskName, INITIAL_TASK_STATE);
      } catch (error) {
        const failureCount = isInterruption(error) ? 0 : activity[taskName].failureCount + 1;
        updateTaskState(taskName, { ...INITIAL_TASK_STATE, error, failureCount });
        throw error;
      }
    });
  }

  const recordCallbacks = {
    onStateChange: (fields) => updateTaskState('records', fields),
    onPull(status) {
      pulledStatus = status;
      updateTaskState('records', { hasPulled: true, pullProgress: null });
    },
  };
  return {
    records: createTrackedTask('records', async (signal) => {
      if (await isSyncEnabled(context)) await syncRecords(context, { signal, ...recordCallbacks });
      else if (await canSendHidings(context)) await syncHidings(context, signal);
    }),
    downloads: createTrackedTask('downloads', async (signal) => {
      await deleteObsoletePartialFiles(context);
      if (!(await isSyncEnabled(context))) return;
      if (await getSetting(context, 'evictsOriginals')) await trimOriginalCache(context, signal);
      await downloadAllFiles(context, signal, (files) => filterBackgroundDownloads(context, files));
    }),
    thumbnails: createSerialTask(async (signal) => {
      if (await canSync(context)) await downloadVisibleThumbnails(context, visibleItems, signal);
    }),
    visibleItems,
    getPulledStatus: () => pulledStatus,
    getActivity: () => activity,
    addActivityListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A journal syncs only with its `journalAccountId`. */
async function isOtherAccountSignedIn(context) {
  const account = await getAccount(context);
  return account !== null && account.id !== (await getSetting(context, 'journalAccountId'));
}

function isSyncEnabled(context) {
  return getSetting(context, 'isSyncEnabled');
}

async function canSendHidings(context) {
  const hidings = await selectUnconfirmedHidings(context.database);
  return hidings.length > 0 && (await getAccount(context)) !== null;
}
