import { AppError } from '@minnebo/domain/errors.js';
import { getFileExtension } from '@minnebo/domain/media.js';
import { deleteReleasedFileRows, selectReleasedFiles } from '../../database/releasedFiles.js';
import { createId } from '../ids.js';

export const MEDIA_DIRECTORY = 'media';
/** In the cache directory. It holds the copy that the share sheet was last opened with. */
export const SHARED_MEDIA_DIRECTORY = 'shared-media';

// Leaves room for the database, so that text can still be saved after media is refused.
const RESERVED_BYTES = 20 * 1024 ** 2;

/** Returns an unused relative path. It is never derived from a key that another device chose. */
export function createMediaPath(context, contentType) {
  return `${MEDIA_DIRECTORY}/${createId(context)}.${getFileExtension(contentType)}`;
}

/** The copy's directory is named after the media file, with which it is deleted. */
export function getSharedCopyUri({ files }, path, fileName) {
  return files.getCacheUri(`${path.replace(MEDIA_DIRECTORY, SHARED_MEDIA_DIRECTORY)}/${fileName}`);
}

export function listMediaPaths(media) {
  return media.flatMap((item) => [item.localPath, item.thumbnailPath]).filter(Boolean);
}

export async function assertFreeSpace({ files }, requiredBytes) {
  const availableBytes = (await files.getAvailableBytes()) - RESERVED_BYTES;
  if (requiredBytes <= availableBytes) return;
  throw new AppError(
    'disk_full',
    `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`,
  );
}

/** Only for files that were never committed to a row or a draft. */
export async function deleteMediaFiles({ files }, paths) {
  for (const path of paths) await files.deleteFile(files.getDocumentUri(path));
}

/** Deletes a picker's or recorder's temporary copies, which are large and still carry their location. */
export async function deleteAssetFiles({ files }, assets) {
  // A copy that cannot be deleted stays in the cache directory, which the system clears.
  await Promise.allSettled(assets.map((asset) => files.deleteFile(asset.uri)));
}

/** Deletes the files that no row or draft uses any more. Call it after the transaction commits. */
export async function deleteReleasedFiles(context) {
  const releasedFiles = await selectReleasedFiles(context.database);
  if (releasedFiles.length === 0) return;
  const unusedFiles = releasedFiles.filter((file) => !file.isReferenced);
  await deleteMediaFiles(context, unusedFiles.map(getPath));
  await deleteOrphanedSharedCopies(context);
  await context.database.runTransaction((transaction) =>
    deleteReleasedFileRows(transaction, releasedFiles.map(getPath)),
  );
}

async function deleteOrphanedSharedCopies({ files }) {
  const directoryUri = files.getCacheUri(SHARED_MEDIA_DIRECTORY);
  const [entry] = await files.listDirectory(directoryUri);
  if (!entry) return;
  const sourceBytes = await files.getFileSize(
    files.getDocumentUri(`${MEDIA_DIRECTORY}/${entry.name}`),
  );
  if (sourceBytes === null) await files.deleteDirectory(directoryUri);
}

function getPath(file) {
  return file.path;
}
