import { PRIVATE_PARTITION_ID } from '../../database/sync/syncState.js';

// A partition is a child's shared scope, or the account's private scope.

export function getPartitionId({ scope, childId }) {
  return scope === 'shared' ? childId : PRIVATE_PARTITION_ID;
}

export function getPartitionScope(partitionId) {
  return partitionId === PRIVATE_PARTITION_ID ? 'private' : 'shared';
}

/** Returns the query or body fields that address the partition. */
export function getPartitionParameters(partitionId) {
  return partitionId === PRIVATE_PARTITION_ID ? {} : { childId: partitionId };
}

/** `action` is `push` or `pull`. */
export function getPartitionPath(partitionId, action) {
  return partitionId === PRIVATE_PARTITION_ID ? `/sync/private/${action}` : `/sync/${action}`;
}
