import { IN_LIST } from '../common/table.js';
import { memoryTable } from '../memories/memories.js';

/** Returns the sorted paths after `afterPath` of the videos that a row or a draft uses. */
export async function selectVideoPaths(database, afterPath) {
  const rows = await database.getRows(
    `SELECT path FROM (
       SELECT type, local_path AS path FROM media_items
       UNION
       SELECT json_extract(item.value, '$.type'), json_extract(item.value, '$.localPath')
       FROM drafts, json_each(content, '$.memory.media') AS item
     )
     WHERE type = 'video' AND path > ? ORDER BY path`,
    [afterPath],
  );
  return rows.map((row) => row.path);
}

/** Returns the child's undeleted memories that use one of `paths`, newest first. */
export function selectMemoriesByMediaPaths(database, childId, paths) {
  return memoryTable.selectRows(
    database,
    `WHERE id IN (SELECT record_id FROM media_items WHERE local_path ${IN_LIST})
       AND child_id = ? AND deleted_at IS NULL
     ORDER BY date DESC`,
    [JSON.stringify(paths), childId],
  );
}
