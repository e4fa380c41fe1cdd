import { markRecordsChanged } from './common/records.js';
import { IN_LIST } from './common/table.js';
import { insertReleasedFiles } from './media/releasedFiles.js';
import { IS_SYNCED_ITEM } from './sync/unsentMedia.js';

// True if the file of the `original` row must stay. Each row that shares its path can require that.
const IS_PINNED = `(
  EXISTS (
    SELECT 1 FROM media_items
    LEFT JOIN memories ON memories.id = record_id
    LEFT JOIN children ON children.id = memories.child_id
    WHERE local_path = original.local_path AND (
      checksum IS NULL OR NOT ${IS_SYNCED_ITEM} OR record_id IN (SELECT id FROM outbox)
      OR access_status IS NOT 'active'
      OR (memories.author_id = ? AND (role != 'owner' OR owner_id != memories.author_id))
      OR EXISTS (SELECT 1 FROM drafts WHERE instr(content, local_path) OR instr(content, remote_key))
    )
  )
  OR original.remote_key IN (
    SELECT remote_key FROM outbox CROSS JOIN media_items ON record_id = outbox.id
  )
)`;

/**
 * Returns a row for each use of an original that nothing on the device depends on, the last opened
 * first. `paths` limits the result unless it is null.
 */
export function selectEvictableOriginals(database, { userId, includesOwned, paths = null }) {
  // The first condition skips the scan if includesOwned is false and the user owns every child.
  return database.getRows(
    `WITH selected_children AS (SELECT id FROM children WHERE ? OR role != 'owner')
     SELECT record_id AS recordId, original.remote_key AS remoteKey, local_path AS path, bytes,
       checksum, content_type AS contentType, child_id AS childId, scope,
       role = 'owner' AS isOwned, sequence_number IS NOT NULL AS wasOpened
     FROM media_items AS original
     CROSS JOIN sync_bases ON sync_bases.id = record_id
     CROSS JOIN children ON children.id = child_id
     LEFT JOIN opened_originals USING (remote_key)
     WHERE EXISTS (SELECT 1 FROM selected_children) AND child_id IN selected_children
       AND local_path ${paths ? IN_LIST : '> ?'} AND NOT ${IS_PINNED}
     ORDER BY sequence_number DESC, local_path DESC`,
    [Number(includesOwned), paths ? JSON.stringify(paths) : '', userId],
  );
}

/** Takes every row that `selectEvictableOriginals` returns for the files. Queues no record. */
export async function clearOriginalPaths(transaction, originals) {
  const paths = originals.map((original) => original.path);
  await transaction.runStatement(
    `INSERT OR IGNORE INTO evicted_originals
     SELECT remote_key FROM media_items WHERE local_path ${IN_LIST}`,
    [JSON.stringify(paths)],
  );
  await transaction.runStatement(
    `UPDATE media_items SET local_path = NULL WHERE local_path ${IN_LIST}`,
    [JSON.stringify(paths)],
  );
  await insertReleasedFiles(transaction, paths);
  const recordIds = originals.map((original) => original.recordId);
  await markRecordsChanged(transaction, recordIds);
}

/** Returns the Set of those `remoteKeys` whose original was evicted. */
export async function selectEvictedKeys(database, remoteKeys) {
  const rows = await database.getRows(
    `SELECT remote_key AS remoteKey FROM evicted_originals WHERE remote_key ${IN_LIST}`,
    [JSON.stringify(remoteKeys)],
  );
  return new Set(rows.map((row) => row.remoteKey));
}

export function deleteEvictedKeys(transaction) {
  return transaction.runStatement('DELETE FROM evicted_originals');
}

export function markOriginalOpened(transaction, remoteKey) {
  return transaction.runStatement('REPLACE INTO opened_originals (remote_key) VALUES (?)', [
    remoteKey,
  ]);
}

/** Returns `{ ownBytes, cachedBytes }`. The cache is the originals of other people's memories. */
export function sumOriginalBytes(database, userId) {
  return database.getRow(
    `SELECT total(bytes) FILTER (WHERE isOwn) AS ownBytes,
       total(bytes) FILTER (WHERE NOT isOwn) AS cachedBytes
     FROM (
       SELECT bytes, max(coalesce(role, 'owner') = 'owner' OR memories.author_id IS ?) AS isOwn
       FROM media_items
       LEFT JOIN memories ON memories.id = record_id
       LEFT JOIN children ON children.id = memories.child_id
       WHERE local_path IS NOT NULL GROUP BY local_path
     )`,
    [userId],
  );
}

export async function selectThumbnailPaths(database) {
  const rows = await database.getRows(
    'SELECT DISTINCT thumbnail_path AS path FROM media_items WHERE thumbnail_path IS NOT NULL',
  );
  return rows.map((row) => row.path);
}
