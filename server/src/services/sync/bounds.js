import { AppError } from '@minnebo/domain/errors.js';
import { listRemoteKeys } from '@minnebo/domain/media/media.js';
import { isAllowed } from '@minnebo/domain/permissions.js';
import {
  keepOmittedFields,
  listOverlongTimestampFields,
  MAX_TIMESTAMP_LENGTH,
} from '@minnebo/domain/records/fields.js';
import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { listChildrenOfAccount } from '../../repositories/children.js';
import { findMediaRow } from '../../repositories/media/mediaRows.js';
import { RECORD_ROW_BYTES, serializeData } from '../../repositories/sync/records.js';
import { listReadablePartitions } from '../access.js';

// Deleted and purged children count too, because each keeps a row and an entry in the status.
const MAX_CHILD_COUNT = 200;

/** A stored timestamp can exceed the maximum, and its record stays editable. */
export function validateTimestamps(data, previousData) {
  for (const field of listOverlongTimestampFields(data)) {
    if (data[field] === previousData?.[field]) continue;
    const message = `${field}: length ${data[field].length} exceeds ${MAX_TIMESTAMP_LENGTH}`;
    throw new AppError('invalid_record', message);
  }
}

/** Throws unless the partition's owner has room for `change`. It can write, so it is the last check. */
export function reserveStorage({ database }, target, change, previousData) {
  if (!target.isStored) assertBelowChildLimit(database, target.accountId);
  // Sharing takes a member's record and its files from their own quota to the owner's.
  const isTransfer = change.operation === 'move' && !isAllowed('child.own', target);
  const isAddition = previousData === undefined || isTransfer;
  const recordBytes = isAddition
    ? RECORD_ROW_BYTES + getDataBytes(change.data)
    : getGrowthBytes(change, previousData);
  const copiedKeys = isTransfer ? listRemoteKeys(change.data) : (change.missingKeys ?? []);
  const fileBytes = sumCopiedBytes(database, target, copiedKeys);
  const isEdit = fileBytes === 0 && (!isAddition || change.operation === 'delete');
  target.quota.reserveBytes(recordBytes + fileBytes, { isEdit });
}

export function assertBelowChildLimit(database, accountId) {
  const children = listChildrenOfAccount(database, accountId);
  // A purged child has no ownerId, and no other owner than its last primary one.
  const childCount = children.filter(
    ({ role, ownerId }) => role === 'owner' && (ownerId ?? accountId) === accountId,
  ).length;
  if (childCount < MAX_CHILD_COUNT) return;
  const message = `childCount ${childCount} has reached the maximum ${MAX_CHILD_COUNT}`;
  throw new AppError('child_limit_exceeded', message);
}

/** The visibility fields do not count, so no quota refuses a hiding or a deletion. */
function getGrowthBytes({ type, data }, previousData) {
  if (!data) return 0;
  const previousVisibility = RECORD_TYPES[type].visibility?.schema.parse(previousData);
  const editedData = { ...keepOmittedFields(data, previousData), ...previousVisibility };
  return getDataBytes(editedData) - getDataBytes(previousData);
}

function getDataBytes(data) {
  return data ? serializeData(data).length : 0;
}

/** Sums the files that the partition lacks, and would get from another one without an upload. */
function sumCopiedBytes(database, { accountId, partition }, remoteKeys) {
  let byteCount = 0;
  for (const remoteKey of remoteKeys) {
    if (findMediaRow(database, partition, remoteKey)?.isComplete) continue;
    const sizes = listReadablePartitions(database, accountId).map(
      (sourcePartition) => findMediaRow(database, sourcePartition, remoteKey)?.totalBytes ?? 0,
    );
    byteCount += Math.max(...sizes);
  }
  return byteCount;
}
