import fc from 'fast-check';
import { i18n } from '../../../src/i18n/index.js';
import { parseCoverSize } from '../../../src/services/yearbooks/coverSize.js';
import { layOutBook } from '../../../src/services/yearbooks/layout/bookLayout.js';
import { layOutShopCover } from '../../../src/services/yearbooks/layout/coverLayout.js';
import { listPhotoElements } from '../../../src/services/yearbooks/layout/elements.js';
import { assertProperty } from '../../domain/properties.js';

const COVER = { title: 'Our year', subtitle: '2026', dedication: '', theme: 'plum', photo: null };
const MEMORY = { title: 'At the lake', titleSuggested: false, date: '2026-01-05' };

function buildPhotos(fieldsList) {
  return fieldsList.map((fields, id) => ({
    id,
    width: 4000,
    height: 3000,
    score: 0,
    memory: MEMORY,
    ...fields,
  }));
}

/** Returns the pages of a book whose first chapter has `text` and `photos`. */
function layOutPages({ formatName = 'shop', text = '', photos = [], hasCaptions = true, cover }) {
  const chapters = Array.from({ length: 12 }, (_, index) => ({
    month: index + 1,
    title: 'Month',
    subtitle: '2026',
    ...(index === 0 ? { text, photos } : { text: '', photos: [] }),
  }));
  const yearbook = { cover: { ...COVER, ...cover }, chapters, hasCaptions };
  return layOutBook(i18n.getFixedT('en'), yearbook, formatName).pages;
}

function listTexts({ elements }) {
  return elements.map(({ text }) => text).filter(Boolean);
}

function listPhotoIds(page) {
  return listPhotoElements(page).map(({ photo }) => photo.id);
}

describe('any chapter', () => {
  const pixelCount = fc.integer({ min: 8, max: 4096 });
  const photoArbitrary = fc.record({
    width: pixelCount,
    height: pixelCount,
    score: fc.nat(1),
    memory: fc.nat(80).map((length) => ({ ...MEMORY, title: 'W'.repeat(length) })),
  });
  const bookArbitrary = fc.record({
    photos: fc.array(photoArbitrary, { maxLength: 20, size: 'max' }).map(buildPhotos),
    text: fc.nat(900).map((wordCount) => 'xxx '.repeat(wordCount)),
    cover: fc.record({ dedication: fc.constantFrom('', 'For Mira') }),
  });

  test('keeps every photo, in order', () => {
    assertProperty(bookArbitrary, (book) => {
      expect(layOutPages(book).flatMap(listPhotoIds)).toEqual(book.photos.map(({ id }) => id));
    });
  });

  test('keeps every word', () => {
    assertProperty(bookArbitrary, (book) => {
      expect(layOutPages(book).flatMap(listTexts).join().match(/xxx/g)).toEqual(
        book.text.match(/xxx/g),
      );
    });
  });

  test('gives the print shop an even page count of at least 24', () => {
    assertProperty(bookArbitrary, (book) => {
      const pageCount = layOutPages(book).length;
      expect(pageCount % 2).toBe(0);
      expect(pageCount).toBeGreaterThanOrEqual(24);
    });
  });
});

test.each([
  ['gives a page to a photo with a score', { score: 1 }, [[0], [1, 2], [3], [4, 5]]],
  [
    'shares the page of one that is too small',
    { score: 1, width: 800, height: 600 },
    [[0], [1, 2, 3, 4, 5]],
  ],
])('%s', (title, fields, expected) => {
  const pages = layOutPages({
    formatName: 'a4',
    photos: buildPhotos([{}, {}, {}, fields, {}, {}]),
  });

  expect(pages.map(listPhotoIds).filter((ids) => ids.length > 0)).toEqual(expected);
});

test.each([
  ['a written title', true, {}, ['At the lake · January 5']],
  ['a suggested title', true, { titleSuggested: true }, ['January 5']],
  ['captions off', false, {}, []],
])('captions a photo with %s', (title, hasCaptions, fields, expected) => {
  const photos = buildPhotos([{ memory: { ...MEMORY, ...fields } }]);

  const texts = layOutPages({ photos, hasCaptions }).flatMap(listTexts);

  expect(texts.filter((text) => text.includes('January'))).toEqual(expected);
});

test.each([
  ['a4', 1],
  ['shop', 2],
])('puts the dedication of format %s at page index %i', (formatName, pageIndex) => {
  const pages = layOutPages({ formatName, cover: { dedication: 'For Mira' } });

  expect(listTexts(pages[pageIndex])).toEqual(['For Mira']);
});

test('colours the cover and the chapters by the theme', () => {
  const pages = layOutPages({ formatName: 'a4', cover: { theme: 'sea' } });

  expect(pages.slice(0, 2).map(({ elements }) => elements[0].color)).toEqual([
    '#2C4F70',
    '#EDF3F8',
  ]);
});

describe('the print shop cover', () => {
  const SIZE = { unit: 'in', width: '17.5', height: '8.75', spineWidth: '0.25' };

  test('has no title on a spine of 10 points', () => {
    const { pages } = layOutShopCover(COVER, { width: 1252, height: 630, spineWidth: 10 });

    expect(listTexts(pages[0])).toEqual(['Our year', '2026']);
  });

  test.each(['17.5', ' 17,50 ', '17.5"', '17,5 tum', '444.5 MM', '44,45cm'])(
    'reads the width "%s"',
    (width) => {
      expect(parseCoverSize({ ...SIZE, width }).width).toBeCloseTo(1260);
    },
  );

  test.each([
    ['width', '', 'length_invalid'],
    ['width', '17.5 x 8.75', 'length_invalid'],
    ['width', '8.75', 'length_out_of_range'],
    ['height', '222', 'length_out_of_range'],
    ['spineWidth', '-1', 'length_invalid'],
  ])('rejects the %s "%s"', (field, text, code) => {
    expect(() => parseCoverSize({ ...SIZE, [field]: text })).toThrow(
      expect.objectContaining({ code, details: expect.objectContaining({ field }) }),
    );
  });
});
