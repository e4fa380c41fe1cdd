import { AppError } from '@minnebo/domain/errors.js';
import { listRemoteKeys } from '@minnebo/domain/media.js';
import {
  deleteMediaReference,
  insertMediaReference,
  setMediaMissing,
} from '../../repositories/mediaReferences.js';
import {
  deleteMediaRow,
  findMediaRow,
  findReadableMediaRow,
  saveMediaRow,
} from '../../repositories/mediaRows.js';
import { listReadablePartitions } from '../access.js';

// A record references the files of its own partition by remoteKey. A file enters another partition
// as a second row with the same path, so only rows change.

/** Lists the remote keys that `data` references and `otherData` does not. */
export function listAddedKeys(data, otherData) {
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
    const storedRow = findReadableMediaRow(database, partition, remoteKey);
    const movedRow = storedRow && findReadableMediaRow(database, sourcePartition, remoteKey);
    if (movedRow && movedRow.totalBytes !== storedRow.totalBytes) {
      throw new AppError('media_missing', `remoteKey ${remoteKey} belongs to another file`);
    }
  }
}

/** Gives the target partition each file that it lacks and that the caller can read elsewhere. */
export function copyReadableMedia({ database }, { accountId, partition }, remoteKeys) {
  for (const remoteKey of remoteKeys) {
    if (findMediaRow(database, partition, remoteKey)?.isComplete) continue;
    copyMediaRow(database, listReadablePartitions(database, accountId), partition, remoteKey);
  }
}

export function copyMedia({ database }, sourcePartition, partition, remoteKeys) {
  for (const remoteKey of remoteKeys) {
    copyMediaRow(database, [sourcePartition], partition, remoteKey);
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

function copyMediaRow(database, sourcePartitions, partition, remoteKey) {
  const row = sourcePartitions
    .map((sourcePartition) => findReadableMediaRow(database, sourcePartition, remoteKey))
    .find(Boolean);
  if (!row) return;
  saveMediaRow(database, partition, row);
  setMediaMissing(database, partition, remoteKey, false);
}
