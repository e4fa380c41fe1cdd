import { act, screen, waitFor } from '@testing-library/react-native';
import { getYearbook } from '../../../src/services/yearbooks/content.js';
import { saveCover } from '../../../src/services/yearbooks/yearbooks.js';
import { createDeviceWithChild } from '../../support/device.js';
import { addHeart, addPhotos, editChapter } from '../../support/features/yearbooks.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { pressButton, pressControl, selectOption, typeText } from '../../support/userActions.js';
import { createYearbookScenario } from './scenario.js';

let device;
let child;
let id;

beforeEach(async () => {
  ({ device, child, id } = await createYearbookScenario({ region: 'SE' }));
});

function openRoute(name) {
  return renderApp(device, { initialUrl: name ? `/yearbook/${name}?id=${id}` : `/yearbook/${id}` });
}

test('preselects the last finished year with memories on January 8', async () => {
  ({ device, child } = await createDeviceWithChild({ now: '2027-01-08T12:00:00' }));
  await addMemory(device, child, { date: '2026-05-01' });
  await addMemory(device, child, { date: '2027-01-02' });
  await openRoute('form');

  await selectOption('A calendar year');

  expect(await screen.findByRole('radio', { name: 'Mira in 2026' })).toBeChecked();
});

test('previews the text of a chapter', async () => {
  await editChapter(device, id, { month: 1, text: 'Snow every day.' });
  await openRoute();

  await pressButton('Preview pages');

  expect(await screen.findByRole('button', { name: 'Page 1, January' })).toHaveTextContent(
    /Snow every day\./,
  );
});

test('opens the chapter of a previewed page', async () => {
  await editChapter(device, id, { month: 1, text: 'Snow every day.' });
  await openRoute('preview');
  await selectOption('Print shop');

  await pressButton('Page 2, January');

  expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Snow every day.');
});

test('opens the cover form from the previewed print-shop cover', async () => {
  await renderApp(device, { initialUrl: `/yearbook/preview?id=${id}&format=shop` });

  await pressButton('Cover');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Mira in 2026');
});

test('updates the previewed suggestions when a heart arrives', async () => {
  const memories = [];
  for (const day of [1, 2, 3, 4, 5]) {
    const fields = { date: `2026-01-0${day}`, title: '', body: `Snow day ${day}` };
    memories.push(await addMemory(device, child, fields));
  }
  await openRoute('preview');
  await screen.findByText('Snow day 1');
  expect(screen.queryByText('Snow day 3')).toBeNull();

  await act(() => addHeart(device, memories[2]));

  expect(await screen.findByText('Snow day 3')).toBeOnTheScreen();
});

test('saves a theme and a dedication', async () => {
  await openRoute();
  await pressButton('Edit cover');

  await selectOption('Forest');
  await typeText('Dedication', 'For Mira ');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Export PDF' });
  expect((await getYearbook(device.context, id)).cover).toMatchObject({
    theme: 'forest',
    dedication: 'For Mira',
  });
});

test('inserts a long memory whole', async () => {
  const body = `${'We were met at the door by Dr. Berg. '.repeat(20)}All was well.`;
  await addMemory(device, child, { title: '', body });
  await editChapter(device, id, { text: 'June' });
  await openRoute();
  await pressButton(/^Chapter 6/);

  await pressButton('Add from the journal');
  await pressButton(body);
  await pressButton('Done');

  expect(await screen.findByLabelText('Text')).toHaveDisplayValue(`June\n\n${body}`);
});

test('suggests a private photo once the switch is on', async () => {
  await addPhotos(device, child, { isPrivate: true });
  await openRoute();

  await pressControl('switch', 'Use private memories');

  expect(
    await screen.findByRole('button', { name: 'Chapter 6, June, 1 photo, Private' }),
  ).toBeOnTheScreen();
});

test('points out a chosen photo from another month', async () => {
  const { photoIds } = await addPhotos(device, child, { date: '2026-05-30' });
  await editChapter(device, id, { photoIds });

  await openRoute();

  expect(await screen.findByText('1 photo from another month')).toBeOnTheScreen();
});

test('replaces the title with the offered one', async () => {
  const { record, cover } = await getYearbook(device.context, id);
  for (const title of ['Our year', 'Puddles']) {
    await saveCover(device.context, { ...cover, baseRecord: record, photoId: null, title });
  }
  await openRoute();

  await pressButton('Use “Puddles”');

  expect(await screen.findByText('Puddles')).toBeOnTheScreen();
  expect(screen.queryByText(/Our year/)).toBeNull();
});

describe('the print shop screen', () => {
  async function typeCoverSize(width, spineWidth) {
    await selectOption('2. The cover');
    await typeText('Total width', width);
    await typeText('Total height', '222,25');
    await typeText('Spine width', spineWidth);
  }

  async function exportCover(width) {
    await typeCoverSize(width, '3,4');
    await pressButton('Export the cover');
  }

  beforeEach(() => openRoute('shop'));

  test('shares the pages and the cover as two files', async () => {
    const { files, sharing } = device.adapters;

    await pressButton('Export the pages');
    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    await exportCover('441,55');

    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(2));
    const uris = sharing.sharedFiles.map(({ uri }) => uri);
    expect(uris.map((uri) => decodeURI(uri).split('/').at(-1))).toEqual([
      'Mira in 2026 - pages.pdf',
      'Mira in 2026 - cover.pdf',
    ]);
    expect(await files.getFileSize(uris[0])).toBeGreaterThan(0);
  });

  test.each([
    ['the front only', '3', 1],
    ['the front and the spine', '10', 2],
  ])('previews the title on %s for a spine of %s mm', async (title, spineWidth, expectedCount) => {
    await typeCoverSize('450', spineWidth);

    const titles = screen.getAllByText('Mira in 2026', { includeHiddenElements: true });
    expect(titles).toHaveLength(expectedCount);
  });

  test('names the range of a width that covers only the front', async () => {
    await exportCover('222');

    expect(
      await screen.findByText('For this book, it is between 435.2 and 536.8 mm.'),
    ).toBeOnTheScreen();
  });
});
