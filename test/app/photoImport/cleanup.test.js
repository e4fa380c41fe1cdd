import { waitFor } from '@testing-library/react-native';
import { deleteReleasedFiles } from '../../../src/services/media/files.js';
import { importAsset } from '../../../src/services/media/importing.js';
import { importPhotos } from '../../../src/services/photoImport/importing.js';
import { createDevice } from '../../support/device.js';
import { listSavedMemories } from '../../support/features/composer.js';
import { createDatedAssets, pickAssets } from '../../support/features/photoImport.js';
import { addChild, createPhotoAsset } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { listStoredFiles } from '../../support/storage.js';

let device;
let savedItem;

// The process ends with one photo saved, and the files of an occasion's two photos not committed.
beforeEach(async () => {
  device = await createDevice({ plan: 'premium' });
  const child = await addChild(device);
  const photos = await pickAssets(device, child, createDatedAssets(device, 4));
  const entries = [photos.slice(0, 1), photos.slice(1)].map((entryPhotos) => ({
    date: '2025-09-03',
    title: '',
    photos: entryPhotos,
  }));
  const { mediaProcessor } = device.adapters;
  const { encodeJpeg } = mediaProcessor;
  mediaProcessor.encodeJpeg = (uri, options) =>
    uri === photos[3].asset.uri ? new Promise(() => {}) : encodeJpeg(uri, options);

  importPhotos(device.context, { childId: child.id, entries });
  await waitFor(async () => expect(await listStoredPaths()).toHaveLength(6));
  await device.restartApp();
  [savedItem] = (await listSavedMemories(device, child))[0].media;
});

async function listStoredPaths() {
  return (await listStoredFiles(device)).map(({ name }) => `media/${name}`);
}

test("after a terminated import, the next start keeps only the saved memory's files", async () => {
  await renderApp(device);

  await waitFor(async () =>
    expect(await listStoredPaths()).toEqual([savedItem.localPath, savedItem.thumbnailPath]),
  );
});

test('the cleanup keeps an uncommitted file of the running process', async () => {
  const item = await importAsset(device.context, createPhotoAsset(device));

  await deleteReleasedFiles(device.context);

  expect(await listStoredPaths()).toContain(item.localPath);
});

test('the next start deletes a picked photo that reached no draft', async () => {
  await importAsset(device.context, createPhotoAsset(device));
  await device.restartApp();

  await deleteReleasedFiles(device.context);

  expect(await listStoredPaths()).toEqual([savedItem.localPath, savedItem.thumbnailPath]);
});
