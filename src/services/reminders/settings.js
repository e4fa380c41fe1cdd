import { AppError } from '@minnebo/domain/errors.js';
import { getSetting, getTranslator, updateSettings } from '../settings.js';

/** Each type is also the ID of its Android channel. */
const REMINDER_TYPES = ['question', 'letter', 'news'];

/** Returns `{ settings, isBlocked }`. `isBlocked` is true if a type is on without the permission. */
export async function getReminderStatus(context) {
  const settings = await getSetting(context, 'reminders');
  const isBlocked = hasEnabledType(settings) && !(await context.notifications.hasPermission());
  return { settings, isBlocked };
}

/** Asks for permission only if `changes` turns a type on, and saves nothing if that is denied. */
export async function updateReminderSettings(context, changes) {
  if (hasEnabledType(changes)) await requirePermission(context);
  const reminders = { ...(await getSetting(context, 'reminders')), ...changes };
  await updateSettings(context, { reminders });
}

export function hasEnabledType(settings) {
  return REMINDER_TYPES.some((type) => settings[type]);
}

async function requirePermission(context) {
  // Android shows the prompt only after the app has a channel.
  await updateChannels(context);
  if (await context.notifications.requestPermission()) return;
  throw new AppError('permission_denied', 'permission notifications is denied', {
    reason: 'notifications',
  });
}

export async function updateChannels(context) {
  const t = await getTranslator(context);
  for (const type of REMINDER_TYPES) {
    await context.notifications.setChannel(type, t(`reminders.${type}.name`));
  }
}
