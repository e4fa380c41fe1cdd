/**
 * Returns `{ sourceHash, deletedAt }` for each of the child's media items that has one of the two
 * hashes. `deletedAt` is that of its memory.
 */
export function selectMatchingItems(database, childId, { sourceHash, captureHash }) {
  // CROSS JOIN fixes the join order. Starting from `memories` would read all of the child's rows.
  return database.getRows(
    `SELECT source_hash AS sourceHash, deleted_at AS deletedAt
     FROM media_items CROSS JOIN memories ON memories.id = record_id
     WHERE (source_hash = ? OR capture_hash = ?) AND child_id = ?`,
    [sourceHash, captureHash, childId],
  );
}

/** Returns the children with an undeleted memory that was made from the file with `sourceHash`. */
export async function selectChildIdsWithFile(database, sourceHash) {
  const rows = await database.getRows(
    `SELECT DISTINCT child_id AS childId
     FROM media_items CROSS JOIN memories ON memories.id = record_id
     WHERE source_hash = ? AND deleted_at IS NULL`,
    [sourceHash],
  );
  return rows.map((row) => row.childId);
}
