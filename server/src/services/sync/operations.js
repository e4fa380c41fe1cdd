import { AppError } from '@minnebo/domain/errors.js';
import { listRemoteKeys } from '@minnebo/domain/media/media.js';
import { assertAllowed } from '@minnebo/domain/permissions.js';
import { keepOmittedFields } from '@minnebo/domain/records/fields.js';
import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { getRestoredRevision, getServerEpoch } from '../../repositories/serverState.js';
import { findRecord, listPartitionsOfRecord } from '../../repositories/sync/records.js';
import {
  authorizeMoveSource,
  authorizeRecordAddition,
  authorizeRecordHiding,
  authorizeRecordWrite,
  getAccess,
  resolveAuthorId,
} from '../access.js';
import { createChild, deleteChild } from '../children.js';
import {
  assertChecksumsMatch,
  assertMediaUploaded,
  assertNoFileReplaced,
  copyReadableMedia,
  listAddedKeys,
  omitUnconfirmedChecksums,
} from '../media/references.js';
import { reserveStorage, validateTimestamps } from './bounds.js';
import { getHidingPartition, moveRecord, writeRecord } from './recordWrites.js';
import { validateRecordType, validateSharedData } from './validation.js';

// Each operation returns the record's new revision. It makes every check before its first write,
// so a conflict or rejection leaves nothing to roll back.

export const OPERATIONS = { put: applyPut, delete: applyDelete, move: applyMove, hide: applyHide };

function applyPut(transaction, target, change) {
  const record = getWritableRecord(transaction, target, change);
  if (record.data === null) throw new AppError('conflict', `record ${record.id} is a tombstone`);
  validateTimestamps(change.data, record.data);
  validateSharedData(transaction, target, change, record.data);
  prepareStorage(transaction, target, change, record.data);

  if (!target.isStored) createChild(transaction, record.id, target.accountId);
  const data = buildStoredData(transaction, target.partition, record, change);
  return writeRecord(transaction, target.partition, record, data);
}

function applyDelete(transaction, target, change) {
  const { partition } = target;
  const record = getWritableRecord(transaction, target, change);
  if (partition.scope === 'shared' && record.id === partition.id) {
    assertAllowed('child.delete', target);
    return deleteChild(transaction, record.id);
  }
  reserveStorage(transaction, target, change, record.data);
  return writeRecord(transaction, partition, record, null);
}

function applyMove(transaction, target, change) {
  const { database } = transaction;
  const { partition } = target;
  const source = authorizeMoveSource(database, target, change.data.childId);
  const record = findRecord(database, source.partition, change.id);
  if (!record?.data) {
    throw new AppError('conflict', `record ${change.id} is not in the other scope`);
  }
  authorizeRecordWrite(database, source, record);
  authorizeRecordAddition(target, record);
  if (partition.scope === 'private') assertHeldByCaller(database, source, record);
  validateRecordType(record, change);
  assertBaseRevision(record, change);
  validateTimestamps(change.data, record.data);
  validateSharedData(transaction, target, change, record.data);
  assertNoFileReplaced(transaction, source.partition, partition, listRemoteKeys(record.data));
  prepareStorage(transaction, target, change, record.data);

  const data = buildStoredData(transaction, source.partition, record, change);
  return moveRecord(transaction, { sourcePartition: source.partition, partition }, record, data);
}

/** Moves the stored version to a private scope, whatever `baseRevision` is. */
function applyHide(transaction, { accountId }, change) {
  const { database } = transaction;
  const { sourcePartition, record } = findSharedRecord(database, change.id);
  if (!record) throw new AppError('conflict', `record ${change.id} is not in the shared scope`);
  authorizeRecordHiding(database, accountId, sourcePartition, record);
  validateRecordType(record, change);
  validateTimestamps(change.data, record.data);

  // A deletion must not cover an edit that its user has not seen.
  const isStale =
    record.revision !== change.baseRevision || isBaseLost(database, sourcePartition, change);
  const visibility = isStale ? RECORD_TYPES[record.type].visibility.hiddenFields : change.data;
  const data = { ...record.data, ...visibility };
  const partition = getHidingPartition(database, record, accountId);
  return moveRecord(transaction, { sourcePartition, partition }, record, data);
}

/** After a restore, other versions get the revisions that it has lost. */
function isBaseLost(database, partition, { baseEpoch, baseRevision }) {
  if (!baseEpoch || baseEpoch === getServerEpoch(database)) return false;
  return baseRevision > getRestoredRevision(database, partition.id, baseEpoch);
}

function assertHeldByCaller(database, { accountId }, record) {
  if (getHidingPartition(database, record, accountId).id === accountId) return;
  throw new AppError('forbidden', `${record.type} ${record.id} can move only to its author`);
}

function buildStoredData(transaction, partition, record, change) {
  const data = omitUnconfirmedChecksums(transaction, partition, change.data, record.data);
  return keepOmittedFields(data, record.data);
}

/** The last step of an operation that can fail. */
function prepareStorage(transaction, target, change, previousData) {
  const { data, missingKeys = [] } = change;
  const addedKeys = listAddedKeys(data, previousData);
  assertMediaUploaded(transaction, target.partition, addedKeys, missingKeys);
  assertChecksumsMatch(transaction, target.partition, data, addedKeys);
  reserveStorage(transaction, target, change, previousData);
  if (!target.isStored) return;
  copyReadableMedia(
    transaction,
    target,
    data,
    missingKeys.filter((key) => addedKeys.includes(key)),
  );
}

/** Returns the record that a put or delete replaces. A new one has revision 0 and no `data`. */
function getWritableRecord({ database }, target, change) {
  const { type, id } = change;
  const isUsedId = listPartitionsOfRecord(database, id).length > 0;
  const storedRecord = isUsedId ? findRecord(database, target.partition, id) : undefined;
  const record = storedRecord ?? {
    type,
    id,
    revision: 0,
    authorId: resolveAuthorId(target, change.authorId),
  };
  if (storedRecord) authorizeRecordWrite(database, target, record);
  else authorizeRecordAddition(target, record);
  validateRecordType(record, change);
  assertBaseRevision(record, change);
  if (isUsedId && !storedRecord) assertUnusedId(database, target, id);
  return record;
}

export function assertUnusedId(database, { accountId, partition }, id) {
  const partitions = listPartitionsOfRecord(database, id);
  if (partitions.length === 0) return;
  const isInOtherScope = partitions.some(
    (other) => other.scope !== partition.scope && getAccess(database, accountId, other).role,
  );
  if (isInOtherScope) throw new AppError('conflict', `record ${id} exists in the other scope`);

  // After a restore, the family can again have a memory that a now removed member had hidden.
  const { sourcePartition, record } = findSharedRecord(database, id);
  if (record) authorizeRecordHiding(database, accountId, sourcePartition, record);
  throw new AppError('forbidden', `record ${id} exists in another partition`);
}

export function assertBaseRevision({ revision }, { baseRevision }) {
  if (revision === baseRevision) return;
  throw new AppError('conflict', `baseRevision ${baseRevision} is not revision ${revision}`);
}

/** Returns `{ sourcePartition, record }`, which is empty unless a shared partition has the record. */
function findSharedRecord(database, id) {
  const sourcePartition = listPartitionsOfRecord(database, id).find(
    ({ scope }) => scope === 'shared',
  );
  const record = sourcePartition && findRecord(database, sourcePartition, id);
  return record?.data ? { sourcePartition, record } : {};
}
