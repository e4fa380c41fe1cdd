import { JPEG_CONTENT_TYPE } from '@minnebo/domain/media/media.js';
import {
  deleteDamagedFile,
  deleteUnusedDamagedFiles,
  insertDamagedFile,
  isMarkedDamaged,
  selectStoredFiles,
  selectUnhashedFiles,
  updateFileChecksum,
} from '../../database/media/storedFiles.js';
import { splitBySize } from '../../utils/collections.js';
import { logUnexpectedError } from '../../utils/errors.js';
import { yieldToEventLoop } from '../../utils/progress.js';
import { getSetting, updateSettings } from '../settings.js';
import { cleanMediaFile } from './videoCleaning.js';

// A journal can hold 100 GB, so each start reads only this much of it again.
const MAX_FILES_PER_START = 500;
const MAX_BYTES_PER_START = 256 * 1024 ** 2;

export function getOriginalFile({ remoteKey, localPath, contentType, bytes, checksum }) {
  return { remoteKey, path: localPath, contentType, bytes, checksum };
}

export function getThumbnailFile({ thumbnailKey, thumbnailPath, thumbnailChecksum }) {
  return {
    remoteKey: thumbnailKey,
    path: thumbnailPath,
    contentType: JPEG_CONTENT_TYPE,
    checksum: thumbnailChecksum,
  };
}

/** Returns null if the file at `uri` is absent, or contradicts a known `bytes` or `checksum`. */
export async function readMatchingChecksum({ files }, uri, { bytes, checksum }) {
  const actualBytes = await files.getFileSize(uri);
  if (!actualBytes || (bytes && actualBytes !== bytes)) return null;
  const actualChecksum = await files.getFileHash(uri);
  return checksum && actualChecksum !== checksum ? null : actualChecksum;
}

/**
 * Returns the checksum of an item's file, or null if the device has no intact copy. A file without a
 * checksum is cleaned and gets one. A damaged file is kept, and marked to be downloaded again.
 */
export async function verifyStoredFile(context, file) {
  const { database, files } = context;
  const { path } = file;
  if (!path) return null;
  if (!file.checksum) await cleanMediaFile(context, file);
  const checksum = await readMatchingChecksum(context, files.getDocumentUri(path), file);
  if (!checksum) {
    await database.runTransaction((transaction) => insertDamagedFile(transaction, path));
  } else if (!file.checksum || (await isMarkedDamaged(database, path))) {
    await database.runTransaction(async (transaction) => {
      await updateFileChecksum(transaction, path, checksum);
      await deleteDamagedFile(transaction, path);
    });
  }
  return checksum;
}

/** Verifies a batch of files after `lastVerifiedPath`, then every file without a checksum. */
export async function verifyNextFiles(context) {
  const { database } = context;
  const files = await listNextFiles(context);
  await verifyEachFile(context, files);
  await updateSettings(context, { lastVerifiedPath: files.at(-1)?.path ?? null });
  await verifyEachFile(context, await selectUnhashedFiles(database));
  await database.runTransaction(deleteUnusedDamagedFiles);
}

/** Continues after the setting `lastVerifiedPath`, and starts again after the last file. */
async function listNextFiles(context) {
  const selectFiles = (afterPath) =>
    selectStoredFiles(context.database, { afterPath, limit: MAX_FILES_PER_START });
  const laterFiles = await selectFiles(await getSetting(context, 'lastVerifiedPath'));
  const files = laterFiles.length > 0 ? laterFiles : await selectFiles('');
  const [firstPart = []] = splitBySize(files, MAX_BYTES_PER_START, (file) => file.bytes ?? 0);
  return firstPart;
}

/** Logs a read error, and continues with the next file. */
async function verifyEachFile(context, files) {
  for (const file of files) {
    await verifyStoredFile(context, file).catch((error) => logUnexpectedError(context, error));
    // Hashing is synchronous on a device.
    await yieldToEventLoop();
  }
}
