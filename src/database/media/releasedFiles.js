import { IN_LIST } from '../common/table.js';

export const IS_REFERENCED =
  'EXISTS (SELECT 1 FROM media_items WHERE local_path = path OR thumbnail_path = path)';

export function insertReleasedFiles(transaction, paths) {
  return transaction.runStatement(
    'INSERT OR IGNORE INTO released_files SELECT value FROM json_each(?)',
    [JSON.stringify(paths)],
  );
}

/** Returns `{ path, isReferenced }` for each released file that is neither reserved nor in a draft. */
export function selectReleasedFiles(database, reservedPaths) {
  return database.getRows(
    `SELECT path, ${IS_REFERENCED} AS isReferenced FROM released_files
     WHERE path NOT ${IN_LIST} AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(content, path))`,
    [JSON.stringify(reservedPaths)],
  );
}

/** Also deletes the row of each referenced file, which the trigger on `media_items` adds again. */
export function deleteReleasedFileRows(transaction, deletedPaths) {
  return transaction.runStatement(
    `DELETE FROM released_files WHERE path ${IN_LIST} OR ${IS_REFERENCED}`,
    [JSON.stringify(deletedPaths)],
  );
}
