import { screen } from '@testing-library/react-native';
import { importPhotos } from '../../../src/services/photoImport/importing.js';
import { pickPhotos } from '../../../src/services/photoImport/picking.js';
import { listReviewDays, listSelectedEntries } from '../../../src/services/photoImport/review.js';
import { createPhotoAsset } from '../fixtures.js';
import { renderApp } from '../renderApp.js';
import { pressButton } from '../userActions.js';

/** Returns `photoCount` different photos whose file names date them to 2025-09-03. */
export function createDatedAssets(device, photoCount) {
  return Array.from({ length: photoCount }, (value, index) =>
    createPhotoAsset(device, { fileName: `IMG-20250903-WA${index}.jpg` }),
  );
}

export function pickAssets(device, child, assets, options) {
  device.adapters.mediaPicker.queueAssets(assets);
  return pickPhotos(device.context, child.id, options);
}

/** Returns the result of `importPhotos`, with the picked `photos`. */
export async function importAssets(device, child, assets, { isGrouped = false, ...task } = {}) {
  const photos = await pickAssets(device, child, assets);
  const groupedDates = new Set(isGrouped ? photos.map((photo) => photo.date) : []);
  const entries = listSelectedEntries(listReviewDays(photos, groupedDates));
  return { photos, ...(await importPhotos(device.context, { childId: child.id, entries }, task)) };
}

export async function choosePhotos(device, assets) {
  await renderApp(device, { initialUrl: '/photo-import' });
  device.adapters.mediaPicker.queueAssets(assets);
  await pressButton('Choose photos and videos');
}

export async function finishImport() {
  await pressButton(/^Import \d/);
  await screen.findByText('Your memories are in the Timeline');
}
