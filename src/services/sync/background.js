import { logUnexpectedError } from '../../utils/errors.js';
import { openJournal } from '../common/journal.js';
import { countNews } from '../news.js';
import { announceNews } from '../reminders/news.js';
import { updateReminderSchedule } from '../reminders/schedule.js';
import { getSetting } from '../settings.js';
import { downloadMissingFiles, runSync } from './index.js';

/** Call it at module scope, because the system can start the app without rendering a screen. */
export function defineBackgroundSync(adapters) {
  adapters.backgroundTask.defineTask(async () => {
    try {
      // An open app has the same context, and with it the same connection and sync engine.
      const context = await openJournal(adapters);
      await syncAndNotify(context);
      await downloadMissingFiles(context);
      return true;
    } catch (error) {
      logUnexpectedError(adapters, error);
      return false;
    }
  });
}

export async function updateBackgroundSchedule(context) {
  if (await getSetting(context, 'isSyncEnabled')) await context.backgroundTask.scheduleTask();
  else await context.backgroundTask.unscheduleTask();
}

async function syncAndNotify(context) {
  const previousCounts = await countNews(context);
  try {
    await runSync(context);
  } finally {
    // A run that fails can still have pulled records.
    await announceNews(context, previousCounts);
    await updateReminderSchedule(context);
  }
}
