import { PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { getDocumentProxy } from 'unpdf';
import { buildJpeg } from '../fakes/media/mediaFiles.js';
import { addPhotos, editChapter, editCover } from '../support/features/yearbooks.js';
import { expect, test } from './support/fixtures.js';
import {
  createPrintScenario,
  fillChapters,
  listLayoutFaults,
  printPdf,
} from './support/yearbookPrinting.js';

const COVER_SIZE = { unit: 'in', width: '17.632', height: '8.75', spineWidth: '0.382' };

let device;
let child;
let id;

test.beforeEach(async () => {
  ({ device, child, id } = await createPrintScenario('SE'));
});

test.afterEach(() => device.dispose());

function printPages(page) {
  return printPdf(page, device, { id, edition: 'shopPages' });
}

function printCover(page) {
  return printPdf(page, device, { id, edition: 'shopCover', coverSize: COVER_SIZE });
}

/** Adds photos, and the widest title, dedication, captions and chapter text. */
async function fillBook() {
  const title = 'W'.repeat(80);
  const photoOptions = [{ bytes: buildJpeg({ width: 1800, height: 1350 }) }];
  await fillChapters(device, child);
  for (const kind of ['milestone', 'milestone', 'photo']) {
    await addPhotos(device, child, { kind, title, date: '2026-03-09', photoOptions });
  }
  await editCover(device, id, { title, dedication: 'W'.repeat(500) });
  await editChapter(device, id, { text: 'Wow '.repeat(1500) });
}

/** Returns the box of each text run, in points from the bottom left corner of its page. */
async function listTextBoxes(pdf) {
  const document = await getDocumentProxy(pdf);
  const boxes = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const { items } = await (await document.getPage(pageNumber)).getTextContent();
    for (const { str: text, transform, width, height } of items.filter(({ str }) => str.trim())) {
      const [left, baseline] = transform.slice(4);
      const [bottom, top] = [baseline - height / 4, baseline + height];
      boxes.push({ text, pageNumber, left, right: left + width, bottom, top });
    }
  }
  return boxes;
}

test('prints pages of 630 points, with a trim box of 8.5 inches', async ({ page }) => {
  const document = await PDFDocument.load(await printPages(page));

  for (const pdfPage of document.getPages()) {
    expect(pdfPage.getMediaBox()).toEqual({ x: 0, y: 0, width: 630, height: 630 });
    expect(pdfPage.getTrimBox()).toEqual({ x: 9, y: 9, width: 612, height: 612 });
  }
});

test('prints an empty year on 26 pages', async ({ page }) => {
  expect((await PDFDocument.load(await printPages(page))).getPageCount()).toBe(26);
});

test('prints a full year on the even number of pages of its layout', async ({ page }) => {
  await fillBook();

  const pageCount = (await PDFDocument.load(await printPages(page))).getPageCount();

  expect(pageCount).toBe(await page.locator('section').count());
  expect(pageCount % 2).toBe(0);
});

test('embeds both weights of Work Sans, and uses no other font', async ({ page }) => {
  const { context } = await PDFDocument.load(await printPages(page));

  const fonts = context
    .enumerateIndirectObjects()
    .map(([, object]) => object)
    .filter((object) => object instanceof PDFDict && object.has(PDFName.of('FontName')))
    .map((descriptor) => [
      descriptor
        .get(PDFName.of('FontName'))
        .decodeText()
        .replace(/^\w+\+/, ''),
      descriptor.has(PDFName.of('FontFile2')),
    ]);
  expect(Object.fromEntries(fonts)).toEqual({
    'WorkSans-Regular': true,
    'WorkSans-SemiBold': true,
  });
});

test('keeps text 0.5 inches inside the trim, and 0.75 at the binding', async ({ page }) => {
  await fillBook();

  const boxes = await listTextBoxes(await printPages(page));

  const unsafeBoxes = boxes.filter(({ pageNumber, left, right, bottom, top }) => {
    const [minLeft, maxRight] = pageNumber % 2 === 1 ? [63, 585] : [45, 567];
    return left < minLeft || right > maxRight || bottom < 45 || top > 585;
  });
  expect(boxes.length).toBeGreaterThan(200);
  expect(unsafeBoxes).toEqual([]);
});

test('clips and overlaps nothing in a full year', async ({ page }) => {
  await fillBook();

  await printPages(page);

  expect(await page.evaluate(listLayoutFaults)).toEqual([]);
});

test('prints the cover as one page of exactly the typed size', async ({ page }) => {
  const document = await PDFDocument.load(await printCover(page));

  expect(document.getPages().map((pdfPage) => pdfPage.getSize())).toEqual([
    { width: expect.closeTo(1269.504), height: 630 },
  ]);
});

test('prints the title on the spine and on the front', async ({ page }) => {
  const boxes = await listTextBoxes(await printCover(page));

  const [spineTitle, frontTitle] = boxes.filter(({ text }) => text === 'Mira in 2026');
  expect(spineTitle.left).toBeCloseTo(630, -1);
  expect((frontTitle.left + frontTitle.right) / 2).toBeCloseTo(954.5, -1);
});
