import { getAccount } from '../session.js';
import { getSetting } from '../settings.js';
import { downloadAllFiles } from './downloads.js';
import { isInterruption } from './failures.js';
import { syncRecords } from './run.js';
import { createSerialTask } from './serialTask.js';

const INITIAL_TASK_STATE = {
  isRunning: false,
  hasPulled: false,
  progress: null,
  error: null,
  failureCount: 0,
};

const enginesByDatabase = new WeakMap();

/**
 * Returns the journal's two tasks. `records` pulls and pushes, and `downloads` fetches files, which
 * can take hours and must not delay a new memory. `getActivity()` holds the state of both.
 */
export function getSyncEngine(context) {
  const { database } = context;
  if (!enginesByDatabase.has(database)) enginesByDatabase.set(database, createEngine(context));
  return enginesByDatabase.get(database);
}

function createEngine(context) {
  const listeners = new Set();
  let activity = { records: INITIAL_TASK_STATE, downloads: INITIAL_TASK_STATE };

  function updateTaskState(taskName, fields) {
    activity = { ...activity, [taskName]: { ...activity[taskName], ...fields } };
    listeners.forEach((listener) => listener());
  }

  function createTrackedTask(taskName, execute) {
    return createSerialTask(async (signal) => {
      updateTaskState(taskName, { isRunning: true });
      try {
        if (await isSyncAllowed(context)) await execute(signal);
        updateTaskState(taskName, INITIAL_TASK_STATE);
      } catch (error) {
        const failureCount = isInterruption(error) ? 0 : activity[taskName].failureCount + 1;
        updateTaskState(taskName, { ...INITIAL_TASK_STATE, error, failureCount });
        throw error;
      }
    });
  }

  const onStateChange = (fields) => updateTaskState('records', fields);
  return {
    records: createTrackedTask('records', (signal) =>
      syncRecords(context, { signal, onStateChange }),
    ),
    downloads: createTrackedTask('downloads', (signal) => downloadAllFiles(context, signal)),
    getActivity: () => activity,
    addActivityListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A journal never syncs with another account than the one that it was assigned to. */
async function isSyncAllowed(context) {
  if (!(await getSetting(context, 'isSyncEnabled'))) return false;
  const account = await getAccount(context);
  return !account || account.id === (await getSetting(context, 'journalAccountId'));
}
