import { openURL } from 'expo-linking';
import { createSupport } from '../../../src/adapters/support.js';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test.each([
  [' help@example.test ', 'help@example.test'],
  ['', null],
  [undefined, null],
])('the setting %p gives emailAddress %p', (setting, expected) => {
  expect(createSupport(setting).emailAddress).toBe(expected);
});

test('composeEmail opens a mailto URL', async () => {
  await createSupport('help@example.test').composeEmail();

  expect(openURL).toHaveBeenCalledWith('mailto:help@example.test');
});
