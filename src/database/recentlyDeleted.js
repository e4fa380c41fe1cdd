import { defineTable } from './common/table.js';
import { memoryTable } from './memories/memories.js';

export const deletionTimerTable = defineTable({
  name: 'deletion_timers',
  fields: ['id', 'deletedAt', 'checkedAt', 'elapsedMs', 'longestIntervalMs'],
});

/** Returns the deleted memories of every child, latest deletion first. */
export function selectDeletedMemories(database) {
  return memoryTable.selectRows(database, 'WHERE deleted_at IS NOT NULL ORDER BY deleted_at DESC');
}
