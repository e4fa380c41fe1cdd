import scheduler from 'expo-notifications/build/NotificationScheduler';
import emitter from 'expo-notifications/build/NotificationsEmitterModule';
import { notifications } from '../../../src/adapters/notifications.js';

// Only the native modules are replaced, so the library's own validation runs.
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: jest.fn(),
}));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => {
  const nativeModule = {
    addListener() {},
    removeListeners() {},
    getLastNotificationResponse: () => nativeModule.response,
    clearLastNotificationResponse() {
      nativeModule.response = null;
    },
  };
  return nativeModule;
});
// jest-expo imitates Expo Go, in which the library warns about push tokens.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const CONTENT = { title: 'Title', body: 'Body', data: { path: '/news' } };

test.each([
  ['a date', { date: new Date(2e12) }, { type: 'date', timestamp: 2e12, channelId: 'news' }],
  [
    'Mondays',
    { weeklyTime: { weekdayIndex: 0, hour: 7 } },
    { type: 'weekly', weekday: 2, hour: 7, minute: 0, channelId: 'news' },
  ],
  [
    'Sundays',
    { weeklyTime: { weekdayIndex: 6, hour: 20 } },
    { type: 'weekly', weekday: 1, hour: 20, minute: 0, channelId: 'news' },
  ],
  ['now', {}, null],
])('schedules for %s', async (description, time, expectedTrigger) => {
  await notifications.scheduleNotification({ id: 'a', channelId: 'news', ...CONTENT, ...time });

  expect(scheduler.scheduleNotificationAsync).toHaveBeenLastCalledWith(
    'a',
    { ...CONTENT, sound: true },
    expectedTrigger,
  );
});

test('returns the data of a tap once', () => {
  emitter.response = { notification: { request: { content: CONTENT } } };

  expect([notifications.consumeTap(), notifications.consumeTap()]).toEqual([
    { path: '/news' },
    null,
  ]);
});
