import { difference } from 'es-toolkit/array';
import { getSetting, updateSettings } from '../settings.js';
import { deleteAssetFiles } from './files.js';

// Android can destroy the activity behind the system picker, which then keeps its result, or kill
// the process, which leaves only the camera's output file in the picker's cache directory.

/** Stores `draftId` until `openPicker()` settles. */
export async function runWithPickMarker(context, { draftId, isCapture = false }, openPicker) {
  const cachedPhotos = isCapture ? await context.mediaPicker.listCachedPhotos() : null;
  await updateSettings(context, {
    pickerDraftId: draftId,
    pickerCachedUris: cachedPhotos && cachedPhotos.map(({ uri }) => uri),
  });
  try {
    return await openPicker();
  } finally {
    await clearPickMarker(context);
  }
}

/** Returns `{ draftId, assets }` for a pick that never settled, once, and otherwise null. */
export async function takeInterruptedPick(context) {
  const draftId = await getSetting(context, 'pickerDraftId');
  if (!draftId) return null;
  const previousUris = await getSetting(context, 'pickerCachedUris');
  await clearPickMarker(context);

  const newPhotos = previousUris ? await listNewPhotos(context, previousUris) : [];
  const pendingAssets = await context.mediaPicker.getPendingAssets();
  const assets = pendingAssets.length > 0 ? pendingAssets : newPhotos.slice(0, 1);
  await deleteAssetFiles(context, difference(newPhotos, assets));
  return { draftId, assets };
}

/**
 * Returns the largest first, because the picker's copy of the output file can be truncated. The
 * output file is empty if the user took no photo.
 */
async function listNewPhotos({ files, mediaPicker }, previousUris) {
  const photos = [];
  for (const photo of await mediaPicker.listCachedPhotos()) {
    if (previousUris.includes(photo.uri)) continue;
    const bytes = await files.getFileSize(photo.uri);
    if (bytes > 0) photos.push({ ...photo, bytes });
  }
  return photos.sort((left, right) => right.bytes - left.bytes);
}

function clearPickMarker(context) {
  return updateSettings(context, { pickerDraftId: null, pickerCachedUris: null });
}
