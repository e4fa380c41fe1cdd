import { updateSettings } from '../../../src/services/settings.js';
import { getYearbook } from '../../../src/services/yearbooks/content.js';
import { addMemory } from '../../support/fixtures.js';
import { addPhotos, addYearbook, readChapter } from '../../support/yearbooks.js';
import { createYearbookScenario } from './scenario.js';

let device;
let child;
let id;

beforeEach(async () => {
  ({ device, child, id } = await createYearbookScenario());
});

async function listPhotoDays() {
  const { photos } = await readChapter(device, id);
  return photos.map(({ memory }) => Number(memory.date.slice(-2)));
}

test.each([
  ['en', 'age', 1, ['Mira’s first year', 'Newborn', 'March 14 – April 13, 2025']],
  ['sv', 'age', 2, ['Miras andra år', '12 månader', '14 mars – 13 april 2026']],
  ['en', 'calendar', 2025, ['Mira in 2025', 'January', '2025']],
  ['sv', 'calendar', 2026, ['Miras år 2026', 'Januari', '2026 · 10 månader']],
])(
  'titles the cover and first chapter in %s for %s year %i',
  async (language, yearType, year, expected) => {
    await updateSettings(device.context, { language });
    const yearbookId = await addYearbook(device, child, { yearType, year });

    const { cover, chapters } = await getYearbook(device.context, yearbookId);

    expect([cover.title, chapters[0].title, chapters[0].subtitle]).toEqual(expected);
  },
);

test('puts a milestone photo first', async () => {
  await addPhotos(device, child, { date: '2026-06-01' });
  await addPhotos(device, child, { date: '2026-06-09', kind: 'milestone' });

  expect(await listPhotoDays()).toEqual([9, 1]);
});

test('spreads 6 photos over the days of the month', async () => {
  for (let day = 1; day <= 12; day += 1) {
    await addPhotos(device, child, { date: `2026-06-${String(day).padStart(2, '0')}` });
  }

  expect(await listPhotoDays()).toEqual([2, 4, 6, 8, 10, 12]);
});

test('takes a photo from every day before a second one from any', async () => {
  await addPhotos(device, child, { date: '2026-06-01', photoOptions: Array(8).fill({}) });
  await addPhotos(device, child, { date: '2026-06-10' });
  await addPhotos(device, child, { date: '2026-06-11' });

  expect(await listPhotoDays()).toEqual([1, 1, 1, 1, 10, 11]);
});

test('prefers a milestone photo for the cover', async () => {
  await addPhotos(device, child, { date: '2026-02-01', kind: 'milestone', title: 'First steps' });
  await addPhotos(device, child);

  expect((await getYearbook(device.context, id)).cover.photo.memory.title).toBe('First steps');
});

test('writes the milestones and quotes of the month by date', async () => {
  await addMemory(device, child, { kind: 'quote', date: '2026-06-12', body: '"Lamp!"' });
  await addMemory(device, child, {
    kind: 'milestone',
    date: '2026-06-03',
    title: 'First steps',
    body: 'To the sofa.',
  });

  expect((await readChapter(device, id)).text).toBe(
    'First steps · June 3\nTo the sofa.\n\n“Lamp!”',
  );
});

test('shortens a long memory after a whole sentence', async () => {
  const sentence = 'We walked all the way around the lake and back.';
  await addMemory(device, child, { title: '', body: `${sentence} `.repeat(20) });

  expect((await readChapter(device, id)).text).toBe(Array(5).fill(sentence).join(' '));
});

test('counts the moments when no memory has words of its own', async () => {
  await addPhotos(device, child, {
    title: 'Moment on June 17, 2026',
    titleSuggested: true,
    body: '',
  });

  expect((await readChapter(device, id)).text).toBe('One moment with Mira that we wanted to keep.');
});

test.each([
  ['two months before the birth', 2025, 1, 'In 2 months, Mira’s story would begin.'],
  ['before the birth', 2025, 2, 'Mira’s story was about to begin.'],
  ['in the past', 2026, 4, 'Day by day, Mira grew a little more.'],
  ['in the future', 2026, 9, 'This part of Mira’s story is still to be written.'],
])('has a text for an empty month %s', async (title, year, month, expected) => {
  const yearbookId = await addYearbook(device, child, { year });

  expect((await readChapter(device, yearbookId, month)).text).toBe(expected);
});
