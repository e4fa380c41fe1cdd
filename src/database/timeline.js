import { buildIsOwnSql } from './attachments.js';
import { memoryTable } from './memories.js';
import { listSearchConditions } from './search.js';
import { IN_LIST } from './table.js';

// Each condition repeats the WHERE clause of a partial index, which lets SQLite use that index.
const FILTER_CONDITIONS = {
  all: 'deleted_at IS NULL',
  photos: 'deleted_at IS NULL AND has_visual_media = 1',
  quotes: "deleted_at IS NULL AND kind = 'quote'",
  voice: 'deleted_at IS NULL AND has_audio = 1',
  milestones: "deleted_at IS NULL AND kind = 'milestone'",
  favorites: `deleted_at IS NULL
    AND id IN (SELECT memory_id FROM reactions WHERE ${buildIsOwnSql('reactions')})`,
};

/** Returns up to `limit` memories that follow `cursor` (`{ date, id }` or null), newest first. */
export function selectTimelinePage(database, query, { cursor, limit }) {
  const conditions = [['child_id = ?', query.childId], ...listQueryConditions(query)];
  if (cursor) conditions.push(['(date, id) < (?, ?)', cursor.date, cursor.id]);
  return selectMatchingMemories(database, conditions, {
    // SQLite would choose a narrower index, and then read every row to test its search_text.
    indexClause: listSearchConditions(query).length > 0 ? 'INDEXED BY memories_search' : '',
    orderClause: `ORDER BY date DESC, id DESC LIMIT ${limit}`,
  });
}

/** Returns the memories among `ids` that match `query`. */
export function selectTimelineMemoriesByIds(database, query, ids) {
  return selectMatchingMemories(database, [
    [`id ${IN_LIST}`, JSON.stringify(ids)],
    // The unary plus makes SQLite look up `ids`. Without it, it scans the child's whole index.
    ['+child_id = ?', query.childId],
    ...listQueryConditions(query),
  ]);
}

/** A condition is an array of its SQL and its parameters. */
function listQueryConditions(query) {
  const { filter = 'all', range = null } = query;
  const conditions = [[FILTER_CONDITIONS[filter]]];
  if (range) conditions.push(['date BETWEEN ? AND ?', range.start, range.end]);
  return [...conditions, ...listSearchConditions(query)];
}

function selectMatchingMemories(database, conditions, { indexClause = '', orderClause = '' } = {}) {
  return memoryTable.selectRows(
    database,
    `${indexClause} WHERE ${conditions.map(([sql]) => sql).join(' AND ')} ${orderClause}`,
    conditions.flatMap(([, ...parameters]) => parameters),
  );
}
