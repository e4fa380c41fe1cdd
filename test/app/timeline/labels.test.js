import { screen } from '@testing-library/react-native';
import { listSubtitleParts } from '../../../src/components/memories/listSubtitleParts.js';
import { i18n } from '../../../src/i18n/index.js';
import { formatDetailedAge } from '../../../src/utils/formatDetailedAge.js';
import { createDevice } from '../../support/device.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

const t = i18n.getFixedT('en');

test.each([
  ['Moment on June 10, 2026', ['14 months']],
  ['Moment on 10 June 2026', ['14 months']],
  ['Moment on June 9, 2026', ['Jun 10, 2026', '14 months']],
  ['A sunny day', ['Jun 10, 2026', '14 months']],
])('a card with the suggested title "%s" has its date once', (title, expectedParts) => {
  const memory = { title, titleSuggested: true, date: '2026-06-10' };

  expect(listSubtitleParts(t, memory, '2025-03-14')).toEqual(expectedParts);
});

test.each([
  ['2026-01-09', 'Newborn'],
  ['2026-01-10', 'Newborn'],
  ['2026-01-11', '1 day'],
  ['2026-01-23', '13 days'],
  ['2026-01-24', '2 weeks'],
  ['2026-04-09', '12 weeks'],
  ['2026-04-10', '3 months'],
])('the detailed age on %s is "%s" for birthDate 2026-01-10', (date, expectedText) => {
  expect(formatDetailedAge(t, '2026-01-10', date)).toBe(expectedText);
});

describe('in the first month', () => {
  beforeEach(async () => {
    const device = await createDevice();
    const child = await addChild(device, { birthDate: '2026-05-25' });
    await addMemory(device, child, { title: 'Home', date: '2026-05-28' });
    await renderApp(device);
  });

  test('the header counts weeks', async () => {
    expect(await screen.findByText('3 weeks')).toBeOnTheScreen();
  });

  test('a card counts months', async () => {
    expect(await screen.findByText('May 28, 2026 · 0 months')).toBeOnTheScreen();
  });

  test('Memory Detail counts days', async () => {
    await pressButton(/^Home, /);

    expect(await screen.findByText('3 days')).toBeOnTheScreen();
  });
});
