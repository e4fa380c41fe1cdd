import { IN_LIST } from '../common/table.js';
import { mediaItemTable } from '../media/mediaItems.js';
import { baseVersionTable } from './syncState.js';

// Linked memories and conflict copies have the same remote keys and paths.

export function selectItemsByRemoteKey(database, remoteKey) {
  return mediaItemTable.selectRows(database, 'WHERE remote_key = ?', [remoteKey]);
}

/** Returns the base versions of the readable records that have one of `localPaths`. */
export function selectBaseVersionsByLocalPaths(database, localPaths) {
  return baseVersionTable.selectRows(
    database,
    `WHERE id IN (SELECT record_id FROM media_items WHERE local_path ${IN_LIST})
       AND (scope = 'private' OR +child_id IN (SELECT id FROM children WHERE access_status = 'active'))`,
    [JSON.stringify(localPaths)],
  );
}

/** Returns the base versions of the records that were moved to `destinationIds`. */
export function selectMovedBaseVersions(database, destinationIds) {
  return baseVersionTable.selectRows(
    database,
    `WHERE id IN (SELECT id FROM outbox WHERE destination_id ${IN_LIST})`,
    [JSON.stringify(destinationIds)],
  );
}

/** Returns `{ remoteKey, checksum, path }` for each intact file with a key of one of the records. */
export function selectSharedFiles(database, recordIds) {
  return database.getRows(
    `WITH items AS (
       SELECT * FROM media_items
       WHERE remote_key IN (SELECT remote_key FROM media_items WHERE record_id ${IN_LIST})
     )
     SELECT * FROM (
       SELECT remote_key AS remoteKey, checksum, local_path AS path FROM items
       UNION SELECT thumbnail_key, thumbnail_checksum, thumbnail_path FROM items
     ) WHERE path IS NOT NULL AND path NOT IN damaged_files`,
    [JSON.stringify(recordIds)],
  );
}
