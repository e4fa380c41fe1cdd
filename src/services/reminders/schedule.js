import { parseLocalDateTime } from '@minnebo/domain/calendarDate.js';
import { difference } from 'es-toolkit/array';
import pLimit from 'p-limit';
import { selectChildren } from '../../database/children.js';
import { selectUnlockDates } from '../../database/reminders.js';
import { listIds } from '../../utils/collections.js';
import { isChildActionAllowed } from '../common/access.js';
import { getToday } from '../common/time.js';
import { getLanguage, getSetting, updateSettings } from '../settings.js';
import { buildNotification } from './content.js';
import { hasEnabledType, updateChannels } from './settings.js';

// iOS keeps 64 pending notifications, and the weekly question takes one.
const MAX_LETTER_NOTIFICATION_COUNT = 63;
const LETTER_TIME = '09:00:00';

// An update that overlapped a later one could schedule what that one has cancelled.
const enqueueTask = pLimit(1);

/** Makes the system's pending notifications match the settings, letters, language and time zone. */
export function updateReminderSchedule(context) {
  return enqueueTask(() => applySchedule(context));
}

/** After a force stop, Android has dropped the alarms of notifications that it still lists. */
export function rebuildReminderSchedule(context) {
  return enqueueTask(async () => {
    await cancelNotifications(context, await context.notifications.listScheduledIds());
    await applySchedule(context);
  });
}

/** Turns every type off, and removes the pending and the delivered notifications. */
export async function deleteReminders(context) {
  await updateSettings(context, { reminders: null });
  await updateReminderSchedule(context);
  await context.notifications.dismissNotifications();
}

async function applySchedule(context) {
  const { clock, notifications } = context;
  const expectedNotifications = await listExpectedNotifications(context);
  const scheduledIds = await notifications.listScheduledIds();
  await cancelNotifications(context, difference(scheduledIds, listIds(expectedNotifications)));

  // Android can deliver a notification after its date, so one in scheduledIds is not replaced.
  const missingNotifications = expectedNotifications.filter(({ id }) => !scheduledIds.includes(id));
  if (missingNotifications.length > 0) await updateChannels(context);
  for (const notification of missingNotifications) {
    if (notification.date && notification.date <= clock.getNow()) continue;
    await notifications.scheduleNotification(notification);
  }
}

async function cancelNotifications({ notifications }, ids) {
  for (const id of ids) await notifications.cancelNotification(id);
}

/** Each `id` contains every input of its notification, so a changed one is scheduled again. */
async function listExpectedNotifications(context) {
  const settings = await getSetting(context, 'reminders');
  if (!hasEnabledType(settings) || !(await context.notifications.hasPermission())) return [];

  const language = await getLanguage(context);
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return [
    ...(settings.question ? await listQuestionNotifications(context, settings) : []),
    ...(settings.letter ? await listLetterNotifications(context) : []),
  ].map(({ id, ...notification }) => ({ ...notification, id: `${id}/${language}/${timeZone}` }));
}

async function listQuestionNotifications(context, { weekdayIndex, hour }) {
  const children = await selectChildren(context.database);
  if (!children.some((child) => isChildActionAllowed(child, 'child.write'))) return [];
  return [
    {
      ...(await buildNotification(context, 'question', { path: '/question' })),
      id: `question/${weekdayIndex}/${hour}`,
      weeklyTime: { weekdayIndex, hour },
    },
  ];
}

/** A child's letters that unlock on one day share a notification, which opens their list. */
async function listLetterNotifications(context) {
  const rows = await selectUnlockDates(context.database, {
    startDate: getToday(context),
    limit: MAX_LETTER_NOTIFICATION_COUNT,
  });
  return Promise.all(
    rows.map(async ({ childId, unlockDate, letterId, letterCount }) => {
      const path = letterCount === 1 ? `/letter/${letterId}` : '/letter';
      return {
        ...(await buildNotification(context, 'letter', { path, childId })),
        id: `${childId}${path}/${unlockDate}`,
        date: parseLocalDateTime(`${unlockDate}T${LETTER_TIME}`),
      };
    }),
  );
}
