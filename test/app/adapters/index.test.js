import './nativeMocks/install.js';
import { createDeviceAdapters } from '../../../src/adapters/index.js';
import { createFakeAdapters } from '../../fakes/index.js';
import { createFakeReactAdapters } from '../../fakes/reactAdapters.js';
import { registerCleanup } from '../../support/cleanup.js';

jest.mock('expo-background-task', () => ({}));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: {},
  setNotificationHandler() {},
}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-video', () => ({}));

function listMemberNames(adapters) {
  return Object.entries(adapters).flatMap(([name, adapter]) => [
    name,
    ...Object.keys(adapter).map((key) => `${name}.${key}`),
  ]);
}

test('the fakes implement every member of the device adapters', () => {
  const fakes = createFakeAdapters();
  registerCleanup(fakes.dispose);
  const fakeNames = listMemberNames({ ...fakes, ...createFakeReactAdapters(fakes.disk) });

  const deviceNames = listMemberNames(createDeviceAdapters());

  expect(deviceNames.filter((name) => !fakeNames.includes(name))).toEqual([]);
});

test('the clock returns the system time', () => {
  jest.useFakeTimers({ now: new Date('2025-09-03T10:11:12Z') });

  expect(createDeviceAdapters().clock.getNow().toISOString()).toBe('2025-09-03T10:11:12.000Z');
});
