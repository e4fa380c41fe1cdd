// Queries over the files of both scopes. Several rows can hold one path.

const SELECT_STORED_FILES = `
  SELECT path, total_bytes AS totalBytes FROM (
    SELECT path, total_bytes, received_bytes FROM shared_media
    UNION ALL
    SELECT path, total_bytes, received_bytes FROM private_media
  ) WHERE received_bytes = total_bytes AND received_bytes > 0`;

export function listRandomStoredFiles(database, limit) {
  return database.getStatement(`${SELECT_STORED_FILES} ORDER BY random() LIMIT ?`).all(limit);
}
