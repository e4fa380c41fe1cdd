import { ATTACHMENT_TYPES } from '@minnebo/domain/records/index.js';
import { listIds } from '../utils/collections.js';
import { selectChildren } from './children.js';
import { selectRecordsOfChild } from './common/records.js';
import { defineTable } from './common/table.js';
import { mediaItemTable } from './media/mediaItems.js';
import { memoryTable } from './memories/memories.js';

export const pendingMergeTable = defineTable({
  name: 'pending_merges',
  fields: ['id', 'destinationId', 'fingerprint'],
});

/** Omits each merged child that waits for its deletion on the server. */
export async function selectUnmergedChildren(database) {
  const mergedIds = listIds(await pendingMergeTable.selectRows(database));
  return (await selectChildren(database)).filter(({ id }) => !mergedIds.includes(id));
}

/**
 * Returns the undeleted memories with `linkId`. They must have the same author too, or a member could
 * copy a `linkId` and receive the edits of a private memory.
 */
export async function selectLinkedMemories(database, { linkId, authorId }) {
  if (!linkId) return [];
  return memoryTable.selectRows(
    database,
    'WHERE link_id = ? AND author_id = ? AND deleted_at IS NULL ORDER BY child_id',
    [linkId, authorId],
  );
}

/** Like `selectRecordsOfChild`, without the attachments, which follow their parents. */
export async function selectStandaloneRecords(database, childId) {
  const rowsByType = await selectRecordsOfChild(database, childId);
  return rowsByType.filter(([type]) => !ATTACHMENT_TYPES.includes(type));
}

/** Includes Recently deleted. */
export async function selectMemoryIds(database, childId) {
  const rows = await database.getRows('SELECT id FROM memories WHERE child_id = ?', [childId]);
  return listIds(rows);
}

/** Returns the media items without `localPath` of the child's memories and avatar. */
export function selectItemsWithoutOriginal(database, childId) {
  return mediaItemTable.selectRows(
    database,
    `WHERE local_path IS NULL
       AND (record_id = ? OR record_id IN (SELECT id FROM memories WHERE child_id = ?))`,
    [childId, childId],
  );
}

/** Returns those of `ids` that are queued or have a tombstone, which includes every purged one. */
export async function selectTrackedIds(database, ids) {
  const rows = await database.getRows(
    `SELECT value AS id FROM json_each(?)
     WHERE value IN (SELECT id FROM outbox) OR value IN (SELECT id FROM tombstones)`,
    [JSON.stringify(ids)],
  );
  return listIds(rows);
}
