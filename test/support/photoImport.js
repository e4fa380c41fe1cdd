import { pickPhotos } from '../../src/services/photoImport/picking.js';
import { createPhotoAsset } from './fixtures.js';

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
