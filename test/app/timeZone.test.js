import { screen } from '@testing-library/react-native';
import { i18n } from '../../src/i18n/index.js';
import { getToday } from '../../src/services/common/time.js';
import { createFakeClock } from '../fakes/clock.js';
import { setAppState } from '../support/appState.js';
import { createDeviceWithLetter } from '../support/features/letters.js';
import { renderApp } from '../support/renderApp.js';
import { setPhoneTimeZone } from '../support/timeZone.js';

const BODY = 'You slept all the way to Tokyo.';

/** Shows a letter that opens on 2026-06-18, and returns the device. */
async function showLockedLetter(now) {
  const { device, letter } = await createDeviceWithLetter({ body: BODY }, { now });
  await renderApp(device, { initialUrl: `/letter/${letter.id}` });
  await screen.findByText('Opens June 18, 2026');
  return device;
}

test.each([
  ['Asia/Tokyo', '2026-06-17T15:00:00Z', '2026-06-18'],
  ['America/Los_Angeles', '2026-06-17T06:59:59Z', '2026-06-16'],
])('after travel to %s, today at %s is %s', (timeZone, now, expected) => {
  setPhoneTimeZone(timeZone);

  expect(getToday({ clock: createFakeClock(now) })).toBe(expected);
});

test('a timestamp is shown in the new time zone', () => {
  setPhoneTimeZone('Asia/Tokyo');

  const text = i18n.t('sync.lastSynced', { timestamp: '2026-06-17T15:05:00.000Z' });

  expect(text).toBe('Last synced Jun 18, 2026 at 12:05 AM');
});

test('a calendar date is shown unchanged', () => {
  setPhoneTimeZone('America/Los_Angeles');

  expect(i18n.t('format.date', { date: '2026-06-17' })).toBe('June 17, 2026');
});

test('an open screen follows the new time zone on foreground', async () => {
  setPhoneTimeZone('Europe/Stockholm');
  await showLockedLetter('2026-06-17T16:00:00Z');

  setPhoneTimeZone('Asia/Tokyo');
  setAppState('active');

  expect(await screen.findByText(BODY)).toBeOnTheScreen();
});

test("an open screen changes its date at the new time zone's midnight", async () => {
  setPhoneTimeZone('Asia/Tokyo');
  const device = await showLockedLetter('2026-06-17T14:59:59.900Z');

  device.adapters.clock.advanceTime(100);

  expect(await screen.findByText(BODY)).toBeOnTheScreen();
});
