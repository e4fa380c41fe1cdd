import { screen } from '@testing-library/react-native';
import { getTranslator } from '../../src/services/settings.js';
import { createDevice, createDeviceWithChild } from '../support/device.js';
import { addMemory } from '../support/fixtures.js';
import { renderApp } from '../support/renderApp.js';

async function createPhoneTranslator(options) {
  return getTranslator((await createDevice(options)).context);
}

test.each([
  ['en', 'GB', '8 January 2027'],
  ['en', 'SE', '8 January 2027'],
  ['en', 'AU', '8 January 2027'],
  ['en', 'US', 'January 8, 2027'],
  ['en', null, 'January 8, 2027'],
  ['sv', 'US', '8 januari 2027'],
])('language %s in region %s writes %s', async (language, region, expectedText) => {
  const t = await createPhoneTranslator({ language, region });

  expect(t('format.date', { date: '2027-01-08' })).toBe(expectedText);
});

test.each([
  ['SE', '19:30'],
  ['AU', '7:30 pm'],
  ['US', '7:30 PM'],
])('English in region %s writes the time %s', async (region, expectedText) => {
  const t = await createPhoneTranslator({ region });

  expect(t('format.time', { timestamp: new Date('2027-01-08T19:30:00') })).toBe(expectedText);
});

test('the title of a week has its days first in Britain', async () => {
  const t = await createPhoneTranslator({ region: 'GB' });
  const week = { firstDay: 4, lastDay: 10, end: '2027-01-10', year: 2027 };

  expect(t('recaps.titles.weekInOneMonth', week)).toBe('4–10 January 2027');
});

test('a card has English texts and a day-first date in Sweden', async () => {
  const { device, child } = await createDeviceWithChild({ region: 'SE' });
  await addMemory(device, child);

  await renderApp(device);

  expect(await screen.findByText('17 Jun 2026 · 15 months')).toBeOnTheScreen();
});

test('onboarding shows English as selected in Britain', async () => {
  await renderApp(await createDevice({ region: 'GB' }));

  expect(await screen.findByRole('radio', { name: 'English', checked: true })).toBeOnTheScreen();
});
