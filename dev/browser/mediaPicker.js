import exifr from 'exifr/dist/lite.esm.js';
import { getDocumentAsync } from 'expo-document-picker';

const ACCEPTED_CONTENT_TYPES = { photo: 'image/*,.heic', video: 'video/*' };
const EXIF_OPTIONS = { exif: ['DateTimeOriginal'], gps: false, reviveValues: false };

async function readExif(file) {
  // exifr rejects a format that it does not read, such as PNG.
  const exif = await exifr.parse(file, EXIF_OPTIONS).catch(() => null);
  return exif ?? null;
}

async function convertFile({ uri, mimeType, name, file }) {
  // Chromium on Linux does not recognize an iPhone's upper-case extension.
  const contentType = name.endsWith('.MOV') ? 'video/quicktime' : mimeType;
  const type = contentType.startsWith('video/') ? 'video' : 'photo';
  const exif = type === 'photo' ? await readExif(file) : null;
  return { type, uri, contentType, fileName: name, exif, durationSec: null };
}

/** In a browser, expo-image-picker reads no EXIF, and rejects a whole pick that has one HEIC file. */
async function pickAssets({ types, selectionLimit }) {
  const { assets } = await getDocumentAsync({
    type: types.map((type) => ACCEPTED_CONTENT_TYPES[type]),
    multiple: selectionLimit !== 1,
  });
  return Promise.all((assets ?? []).map(convertFile));
}

export const mediaPicker = {
  pickAssets,
  capturePhoto: () => pickAssets({ types: ['photo'], selectionLimit: 1 }),
  getPendingAssets: async () => [],
  listCachedPhotos: async () => [],
};
