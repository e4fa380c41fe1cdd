import exifr from 'exifr/dist/lite.esm.js';
import { mediaPicker as devicePicker } from '../../src/adapters/mediaPicker.js';
import { readBlob } from './files.js';

const EXIF_OPTIONS = { exif: ['DateTimeOriginal'], gps: false, reviveValues: false };

async function readExif(uri) {
  // exifr rejects a format that it does not read, such as PNG.
  const exif = await exifr.parse(await readBlob(uri), EXIF_OPTIONS).catch(() => null);
  return exif ?? null;
}

/** In a browser, expo-image-picker reads no EXIF and reports seconds in place of milliseconds. */
function completeAssets(assets) {
  return Promise.all(
    assets.map(async (asset) =>
      asset.type === 'photo'
        ? { ...asset, exif: await readExif(asset.uri) }
        : { ...asset, durationSec: asset.durationSec && asset.durationSec * 1000 },
    ),
  );
}

export const mediaPicker = {
  pickAssets: async (options) => completeAssets(await devicePicker.pickAssets(options)),
  capturePhoto: async () => completeAssets(await devicePicker.capturePhoto()),
  getPendingAssets: devicePicker.getPendingAssets,
};
