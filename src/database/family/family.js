import { IS_SHARED, memoryTable } from '../memories/memories.js';
import { recapTable } from '../recaps/recaps.js';

// A hidden memory is in the user's private scope, whoever wrote it.
const IS_OWN_MEMORY = `child_id = ? AND (author_id = ? OR NOT (${IS_SHARED}))`;

/** Includes Recently deleted, because undeleting such a memory would share it. */
export function selectNonPrivateMemories(database, childId) {
  return memoryTable.selectRows(database, 'WHERE child_id = ? AND NOT is_private', [childId]);
}

export function selectUnsyncedNonPrivateMemories(database, childId) {
  const clauses = 'WHERE child_id = ? AND NOT is_private AND id NOT IN (SELECT id FROM sync_bases)';
  return memoryTable.selectRows(database, clauses, [childId]);
}

export function selectMemoriesByAuthor(database, childId, authorId) {
  return memoryTable.selectRows(
    database,
    `WHERE ${IS_OWN_MEMORY} AND deleted_at IS NULL ORDER BY date DESC, id DESC`,
    [childId, authorId],
  );
}

export function countMemoriesByAuthor(database, childId, authorId) {
  return database.getRow(
    `SELECT count(*) - count(deleted_at) AS memoryCount, count(deleted_at) AS deletedMemoryCount
     FROM memories WHERE ${IS_OWN_MEMORY}`,
    [childId, authorId],
  );
}

/** False before the first invite, and when the last member list shows that everyone has left. */
export async function hasFamilyMembers(database, childId) {
  const { hasFamily } = await database.getRow(
    `SELECT shared_cloud AND (
       SELECT coalesce(max(
         (members.role <> 'owner' OR user_id <> owner_id) AND status <> 'removed'
       ), true)
       FROM members WHERE child_id = children.id
     ) AS hasFamily FROM children WHERE id = ?`,
    [childId],
  );
  return hasFamily === 1;
}

export function selectEditedRecaps(database, childId) {
  const clauses = 'WHERE child_id = ? AND is_story_edited ORDER BY "end" DESC, start DESC';
  return recapTable.selectRows(database, clauses, [childId]);
}
