import { IN_LIST } from './common/table.js';
import { memoryTable } from './memories/memories.js';

/** Returns the undeleted memories that answer one of `questionKeys`, newest first. */
export function selectAnswers(database, childId, questionKeys) {
  // SQLite would choose an index in date order, and then read every memory of the child.
  return memoryTable.selectRows(
    database,
    `INDEXED BY memories_answers
     WHERE child_id = ? AND deleted_at IS NULL AND question_key IS NOT NULL
       AND question_key ${IN_LIST}
     ORDER BY date DESC, id DESC`,
    [childId, JSON.stringify(questionKeys)],
  );
}

/** Returns when one of the child's memories was last saved, or null without memories. */
export async function selectLastSaveTimestamp(database, childId) {
  const row = await database.getRow(
    'SELECT max(updated_at) AS updatedAt FROM memories WHERE child_id = ? AND deleted_at IS NULL',
    [childId],
  );
  return row.updatedAt;
}
