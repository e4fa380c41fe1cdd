import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';

const PICKER_MEDIA_TYPES = { photo: 'images', video: 'videos' };
const DEFAULT_CONTENT_TYPES = { photo: 'image/jpeg', video: 'video/mp4' };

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

async function pickAssets({ types, selectionLimit }) {
  const result = await launchImageLibraryAsync({
    mediaTypes: types.map((type) => PICKER_MEDIA_TYPES[type]),
    allowsMultipleSelection: selectionLimit !== 1,
    selectionLimit,
    orderedSelection: true,
    exif: true,
    shouldDownloadFromNetwork: true,
  });
  return convertResult(result);
}

async function capturePhoto() {
  return convertResult(await launchCameraAsync({ mediaTypes: ['images'], exif: true }));
}

async function getPendingAssets() {
  return convertResult(await getPendingResultAsync());
}

export const mediaPicker = { pickAssets, capturePhoto, getPendingAssets };
