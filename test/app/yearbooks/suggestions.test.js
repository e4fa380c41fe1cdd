import { updateSettings } from '../../../src/services/settings.js';
import { getYearbook } from '../../../src/services/yearbooks/content.js';
import { listIds } from '../../../src/utils/collections.js';
import { addHeart, addPhotos, addYearbook, readChapter } from '../../support/features/yearbooks.js';
import { addMemory, createPhotoAsset } from '../../support/fixtures.js';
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

describe('a month with a photo on each of 24 days', () => {
  let memories;

  beforeEach(async () => {
    device.adapters.clock.setNow('2026-07-01T12:00:00');
    memories = [];
    for (let day = 1; day <= 24; day += 1) {
      memories.push(
        await addPhotos(device, child, { date: `2026-06-${String(day).padStart(2, '0')}` }),
      );
    }
  });

  test('spreads 12 photos over the days', async () => {
    expect(await listPhotoDays()).toEqual([2, 4, 6, 8, 10, 12, 14, 16, 18, 20, 22, 24]);
  });

  test('puts the photo with a heart first', async () => {
    await addHeart(device, memories[8]);

    expect((await listPhotoDays())[0]).toBe(9);
  });

  test('puts the photo with a heart on the cover', async () => {
    await addHeart(device, memories[8]);

    expect((await getYearbook(device.context, id)).cover.photo.memory.date).toBe('2026-06-09');
  });
});

test('takes a photo from every day before a second one from any', async () => {
  await addPhotos(device, child, { date: '2026-06-01', photoOptions: Array(8).fill({}) });
  await addPhotos(device, child, { date: '2026-06-02', photoOptions: Array(8).fill({}) });
  await addPhotos(device, child, { date: '2026-06-10' });
  await addPhotos(device, child, { date: '2026-06-11' });

  expect(await listPhotoDays()).toEqual([1, 1, 1, 1, 1, 2, 2, 2, 2, 2, 10, 11]);
});

test('suggests one photo of each capture minute', async () => {
  const assets = ['09:15:02', '09:15:04', '09:15:40', '10:15:02'].map((time) => ({
    ...createPhotoAsset(device),
    exif: { DateTimeOriginal: `2026:06:17 ${time}` },
  }));
  const { media } = await addMemory(device, child, { kind: 'photo', assets });

  expect(listIds((await readChapter(device, id)).photos)).toEqual([media[0].id, media[3].id]);
});

test('prefers a milestone photo for the cover', async () => {
  await addPhotos(device, child, { date: '2026-02-01', kind: 'milestone', title: 'First steps' });
  await addPhotos(device, child);

  expect((await getYearbook(device.context, id)).cover.photo.memory.title).toBe('First steps');
});

test('writes the milestones and quotes of the month by date', async () => {
  await addMemory(device, child, { kind: 'quote', date: '2026-06-12', title: '', body: '"Lamp!"' });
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

test('keeps the written title of a quote, such as an interview question', async () => {
  await addMemory(device, child, { kind: 'quote', title: 'What tastes best?', body: 'Tacos' });

  expect((await readChapter(device, id)).text).toBe('What tastes best? · June 17\n“Tacos”');
});

test('suggests a memory of 5,000 characters whole', async () => {
  const body = 'All was well.'.padStart(5000, 'We were met at the door by Dr. Berg.\n\n');
  await addMemory(device, child, { title: 'The birth', body });

  expect((await readChapter(device, id)).text).toBe(`The birth · June 17\n${body}`);
});

test.each([
  ['en', 'age', 1],
  ['sv', 'age', 1],
  ['en', 'calendar', 2025],
  ['en', 'calendar', 2026],
])(
  'repeats no sentence in an empty book in %s for %s year %i',
  async (language, yearType, year) => {
    await updateSettings(device.context, { language });
    const yearbookId = await addYearbook(device, child, { yearType, year });

    const { chapters } = await getYearbook(device.context, yearbookId);

    const texts = chapters.map(({ text }) => text).filter(Boolean);
    expect(texts).toEqual([...new Set(texts)]);
  },
);

test('suggests no text when no photo has words of its own', async () => {
  await addPhotos(device, child, {
    title: 'Moment on June 17, 2026',
    titleSuggested: true,
    body: '',
  });

  expect((await readChapter(device, id)).text).toBe('');
});

test.each([
  ['before the birth', 2025, 2, 'Mira’s story was about to begin.'],
  ['in the past', 2026, 1, 'Day by day, Mira grew a little more.'],
  ['in progress', 2026, 6, 'This part of Mira’s story is still to be written.'],
])('has a text for an empty month %s', async (title, year, month, expected) => {
  const yearbookId = await addYearbook(device, child, { year });

  expect((await readChapter(device, yearbookId, month)).text).toBe(expected);
});
