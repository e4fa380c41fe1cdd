export function insertReleasedPath(database, scope, path) {
  database
    .getScopedStatement(scope, 'INSERT INTO {scope}_released_paths (path) VALUES (?)')
    .run(path);
}

/** Returns the oldest `{ id, path, isUsed }`. `isUsed` is 1 if another media row holds the path. */
export function listReleasedPaths(database, scope, { afterId, limit }) {
  const sql = `
    SELECT id, path,
      EXISTS (SELECT 1 FROM shared_media WHERE path = released.path)
        OR EXISTS (SELECT 1 FROM private_media WHERE path = released.path) AS isUsed
    FROM {scope}_released_paths AS released WHERE id > ? ORDER BY id LIMIT ?`;
  return database.getScopedStatement(scope, sql).all(afterId, limit);
}

export function deleteReleasedPath(database, scope, id) {
  database.getScopedStatement(scope, 'DELETE FROM {scope}_released_paths WHERE id = ?').run(id);
}

export function deleteAllReleasedPaths(database, scope) {
  database.getScopedStatement(scope, 'DELETE FROM {scope}_released_paths').run();
}
