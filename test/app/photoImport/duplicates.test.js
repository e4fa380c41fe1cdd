import { screen } from '@testing-library/react-native';
import { deleteMemory } from '../../../src/services/memories.js';
import { startApiServer } from '../../support/apiServer.js';
import { createDeviceWithChild } from '../../support/device.js';
import {
  exportArchive,
  readExportedText,
  restoreOnNewPhone,
} from '../../support/features/backup.js';
import { listSavedMemories } from '../../support/features/composer.js';
import { choosePhotos, finishImport, pickAssets } from '../../support/features/photoImport.js';
import { addChild, addMemory, createPhotoAsset, createVideoAsset } from '../../support/fixtures.js';
import { createSyncedDevice, syncDevices } from '../../support/sync.js';
import { pressControl } from '../../support/userActions.js';

/** Each call returns other bytes, as a photo has after a transfer or an edit. */
function createCapture(device, { fileName = 'IMG_0001.HEIC', time = '10:11:12' } = {}) {
  return createPhotoAsset(device, { fileName, exif: { DateTimeOriginal: `2025:09:03 ${time}` } });
}

describe('with a photo in the journal', () => {
  let device;
  let child;
  let memory;

  beforeEach(async () => {
    ({ device, child } = await createDeviceWithChild());
    memory = await addMemory(device, child, { kind: 'photo', assets: [createCapture(device)] });
  });

  test.each([
    ['the same second and name', 'skipped', {}],
    ['another case and extension', 'skipped', { fileName: 'img_0001.jpg' }],
    ['another name', 'selected', { fileName: 'IMG_0002.HEIC' }],
    ['another second', 'selected', { time: '10:11:13' }],
    ['no name', 'selected', { fileName: null }],
  ])('a photo with %s starts as %s', async (description, status, fields) => {
    const photos = await pickAssets(device, child, [createCapture(device, fields)]);

    expect(photos).toMatchObject([{ status }]);
  });

  test('the review shows a likely duplicate unticked', async () => {
    await choosePhotos(device, [createCapture(device)]);

    expect(await screen.findByText('Likely a duplicate')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox')).not.toBeChecked();
  });

  test('a likely duplicate is imported once it is ticked', async () => {
    await choosePhotos(device, [createCapture(device)]);

    await pressControl('checkbox', /Likely a duplicate$/);
    await finishImport();

    expect(await listSavedMemories(device, child)).toHaveLength(2);
  });

  test('the review says that a photo is in Recently deleted', async () => {
    await deleteMemory(device.context, memory.id);

    await choosePhotos(device, [createCapture(device)]);

    expect(await screen.findByText('Also in Recently deleted')).toBeOnTheScreen();
  });

  test('a restored journal recognizes a likely duplicate', async () => {
    const newPhone = await restoreOnNewPhone(await exportArchive(device));

    const photos = await pickAssets(newPhone, child, [createCapture(newPhone)]);

    expect(photos).toMatchObject([{ match: 'likely' }]);
  });

  test('the record holds neither the file name nor the capture time', async () => {
    expect(await readExportedText(device)).not.toMatch(/IMG_0001|10:11:12/i);
  });
});

test('a synced phone recognizes a likely duplicate', async () => {
  const server = await startApiServer();
  const phone = await createSyncedDevice(server, 'owner@example.test');
  const tablet = await createSyncedDevice(server, 'owner@example.test');
  const child = await addChild(phone);
  await addMemory(phone, child, { kind: 'photo', assets: [createCapture(phone)] });
  await syncDevices(phone, tablet);

  const photos = await pickAssets(tablet, child, [createCapture(tablet)]);

  expect(photos).toMatchObject([{ match: 'likely' }]);
});

test('the second of two likely duplicates in one pick starts unticked', async () => {
  const { device, child } = await createDeviceWithChild();

  const photos = await pickAssets(device, child, [createCapture(device), createCapture(device)]);

  expect(photos).toMatchObject([{ status: 'selected' }, { status: 'skipped' }]);
});

test('a video that the child already has is a duplicate', async () => {
  const { device, child } = await createDeviceWithChild();
  const assets = [createVideoAsset(device)];
  await addMemory(device, child, { kind: 'video', assets });

  expect(await pickAssets(device, child, assets)).toMatchObject([{ status: 'duplicate' }]);
});
