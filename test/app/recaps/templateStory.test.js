import { addDays } from '@minnebo/domain/calendarDate.js';
import { getWeekRange } from '@minnebo/domain/recaps/recapPeriod.js';
import { i18n } from '../../../src/i18n/index.js';
import { buildTemplateStory } from '../../../src/services/recaps/story/templateStory.js';

const PHOTO = { kind: 'photo', title: '', body: '', mediaTypes: ['photo'], heartCount: 0 };

/** Returns the story of the week of `date`, whose memories are untitled photos by default. */
function buildStory(date, { language = 'en', birthDate = '2025-03-14', recap, fieldLists } = {}) {
  return buildTemplateStory(i18n.getFixedT(language), {
    child: { name: 'Mira', birthDate },
    recap: recap ?? { period: 'week', ...getWeekRange(date) },
    memories: (fieldLists ?? [{}, {}, {}]).map((fields) => ({ ...PHOTO, date, ...fields })),
    authorNames: new Map(Object.entries({ anna: 'Anna', jonas: 'Jonas' })),
  });
}

describe.each(['en', 'sv'])('12 consecutive weeks of untitled photos in %s', (language) => {
  const stories = Array.from({ length: 12 }, (_, weekIndex) =>
    buildStory(addDays('2025-11-05', 7 * weekIndex), { language }),
  );

  test('share no sentence with the week before', () => {
    const repeatedSentences = stories.flatMap((story, index) =>
      story.split(/(?<=[.!])\s+/).filter((sentence) => stories[index - 1]?.includes(sentence)),
    );

    expect(repeatedSentences).toEqual([]);
  });

  test('list no dates', () => {
    expect(stories.join()).not.toMatch(/(ember|uary) \d|\d (nov|dec|jan)/);
  });

  test('name no weekday in the opening', () => {
    const openings = stories.map((story) => story.split('.')[0]);

    expect(openings.join()).not.toMatch(/Wednesday|onsdag/);
  });
});

test.each([
  ['2025-03-15', 'It all began on March 14, the day Mira was born.'],
  ['2025-06-20', 'including photos from Midsummer. It was Mira’s first Midsummer!'],
  ['2025-06-20', 'Mira turned 100 days old.'],
  ['2025-12-22', 'It was Mira’s first Christmas!'],
  ['2026-01-02', 'including the first photos of the new year.'],
  ['2026-03-04', 'By Sunday, Mira’s birthday was just 6 days away.'],
  ['2026-03-14', 'including photos from the birthday.\n\nAnd the big news: Mira turned one!'],
])('the week of %s says "%s"', (date, expectedText) => {
  expect(buildStory(date)).toContain(expectedText);
});

test.each([
  ['2025-03-14', '2026-12-24', false],
  ['2025-12-25', '2025-12-26', true],
  ['2025-12-27', '2025-12-28', false],
  ['2025-12-27', '2026-12-24', true],
])('for birthDate %s, a first Christmas in the week of %s is %s', (birthDate, date, expected) => {
  expect(buildStory(date, { birthDate }).includes('first Christmas')).toBe(expected);
});

test('the opening of a week of untitled photos can name their only author', () => {
  const fieldLists = Array(3).fill({ authorId: 'anna' });
  const stories = Array.from({ length: 6 }, (_, weekIndex) =>
    buildStory(addDays('2026-04-08', 7 * weekIndex), { fieldLists }),
  );

  expect(stories.join()).toContain('including photos saved by Anna.');
});

test('a first year of untitled photos tells the birth, the first holidays and the birthday', () => {
  const recap = { period: 'year', start: '2025-03-14', end: '2026-03-13' };

  expect(buildStory('2025-03-15', { recap })).toContain(
    'including photos from the very first days. It all began on March 14, the day Mira was born. The year brought Mira’s first Midsummer and first Christmas.\n\nAnd then Mira turned 1.',
  );
});

test.each([
  [
    'who added what',
    [{ authorId: 'jonas', mediaTypes: ['video'] }, { authorId: 'anna' }, { authorId: 'anna' }],
    /Anna \w+ 2 photos\. Jonas \w+ a video\./,
  ],
  [
    'the most loved memory',
    [{ heartCount: 1 }, { title: 'Bath', heartCount: 3 }, {}],
    /“Bath”, which got 3 hearts/,
  ],
  ['the total for a tie in hearts', [{ heartCount: 2 }, { heartCount: 2 }, {}], /with 4 hearts/],
  [
    'a whole note and its author',
    [{ authorId: 'anna', body: 'We met Dr. Berg. You cried. Then you laughed!' }, {}, {}],
    /Anna wrote: “We met Dr\. Berg\. You cried\. Then you laughed!”/,
  ],
  ['that a long note is cut', [{ body: 'You threw stones. '.repeat(30) }, {}, {}], /stones\. …”/],
])('tells %s', (description, fieldLists, expectedText) => {
  expect(buildStory('2026-06-10', { fieldLists })).toMatch(expectedText);
});
