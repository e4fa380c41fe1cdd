import { AppError } from '@minnebo/domain/errors.js';
import { getParentId, RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { findLiveRecord, findRecord, listAttachments } from '../../repositories/sync/records.js';
import { authorizeAttachment, authorizeAttachmentAddition } from '../access.js';
import { getRemainingQuota } from '../quota.js';
import { reserveStorage, validateTimestamps } from './bounds.js';
import { assertBaseRevision, assertUnusedId } from './operations.js';
import { writeRecord } from './recordWrites.js';
import { validateRecordType } from './validation.js';

// A change addresses the partition in which its sender last saw the parent. Its result depends only
// on what that partition holds, so it never tells a hidden parent from a purged one.

export const ATTACHMENT_OPERATIONS = { put: applyPut, delete: applyDelete };

function applyPut(transaction, target, change) {
  const record = findRecord(transaction.database, target.partition, change.id);
  validateTimestamps(change.data, record?.data);
  return record
    ? applyEdit(transaction, target, change, record)
    : applyAddition(transaction, target, change);
}

function applyAddition(transaction, target, change) {
  const { database, partitionCounters } = transaction;
  const { accountId, partition } = target;
  const { type, id, data } = change;
  const record = { type, id, revision: 0, authorId: change.authorId ?? accountId };
  authorizeAttachmentAddition(database, accountId, data.childId, record);
  assertBaseRevision(record, change);
  assertUnusedId(database, target, id);
  const parent = getParent(database, partition, change);
  reserveStorage(transaction, target, change);
  if (parent.data) return writeAttachment(transaction, partition, record, data);

  writeLateAttachment(transaction, record, data);
  // The tombstone gets a later revision than the result, so that the sender pulls it.
  const revision = partitionCounters.incrementRevision(partition);
  writeRecord(transaction, partition, record, null);
  return revision;
}

function applyEdit(transaction, target, change, record) {
  const { type, id, data } = change;
  validateRecordType(record, change);
  authorizeAttachment(transaction.database, target.accountId, data.childId, record, 'write');
  assertLive(record);
  assertBaseRevision(record, change);
  const isSameParent = getParentId(type, data) === getParentId(type, record.data);
  if (!isSameParent || data.childId !== record.data.childId) {
    throw new AppError('invalid_record', `${type} ${id} cannot change its parent or childId`);
  }
  reserveStorage(transaction, target, change, record.data);
  return writeRecord(transaction, target.partition, record, data);
}

/** Ignores `baseRevision`, which each move of the parent outdates. */
function applyDelete(transaction, target, change) {
  const { database } = transaction;
  const { accountId, partition } = target;
  const record = findRecord(database, partition, change.id);
  if (!record) return applyUnknownDelete(transaction, target, change);
  validateRecordType(record, change);
  if (partition.scope === 'private') assertLive(record);
  authorizeAttachment(database, accountId, record.data?.childId ?? partition.id, record, 'delete');

  // A deleted attachment must not return to the family with its hidden parent.
  const hidden = !record.data && findLiveRecord(database, record.id);
  if (hidden) writeRecord(transaction, hidden.partition, hidden.record, null);
  return writeRecord(transaction, partition, record, null);
}

/** After a restore, the tombstone stops a device that missed the deletion from uploading the record. */
function applyUnknownDelete(transaction, target, change) {
  const { type, id } = change;
  assertUnusedId(transaction.database, target, id);
  reserveStorage(transaction, target, change);
  return writeRecord(transaction, target.partition, { type, id, authorId: target.accountId }, null);
}

function assertLive({ id, data }) {
  if (!data) throw new AppError('conflict', `record ${id} is a tombstone`);
}

/** Returns the parent, which is a tombstone if it has left the partition. */
function getParent(database, partition, { type, data }) {
  const parentId = getParentId(type, data);
  const parentType = RECORD_TYPES[type].parent.type;
  const parent = findRecord(database, partition, parentId);
  const isOfOtherChild = parent?.data && parent.data.childId !== data.childId;
  if (parent?.type === parentType && !isOfOtherChild) return parent;
  throw new AppError('forbidden', `child ${data.childId} has no ${parentType} ${parentId}`);
}

/** Stores the attachment wherever its parent is now. Drops it if there is no parent or no room. */
function writeLateAttachment(transaction, record, data) {
  const parent = findLiveRecord(transaction.database, getParentId(record.type, data));
  if (parent?.record.data.childId !== data.childId) return;
  const { partition } = parent;
  if (getRemainingQuota(transaction, { accountId: record.authorId, partition }) === 0) return;
  writeAttachment(transaction, partition, record, data);
}

/** With `isOnePerAuthor`, the attachment replaces the one that its author's other device has sent. */
function writeAttachment(transaction, partition, record, data) {
  const { type, authorId } = record;
  const duplicate =
    RECORD_TYPES[type].parent.isOnePerAuthor &&
    listAttachments(transaction.database, partition, getParentId(type, data)).find(
      (other) => other.type === type && other.authorId === authorId,
    );
  if (duplicate) writeRecord(transaction, partition, duplicate, null);
  return writeRecord(transaction, partition, record, data);
}
