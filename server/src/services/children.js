import { listRemoteKeys } from '@minnebo/domain/media.js';
import { v7 as createUuid } from 'uuid';
import { insertChild, markChildDeleted } from '../repositories/children.js';
import { insertOwnerMembership, revokeMembershipsOfChild } from '../repositories/memberships.js';
import {
  deletePartition,
  getPrivatePartition,
  getSharedPartition,
  insertPartition,
} from '../repositories/partitions.js';
import { deletePrivateRecordsOfChild } from '../repositories/records.js';
import { releaseMedia } from './mediaReferences.js';

export function createChild({ database, getNowMs }, childId, ownerId) {
  insertChild(database, childId, ownerId);
  insertPartition(database, getSharedPartition(childId));
  insertOwnerMembership(database, {
    id: createUuid(),
    childId,
    accountId: ownerId,
    createdAt: getNowMs(),
  });
}

/** Leaves no tombstones: every device learns of the deletion from the `removed` status. */
export function deleteChild(transaction, childId, ownerId) {
  const { database } = transaction;
  const partition = getSharedPartition(childId);
  deletePartition(database, partition);
  transaction.deletedPartitions.push(partition);
  for (const record of deletePrivateRecordsOfChild(database, ownerId, childId)) {
    releaseMedia(transaction, getPrivatePartition(ownerId), listRemoteKeys(record.data));
  }
  revokeMembershipsOfChild(database, childId);
  markChildDeleted(database, childId);
}
