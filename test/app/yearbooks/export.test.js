import { exportYearbook, YEARBOOK_DIRECTORY } from '../../../src/services/yearbooks/exportPdf.js';
import {
  addPhotos,
  addYearbook,
  editCover,
  exportPrintJob,
} from '../../support/features/yearbooks.js';
import { listCachedNames } from '../../support/storage.js';
import { createYearbookScenario } from './scenario.js';

let device;
let child;
let id;

beforeEach(async () => {
  ({ device, child, id } = await createYearbookScenario());
});

test.each([
  ['SE', { width: 595, height: 858 }],
  ['US', { width: 612, height: 808 }],
  [null, { width: 595, height: 858 }],
])('prints on the paper of region %s, with 16 points to crop', async (region, expected) => {
  const scenario = await createYearbookScenario({ region });

  expect(await exportPrintJob(scenario.device, scenario.id)).toMatchObject(expected);
});

test.each([
  ["Åsa's year", 'Åsas year.pdf'],
  ['../2026/27: 100%?', '2026 27 100.pdf'],
  ['❤️🎈', 'Yearbook.pdf'],
])('names the file of the title %s', async (title, expected) => {
  await editCover(device, id, { title });

  await exportYearbook(device.context, { id });

  expect(await listCachedNames(device, YEARBOOK_DIRECTORY)).toEqual([expected]);
});

test('deletes the previous PDF at the next export', async () => {
  await exportYearbook(device.context, { id });

  await exportYearbook(device.context, { id: await addYearbook(device, child, { year: 2025 }) });

  expect(await listCachedNames(device, YEARBOOK_DIRECTORY)).toEqual(['Mira in 2025.pdf']);
});

test('exports after a lapse', async () => {
  device.adapters.billing.setPlan('lapsed');

  await exportYearbook(device.context, { id });

  expect(device.adapters.sharing.sharedFiles).toHaveLength(1);
});

test.each([
  ['missing', (files, uri) => files.deleteFile(uri)],
  ['damaged', (files, uri) => files.writeText(uri, 'This is not a JPEG.')],
])('names the memory of a %s photo file', async (title, damageFile) => {
  const { files } = device.adapters;
  const { media } = await addPhotos(device, child, { title: 'First snow', date: '2026-01-04' });
  await damageFile(files, files.getDocumentUri(media[0].localPath));

  await expect(exportYearbook(device.context, { id })).rejects.toMatchObject({
    code: 'photo_unavailable',
    details: { reason: 'unreadable', title: 'First snow', date: '2026-01-04' },
  });
});

test('rejects when the PDF would not fit on the disk', async () => {
  device.disk.setAvailableBytes(1000);

  await expect(exportYearbook(device.context, { id })).rejects.toMatchObject({ code: 'disk_full' });
});

test('reports progress for each photo and for the printing', async () => {
  await addPhotos(device, child);
  const onProgress = jest.fn();

  await exportYearbook(device.context, { id }, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.35, 0.7, 0.9, 1]);
});

test('prints nothing after a cancellation', async () => {
  await addPhotos(device, child);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(exportYearbook(device.context, { id }, options)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(device.adapters.printer.printJobs).toEqual([]);
});
