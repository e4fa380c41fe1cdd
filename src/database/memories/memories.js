import { filterMediaByType, filterVisualMedia } from '@minnebo/domain/media/media.js';
import { normalizeSearchText } from '@minnebo/domain/text.js';
import { buildAuthorNameSql } from '../family/members.js';
import { defineTableWithMedia } from '../media/mediaItems.js';
import { buildHidingStateSql, buildSyncStateSql } from '../sync/outbox.js';

/** `isMemoryShared` as SQL, in the form that the partial index memories_shared needs. */
export const IS_SHARED = 'deleted_at IS NULL AND is_private = 0';

// Deleting an account deletes its memberships, and leaves its memories in others' journals.
const IS_BY_FORMER_MEMBER = `(
  author_id NOT IN ('local', (SELECT value ->> '$' FROM settings WHERE id = 'journalAccountId'))
  AND NOT EXISTS (
    SELECT 1 FROM members WHERE members.child_id = memories.child_id AND user_id = memories.author_id
  )
)`;

const table = defineTableWithMedia({
  name: 'memories',
  fields: [
    'id',
    'childId',
    'authorId',
    'kind',
    'date',
    'title',
    'titleSuggested',
    'body',
    'isPrivate',
    'isConflictCopy',
    'copyReason',
    'milestoneId',
    'questionKey',
    'linkId',
    'updatedAt',
    'deletedAt',
  ],
  booleanFields: [
    'titleSuggested',
    'isPrivate',
    'isConflictCopy',
    'hasOwnReaction',
    'isByFormerMember',
  ],
  writeOnlyFields: ['hasVisualMedia', 'hasAudio', 'searchText'],
  computedFields: {
    syncState: buildSyncStateSql('memories.id'),
    hidingState: buildHidingStateSql('memories.id'),
    reactionCount:
      '(SELECT count(DISTINCT author_id) FROM reactions WHERE memory_id = memories.id)',
    // Only triggers write this column.
    hasOwnReaction: 'has_own_reaction',
    commentCount: '(SELECT count(*) FROM comments WHERE memory_id = memories.id)',
    authorName: buildAuthorNameSql('memories'),
    isByFormerMember: IS_BY_FORMER_MEMBER,
  },
});

export const memoryTable = {
  ...table,
  upsertRows: (transaction, memories) =>
    table.upsertRows(transaction, memories.map(addFilterFields)),
};

/** Returns the undeleted memories from `start` through `end`, oldest first. */
export function selectMemoriesInRange(database, { childId, start, end }) {
  return memoryTable.selectRows(
    database,
    'WHERE child_id = ? AND deleted_at IS NULL AND date BETWEEN ? AND ? ORDER BY date, id',
    [childId, start, end],
  );
}

/**
 * Returns `{ date, isDeleted }`, or null without memories. Includes Recently deleted, because those
 * memories can be undeleted.
 */
export async function selectEarliestMemory(database, childId) {
  const row = await database.getRow(
    `SELECT date, isDeleted FROM (
       SELECT min(date) AS date, 0 AS isDeleted
       FROM memories WHERE child_id = ? AND deleted_at IS NULL
       UNION ALL
       SELECT min(date), 1 FROM memories WHERE child_id = ? AND deleted_at IS NOT NULL
     )
     WHERE date IS NOT NULL ORDER BY date, isDeleted LIMIT 1`,
    [childId, childId],
  );
  return row ? { date: row.date, isDeleted: row.isDeleted === 1 } : null;
}

export async function selectEarliestMemoryDate(database, childId) {
  return (await selectEarliestMemory(database, childId))?.date ?? null;
}

export async function countVoiceMemories(database, childId) {
  const { rowCount } = await database.getRow(
    `SELECT count(*) AS rowCount FROM memories
     WHERE child_id = ? AND deleted_at IS NULL AND has_audio = 1`,
    [childId],
  );
  return rowCount;
}

/** Counts the undeleted memories, and those of them of which the server has no version. */
export function countChildMemories(database, childId) {
  return database.getRow(
    `SELECT count(*) AS memoryCount,
       count(*) FILTER (WHERE id NOT IN (SELECT id FROM sync_bases)) AS unsentMemoryCount
     FROM memories WHERE child_id = ? AND deleted_at IS NULL`,
    [childId],
  );
}

/** Returns the newest undeleted memories of which the server has no version. */
export function selectUnsentMemories(database, childId, limit) {
  return memoryTable.selectRows(
    database,
    `WHERE child_id = ? AND deleted_at IS NULL AND id NOT IN (SELECT id FROM sync_bases)
     ORDER BY date DESC, id DESC LIMIT ?`,
    [childId, limit],
  );
}

function addFilterFields(memory) {
  return {
    ...memory,
    hasVisualMedia: Number(filterVisualMedia(memory.media).length > 0),
    hasAudio: Number(filterMediaByType(memory.media, 'audio').length > 0),
    searchText: `${normalizeSearchText(memory.title)}\n${normalizeSearchText(memory.body)}`,
  };
}
