import { AppError } from '@minnebo/domain/errors.js';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { files } from '../files.js';
import { runSystemPicker } from '../systemPicker.js';

const PICKER_MEDIA_TYPES = { photo: 'images', video: 'videos' };
const DEFAULT_CONTENT_TYPES = { photo: 'image/jpeg', video: 'video/mp4' };
const PICKER_CACHE_DIRECTORY = 'ImagePicker';

let isPicking = false;

function convertAsset(pickerAsset) {
  const type = pickerAsset.type === 'video' ? 'video' : 'photo';
  return {
    type,
    uri: pickerAsset.uri,
    contentType: pickerAsset.mimeType ?? DEFAULT_CONTENT_TYPES[type],
    fileName: pickerAsset.fileName ?? null,
    exif: pickerAsset.exif ?? null,
    durationSec: pickerAsset.duration ? pickerAsset.duration / 1000 : null,
  };
}

/** A cancelled result has no assets. A pending result can also be null or an error object. */
function convertResult(result) {
  return (result?.assets ?? []).map(convertAsset);
}

async function runPicker(launchPicker, options) {
  // Until Android has copied one pick, it reports the next as cancelled without opening the picker.
  if (isPicking && Platform.OS === 'android') {
    throw new AppError('picker_busy', 'the previous pick has not settled');
  }
  isPicking = true;
  try {
    return convertResult(await runSystemPicker(() => launchPicker(options)));
  } finally {
    isPicking = false;
  }
}

function pickAssets({ types, selectionLimit }) {
  return runPicker(launchImageLibraryAsync, {
    mediaTypes: types.map((type) => PICKER_MEDIA_TYPES[type]),
    allowsMultipleSelection: selectionLimit !== 1,
    selectionLimit,
    orderedSelection: true,
    exif: true,
    shouldDownloadFromNetwork: true,
  });
}

function capturePhoto() {
  return runPicker(launchCameraAsync, { mediaTypes: ['images'], exif: true });
}

async function getPendingAssets() {
  return convertResult(await getPendingResultAsync());
}

async function listCachedPhotos() {
  const entries = await files.listDirectory(files.getCacheUri(PICKER_CACHE_DIRECTORY));
  return entries
    .filter(({ name }) => /\.jpe?g$/.test(name))
    .map(({ uri }) => convertAsset({ uri }));
}

export const mediaPicker = { pickAssets, capturePhoto, getPendingAssets, listCachedPhotos };
