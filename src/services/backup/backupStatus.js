import { DAY_MS } from '@minnebo/domain/calendarDate.js';
import { summarizeMemoriesSavedAfter } from '../../database/backup.js';
import { getTimestamp } from '../common/time.js';
import { getSetting, updateSettings } from '../settings.js';

const FIRST_REMINDER_MEMORY_COUNT = 10;
const REMINDER_DELAY_DAYS = 30;
const MAX_COUNTED_MEMORIES = 1000;

/** Returns `{ method, timestamp }` of the latest backup, by `export` or `sync`. Null without one. */
export async function getLastBackup(context) {
  const syncedAt = await getSetting(context, 'lastFullySyncedAt');
  const timestamp = getLatestTimestamp(await getSetting(context, 'lastExportedAt'), syncedAt);
  return timestamp && { method: timestamp === syncedAt ? 'sync' : 'export', timestamp };
}

/** The share sheet does not report a cancel, so an export counts only once the user confirms it. */
export function confirmBackupSaved(context, { exportedAt }) {
  return updateSettings(context, { lastExportedAt: exportedAt });
}

export function dismissBackupReminder(context) {
  return updateSettings(context, { backupReminderDismissedAt: getTimestamp(context) });
}

/** Returns `{ memoryCount, hasMore }` for the memories without a backup, or null if no reminder is due. */
export async function getBackupReminder(context) {
  if (await getSetting(context, 'isSyncEnabled')) return null;
  const backedUpAt = (await getLastBackup(context))?.timestamp;
  const dismissedAt = await getSetting(context, 'backupReminderDismissedAt');
  if (!(await isReminderDue(context, getLatestTimestamp(backedUpAt, dismissedAt)))) return null;
  const { memoryCount } = await summarizeMemoriesSavedAfter(
    context.database,
    backedUpAt,
    MAX_COUNTED_MEMORIES + 1,
  );
  return {
    memoryCount: Math.min(memoryCount, MAX_COUNTED_MEMORIES),
    hasMore: memoryCount > MAX_COUNTED_MEMORIES,
  };
}

/** `since` is the time of the last backup or dismissal, or null before the first. */
async function isReminderDue({ clock, database }, since) {
  const { memoryCount, oldestUpdatedAt } = await summarizeMemoriesSavedAfter(
    database,
    since,
    FIRST_REMINDER_MEMORY_COUNT,
  );
  if (!since) return memoryCount >= FIRST_REMINDER_MEMORY_COUNT;
  if (memoryCount === 0) return false;
  return clock.getNow() - Date.parse(oldestUpdatedAt) >= REMINDER_DELAY_DAYS * DAY_MS;
}

function getLatestTimestamp(...timestamps) {
  return timestamps.filter(Boolean).sort().pop() ?? null;
}
