import { addListener } from './listeners.js';

const MAX_PENDING_COUNT = 64;

/** Throws wherever iOS or Android would silently drop a notification. */
export function createFakeNotifications(clock) {
  const scheduledById = new Map();
  const presentedById = new Map();
  const tapListeners = new Set();
  let lastTapData = null;

  function validateNotification({ id, channelId, date }) {
    if (notifications.permission !== 'granted') throw new Error('permission is not granted');
    if (!notifications.channelNames[channelId]) {
      throw new Error(`channelId ${channelId} is unknown`);
    }
    if (date && date <= clock.getNow()) throw new Error(`date of ${id} is not in the future`);
  }

  const notifications = {
    hasPermission: async () => notifications.permission === 'granted',
    async requestPermission() {
      // Android shows no prompt before the app has a channel, and iOS shows only one.
      const hasChannel = Object.keys(notifications.channelNames).length > 0;
      if (notifications.permission === 'undetermined' && hasChannel) {
        notifications.permission = notifications.promptAnswer;
      }
      return notifications.hasPermission();
    },
    async setChannel(channelId, name) {
      notifications.channelNames[channelId] = name;
    },
    async scheduleNotification(notification) {
      validateNotification(notification);
      const { id, date, weeklyTime } = notification;
      (date || weeklyTime ? scheduledById : presentedById).set(id, notification);
      if (scheduledById.size <= MAX_PENDING_COUNT) return;
      scheduledById.delete(id);
      throw new Error(`iOS keeps only ${MAX_PENDING_COUNT} pending notifications`);
    },
    listScheduledIds: async () => [...scheduledById.keys()],
    async cancelNotification(id) {
      scheduledById.delete(id);
    },
    dismissNotifications: async () => presentedById.clear(),
    consumeTap() {
      const data = lastTapData;
      lastTapData = null;
      return data;
    },
    addTapListener: (listener) => addListener(tapListeners, listener),

    permission: 'undetermined',
    promptAnswer: 'granted',
    channelNames: {},
    listScheduled: () => [...scheduledById.values()],
    listPresented: () => [...presentedById.values()],
    tapNotification({ data }) {
      lastTapData = JSON.parse(JSON.stringify(data));
      tapListeners.forEach((listener) => listener());
    },
  };
  return notifications;
}
