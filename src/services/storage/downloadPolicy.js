import { MIN_FREE_BYTES } from '@minnebo/domain/media/storageLimits.js';
import { selectEvictedKeys } from '../../database/storage.js';
import { getSetting } from '../settings.js';
import { isWaitingForUnmeteredNetwork } from './meteredNetwork.js';

// A thumbnail has no recorded size.
const ASSUMED_THUMBNAIL_BYTES = 500_000;

/** Returns those of the missing `files` that may be downloaded without the user asking for them. */
export async function filterBackgroundDownloads(context, files) {
  if (files.length === 0) return files;
  const allowedFiles = (await isWaitingForUnmeteredNetwork(context))
    ? files.filter(isThumbnail)
    : await omitEvictedOriginals(context, files);
  let spareBytes = (await context.files.getAvailableBytes()) - MIN_FREE_BYTES;
  return allowedFiles.filter((file) => {
    spareBytes -= file.bytes || ASSUMED_THUMBNAIL_BYTES;
    return spareBytes > 0;
  });
}

/** Leaves out the originals that the user has chosen not to keep on this device. */
export async function omitEvictedOriginals(context, files) {
  if (await getSetting(context, 'evictsOriginals')) return files.filter(isThumbnail);
  const remoteKeys = files.map((file) => file.remoteKey);
  const evictedKeys = await selectEvictedKeys(context.database, remoteKeys);
  return files.filter(({ remoteKey }) => !evictedKeys.has(remoteKey));
}

function isThumbnail({ variant }) {
  return variant === 'thumbnail';
}
