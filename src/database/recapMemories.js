import { IS_SHARED, memoryTable } from './memories.js';
import { defineTable } from './table.js';

const LISTED_IN_RECAP =
  'id IN (SELECT value FROM json_each((SELECT memory_ids FROM recaps WHERE id = ?)))';

// A year can hold over 1,000 memories, so a story reads only these parts of each.
const memoryFactTable = defineTable({
  name: 'memories',
  fields: ['id', 'kind', 'date', 'updatedAt'],
  jsonFields: ['mediaTypes'],
  computedFields: {
    // A suggested title says nothing about what happened.
    title: "iif(title_suggested, '', title)",
    body: 'substr(body, 1, 300)',
    mediaTypes: '(SELECT json_group_array(type) FROM media_items WHERE record_id = memories.id)',
  },
});

/** Returns the facts of the period's memories that are neither private nor deleted, oldest first. */
export function selectPeriodFacts(database, { childId, start, end }) {
  return memoryFactTable.selectRows(
    database,
    `WHERE child_id = ? AND ${IS_SHARED} AND date BETWEEN ? AND ? ORDER BY date, id`,
    [childId, start, end],
  );
}

/** Like `selectPeriodFacts`, for the memories that a recap lists. */
export function selectListedFacts(database, recapId) {
  return memoryFactTable.selectRows(
    database,
    `WHERE ${LISTED_IN_RECAP} AND ${IS_SHARED} ORDER BY date, id`,
    [recapId],
  );
}

/** Counts the shared memories that the recap lists, and those of its period that it does not. */
export function countSharedMemories(database, { id, childId, start, end }) {
  return database.getRow(
    `SELECT
       (SELECT count(*) FROM memories WHERE ${LISTED_IN_RECAP} AND ${IS_SHARED}) AS listedCount,
       count(*) AS unlistedCount
     FROM memories
     WHERE child_id = ? AND ${IS_SHARED} AND date BETWEEN ? AND ? AND NOT ${LISTED_IN_RECAP}`,
    [id, childId, start, end, id],
  );
}

/** Returns up to `limit` of the recap's undeleted memories, oldest first. */
export function selectRecapMemoryPage(database, recapId, { offset, limit }) {
  return memoryTable.selectRows(
    database,
    `WHERE ${LISTED_IN_RECAP} AND deleted_at IS NULL ORDER BY date, id LIMIT ? OFFSET ?`,
    [recapId, limit, offset],
  );
}
