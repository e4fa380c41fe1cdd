import * as Notifications from 'expo-notifications';

const { DATE, WEEKLY } = Notifications.SchedulableTriggerInputTypes;

// Without a handler, a notification that arrives while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function hasPermission() {
  return (await Notifications.getPermissionsAsync()).granted;
}

async function requestPermission() {
  const options = { ios: { allowAlert: true, allowSound: true } };
  return (await Notifications.requestPermissionsAsync(options)).granted;
}

/** Android lists a channel in the system settings. iOS has none, and ignores the call. */
async function setChannel(channelId, name) {
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(channelId, { name, importance });
}

async function scheduleNotification({ id, channelId, title, body, data, date, weeklyTime }) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { channelId, ...buildTrigger(date, weeklyTime) },
  });
}

function buildTrigger(date, weeklyTime) {
  if (date) return { type: DATE, date };
  if (!weeklyTime) return {};
  // weekdayIndex 0 is Monday, and the library's weekday 1 is Sunday.
  const weekday = ((weeklyTime.weekdayIndex + 1) % 7) + 1;
  return { type: WEEKLY, weekday, hour: weeklyTime.hour, minute: 0 };
}

async function listScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

function consumeTap() {
  const response = Notifications.getLastNotificationResponse();
  if (!response) return null;
  Notifications.clearLastNotificationResponse();
  return response.notification.request.content.data;
}

function addTapListener(listener) {
  const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
  return () => subscription.remove();
}

export const notifications = {
  hasPermission,
  requestPermission,
  setChannel,
  scheduleNotification,
  listScheduledIds,
  cancelNotification: Notifications.cancelScheduledNotificationAsync,
  dismissNotifications: Notifications.dismissAllNotificationsAsync,
  consumeTap,
  addTapListener,
};
