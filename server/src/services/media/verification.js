import { isVideoContentType } from '@minnebo/domain/media/media.js';
import { openVideoFile, readVideoStatus } from '@minnebo/domain/media/video/storedVideo.js';
import { calculateChecksum } from '../../repositories/media/checksums.js';
import { getFileSize, readBytes } from '../../repositories/media/mediaContent.js';
import { resolveMediaPath } from '../../repositories/media/mediaFiles.js';
import { setMediaMissing } from '../../repositories/media/mediaReferences.js';
import {
  findMediaRow,
  findReadableMediaRow,
  isStoredFile,
  iterateStoredMediaKeys,
  setMediaDamaged,
} from '../../repositories/media/mediaRows.js';
import { authorizeAction } from '../access.js';
import { assertMediaMounted, listUnreferencedPaths } from './mediaStore.js';

/**
 * Yields `{ path, status }` for each file: `intact`, `missing`, `damaged`, `uncleanable` or, without a
 * row, `unreferenced`.
 */
export async function* verifyAllFiles(context) {
  const { database } = context;
  for (const { partition, remoteKey } of iterateStoredMediaKeys(database)) {
    const findRow = () => findMediaRow(database, partition, remoteKey);
    const row = findRow();
    if (!isStoredFile(row)) continue;
    const status = await verifyFile(context, row);
    const isUncleanable = status === 'intact' && (await isUncleanableVideo(context, row));
    // The running server can have deleted or replaced the file meanwhile.
    if (findRow()?.path !== row.path) continue;
    yield { path: row.path, status: isUncleanable ? 'uncleanable' : status };
  }
  for (const path of await listUnreferencedPaths(context)) yield { path, status: 'unreferenced' };
}

/** Checks a file whose downloads the caller could not verify. */
export async function verifyReportedFile(context, accountId, { childId, remoteKey }) {
  const { database, mutex } = context;
  const { partition } = authorizeAction(database, accountId, childId, 'child.read');
  // A small request makes the server read a whole file, so an account gets one at a time.
  await mutex.runExclusive(`verification ${accountId}`, async () => {
    const row = findReadableMediaRow(database, partition, remoteKey);
    if (row) await verifyFile(context, row);
  });
}

/** A damaged file is kept but not served, and its references ask the devices for a copy. */
export async function setFileDamaged(context, path, isDamaged) {
  await assertMediaMounted(context);
  await saveDamageStatus(context.database, path, isDamaged);
}

export function saveDamageStatus(database, path, isDamaged) {
  return database.runTransaction(() => {
    for (const { partition, remoteKey } of setMediaDamaged(database, path, isDamaged)) {
      setMediaMissing(database, partition, remoteKey, isDamaged);
    }
  });
}

/** Also clears the mark of a file that the operator has put back. */
async function verifyFile(context, row) {
  const status = await readFileStatus(resolveMediaPath(context.config, row.path), row);
  const isDamaged = status !== 'intact';
  if (isDamaged !== Boolean(row.isDamaged)) await setFileDamaged(context, row.path, isDamaged);
  return status;
}

/** Returns `intact`, `missing` or `damaged`. */
export async function readFileStatus(filePath, { totalBytes, checksum }) {
  try {
    const hasChecksum = (await calculateChecksum(filePath)) === checksum;
    const isIntact = checksum ? hasChecksum : (await getFileSize(filePath)) === totalBytes;
    return isIntact ? 'intact' : 'damaged';
  } catch (error) {
    if (error.code === 'ENOENT') return 'missing';
    if (error.code === 'EIO') return 'damaged';
    throw error;
  }
}

async function isUncleanableVideo({ config }, { path, contentType }) {
  if (!isVideoContentType(contentType)) return false;
  const file = await openVideoFile({ getFileSize, readBytes }, resolveMediaPath(config, path));
  return (await readVideoStatus(file)) === 'unsupported';
}
