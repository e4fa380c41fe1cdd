import { countNews } from '../news.js';
import { getSetting } from '../settings.js';
import { buildNotification } from './content.js';
import { updateChannels } from './settings.js';

/** Notifies if a child has more unseen news than in `previousCounts`, a result of `countNews`. */
export async function announceNews(context, previousCounts) {
  const { notifications } = context;
  const settings = await getSetting(context, 'reminders');
  if (!settings.news || !(await notifications.hasPermission())) return;

  const counts = await countNews(context);
  const childId = Object.keys(counts).find((id) => counts[id] > (previousCounts[id] ?? 0));
  if (!childId) return;

  await updateChannels(context);
  const notification = await buildNotification(context, 'news', { path: '/news', childId });
  // The fixed ID replaces an earlier notification, so that they do not accumulate.
  await notifications.scheduleNotification({ ...notification, id: 'news' });
}
