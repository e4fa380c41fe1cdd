import { listIds } from '../utils/collections.js';
import { IN_LIST } from './common/table.js';
import { memoryTable } from './memories/memories.js';
import { listSearchConditions } from './search.js';

const NEWEST_FIRST = 'ORDER BY date DESC, id DESC';

// Each condition repeats the WHERE clause of a partial index, which lets SQLite use that index.
const FILTER_CONDITIONS = {
  all: 'deleted_at IS NULL',
  photos: 'deleted_at IS NULL AND has_visual_media = 1',
  quotes: "deleted_at IS NULL AND kind = 'quote'",
  voice: 'deleted_at IS NULL AND has_audio = 1',
  milestones: "deleted_at IS NULL AND kind = 'milestone'",
  favorites: 'deleted_at IS NULL AND has_own_reaction = 1',
};

/** Returns up to `limit` memories that follow `cursor` (`{ date, id }` or null), newest first. */
export function selectTimelinePage(database, query, { cursor, limit }) {
  const conditions = cursor ? [buildCursorCondition('<', cursor)] : [];
  const [clauses, ...parameters] = buildScanClauses(query, conditions);
  return memoryTable.selectRows(database, `${clauses} ${NEWEST_FIRST} LIMIT ${limit}`, parameters);
}

/** Returns the memories from `lowerCursor` inclusive to `upperCursor`, which can be null, newest first. */
export function selectTimelineInterval(database, query, { lowerCursor, upperCursor }) {
  const conditions = [buildCursorCondition('>=', lowerCursor)];
  if (upperCursor) conditions.push(buildCursorCondition('<', upperCursor));
  const [clauses, ...parameters] = buildScanClauses(query, conditions);
  return memoryTable.selectRows(database, `${clauses} ${NEWEST_FIRST}`, parameters);
}

/** Returns the date of the memory that is `offset` memories above `cursor`, or null. */
export async function selectNewerDate(database, query, { cursor, offset }) {
  const [clauses, ...parameters] = buildScanClauses(query, [buildCursorCondition('>=', cursor)]);
  const sql = `SELECT date FROM memories ${clauses} ORDER BY date, id LIMIT 1 OFFSET ${offset}`;
  return (await database.getRow(sql, parameters))?.date ?? null;
}

export async function selectTimelineIds(database, query, range) {
  const [clauses, ...parameters] = buildScanClauses(query, [buildRangeCondition(range)]);
  return listIds(await database.getRows(`SELECT id FROM memories ${clauses}`, parameters));
}

export function countTimelineMemoriesByMonth(database, query) {
  const [clauses, ...parameters] = buildScanClauses(query, []);
  // The index is already grouped by date. Grouping every row by month would sort them all.
  return database.getRows(
    `SELECT substr(date, 1, 8) || '01' AS start, sum(row_count) AS memoryCount
     FROM (SELECT date, count(*) AS row_count FROM memories ${clauses} GROUP BY date)
     GROUP BY start ORDER BY start`,
    parameters,
  );
}

/** Returns the memories among `ids` that match `query`. */
export function selectTimelineMemoriesByIds(database, query, ids) {
  const [sql, ...parameters] = joinConditions([
    [`id ${IN_LIST}`, JSON.stringify(ids)],
    // The unary plus makes SQLite look up `ids`. Without it, it scans the child's whole index.
    ['+child_id = ?', query.childId],
    ...listQueryConditions(query),
  ]);
  return memoryTable.selectRows(database, `WHERE ${sql}`, parameters);
}

/** Returns the SQL after the table name, and its parameters, for `query` and further `conditions`. */
function buildScanClauses(query, conditions) {
  // SQLite would choose a narrower index, and then read every row to test its search_text.
  const indexClause = listSearchConditions(query).length > 0 ? 'INDEXED BY memories_search' : '';
  const [sql, ...parameters] = joinConditions([
    ['child_id = ?', query.childId],
    ...listQueryConditions(query),
    ...conditions,
  ]);
  return [`${indexClause} WHERE ${sql}`, ...parameters];
}

/** A condition is an array of its SQL and its parameters. */
function listQueryConditions(query) {
  const { filter = 'all', range = null, hasVisualMedia = false } = query;
  const conditions = [[FILTER_CONDITIONS[filter]]];
  if (hasVisualMedia) conditions.push([FILTER_CONDITIONS.photos]);
  if (range) conditions.push(buildRangeCondition(range));
  return [...conditions, ...listSearchConditions(query)];
}

function buildRangeCondition({ start, end }) {
  return ['date BETWEEN ? AND ?', start, end];
}

function buildCursorCondition(operator, { date, id }) {
  return [`(date, id) ${operator} (?, ?)`, date, id];
}

function joinConditions(conditions) {
  return [
    conditions.map(([sql]) => sql).join(' AND '),
    ...conditions.flatMap(([, ...parameters]) => parameters),
  ];
}
