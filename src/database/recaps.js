import { IS_SHARED } from './memories.js';
import { buildHidingStateSql } from './outbox.js';
import { defineTable, IN_LIST } from './table.js';

const SUMMARY_FIELDS = [
  'id',
  'childId',
  'authorId',
  'period',
  'start',
  'end',
  'story',
  'isStoryEdited',
  'sentAt',
];

/** The listed memories of the current `recaps` row. CROSS JOIN makes SQLite start from the list. */
const LISTED_MEMORIES = `json_each(recaps.memory_ids) AS listed
  CROSS JOIN memories ON memories.id = listed.value`;

/** The recap that another owner has sent for the period of the current, unsent `recaps` row. */
const SENT_DUPLICATE_ID = `(
  SELECT sent.id FROM recaps AS sent
  WHERE sent.child_id = recaps.child_id AND sent."end" = recaps."end" AND sent.start = recaps.start
    AND sent.sent_at IS NOT NULL AND recaps.sent_at IS NULL
)`;

const table = defineTable({
  name: 'recaps',
  fields: [...SUMMARY_FIELDS, 'memoryIds', 'updatedAt'],
  booleanFields: ['isStoryEdited'],
  jsonFields: ['memoryIds'],
});

export const recapTable = {
  ...table,

  /** Returns the sent recaps that a queued change would leave listing a memory that is not shared. */
  selectRowsWithHiddenSources: (database) =>
    table.selectRows(
      database,
      `WHERE sent_at IS NOT NULL AND child_id IN (SELECT id FROM children WHERE role = 'owner')
         AND EXISTS (
           SELECT 1 FROM json_each(memory_ids) AS listed
           WHERE EXISTS (SELECT 1 FROM outbox WHERE outbox.id IN (recaps.id, listed.value))
             AND NOT EXISTS (SELECT 1 FROM memories WHERE memories.id = listed.value AND ${IS_SHARED})
         )`,
    ),
};

/** What the screens show of a recap. Read-only. */
export const recapSummaryTable = defineTable({
  name: 'recaps',
  fields: SUMMARY_FIELDS,
  booleanFields: ['isStoryEdited', 'isQueued'],
  jsonFields: ['visualMemoryIds'],
  computedFields: {
    memoryCount: 'json_array_length(memory_ids)',
    isQueued: 'EXISTS (SELECT 1 FROM outbox WHERE outbox.id = recaps.id)',
    sentDuplicateId: SENT_DUPLICATE_ID,
    hidingState: buildHidingStateSql('recaps.id'),
    visualMemoryIds: `(
      SELECT json_group_array(memories.id) FROM ${LISTED_MEMORIES}
      WHERE has_visual_media = 1 AND ${IS_SHARED}
    )`,
  },
});

// An automatic recap is obsolete when its period has no memory left, or when a corrected birth date
// has moved its year. It is hidden and not deleted, because both changes can be undone.
const IS_CURRENT = `(period <> 'year' OR start LIKE '%-01-01' OR start ${IN_LIST}) AND EXISTS (
  SELECT 1 FROM memories WHERE memories.child_id = recaps.child_id AND deleted_at IS NULL
    AND date BETWEEN recaps.start AND recaps."end"
)`;

// A query is `{ childId, period, isSentOnly, birthdays }`, where `period` can be null.
const QUERY_CONDITION = `child_id = ? AND period = coalesce(?, period)
  AND ${SENT_DUPLICATE_ID} IS NULL
  AND (sent_at IS NOT NULL OR (NOT ? AND (is_story_edited OR (${IS_CURRENT}))))`;

/** Returns up to `limit` summaries, newest first. */
export function selectRecapPage(database, query, { offset, limit }) {
  return recapSummaryTable.selectRows(
    database,
    `WHERE ${QUERY_CONDITION} ORDER BY "end" DESC, start DESC LIMIT ? OFFSET ?`,
    [...listQueryParameters(query), limit, offset],
  );
}

export async function countMatchingRecaps(database, query) {
  const { rowCount } = await database.getRow(
    `SELECT count(*) AS rowCount FROM recaps WHERE ${QUERY_CONDITION}`,
    listQueryParameters(query),
  );
  return rowCount;
}

/**
 * Returns those of `periods` that have at least `minMemoryCount` shared memories and either no recap,
 * or an automatic recap that misses an added, edited or moved memory. Newest first, each with the
 * `id` of its recap or null.
 */
export function selectDuePeriods(database, { childId, periods, minMemoryCount }) {
  return database.getRows(
    `WITH periods AS MATERIALIZED (
       SELECT value ->> 'period' AS period, value ->> 'start' AS start, value ->> 'end' AS "end"
       FROM json_each(?)
     )
     SELECT periods.*, recaps.id FROM periods
     LEFT JOIN recaps
       ON recaps.child_id = ? AND recaps."end" = periods."end" AND recaps.start = periods.start
     WHERE recaps.sent_at IS NULL AND recaps.is_story_edited IS NOT 1 AND (
       SELECT CASE
         WHEN count(*) < ? THEN false
         WHEN recaps.id IS NULL OR max(shared.updated_at) > recaps.updated_at THEN true
         WHEN count(*) < json_array_length(recaps.memory_ids) THEN EXISTS (
           SELECT 1 FROM ${LISTED_MEMORIES}
           WHERE memories.date NOT BETWEEN periods.start AND periods."end"
         )
         ELSE count(*) > json_array_length(recaps.memory_ids)
       END
       FROM memories AS shared
       WHERE shared.child_id = ? AND shared.date BETWEEN periods.start AND periods."end"
         AND ${IS_SHARED}
     )
     ORDER BY periods."end" DESC, periods.start DESC`,
    [JSON.stringify(periods), childId, minMemoryCount, childId],
  );
}

function listQueryParameters({ childId, period, isSentOnly, birthdays }) {
  return [childId, period, Number(isSentOnly), JSON.stringify(birthdays)];
}
