import { getTranslator } from '../settings.js';

/**
 * The texts take no values, because the lock screen shows them. `data` is `{ path, childId }`: the
 * screen that a tap opens, and optionally the child that it selects.
 */
export async function buildNotification(context, type, data) {
  const t = await getTranslator(context);
  return {
    channelId: type,
    title: t(`reminders.${type}.title`),
    body: t(`reminders.${type}.body`),
    data,
  };
}
