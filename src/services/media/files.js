import { AppError } from '@minnebo/domain/errors.js';
import { getFileExtension } from '@minnebo/domain/media/media.js';
import {
  deleteReleasedFileRows,
  insertReleasedFiles,
  selectReleasedFiles,
} from '../../database/media/releasedFiles.js';
import { logUnexpectedError } from '../../utils/errors.js';
import { createId } from '../common/ids.js';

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

export async function getUsableBytes({ files }) {
  return (await files.getAvailableBytes()) - RESERVED_BYTES;
}

export async function assertFreeSpace(context, requiredBytes) {
  const availableBytes = await getUsableBytes(context);
  if (requiredBytes <= availableBytes) return;
  throw new AppError(
    'disk_full',
    `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`,
  );
}

/**
 * Call it before creating the files. The rows let the next start delete the files of a terminated
 * operation, and `reservedPaths` protects them until this one calls `releaseMediaPaths`.
 */
export function reserveMediaPaths({ database, reservedPaths }, paths) {
  for (const path of paths) reservedPaths.add(path);
  return database.runTransaction((transaction) => insertReleasedFiles(transaction, paths));
}

/** Call it when the operation ends, with any result. A file stays only if a row or a draft uses it. */
export async function releaseMediaPaths(context, paths) {
  endReservations(context, paths);
  // A failure must not hide the operation's result. The next cleanup repeats the deletion.
  await deleteReleasedFiles(context).catch((error) => logUnexpectedError(context, error));
}

export function endReservations({ reservedPaths }, paths) {
  for (const path of paths) reservedPaths.delete(path);
}

/** Deletes a picker's or recorder's temporary copies, which are large and still carry their location. */
export async function deleteAssetFiles({ files }, assets) {
  // A copy that cannot be deleted stays in the cache directory, which the system clears.
  await Promise.allSettled(assets.map((asset) => files.deleteFile(asset.uri)));
}

/** Deletes the files that no row or draft uses any more. Call it after the transaction commits. */
export async function deleteReleasedFiles(context) {
  const { database, files, reservedPaths } = context;
  const releasedFiles = await selectReleasedFiles(database, [...reservedPaths]);
  if (releasedFiles.length === 0) return;
  const unusedPaths = releasedFiles.filter((file) => !file.isReferenced).map((file) => file.path);
  for (const path of unusedPaths) await files.deleteFile(files.getDocumentUri(path));
  await deleteOrphanedSharedCopies(context);
  await database.runTransaction((transaction) => deleteReleasedFileRows(transaction, unusedPaths));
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
