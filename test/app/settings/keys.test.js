import { getSetting, updateSettings } from '../../../src/services/settings.js';
import { createDevice } from '../../support/device.js';

test.each([
  ['isSyncEnabled', false],
  ['language', null],
  ['questionSwapCount:0190c0de-0000-7000-8000-000000000001', 0],
])('an unwritten %s has its default', async (key, expectedValue) => {
  const { context } = await createDevice();

  expect(await getSetting(context, key)).toBe(expectedValue);
});

test('rejects reading an undeclared key', async () => {
  const { context } = await createDevice();

  await expect(getSetting(context, 'isSyncOn')).rejects.toThrow(
    'key isSyncOn is not a declared setting',
  );
});

test('rejects writing an undeclared key', async () => {
  const { context } = await createDevice();

  await expect(updateSettings(context, { isSyncOn: true })).rejects.toThrow(
    'key isSyncOn is not a declared setting',
  );
});
