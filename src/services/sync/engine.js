import { selectUnconfirmedHidings } from '../../database/outbox.js';
import { getAccount } from '../session.js';
import { getSetting } from '../settings.js';
import { downloadAllFiles } from './downloads.js';
import { isInterruption } from './failures.js';
import { syncHidings, syncRecords } from './run.js';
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
        if (!(await isOtherAccountSignedIn(context))) await execute(signal);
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
    records: createTrackedTask('records', async (signal) => {
      if (await isSyncEnabled(context)) await syncRecords(context, { signal, onStateChange });
      else if (await canSendHidings(context)) await syncHidings(context, signal);
    }),
    downloads: createTrackedTask('downloads', async (signal) => {
      if (await isSyncEnabled(context)) await downloadAllFiles(context, signal);
    }),
    getActivity: () => activity,
    addActivityListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A journal never syncs with another account than the one that it was assigned to. */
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
