import { setImmediate } from 'node:timers/promises';
import { getErrorCode } from '../../../src/utils/errors.js';
import { createDeviceWithChild } from '../../support/device.js';
import { createCancellingTask } from '../../support/features/backup.js';
import { listSavedMemories } from '../../support/features/composer.js';
import { createDatedAssets, importAssets } from '../../support/features/photoImport.js';
import { createUnreadableAsset } from '../../support/fixtures.js';
import { listStoredFiles } from '../../support/storage.js';

let device;
let child;

beforeEach(async () => {
  ({ device, child } = await createDeviceWithChild());
});

test('an occasion is saved without its unreadable photo', async () => {
  const unreadableAsset = { ...createUnreadableAsset(device), fileName: '2025-09-03.jpg' };

  await importAssets(device, child, [unreadableAsset, ...createDatedAssets(device, 2)], {
    isGrouped: true,
  });

  expect(await listSavedMemories(device, child)).toMatchObject([
    { kind: 'occasion', media: [{ type: 'photo' }, { type: 'photo' }] },
  ]);
});

test('reports progress after each photo', async () => {
  const onProgress = jest.fn();

  await importAssets(device, child, createDatedAssets(device, 4), { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test('a cancel keeps the finished memory and only its files', async () => {
  const { stopError } = await importAssets(
    device,
    child,
    createDatedAssets(device, 5),
    createCancellingTask(0),
  );

  expect(stopError.code).toBe('cancelled');
  expect(await listSavedMemories(device, child)).toHaveLength(1);
  expect(await listStoredFiles(device)).toHaveLength(2);
});

test('a cancel inside an occasion leaves no memory and no file', async () => {
  await importAssets(device, child, createDatedAssets(device, 3), {
    isGrouped: true,
    ...createCancellingTask(0),
  });

  expect(await listSavedMemories(device, child)).toEqual([]);
  expect(await listStoredFiles(device)).toEqual([]);
});

test('a commit that meets a full disk stops the run and leaves no file', async () => {
  const onProgress = () => device.adapters.sqlite.setDiskFull(true);

  const { stopError } = await importAssets(device, child, createDatedAssets(device, 3), {
    onProgress,
  });

  expect(getErrorCode(stopError)).toBe('disk_full');
  expect(await listStoredFiles(device)).toEqual([]);
});

test("deletes the picker's copy of an imported photo", async () => {
  const assets = createDatedAssets(device, 1);

  await importAssets(device, child, assets);

  expect(await device.adapters.files.getFileSize(assets[0].uri)).toBeNull();
});

test('decodes two photos at a time', async () => {
  const { mediaProcessor } = device.adapters;
  const { encodeJpeg } = mediaProcessor;
  const activeCounts = [];
  let activeCount = 0;
  mediaProcessor.encodeJpeg = async (uri, options) => {
    activeCount += 1;
    activeCounts.push(activeCount);
    await setImmediate();
    activeCount -= 1;
    return encodeJpeg(uri, options);
  };

  await importAssets(device, child, createDatedAssets(device, 6));

  expect(Math.max(...activeCounts)).toBe(2);
});

test('rejects occasions on the free plan', async () => {
  device.adapters.billing.setPlan('free');

  const run = importAssets(device, child, createDatedAssets(device, 2), { isGrouped: true });

  await expect(run).rejects.toMatchObject({ code: 'premium_required' });
});
