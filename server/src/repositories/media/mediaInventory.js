// Queries over the files of both scopes. Several rows can hold one path.

const COLUMNS = 'path, total_bytes, received_bytes, checksum, is_damaged';
const SELECT_STORED_FILES = `
  SELECT path, total_bytes AS totalBytes, checksum, is_damaged AS isDamaged
  FROM (SELECT ${COLUMNS} FROM shared_media UNION ALL SELECT ${COLUMNS} FROM private_media)
  WHERE received_bytes = total_bytes AND received_bytes > 0
  GROUP BY path`;

/** Yields each fully uploaded file once. It holds a read lock until its end. */
export function iterateStoredFiles(database) {
  return database.getStatement(SELECT_STORED_FILES).iterate();
}

export function listRandomStoredFiles(database, limit) {
  return database.getStatement(`${SELECT_STORED_FILES} ORDER BY random() LIMIT ?`).all(limit);
}

export function isPathUsed(database, path) {
  const sql = `
    SELECT 1 FROM shared_media WHERE path = :path
    UNION ALL
    SELECT 1 FROM private_media WHERE path = :path`;
  return database.getStatement(sql).get({ path }) !== undefined;
}
