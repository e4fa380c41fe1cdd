import { IN_LIST } from './table.js';

/** Returns those of `sourceHashes` that an undeleted memory of the child already has. */
export async function selectImportedHashes(database, childId, sourceHashes) {
  // CROSS JOIN fixes the join order. Starting from `memories` would read all of the child's rows.
  const rows = await database.getRows(
    `SELECT source_hash AS sourceHash FROM media_items CROSS JOIN memories ON memories.id = record_id
     WHERE source_hash ${IN_LIST} AND child_id = ? AND deleted_at IS NULL`,
    [JSON.stringify(sourceHashes), childId],
  );
  return rows.map((row) => row.sourceHash);
}
