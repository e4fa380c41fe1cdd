import { readFile } from 'node:fs/promises';
import { openJournal } from '../../../src/services/common/journal.js';
import { exportYearbook } from '../../../src/services/yearbooks/exportPdf.js';
import { mergePdfFiles } from '../../../src/utils/pdfMerging.js';
import { assertPrintJobSize } from '../../../src/utils/printJob.js';
import { createFakeAdapters } from '../../fakes/index.js';
import { buildJpeg } from '../../fakes/media/mediaFiles.js';
import { addPhotos, addYearbook } from '../../support/features/yearbooks.js';
import { addChild } from '../../support/fixtures.js';

/** Returns a `device` with a `child`, and the `id` of her empty yearbook for last year. */
export async function createPrintScenario(region) {
  const adapters = createFakeAdapters({ plan: 'premium', region, now: '2027-01-10T12:00:00' });
  const device = { ...adapters, context: await openJournal(adapters) };
  const child = await addChild(device);
  return { device, child, id: await addYearbook(device, child) };
}

/** Gives each chapter 6 photos of mixed shapes. */
export async function fillChapters(device, child) {
  const landscape = { bytes: buildJpeg({ width: 1600, height: 1200 }) };
  const portrait = { bytes: buildJpeg({ width: 1200, height: 1600 }) };
  const panorama = { bytes: buildJpeg({ width: 2000, height: 400 }) };
  const photos = [landscape, portrait, portrait, panorama, landscape, landscape, {}];
  for (let month = 1; month <= 12; month += 1) {
    await addPhotos(device, child, {
      date: `2026-${String(month).padStart(2, '0')}-05`,
      photoOptions: Array.from(
        { length: 6 },
        (_, index) => photos[(month + index) % photos.length],
      ),
    });
  }
}

/** Returns the bytes of the PDF. `options` are those of `exportYearbook`. */
export async function printPdf(page, device, options) {
  const printer = createChromiumPrinter(page, device);
  await exportYearbook({ ...device.context, printer }, options);
  return new Uint8Array(await readFile(new URL(device.sharing.sharedFiles.at(-1).uri)));
}

/** Runs in the page. Returns the text and photos that leave their box or page, or overlap. */
export function listLayoutFaults() {
  function measureContent(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const { top, bottom, ...box } = element.getBoundingClientRect().toJSON();
    const { left, right } = element.matches('img') ? box : range.getBoundingClientRect();
    return {
      top,
      bottom,
      left,
      right,
      overflowsBox: right > box.right + 1,
      name: element.textContent || 'photo',
    };
  }
  function isOverlapping(first, second) {
    return (
      Math.min(first.right, second.right) - Math.max(first.left, second.left) > 1 &&
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > 1
    );
  }

  return [...document.querySelectorAll('section')].flatMap((section) => {
    const page = section.getBoundingClientRect();
    const items = [...section.querySelectorAll('img, p')].map(measureContent);
    const isOutsidePage = (item) =>
      item.left < page.left ||
      item.right > page.right ||
      item.top < page.top ||
      item.bottom > page.bottom;
    return items
      .filter(
        (item, index) =>
          item.overflowsBox ||
          isOutsidePage(item) ||
          items.slice(0, index).some((other) => isOverlapping(item, other)),
      )
      .map((item) => item.name);
  });
}

/** Implements the `printer` adapter with Chromium, and merges as the phone does. */
function createChromiumPrinter(page, { disk, files }) {
  return {
    async printToPdf(html, { width, height }) {
      assertPrintJobSize(html);
      await page.setContent(html);
      const pdf = await page.pdf({ width: `${width / 72}in`, height: `${height / 72}in` });
      return disk.writeTemporaryFile('pdf', pdf);
    },
    mergePdfs: (...parameters) => mergePdfFiles(files, ...parameters),
  };
}
