import { readFile } from 'node:fs/promises';
import { extractText } from 'unpdf';
import {
  addLargePhotos,
  addPhotos,
  editChapter,
  editCover,
} from '../support/features/yearbooks.js';
import { expect, test } from './support/fixtures.js';
import { openPreview, receiveSharedFile } from './support/preview.js';
import {
  createPrintScenario,
  fillChapters,
  listLayoutFaults,
  printPdf,
} from './support/yearbookPrinting.js';

const CHAPTER_LABELS = Array.from({ length: 12 }, (_, index) => `CHAPTER ${index + 1}`);
const ASCII_CHARACTERS = Array.from({ length: 94 }, (_, index) => String.fromCharCode(33 + index));
const LONG_TEXTS = {
  prose: 'Åsa hoppade i varenda pöl, and we walked home with wet socks. '.repeat(90),
  'many line breaks': `${'Up\n'.repeat(200)}${'\n'.repeat(4396)}Down`,
  'one unbroken word': 'W'.repeat(5000),
  'lines of each ASCII character': ASCII_CHARACTERS.map((character) => character.repeat(53)).join(
    '',
  ),
};

function removeWhiteSpace(text) {
  return text.replace(/\s/g, '');
}

for (const [paperName, region] of [
  ['A4', 'SE'],
  ['Letter', 'US'],
]) {
  test.describe(paperName, () => {
    let device;
    let child;
    let id;

    test.beforeEach(async () => {
      ({ device, child, id } = await createPrintScenario(region));
    });

    test.afterEach(() => device.dispose());

    /** Returns the text of each page of the PDF. */
    async function printYearbook(page) {
      return (await extractText(await printPdf(page, device, { id }))).text;
    }

    test('prints an empty year as a cover and one page per chapter', async ({ page }) => {
      const pageTexts = await printYearbook(page);

      expect(pageTexts.map((text) => text.split('\n')[0])).toEqual([
        'Mira in 2026',
        ...CHAPTER_LABELS,
      ]);
    });

    test('prints a full year as a cover and two pages per chapter', async ({ page }) => {
      await fillChapters(device, child);

      const pageTexts = await printYearbook(page);

      expect(pageTexts).toHaveLength(25);
      expect(pageTexts.join('\n').match(/CHAPTER \d+/g)).toEqual(CHAPTER_LABELS);
    });

    test('merges a book above 14 MB into one PDF without blank pages', async ({ page }) => {
      await addLargePhotos(device, child);

      const pageTexts = await printYearbook(page);

      expect(pageTexts.map((text) => text.split('\n')[0])).toEqual([
        'Mira in 2026',
        ...CHAPTER_LABELS,
      ]);
    });

    test('clips and overlaps nothing in a full year with the widest title', async ({ page }) => {
      await fillChapters(device, child);
      await editCover(device, id, { title: 'W'.repeat(80) });

      await printYearbook(page);

      expect(await page.evaluate(listLayoutFaults)).toEqual([]);
    });

    test('prints markup in a title as text', async ({ page }) => {
      const title = '<b>Åsa & "Bo"</b>';
      await editCover(device, id, { title });
      await addPhotos(device, child, { title, date: '2026-01-05' });

      const [coverText, chapterText] = await printYearbook(page);

      expect(coverText).toContain(title);
      expect(chapterText).toContain(title);
    });

    for (const [textName, longText] of Object.entries(LONG_TEXTS)) {
      test(`clips nothing of a 5,000-character chapter of ${textName}`, async ({ page }) => {
        const text = longText.slice(0, 5000);
        await editChapter(device, id, { text });

        const pageTexts = await printYearbook(page);

        const textsWithoutFooter = pageTexts.map((pageText) => pageText.replace(/\n.*$/, ''));
        expect(removeWhiteSpace(textsWithoutFooter.join(''))).toContain(removeWhiteSpace(text));
        expect(pageTexts).toHaveLength(await page.locator('section').count());
        expect(await page.evaluate(listLayoutFaults)).toEqual([]);
      });
    }
  });
}

// The preview resamples photos, which the fake media processor does not.
test('embeds each photo at its printed size, between 200 and 300 dpi', async ({ page }) => {
  await openPreview(page, { path: '/yearbook/form', plan: 'premium', demo: true });
  await page.getByRole('radio', { name: 'Mira’s second year' }).click();
  await page.getByRole('button', { name: 'Create yearbook' }).click();

  const download = await receiveSharedFile(page.getByRole('button', { name: 'Export PDF' }));

  const bookPage = await page.context().newPage();
  await bookPage.setContent(await readFile(await download.path(), 'utf8'));
  const dpiValues = await bookPage.locator('img').evaluateAll((images) =>
    images.flatMap((image) => {
      const { width, height } = image.getBoundingClientRect();
      return [image.naturalWidth / width, image.naturalHeight / height].map((density) =>
        Math.round(density * 96),
      );
    }),
  );
  expect(Math.min(...dpiValues)).toBe(200);
  expect(Math.max(...dpiValues)).toBeLessThanOrEqual(301);
});
