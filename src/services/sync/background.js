import { logUnexpectedError } from '../../utils/errors.js';
import { openJournal } from '../journal.js';
import { getSetting } from '../settings.js';
import { downloadMissingFiles, runSync } from './index.js';

/** An entry point calls it while it loads, because the system can start the app without a screen. */
export function defineBackgroundSync(adapters) {
  adapters.backgroundTask.defineTask(async () => {
    try {
      // An open app has the same context, and with it the same connection and sync engine.
      const context = await openJournal(adapters);
      await runSync(context);
      await downloadMissingFiles(context);
      return true;
    } catch (error) {
      logUnexpectedError(adapters, error);
      return false;
    }
  });
}

/** Lets the system start the app only while sync is on. */
export async function updateBackgroundSchedule(context) {
  if (await getSetting(context, 'isSyncEnabled')) await context.backgroundTask.scheduleTask();
  else await context.backgroundTask.unscheduleTask();
}
