import { quotesRemovedText } from '@minnebo/domain/quotes.js';
import { getQuotedMemories } from '@minnebo/domain/recaps/recap.js';
import { indexById, listIds } from '../../utils/collections.js';
import { defineTable, selectByIds } from '../common/table.js';
import { IS_SHARED, memoryTable } from '../memories/memories.js';
import { buildHidingStateSql } from '../sync/outbox.js';

const HEADER_FIELDS = [
  'id',
  'childId',
  'authorId',
  'period',
  'start',
  'end',
  'isStoryEdited',
  'sentAt',
];

const headerTable = defineTable({
  name: 'recaps',
  fields: HEADER_FIELDS,
  booleanFields: ['isStoryEdited'],
});

const table = defineTable({
  name: 'recaps',
  fields: [...HEADER_FIELDS, 'story', 'memoryIds', 'isOutdated', 'quotations', 'updatedAt'],
  booleanFields: ['isStoryEdited', 'isOutdated'],
  jsonFields: ['memoryIds', 'quotations'],
});

export const recapTable = {
  ...table,

  /**
   * Returns the sent recaps that a queued change would leave listing a memory that is not shared. A
   * restored recap can list memories that only the server has, so its own change counts after a pull.
   */
  selectRowsWithHiddenSources: (database, { isAfterPull }) =>
    table.selectRows(
      database,
      `WHERE sent_at IS NOT NULL AND child_id IN (SELECT id FROM children WHERE role = 'owner')
         AND EXISTS (
           SELECT 1 FROM json_each(memory_ids) AS listed
           WHERE EXISTS (SELECT 1 FROM outbox WHERE outbox.id IN (iif(?, recaps.id, NULL), listed.value))
             AND NOT EXISTS (SELECT 1 FROM memories WHERE memories.id = listed.value AND ${IS_SHARED})
         )`,
      [Number(isAfterPull)],
    ),

  /**
   * Returns the sent recaps that quote removed words, if they are queued or this device has sent them.
   * The server misses an edit that reaches it between this device's pull and push.
   */
  async selectOutdatedRows(database) {
    const recaps = await table.selectRows(
      database,
      `WHERE sent_at IS NOT NULL
         AND (quotations ->> 'sentAt' = sent_at OR id IN (SELECT id FROM outbox))
         AND EXISTS (
           SELECT 1 FROM json_each(quotations, '$.memories') AS quoted
           JOIN memories ON memories.id = quoted.value ->> 'id'
           WHERE (title, body) <> (quoted.value ->> 'title', quoted.value ->> 'body')
         )`,
    );
    if (recaps.length === 0) return [];
    const quotedIds = listIds(recaps.flatMap((recap) => getQuotedMemories(recap) ?? []));
    const memoriesById = indexById(await selectByIds(database, memoryTable, quotedIds));
    return recaps.filter((recap) =>
      getQuotedMemories(recap)?.some((quoted) =>
        quotesRemovedText(recap.story, quoted, memoriesById.get(quoted.id) ?? quoted),
      ),
    );
  },
};

/** The sync state of a stored recap. Read-only. */
export const recapStateTable = defineTable({
  name: 'recaps',
  fields: ['id'],
  booleanFields: ['isQueued'],
  computedFields: {
    isQueued: 'EXISTS (SELECT 1 FROM outbox WHERE outbox.id = recaps.id)',
    hidingState: buildHidingStateSql('recaps.id'),
  },
});

export function selectRecapHeaders(database, childId) {
  return headerTable.selectRows(database, 'WHERE child_id = ?', [childId]);
}

/** Returns the ID of the recap that another owner has sent for the same period, or null. */
export async function selectSentDuplicateId(database, { id, childId, start, end }) {
  const [duplicate] = await headerTable.selectRows(
    database,
    'WHERE child_id = ? AND "end" = ? AND start = ? AND sent_at IS NOT NULL AND id <> ?',
    [childId, end, start, id],
  );
  return duplicate?.id ?? null;
}

export function selectOutdatedAutomaticRecaps(database) {
  return table.selectRows(
    database,
    `WHERE is_outdated AND sent_at IS NULL AND NOT is_story_edited AND child_id IN (
       SELECT id FROM children WHERE role = 'owner' AND access_status = 'active'
     )`,
  );
}

/** Returns those of `periods` that have at least `minMemoryCount` shared memories. */
export async function filterPeriodsByMemoryCount(database, { childId, periods, minMemoryCount }) {
  const { indexes } = await database.getRow(
    `SELECT json_group_array(key) AS indexes FROM json_each(?) WHERE (
       SELECT true FROM memories
       WHERE child_id = ? AND ${IS_SHARED} AND date BETWEEN value ->> 0 AND value ->> 1
       LIMIT 1 OFFSET ?
     )`,
    [JSON.stringify(periods.map(({ start, end }) => [start, end])), childId, minMemoryCount - 1],
  );
  return JSON.parse(indexes).map((index) => periods[index]);
}
