import { screen, waitFor } from '@testing-library/react-native';
import { deleteYearbook } from '../../../src/services/yearbooks/yearbooks.js';
import { listIds } from '../../../src/utils/collections.js';
import {
  addPhotos,
  addPhotoSeries,
  editChapter,
  readChapter,
} from '../../support/features/yearbooks.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { deleteOriginal } from '../../support/storage.js';
import { pressButton, pressControl, selectOption, typeText } from '../../support/userActions.js';
import { createYearbookScenario } from './scenario.js';

let device;
let child;
let id;

beforeEach(async () => {
  ({ device, child, id } = await createYearbookScenario());
});

function openYearbook() {
  return renderApp(device, { initialUrl: `/yearbook/${id}` });
}

async function openJuneChapter() {
  await openYearbook();
  await pressButton(/^Chapter 6, June/);
}

test('counts the yearbooks on the Collections tile', async () => {
  await renderApp(device, { initialUrl: '/collections' });

  expect(await screen.findByRole('button', { name: 'Yearbooks, 1 book' })).toBeOnTheScreen();
});

test('does not mark an existing yearbook as Premium after a lapse', async () => {
  device.adapters.billing.setPlan('lapsed');

  await renderApp(device, { initialUrl: '/collections' });

  expect(await screen.findByRole('button', { name: 'Yearbooks, 1 book' })).toBeOnTheScreen();
});

test('opens the Premium sheet instead of the form on the free plan', async () => {
  await deleteYearbook(device.context, id);
  device.adapters.billing.setPlan('free');
  await renderApp(device, { initialUrl: '/yearbook' });

  await pressButton('Create yearbook');

  expect(await screen.findByText('A year to hold in your hands')).toBeOnTheScreen();
});

test('creates a yearbook for the chosen child and year', async () => {
  await addChild(device, { name: 'Elias' });
  await renderApp(device, { initialUrl: '/yearbook/form' });

  await selectOption('Mira');
  await selectOption('A calendar year');
  await selectOption('Mira in 2025');
  await screen.findByRole('radio', { name: 'Mira in 2025', checked: true });
  await pressButton('Create yearbook');

  expect(await screen.findByText('January 1 – December 31, 2025')).toBeOnTheScreen();
  expect(screen.getByText('Mira in 2025')).toBeOnTheScreen();
});

test('shows an edited cover title', async () => {
  await openYearbook();
  await pressButton('Edit cover');

  await typeText('Title', 'Our  muddy year ');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Export PDF' });
  expect(await screen.findByText('Our muddy year')).toBeOnTheScreen();
});

test('shows an edited chapter text', async () => {
  await openJuneChapter();

  await typeText('Text', 'Strawberries every day.');
  await pressButton('Save');

  expect(await screen.findByText('Strawberries every day.')).toBeOnTheScreen();
});

test('keeps an overlong text in the form and names the limit', async () => {
  await openJuneChapter();

  await typeText('Text', 'a'.repeat(15_001));
  await pressButton('Save');

  expect(
    await screen.findByText('This is 15001 characters long. The limit is 15000.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('a'.repeat(15_001));
});

test('clears the length error when the text is shortened', async () => {
  await openJuneChapter();
  await typeText('Text', 'a'.repeat(15_001));
  await pressButton('Save');
  await screen.findByText(/The limit is 15000/);

  await typeText('Text', 'Short.');

  await waitFor(() => expect(screen.queryByText(/The limit is 15000/)).not.toBeOnTheScreen());
});

test.each([
  ['Back', 'Discard your changes?'],
  ['Use the suggested text', 'Replace your text?'],
])('asks before "%s" discards typed text', async (buttonName, expectedTitle) => {
  await openJuneChapter();
  await typeText('Text', 'Strawberries every day.');

  await pressButton(buttonName);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('saves a new photo order', async () => {
  const { photoIds } = await addPhotos(device, child, { photoOptions: [{}, {}] });
  await openJuneChapter();

  await pressButton('Move photo 2 up');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Export PDF' });
  expect(listIds((await readChapter(device, id)).photos)).toEqual([photoIds[1], photoIds[0]]);
});

test('disables a 21st photo', async () => {
  await editChapter(device, id, { photoIds: await addPhotoSeries(device, child, 20) });
  await addPhotos(device, child);
  await openJuneChapter();

  await pressButton('Choose photos');

  expect(await screen.findByRole('checkbox', { checked: false })).toBeDisabled();
});

test('marks a chapter Private when the owner adds a private photo', async () => {
  await addPhotos(device, child, { title: 'Bath', isPrivate: true });
  await openJuneChapter();

  await pressButton('Choose photos');
  await pressControl('checkbox', 'Bath, June 17, 2026, Private');
  await pressButton('Done');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Chapter 6, June, 1 photo, Private' }),
  ).toBeOnTheScreen();
});

test('warns when the owner adds a private quote', async () => {
  await addMemory(device, child, { kind: 'quote', title: '', body: 'Poo!', isPrivate: true });
  await openJuneChapter();

  await pressButton('Add from the journal');
  await pressButton('“Poo!”, Private');
  await pressButton('Done');

  expect(
    await screen.findByText('This text has words from a private or deleted memory.'),
  ).toBeOnTheScreen();
});

test('exports a private photo after the owner confirms', async () => {
  const { photoIds } = await addPhotos(device, child, { isPrivate: true });
  await editChapter(device, id, { photoIds });
  await openYearbook();

  await pressButton('Export PDF');
  await pressButton('Include and export');

  await waitFor(() => expect(device.adapters.sharing.sharedFiles).toHaveLength(1));
  expect(device.adapters.printer.printJobs[0].html).toContain('<img');
});

test('shows no export progress while it asks about a private photo', async () => {
  const { photoIds } = await addPhotos(device, child, { isPrivate: true });
  await editChapter(device, id, { photoIds });
  await openYearbook();

  await pressButton('Export PDF');

  expect(await screen.findByText('Include and export')).toBeOnTheScreen();
  expect(screen.queryByText('Making your book…', { hidden: true })).not.toBeOnTheScreen();
});

test('names a missing photo in the export error', async () => {
  await deleteOriginal(device, await addPhotos(device, child, { title: 'First snow' }));
  await openYearbook();

  await pressButton('Export PDF');

  expect(
    await screen.findByText(/^A photo in “First snow” from June 17, 2026 is missing/),
  ).toBeOnTheScreen();
});

test('returns to the empty list after a confirmed deletion', async () => {
  await renderApp(device, { initialUrl: '/yearbook' });
  await pressButton(/^Mira in 2026/);

  await pressButton('Delete');
  await pressButton('Delete yearbook');

  expect(await screen.findByText('Turn a year into a book')).toBeOnTheScreen();
});
