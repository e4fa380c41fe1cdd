/** True if the server's version of the record references the file of the `media_items` row. */
export const IS_SYNCED_ITEM = `EXISTS (
  SELECT 1 FROM sync_bases
  WHERE sync_bases.id = media_items.record_id AND instr(sync_bases.data, media_items.remote_key)
)`;

/** Returns `{ recordId, remoteKey, bytes }` for each video that a queued record has yet to upload. */
export function selectUnsentVideos(database) {
  return database.getRows(
    `SELECT record_id AS recordId, remote_key AS remoteKey, bytes
     FROM outbox CROSS JOIN media_items ON record_id = outbox.id
     WHERE NOT is_rejected AND media_items.type = 'video' AND local_path IS NOT NULL
       AND NOT ${IS_SYNCED_ITEM}`,
  );
}

/**
 * Returns the IDs of queued records that remove a file which the device lacks and another queued
 * record adds. They are pushed last, because the server deletes a file with its last reference.
 */
export async function selectFileSourceIds(database) {
  const rows = await database.getRows(
    `WITH added AS MATERIALIZED (
       SELECT DISTINCT remote_key FROM outbox CROSS JOIN media_items ON record_id = outbox.id
       WHERE +local_path IS NULL AND NOT ${IS_SYNCED_ITEM}
     )
     SELECT DISTINCT outbox.id FROM outbox
     CROSS JOIN sync_bases ON sync_bases.id = outbox.id
     CROSS JOIN json_each(sync_bases.data, '$.media') AS item
     WHERE EXISTS (SELECT 1 FROM added) AND item.value ->> 'remoteKey' IN added AND NOT EXISTS (
       SELECT 1 FROM media_items
       WHERE record_id = outbox.id AND remote_key = item.value ->> 'remoteKey'
     )`,
  );
  return rows.map((row) => row.id);
}
