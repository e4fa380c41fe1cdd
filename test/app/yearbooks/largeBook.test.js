import { getYearbook } from '../../../src/services/yearbooks/content.js';
import { exportYearbook, YEARBOOK_DIRECTORY } from '../../../src/services/yearbooks/exportPdf.js';
import { encodeImages } from '../../../src/services/yearbooks/printImages.js';
import { createDeferred } from '../../fakes/deferred.js';
import { addLargePhotos } from '../../support/features/yearbooks.js';
import { listCachedNames } from '../../support/storage.js';
import { createYearbookScenario } from './scenario.js';

let device;
let id;

beforeEach(async () => {
  const scenario = await createYearbookScenario({ now: '2027-01-10T12:00:00' });
  ({ device, id } = scenario);
  await addLargePhotos(device, scenario.child);
});

/** Awaits `callback()` at the start of each print job. */
function interceptPrintJobs(callback) {
  const { printer } = device.adapters;
  const { printToPdf } = printer;
  printer.printToPdf = async (html, paper) => {
    await callback();
    return printToPdf(html, paper);
  };
}

async function readSharedBook() {
  const { files, sharing } = device.adapters;
  return files.readText(sharing.sharedFiles.at(-1).uri);
}

test('shares one file with the cover and every page in order', async () => {
  await exportYearbook(device.context, { id });

  const pageLabels = (await readSharedBook()).match(/(?<=data-page=")\w+/g);
  expect(pageLabels.join()).toBe('cover,1,2,3,4,5,6,7,8,9,10,11,12');
});

test('fills each print job with as many pages as fit', async () => {
  await exportYearbook(device.context, { id });

  const { printJobs } = device.adapters.printer;
  expect(printJobs.map(({ html }) => html.match(/<img/g).length)).toEqual([10, 3]);
});

test('reads the images of a print job only after the previous job has printed', async () => {
  const readBase64 = jest.spyOn(device.adapters.files, 'readBase64');
  const imageReadCounts = [];
  interceptPrintJobs(() => {
    imageReadCounts.push(readBase64.mock.calls.filter(([uri]) => uri.endsWith('.jpg')).length);
  });

  await exportYearbook(device.context, { id });

  expect(imageReadCounts).toEqual([10, 13]);
});

test('leaves only the merged file in the cache', async () => {
  await exportYearbook(device.context, { id });

  expect(await listCachedNames(device, YEARBOOK_DIRECTORY)).toEqual(['Mira in 2026.pdf']);
});

test('starts no print job after a cancellation, and leaves no file', async () => {
  const controller = new AbortController();
  interceptPrintJobs(() => controller.abort());

  const exporting = exportYearbook(device.context, { id }, { signal: controller.signal });

  await expect(exporting).rejects.toMatchObject({ code: 'cancelled' });
  expect(device.adapters.printer.printJobs).toHaveLength(1);
  expect(await listCachedNames(device, YEARBOOK_DIRECTORY)).toEqual([]);
});

test('completes an export that starts while a cancelled one is still printing', async () => {
  const controller = new AbortController();
  const printStart = createDeferred();
  interceptPrintJobs(printStart.resolve);
  const firstExport = exportYearbook(device.context, { id }, { signal: controller.signal });
  await printStart.promise;
  controller.abort();

  const results = await Promise.allSettled([firstExport, exportYearbook(device.context, { id })]);

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});

test.each([
  [0.1, 300],
  [6, 252],
  [20, 200],
])('encodes photos of %d bytes per pixel at %i dpi', async (bytesPerPixel, expectedDpi) => {
  const { photos } = await getYearbook(device.context, id);
  const frames = Array.from({ length: 210 }, () => ({ photo: photos[0], width: 72, height: 72 }));
  let lastDpi;
  const mediaProcessor = {
    async encodeJpeg(uri, { maxDimension }) {
      lastDpi = maxDimension;
      const bytes = Buffer.alloc(Math.round(maxDimension ** 2 * bytesPerPixel));
      const size = { width: maxDimension, height: maxDimension };
      return { uri: device.disk.writeTemporaryFile('jpg', bytes), ...size };
    },
  };

  await encodeImages(
    { ...device.context, mediaProcessor },
    null,
    { frames, stagingDirectory: 'staging' },
    {},
  );

  expect(lastDpi).toBeCloseTo(expectedDpi, -1);
});
