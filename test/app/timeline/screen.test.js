import { screen } from '@testing-library/react-native';
import { createDevice, createDeviceWithChild } from '../../support/device.js';
import { addDailyMemories, scrollToText } from '../../support/features/timeline.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton } from '../../support/userActions.js';

function failPageQueries({ context: { database } }) {
  const { getRows } = database;
  return jest.spyOn(database, 'getRows').mockImplementation(async (sql, parameters) => {
    if (sql.includes('id DESC LIMIT')) throw new Error('disk I/O error');
    return getRows(sql, parameters);
  });
}

test('shows one heading per month, newest first', async () => {
  const { device, child } = await createDeviceWithChild({ plan: 'free' });
  for (const date of ['2025-06-02', '2026-06-01', '2026-06-16', '2026-05-31']) {
    await addMemory(device, child, { date });
  }

  await renderApp(device);

  const headings = await screen.findAllByRole('heading', { name: /\d{4}$/ });
  expect(headings.map((heading) => heading.props.children)).toEqual([
    'June 2026',
    'May 2026',
    'June 2025',
  ]);
});

test.each([
  ['2024-02-29', '2024-05-29', 'May 29, 2024 · 3 months'],
  ['2025-01-31', '2025-02-28', 'Feb 28, 2025 · 1 month'],
  ['2023-06-15', '2025-06-14', 'Jun 14, 2025 · 23 months'],
  ['2023-06-15', '2025-06-15', 'Jun 15, 2025 · 2 years'],
])('shows the age for birthDate %s and date %s', async (birthDate, date, expectedText) => {
  const device = await createDevice();
  await addMemory(device, await addChild(device, { birthDate }), { date });

  await renderApp(device);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('loads the next page when the user scrolls down', async () => {
  const device = await createDevice();
  await addDailyMemories(device, await addChild(device), 65);
  await renderApp(device);
  await screen.findByText('Memory 1');

  const lastCard = await scrollToText('Memory 65');

  expect(lastCard).toBeOnTheScreen();
});

test('shows an error, and not the empty prompt, when the page fails to load', async () => {
  const { device } = await createDeviceWithChild({ plan: 'free' });
  failPageQueries(device);

  await renderApp(device);

  expect(await screen.findByText('We could not load this')).toBeOnTheScreen();
  expect(screen.queryByText('Save your first moment')).toBeNull();
});

test('loads the page on Retry', async () => {
  const device = await createDevice();
  await addMemory(device, await addChild(device), { title: 'First snow' });
  const getRowsSpy = failPageQueries(device);
  await renderApp(device);
  await screen.findByText('We could not load this');
  getRowsSpy.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByText('First snow')).toBeOnTheScreen();
});
