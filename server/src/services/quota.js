import { AppError } from '@minnebo/domain/errors.js';
import { isAllowed } from '@minnebo/domain/permissions.js';
import { findChild } from '../repositories/children.js';
import {
  getExcessBytes,
  getUsage,
  getUsedBytes,
  setExcessBytes,
} from '../repositories/sync/partitions.js';
import { getAccess, listReadablePartitions } from './access.js';

// Edits can exceed a full quota by this total, so a full journal stays editable but bounded.
const MAX_EXCESS_BYTES = 4 * 1024 ** 2;
// Tiny files would use up the file system's inodes within the quota. A thumbnail is about 150 kB.
const QUOTA_BYTES_PER_FILE = 64 * 1024;
const MIN_FILE_LIMIT = 1000;

/** Returns the remaining quota of the partition's owner, as far as the caller may use it. */
export function getRemainingQuota({ database, config }, access) {
  const { accountId } = access;
  const ownerId = getOwnerId(database, access);
  // Hiding moves a record to its author's private scope without a quota check. A member could
  // otherwise store unlimited data by sharing records and then hiding them.
  const isMemberAboveQuota =
    accountId !== ownerId &&
    getUsedBytes(database, accountId) > config.storageQuotaBytes + MAX_EXCESS_BYTES;
  if (isMemberAboveQuota) return 0;
  const { usedBytes, fileCount } = getUsage(database, ownerId);
  const fileLimit = Math.max(MIN_FILE_LIMIT, config.storageQuotaBytes / QUOTA_BYTES_PER_FILE);
  return fileCount > fileLimit ? 0 : Math.max(0, config.storageQuotaBytes - usedBytes);
}

export function getAccountUsage({ database, config }, accountId) {
  return { usedBytes: getUsedBytes(database, accountId), quotaBytes: config.storageQuotaBytes };
}

/** Lists each partition that the account can add to. `childId` is null for the private one. */
export function listRemainingQuotas(context, accountId) {
  const { database } = context;
  return listReadablePartitions(database, accountId)
    .filter((partition) => isAllowed('child.contribute', getAccess(database, accountId, partition)))
    .map((partition) => ({
      childId: partition.scope === 'shared' ? partition.id : null,
      remainingBytes: getRemainingQuota(context, { accountId, partition }),
    }));
}

/** Tracks one push's use of the quota. It reads the usage again only when a change does not fit. */
export function createPushQuota(transaction, access) {
  const { database } = transaction;
  const ownerId = getOwnerId(database, access);
  let remainingBytes = 0;

  function tryReserveBytes(byteCount) {
    if (byteCount > remainingBytes) {
      transaction.partitionCounters.saveCounters();
      remainingBytes = getRemainingQuota(transaction, access);
      if (byteCount > remainingBytes) return false;
      if (getExcessBytes(database, ownerId) > 0) setExcessBytes(database, ownerId, 0);
    }
    remainingBytes -= byteCount;
    return true;
  }

  /** Throws `quota_exceeded` unless `byteCount` fits. With `isEdit`, it can use MAX_EXCESS_BYTES. */
  function reserveBytes(byteCount, { isEdit }) {
    if (byteCount <= 0 || tryReserveBytes(byteCount)) return;
    const excessBytes = getExcessBytes(database, ownerId) + byteCount;
    if (!isEdit || excessBytes > MAX_EXCESS_BYTES) {
      throw new AppError('quota_exceeded', `size ${byteCount} exceeds the remaining storage quota`);
    }
    setExcessBytes(database, ownerId, excessBytes);
  }

  return { reserveBytes };
}

function getOwnerId(database, { accountId, partition, isPrimary }) {
  if (isPrimary) return accountId;
  return partition.scope === 'private' ? partition.id : findChild(database, partition.id).ownerId;
}
