import { defineTable, IN_LIST } from '../common/table.js';
import { IS_SHARED, memoryTable } from '../memories/memories.js';

const IS_IN_PERIOD = `child_id = ? AND ${IS_SHARED} AND date BETWEEN ? AND ?`;

// A year can hold over 1,000 memories, so a story reads only these parts of each.
const memorySummaryTable = defineTable({
  name: 'memories',
  fields: ['id', 'kind', 'date', 'authorId'],
  jsonFields: ['mediaTypes'],
  computedFields: {
    // A suggested title says nothing about what happened.
    title: "iif(title_suggested, '', title)",
    body: 'substr(body, 1, 600)',
    mediaTypes: '(SELECT json_group_array(type) FROM media_items WHERE record_id = memories.id)',
    heartCount: '(SELECT count(*) FROM reactions WHERE memory_id = memories.id)',
  },
});

/** Returns a summary of each shared memory from `start` through `end`, oldest first. */
export function selectPeriodSummaries(database, { childId, start, end }) {
  const clauses = `WHERE ${IS_IN_PERIOD} ORDER BY date, id`;
  return memorySummaryTable.selectRows(database, clauses, [childId, start, end]);
}

/** Like `selectPeriodSummaries`, for the memories that a recap lists. */
export function selectListedSummaries(database, { memoryIds }) {
  const clauses = `WHERE id ${IN_LIST} AND ${IS_SHARED} ORDER BY date, id`;
  return memorySummaryTable.selectRows(database, clauses, [JSON.stringify(memoryIds)]);
}

export function selectListedTexts(database, { memoryIds }) {
  const sql = `SELECT id, title, body FROM memories WHERE id ${IN_LIST}`;
  return database.getRows(sql, [JSON.stringify(memoryIds)]);
}

/** Counts the period's shared memories that the recap does not list. */
export async function countUnlistedMemories(database, { childId, start, end, memoryIds }) {
  const { rowCount } = await database.getRow(
    `SELECT count(*) AS rowCount FROM memories WHERE ${IS_IN_PERIOD} AND id NOT ${IN_LIST}`,
    [childId, start, end, JSON.stringify(memoryIds)],
  );
  return rowCount;
}

/** Returns up to `limit` of the recap's undeleted memories, oldest first. */
export function selectRecapMemoryPage(database, { memoryIds }, { offset, limit }) {
  return memoryTable.selectRows(
    database,
    `WHERE id ${IN_LIST} AND deleted_at IS NULL ORDER BY date, id LIMIT ? OFFSET ?`,
    [JSON.stringify(memoryIds), limit, offset],
  );
}

/** Returns a Map from each member's `userId` to their display name, which can be null. */
export async function selectAuthorNames(database, childId) {
  const sql = 'SELECT user_id AS userId, display_name AS name FROM members WHERE child_id = ?';
  const members = await database.getRows(sql, [childId]);
  return new Map(members.map(({ userId, name }) => [userId, name]));
}
