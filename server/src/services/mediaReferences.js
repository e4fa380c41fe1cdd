import { AppError } from '@minnebo/domain/errors.js';
import { listRemoteKeys } from '@minnebo/domain/media.js';
import { getMediaPath } from '../repositories/mediaFiles.js';
import {
  deleteMediaRow,
  findMediaRow,
  saveMediaRow,
  setMediaRecordId,
} from '../repositories/mediaRows.js';
import { linkMediaFile } from './mediaTransaction.js';

export function diffRemoteKeys(previousData, data) {
  const previousKeys = listRemoteKeys(previousData);
  const currentKeys = listRemoteKeys(data);
  return {
    addedKeys: currentKeys.filter((remoteKey) => !previousKeys.includes(remoteKey)),
    retainedKeys: currentKeys.filter((remoteKey) => previousKeys.includes(remoteKey)),
    removedKeys: previousKeys.filter((remoteKey) => !currentKeys.includes(remoteKey)),
  };
}

export function assertMediaComplete({ database }, partition, remoteKeys) {
  for (const remoteKey of remoteKeys) {
    if (!findMediaRow(database, partition, remoteKey)?.isComplete) {
      throw new AppError('media_missing', `remoteKey ${remoteKey} has no complete upload`);
    }
  }
}

/** A file has one record, so that deleting a record never deletes another record's media. */
export function assertMediaUnreferenced({ database }, partition, remoteKeys) {
  for (const remoteKey of remoteKeys) {
    if (findMediaRow(database, partition, remoteKey)?.recordId) {
      throw new AppError('media_missing', `remoteKey ${remoteKey} belongs to another record`);
    }
  }
}

export function referenceMedia({ database }, partition, remoteKeys, recordId) {
  for (const remoteKey of remoteKeys) setMediaRecordId(database, partition, remoteKey, recordId);
}

export function releaseMedia(transaction, partition, remoteKeys) {
  for (const remoteKey of remoteKeys) {
    deleteMediaRow(transaction.database, partition, remoteKey);
    transaction.affectedFiles.push({ partition, remoteKey });
  }
}

export function moveMedia(transaction, sourcePartition, targetPartition, remoteKeys) {
  const { database, config } = transaction;
  for (const remoteKey of remoteKeys) {
    const sourcePath = getMediaPath(config.dataDirectory, sourcePartition, remoteKey);
    linkMediaFile(transaction, sourcePath, targetPartition, remoteKey);
    saveMediaRow(database, targetPartition, findMediaRow(database, sourcePartition, remoteKey));
  }
  releaseMedia(transaction, sourcePartition, remoteKeys);
}
