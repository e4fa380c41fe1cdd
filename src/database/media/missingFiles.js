import { markRecordsChanged } from '../common/records.js';
import { IN_LIST } from '../common/table.js';
import { insertReleasedFiles } from './releasedFiles.js';

// A file is one `variant` of a media item: its thumbnail or its original.
const VARIANT_COLUMNS = {
  thumbnail: {
    key: 'thumbnail_key',
    path: 'thumbnail_path',
    contentType: "'image/jpeg'",
    bytes: 0,
    checksum: 'thumbnail_checksum',
  },
  original: {
    key: 'remote_key',
    path: 'local_path',
    contentType: 'content_type',
    bytes: 'bytes',
    checksum: 'checksum',
  },
};

/** Returns avatars first, and then the newest memories. */
export function selectMissingThumbnails(database, { skippedKeys, limit }) {
  return selectSyncedFiles(
    database,
    'thumbnail',
    `thumbnail_path IS NULL AND thumbnail_key IS NOT NULL AND thumbnail_key NOT ${IN_LIST}
     ORDER BY date DESC NULLS FIRST, record_id DESC, item_index LIMIT ?`,
    [JSON.stringify(skippedKeys), limit],
  );
}

export function selectMissingThumbnailsOfItems(database, items) {
  const listValues = (field) => JSON.stringify(items.map((item) => item[field]));
  return selectSyncedFiles(
    database,
    'thumbnail',
    `+thumbnail_path IS NULL AND record_id ${IN_LIST} AND thumbnail_key ${IN_LIST}`,
    [listValues('recordId'), listValues('thumbnailKey')],
  );
}

/**
 * Covers what an export contains: the owned children, and the user's own memories of others.
 * Returns the smallest first.
 */
export function selectMissingOriginals(database, userId) {
  return selectSyncedFiles(
    database,
    'original',
    `+local_path IS NULL AND record_id IN (
       SELECT record_id FROM media_items INDEXED BY media_items_missing
       WHERE local_path IS NULL AND record_child_id IN (SELECT id FROM children WHERE role = 'owner')
       UNION ALL
       SELECT id FROM memories
       WHERE author_id = ? AND child_id IN (SELECT id FROM children WHERE role != 'owner')
     ) ORDER BY bytes`,
    [userId],
  );
}

export async function selectDamagedFiles(database) {
  return [
    ...(await selectSyncedFiles(database, 'thumbnail', 'thumbnail_path IN damaged_files', [])),
    ...(await selectSyncedFiles(database, 'original', 'local_path IN damaged_files', [])),
  ];
}

/** Returns null unless the item belongs to a synced record that the user can still read. */
export async function selectOriginalFile(database, { recordId, remoteKey }) {
  const clauses = 'record_id = ? AND remote_key = ?';
  const [file = null] = await selectSyncedFiles(database, 'original', clauses, [
    recordId,
    remoteKey,
  ]);
  return file;
}

/** Replaces each file's `previousPath`, which can be null, with `path` if its item still has it. */
export async function updateFilePaths(transaction, files) {
  for (const file of files) await updateFilePath(transaction, file);
  const recordIds = files.map((file) => file.recordId);
  await markRecordsChanged(transaction, recordIds);
}

function selectSyncedFiles(database, variant, clauses, parameters) {
  const { key, path, contentType, bytes, checksum } = VARIANT_COLUMNS[variant];
  // CROSS JOIN makes SQLite start from the index on the path, so an idle run reads almost no rows.
  return database.getRows(
    `SELECT '${variant}' AS variant, record_id AS recordId, ${key} AS remoteKey, ${path} AS path,
       ${contentType} AS contentType, ${bytes} AS bytes, ${checksum} AS checksum,
       sync_bases.child_id AS childId, scope
     FROM media_items
     CROSS JOIN sync_bases ON sync_bases.id = record_id
     CROSS JOIN children ON children.id = sync_bases.child_id
     LEFT JOIN memories ON memories.id = record_id
     WHERE (access_status = 'active' OR scope = 'private') AND ${clauses}`,
    parameters,
  );
}

async function updateFilePath(transaction, file) {
  const { variant, recordId, remoteKey, path, previousPath, checksum } = file;
  const columns = VARIANT_COLUMNS[variant];
  // The unary plus keeps SQLite off the path's index, where every missing file has the same NULL.
  const { changes } = await transaction.runStatement(
    `UPDATE media_items SET ${columns.path} = ?, ${columns.checksum} = ?
     WHERE record_id = ? AND ${columns.key} = ? AND +${columns.path} IS ?`,
    [path, checksum, recordId, remoteKey, previousPath],
  );
  if (changes > 0 && previousPath) await insertReleasedFiles(transaction, [previousPath]);
}
