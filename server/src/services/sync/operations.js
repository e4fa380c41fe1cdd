import { AppError } from '@minnebo/domain/errors.js';
import { listRemoteKeys } from '@minnebo/domain/media.js';
import { findChild } from '../../repositories/children.js';
import { getPrivatePartition } from '../../repositories/partitions.js';
import {
  findRecord,
  listPartitionsOfRecord,
  listSentRecapsOfMemory,
  saveRecord,
} from '../../repositories/records.js';
import {
  authorizeMoveSource,
  authorizeRecordWrite,
  findAccess,
  resolveAuthorId,
} from '../access.js';
import { createChild, deleteChild } from '../children.js';
import {
  assertMediaComplete,
  assertMediaUnreferenced,
  diffRemoteKeys,
  moveMedia,
  referenceMedia,
  releaseMedia,
} from '../mediaReferences.js';
import { validateRecordType, validateSharedData } from './validation.js';

// Each operation returns the record's new revision. It makes every check before its first write,
// so a conflict or rejection leaves nothing to roll back.

function assertUnusedId(database, { accountId, partition }, id) {
  const partitions = listPartitionsOfRecord(database, id);
  if (partitions.length === 0) return;
  const isInOtherScope = partitions.some(
    (other) => other.scope !== partition.scope && findAccess(database, accountId, other),
  );
  const errorCode = isInOtherScope ? 'conflict' : 'forbidden';
  throw new AppError(errorCode, `record ${id} exists in another partition`);
}

function assertBaseRevision({ revision }, { baseRevision }) {
  if (revision === baseRevision) return;
  throw new AppError('conflict', `baseRevision ${baseRevision} is not revision ${revision}`);
}

/** Returns the record that a put or delete replaces. A new one has revision 0 and no `data`. */
function getWritableRecord({ database }, target, change) {
  const { type, id } = change;
  const storedRecord = findRecord(database, target.partition, id);
  const record = storedRecord ?? {
    type,
    id,
    revision: 0,
    authorId: resolveAuthorId(target, change.authorId),
  };
  authorizeRecordWrite(target, record);
  validateRecordType(record, change);
  assertBaseRevision(record, change);
  if (!storedRecord) assertUnusedId(database, target, id);
  return record;
}

/** Stores `data` under the partition's next revision, and returns that revision. */
function writeRecord({ database, revisionCounter }, partition, { type, id, authorId }, data) {
  const revision = revisionCounter.incrementRevision(partition);
  saveRecord(database, partition, { type, id, revision, authorId, data });
  return revision;
}

/** A recap's story describes its memories, so the family loses it together with any of them. */
function withdrawRecaps(transaction, partition, memoryId) {
  const { database } = transaction;
  for (const recap of listSentRecapsOfMemory(database, partition.id, memoryId)) {
    const ownerPartition = getPrivatePartition(findChild(database, partition.id).ownerId);
    writeRecord(transaction, ownerPartition, recap, { ...recap.data, sentAt: null });
    writeRecord(transaction, partition, recap, null);
  }
}

function saveTombstone(transaction, partition, record) {
  if (partition.scope === 'shared' && record.type === 'memory') {
    withdrawRecaps(transaction, partition, record.id);
  }
  return writeRecord(transaction, partition, record, null);
}

function putRecord(transaction, target, change) {
  const { partition, accountId } = target;
  const record = getWritableRecord(transaction, target, change);
  if (record.data === null) throw new AppError('conflict', `record ${record.id} is a tombstone`);
  validateSharedData(transaction, target, change, record.data);
  const { addedKeys, removedKeys } = diffRemoteKeys(record.data, change.data);
  assertMediaComplete(transaction, partition, addedKeys);
  assertMediaUnreferenced(transaction, partition, addedKeys);

  if (record.type === 'child' && record.revision === 0) {
    createChild(transaction, record.id, accountId);
  }
  referenceMedia(transaction, partition, addedKeys, record.id);
  releaseMedia(transaction, partition, removedKeys);
  return writeRecord(transaction, partition, record, change.data);
}

function deleteRecord(transaction, target, change) {
  const { partition, accountId } = target;
  const record = getWritableRecord(transaction, target, change);

  releaseMedia(transaction, partition, listRemoteKeys(record.data));
  const revision = saveTombstone(transaction, partition, record);
  if (record.type === 'child' && record.data) deleteChild(transaction, record.id, accountId);
  return revision;
}

function moveRecord(transaction, target, change) {
  const { database } = transaction;
  const { partition } = target;
  const source = authorizeMoveSource(database, target, change.data.childId);
  const record = findRecord(database, source.partition, change.id);
  if (!record?.data) {
    throw new AppError('conflict', `record ${change.id} is not in the other scope`);
  }
  authorizeRecordWrite(source, record);
  authorizeRecordWrite(target, record);
  validateRecordType(record, change);
  assertBaseRevision(record, change);
  validateSharedData(transaction, target, change, record.data);
  const { addedKeys, retainedKeys, removedKeys } = diffRemoteKeys(record.data, change.data);
  assertMediaComplete(transaction, partition, addedKeys);
  assertMediaUnreferenced(transaction, partition, [...addedKeys, ...retainedKeys]);

  referenceMedia(transaction, partition, addedKeys, record.id);
  moveMedia(transaction, source.partition, partition, retainedKeys);
  releaseMedia(transaction, source.partition, removedKeys);
  saveTombstone(transaction, source.partition, record);
  return writeRecord(transaction, partition, record, change.data);
}

export const OPERATIONS = { put: putRecord, delete: deleteRecord, move: moveRecord };
