import { normalizeSearchText } from '@minnebo/domain/text.js';
import { defineTable } from './common/table.js';
import { memoryTable } from './memories/memories.js';

const MILESTONE_MEMORY_CONDITION = "child_id = ? AND deleted_at IS NULL AND kind = 'milestone'";

const table = defineTable({
  name: 'milestones',
  fields: [
    'id',
    'childId',
    'title',
    'infoText',
    'typicalAgeMonthsFrom',
    'typicalAgeMonthsTo',
    'updatedAt',
  ],
  writeOnlyFields: ['searchText'],
});

export const milestoneTable = {
  ...table,
  upsertRows: (transaction, milestones) =>
    table.upsertRows(
      transaction,
      milestones.map((row) => ({ ...row, searchText: normalizeSearchText(row.title) })),
    ),
};

export function selectCustomMilestones(database, childId) {
  return milestoneTable.selectRows(database, 'WHERE child_id = ? ORDER BY id DESC', [childId]);
}

/** Returns the undeleted memories of kind milestone, newest first. */
export function selectMilestoneMemories(database, childId) {
  return memoryTable.selectRows(
    database,
    `WHERE ${MILESTONE_MEMORY_CONDITION} ORDER BY date DESC, id DESC`,
    [childId],
  );
}

export async function countMilestoneMemories(database, childId) {
  const sql = `SELECT count(*) AS rowCount FROM memories WHERE ${MILESTONE_MEMORY_CONDITION}`;
  return (await database.getRow(sql, [childId])).rowCount;
}
