import { AppError } from '@minnebo/domain/errors.js';
import { calculateChecksum } from '../../repositories/media/checksums.js';
import { resolveMediaPath } from '../../repositories/media/mediaFiles.js';
import { setMediaMissing } from '../../repositories/media/mediaReferences.js';
import { deleteMediaRow, findMediaRow, saveMediaRow } from '../../repositories/media/mediaRows.js';
import { areDifferentFiles, getKnownFile } from './knownFiles.js';
import { cleanMediaFile } from './videoCleaning.js';

/** After these, the received bytes are of no use. */
export const WRONG_CONTENT_CODES = ['checksum_mismatch', 'file_conflict'];

/** Refuses a `file` that is not the one that the upload's key already stands for. */
export function assertNoFileConflict(database, { partition, remoteKey }, file) {
  if (!areDifferentFiles(getKnownFile(database, partition, remoteKey), file)) return;
  throw new AppError('file_conflict', `remoteKey ${remoteKey} belongs to another file`);
}

/** Cleans the fully received file of `row`, and returns its verified checksum. */
export async function verifyReceivedFile(context, upload, row, receivedChecksum) {
  const path = await cleanMediaFile(context, upload.partition, row);
  const checksum =
    path === row.path
      ? receivedChecksum
      : await calculateChecksum(resolveMediaPath(context.config, path));
  if (upload.checksum && upload.checksum !== checksum) {
    const message = `checksum ${upload.checksum} is not the received file's ${checksum}`;
    throw new AppError('checksum_mismatch', message);
  }
  return checksum;
}

/** Call it in the transaction that completes the row. A replacement takes the damaged file's key. */
export function publishUpload(database, { partition, remoteKey, rowKey }) {
  if (rowKey !== remoteKey) {
    saveMediaRow(database, partition, { ...findMediaRow(database, partition, rowKey), remoteKey });
    deleteMediaRow(database, partition, rowKey);
  }
  setMediaMissing(database, partition, remoteKey, false);
}
