import { AppError } from '@minnebo/domain/errors.js';
import { getChecksumsByKey, listRemoteKeys } from '@minnebo/domain/media/media.js';
import {
  deleteMediaReference,
  insertMediaReference,
  setMediaMissing,
} from '../../repositories/media/mediaReferences.js';
import {
  deleteMediaRow,
  findMediaRow,
  findReadableMediaRow,
  isStoredFile,
  saveMediaRow,
} from '../../repositories/media/mediaRows.js';
import { listReadablePartitions } from '../access.js';
import { areDifferentFiles, getKnownFile } from './knownFiles.js';

// A record references the files of its own partition by remoteKey. A file enters another partition
// as a second row with the same path, so only rows change.

/** Lists the remote keys that `data` references and `otherData` does not. */
export function listAddedKeys(data, otherData) {
  if (!data?.media?.length) return [];
  const otherKeys = listRemoteKeys(otherData);
  return listRemoteKeys(data).filter((remoteKey) => !otherKeys.includes(remoteKey));
}

/** A key in `missingKeys` needs no upload, because the caller lacks that file. */
export function assertMediaUploaded({ database }, partition, remoteKeys, missingKeys) {
  for (const remoteKey of remoteKeys.filter((key) => !missingKeys.includes(key))) {
    if (!findMediaRow(database, partition, remoteKey)?.isComplete) {
      throw new AppError('media_missing', `remoteKey ${remoteKey} has no complete upload`);
    }
  }
}

/** Stops a member from replacing another record's file by moving in a record with its key. */
export function assertNoFileReplaced({ database }, sourcePartition, partition, remoteKeys) {
  for (const remoteKey of remoteKeys) {
    const storedFile = getKnownFile(database, partition, remoteKey);
    if (!storedFile.isReferenced) continue;
    assertSameFile(remoteKey, storedFile, getKnownFile(database, sourcePartition, remoteKey));
  }
}

/** Stops a record from showing other bytes than its author's, which the partition has for a key. */
export function assertChecksumsMatch({ database }, partition, data, remoteKeys) {
  const checksumsByKey = getChecksumsByKey(data);
  for (const remoteKey of remoteKeys.filter((key) => checksumsByKey[key])) {
    const checksum = checksumsByKey[remoteKey];
    assertSameFile(remoteKey, getKnownFile(database, partition, remoteKey), { checksum });
  }
}

/**
 * A device and the server each hash their own copy of a file that had no checksum. Returns `data`
 * without each such checksum that the server's copy does not confirm, so neither copy displaces the
 * other, and the edit still applies.
 */
export function omitUnconfirmedChecksums({ database, log }, partition, data, previousData) {
  if (!data.media || !previousData) return data;
  const previousChecksums = getChecksumsByKey(previousData);
  function confirmChecksum(remoteKey, checksum) {
    const isChanged = remoteKey in previousChecksums && checksum !== previousChecksums[remoteKey];
    if (!checksum || !isChanged) return checksum;
    const knownFile = getKnownFile(database, partition, remoteKey);
    if (areDifferentFiles(knownFile, { checksum })) {
      log.warn({ path: knownFile.path, checksum }, "a device's copy differs from the stored file");
    }
    return knownFile.checksum === checksum ? checksum : undefined;
  }
  const media = data.media.map((item) => ({
    ...item,
    checksum: confirmChecksum(item.remoteKey, item.checksum),
    thumbnailChecksum: confirmChecksum(item.thumbnailKey, item.thumbnailChecksum),
  }));
  return { ...data, media };
}

/** Gives the target partition each file of `data` that it lacks and the caller can read elsewhere. */
export function copyReadableMedia({ database }, { accountId, partition }, data, remoteKeys) {
  for (const remoteKey of remoteKeys) {
    if (findMediaRow(database, partition, remoteKey)?.isComplete) continue;
    const checksum = getChecksumsByKey(data)[remoteKey];
    const sourceRow = listReadablePartitions(database, accountId)
      .map((sourcePartition) => findReadableMediaRow(database, sourcePartition, remoteKey))
      .find((row) => row && !areDifferentFiles(row, { checksum }));
    if (sourceRow) copyMediaRow(database, partition, sourceRow);
  }
}

/** A damaged file moves too, because it is kept until its replacement is complete. */
export function copyMedia({ database }, sourcePartition, partition, remoteKeys) {
  for (const remoteKey of remoteKeys) {
    const row = findMediaRow(database, sourcePartition, remoteKey);
    if (isStoredFile(row)) copyMediaRow(database, partition, row);
  }
}

/** A file's row is deleted with its last reference. */
export function updateMediaReferences({ database }, partition, recordId, { previousData, data }) {
  for (const remoteKey of listAddedKeys(data, previousData)) {
    const isMissing = !findMediaRow(database, partition, remoteKey)?.isComplete;
    insertMediaReference(database, partition, { remoteKey, recordId, isMissing });
  }
  for (const remoteKey of listAddedKeys(previousData, data)) {
    deleteMediaReference(database, partition, { remoteKey, recordId });
    if (!findMediaRow(database, partition, remoteKey)?.isReferenced) {
      deleteMediaRow(database, partition, remoteKey);
    }
  }
}

/** Never displaces the file that a record of `partition` has or awaits. */
function copyMediaRow(database, partition, row) {
  const storedFile = getKnownFile(database, partition, row.remoteKey);
  const isDisplacing = storedFile.isComplete || areDifferentFiles(storedFile, row);
  if (storedFile.isReferenced && isDisplacing) return;
  saveMediaRow(database, partition, row);
  setMediaMissing(database, partition, row.remoteKey, row.isDamaged);
}

function assertSameFile(remoteKey, file, otherFile) {
  if (!areDifferentFiles(file, otherFile)) return;
  throw new AppError('media_missing', `remoteKey ${remoteKey} belongs to another file`);
}
