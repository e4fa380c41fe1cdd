import { AppError } from '@minnebo/domain/errors.js';
import { RETENTION_MS } from '@minnebo/domain/retention.js';
import { v7 as createUuid } from 'uuid';
import {
  findChildName,
  insertChild,
  listChildrenOfAccount,
  markChildPurged,
  setChildDeletedAt,
} from '../repositories/children.js';
import {
  activateMembership,
  clearChildProfiles,
  revokeMembershipsOfChild,
  saveActiveMembership,
} from '../repositories/memberships.js';
import { deleteReportsOfChild } from '../repositories/reports.js';
import {
  deletePartition,
  getPartitionRevision,
  getPrivatePartition,
  getSharedPartition,
  insertPartition,
} from '../repositories/sync/partitions.js';
import {
  countMemoriesOfChild,
  deletePrivateRecordsOfChild,
  findRecord,
} from '../repositories/sync/records.js';
import { formatTimestamp } from '../utils/time.js';
import { authorizeAction, authorizeChildUndeletion } from './access.js';
import { updateMediaReferences } from './media/references.js';
import { runRecordTransaction } from './sync/recordTransaction.js';
import { writeRecord } from './sync/recordWrites.js';

export function createChild({ database, getNowMs }, childId, ownerId) {
  insertChild(database, childId, ownerId);
  insertPartition(database, getSharedPartition(childId));
  saveActiveMembership(database, {
    id: createUuid(),
    childId,
    accountId: ownerId,
    role: 'owner',
    createdAt: getNowMs(),
  });
}

/** `purgeAt` is null unless the child is deleted. */
export function listOwnedChildren({ database }, accountId) {
  return listChildrenOfAccount(database, accountId)
    .filter((child) => child.ownerId === accountId)
    .map(({ id, deletedAt }) => ({
      id,
      name: findChildName(database, id),
      memoryCount: countMemoriesOfChild(database, accountId, id),
      purgeAt: deletedAt && formatTimestamp(deletedAt + RETENTION_MS),
    }));
}

/** Rejects if a partition is not at its optional `revision` or `privateRevision`. */
export function deleteOwnedChild(context, accountId, childId, { revision, privateRevision }) {
  const { database } = context;
  return runRecordTransaction(context, (transaction) => {
    authorizeAction(database, accountId, childId, 'child.delete');
    assertRevision(database, getSharedPartition(childId), revision);
    assertRevision(database, getPrivatePartition(accountId), privateRevision);
    return { revision: deleteChild(transaction, childId) };
  });
}

function assertRevision(database, partition, expectedRevision) {
  const revision = getPartitionRevision(database, partition);
  if (expectedRevision === undefined || revision === expectedRevision) return;
  const message = `revision ${revision} is not expectedRevision ${expectedRevision}`;
  throw new AppError('revision_mismatch', message);
}

/** Removes every member, and keeps the records until `purgeChild`. Returns the deletion's revision. */
export function deleteChild({ database, getNowMs, partitionCounters }, childId) {
  revokeMembershipsOfChild(database, childId);
  deleteReportsOfChild(database, childId);
  setChildDeletedAt(database, childId, getNowMs());
  return partitionCounters.incrementRevision(getSharedPartition(childId));
}

/** Reactivates only the primary owner's membership. A repeated call succeeds. */
export function undeleteChild(context, accountId, childId) {
  const { database } = context;
  return runRecordTransaction(context, (transaction) => {
    authorizeChildUndeletion(database, accountId, childId);
    setChildDeletedAt(database, childId, null);
    activateMembership(database, accountId, childId);
    // The record's new revision makes a late retry of the deletion conflict.
    const partition = getSharedPartition(childId);
    const record = findRecord(database, partition, childId);
    writeRecord(transaction, partition, record, record.data);
  });
}

/** Leaves no tombstones: every device learns of the deletion from the `removed` status. */
export function purgeChild(context, childId, ownerId) {
  const { database } = context;
  deletePartition(database, getSharedPartition(childId));
  for (const { id, data } of deletePrivateRecordsOfChild(database, ownerId, childId)) {
    updateMediaReferences(context, getPrivatePartition(ownerId), id, {
      previousData: data,
      data: null,
    });
  }
  revokeMembershipsOfChild(database, childId);
  clearChildProfiles(database, childId);
  markChildPurged(database, childId);
}
