import { deleteMemory } from '../../../src/services/memories.js';
import { listReviewDays } from '../../../src/services/photoImport/review.js';
import { createDeviceWithChild } from '../../support/device.js';
import { createDatedAssets, pickAssets } from '../../support/features/photoImport.js';
import { addChild, addMemory, createPhotoAsset } from '../../support/fixtures.js';

let device;
let child;

beforeEach(async () => {
  ({ device, child } = await createDeviceWithChild());
});

describe('pickPhotos', () => {
  test.each([
    [
      'an EXIF date',
      { exif: { DateTimeOriginal: '2025:12:18 20:00:00' } },
      'selected',
      '2025-12-18',
    ],
    ['a date in its name', { fileName: 'IMG-20250903-WA0012.jpg' }, 'selected', '2025-09-03'],
    ['the birth date', { fileName: '2025-03-14.jpg' }, 'selected', '2025-03-14'],
    ['no date', { fileName: 'IMG_4821.JPG' }, 'undated', null],
    ['a date before the birth', { fileName: '2025-03-13.jpg' }, 'undated', null],
    ['a future date', { fileName: '2026-06-18.jpg' }, 'undated', null],
    ['no content', { bytes: Buffer.alloc(0) }, 'unreadable', null],
  ])('classifies a photo with %s', async (description, fields, status, date) => {
    const photos = await pickAssets(device, child, [createPhotoAsset(device, fields)]);

    expect(photos).toMatchObject([{ status, date }]);
  });

  test('counts a photo once if the pick contains it twice', async () => {
    const [asset] = createDatedAssets(device, 1);
    const copy = { ...asset, uri: device.disk.getCacheUri('copy.jpg') };
    await device.adapters.files.copyFile(asset.uri, copy.uri);

    const photos = await pickAssets(device, child, [asset, copy]);

    expect(photos).toMatchObject([{ status: 'selected' }, { status: 'duplicate' }]);
  });

  test('marks a photo that the child already has as a duplicate', async () => {
    const assets = createDatedAssets(device, 1);
    await addMemory(device, child, { kind: 'photo', assets });

    expect(await pickAssets(device, child, assets)).toMatchObject([{ status: 'duplicate' }]);
  });

  test('selects a photo that only a sibling has', async () => {
    const assets = createDatedAssets(device, 1);
    await addMemory(device, await addChild(device, { name: 'Elias' }), { kind: 'photo', assets });

    expect(await pickAssets(device, child, assets)).toMatchObject([{ status: 'selected' }]);
  });

  test('selects a photo whose memory is deleted', async () => {
    const assets = createDatedAssets(device, 1);
    const memory = await addMemory(device, child, { kind: 'photo', assets });
    await deleteMemory(device.context, memory.id);

    expect(await pickAssets(device, child, assets)).toMatchObject([{ status: 'selected' }]);
  });

  test("deletes the picker's copies on cancel", async () => {
    const assets = createDatedAssets(device, 6);
    const controller = new AbortController();

    const pick = pickAssets(device, child, assets, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(pick).rejects.toMatchObject({ code: 'cancelled' });
    expect(await device.adapters.files.getFileSize(assets[0].uri)).toBeNull();
  });
});

describe('listReviewDays', () => {
  test('orders the days, and the photos of a day, by capture time', async () => {
    const assets = [
      ['evening', '2025:09:03 19:00:00'],
      ['morning', '2025:09:03 07:00:00'],
      ['spring', '2025:04:01 12:00:00'],
    ].map(([fileName, DateTimeOriginal]) =>
      createPhotoAsset(device, { fileName, exif: { DateTimeOriginal } }),
    );

    const days = listReviewDays(await pickAssets(device, child, assets), new Set());

    const fileNames = days.map((day) => day.entries.map(({ photos }) => photos[0].asset.fileName));
    expect(fileNames).toEqual([['spring'], ['morning', 'evening']]);
  });

  test('splits a grouped day of 21 photos evenly', async () => {
    const photos = await pickAssets(device, child, createDatedAssets(device, 21));

    const [day] = listReviewDays(photos, new Set(['2025-09-03']));

    expect(day.entries.map((entry) => entry.photos.length)).toEqual([11, 10]);
  });
});
