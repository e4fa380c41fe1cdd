import { IN_LIST } from './common/table.js';
import { memoryTable } from './memories/memories.js';

/** Returns null if the child has no undeleted memory. */
export async function selectEarliestVisibleDate(database, childId) {
  const { date } = await database.getRow(
    'SELECT min(date) AS date FROM memories WHERE child_id = ? AND deleted_at IS NULL',
    [childId],
  );
  return date;
}

/** Returns the undeleted memories of `dates`, newest first. */
export function selectMemoriesOnDates(database, childId, dates) {
  return memoryTable.selectRows(
    database,
    `WHERE child_id = ? AND deleted_at IS NULL AND date ${IN_LIST} ORDER BY date DESC, id DESC`,
    [childId, JSON.stringify(dates)],
  );
}
