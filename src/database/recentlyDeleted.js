import { memoryTable } from './memories.js';

/** Returns the memories of every child that were deleted after `timestamp`, latest deletion first. */
export function selectMemoriesDeletedAfter(database, timestamp) {
  return memoryTable.selectRows(database, 'WHERE deleted_at > ? ORDER BY deleted_at DESC', [
    timestamp,
  ]);
}

export function selectMemoriesDeletedUntil(database, timestamp) {
  return memoryTable.selectRows(database, 'WHERE deleted_at <= ?', [timestamp]);
}
