import { IN_LIST } from './table.js';

export function insertReleasedFiles(transaction, paths) {
  return transaction.runStatement(
    'INSERT OR IGNORE INTO released_files SELECT value FROM json_each(?)',
    [JSON.stringify(paths)],
  );
}

/** Returns `{ path, isReferenced }` for each released file that no draft uses. */
export function selectReleasedFiles(database) {
  return database.getRows(
    `SELECT path,
       EXISTS (SELECT 1 FROM media_items WHERE local_path = path OR thumbnail_path = path)
         AS isReferenced
     FROM released_files
     WHERE NOT EXISTS (SELECT 1 FROM drafts WHERE instr(content, path))`,
  );
}

export function deleteReleasedFileRows(transaction, paths) {
  return transaction.runStatement(`DELETE FROM released_files WHERE path ${IN_LIST}`, [
    JSON.stringify(paths),
  ]);
}
