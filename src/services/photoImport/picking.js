import { isUsableCaptureDate } from '@minnebo/domain/media/captureDate.js';
import { selectChildIdsWithFile, selectMatchingItems } from '../../database/photoImport.js';
import { throwIfAborted } from '../../utils/cancellation.js';
import { authorizeChild } from '../common/access.js';
import { createId } from '../common/ids.js';
import { getToday } from '../common/time.js';
import { calculateAssetHashes, readCapture } from '../media/assetMetadata.js';
import { deleteAssetFiles } from '../media/files.js';
import { convertReadError, isAssetError } from '../media/importing.js';
import { pickLibraryAssets, runCancellablePick } from '../media/picking.js';
import { getInitialStatus } from './review.js';

const REVIEW_THUMBNAIL_ENCODING = { maxDimension: 400, quality: 0.7 };

/**
 * Opens the system picker, and returns `{ id, asset, captureDate, date, status, match }` for each
 * photo or video; the import calls both photos. `status` is `selected`, `skipped`, `duplicate`,
 * `unreadable`, or `undated` with a null `date`. `match` is the result of `findMatch`. The first copy
 * of a file that the journal has also gets `childIds`, the children who have it.
 */
export async function pickPhotos(context, childId, { signal, onProgress } = {}) {
  const child = await authorizeChild(context, childId, 'child.contribute');
  const assets = await runCancellablePick(context, signal, () =>
    pickLibraryAssets(context, { types: ['photo', 'video'], selectionLimit: 0 }),
  );
  const pick = { child, today: getToday(context), pickedHashes: new Set() };
  const photos = [];
  try {
    for (const asset of assets) {
      photos.push({ id: createId(context), ...(await classifyAsset(context, asset, pick)) });
      throwIfAborted(signal);
      onProgress?.(photos.length / assets.length);
    }
    return photos;
  } catch (error) {
    await deletePhotoFiles(context, photos);
    await deleteAssetFiles(context, assets.slice(photos.length));
    throw error;
  }
}

/** Deletes the picker's copies of `photos`, and the thumbnails that the review shows for videos. */
export function deletePhotoFiles(context, photos) {
  const temporaryFiles = photos.flatMap(({ asset }) => [asset, asset.thumbnail]).filter(Boolean);
  return deleteAssetFiles(context, temporaryFiles);
}

async function classifyAsset(context, pickedAsset, { child, today, pickedHashes }) {
  const asset = await inspectAsset(context, pickedAsset);
  if (!asset) {
    return { asset: pickedAsset, captureDate: null, date: null, status: 'unreadable', match: null };
  }
  const { captureDate, hashes } = asset;
  const match = await findMatch(context, child.id, hashes, pickedHashes);
  const isStored = match === 'exact' && !pickedHashes.has(hashes.sourceHash);
  for (const hash of Object.values(hashes).filter(Boolean)) pickedHashes.add(hash);
  const isDated = isUsableCaptureDate(captureDate, { birthDate: child.birthDate, today });
  const date = isDated ? captureDate : null;
  const photo = { asset, captureDate, date, status: getInitialStatus(date, match), match };
  if (!isStored) return photo;
  return { ...photo, childIds: await selectChildIdsWithFile(context.database, hashes.sourceHash) };
}

/** Returns `asset` with what the review needs, or null if the file cannot be imported. */
async function inspectAsset(context, asset) {
  if (!(await context.files.getFileSize(asset.uri))) return null;
  try {
    return {
      ...asset,
      ...(await readCapture(context, asset)),
      hashes: await calculateAssetHashes(context, asset),
      ...(asset.type === 'video' &&
        (await context.mediaProcessor.inspectVideo(asset.uri, REVIEW_THUMBNAIL_ENCODING))),
    };
  } catch (error) {
    if (isAssetError(convertReadError(context, error, asset.type))) return null;
    throw error;
  }
}

/**
 * Returns `exact` if the journal or the pick has the same file, `likely` if it has the same capture
 * second and file name, `deleted` if only Recently deleted has either, and otherwise null.
 */
async function findMatch({ database }, childId, hashes, pickedHashes) {
  // Hashing blocks the JavaScript thread. Awaiting this query lets the UI render and handle Cancel.
  const items = await selectMatchingItems(database, childId, hashes);
  const journalHashes = items.filter((item) => !item.deletedAt).map((item) => item.sourceHash);
  const { sourceHash, captureHash } = hashes;
  if (journalHashes.includes(sourceHash) || pickedHashes.has(sourceHash)) return 'exact';
  if (journalHashes.length > 0 || pickedHashes.has(captureHash)) return 'likely';
  return items.length > 0 ? 'deleted' : null;
}
