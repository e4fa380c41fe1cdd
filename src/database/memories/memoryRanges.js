// Each query takes `ranges`, an array of `{ start, end }` where `end` is inclusive, and returns one
// result per range. The subqueries repeat the conditions of the partial indexes on memories, so
// counting reads only index entries.

const MEMORIES_IN_RANGE = `memories WHERE child_id = journal.child_id AND deleted_at IS NULL
  AND date BETWEEN date_range.value ->> 'start' AND date_range.value ->> 'end'`;
const NEWEST_WITH_VISUAL_MEDIA =
  'has_visual_media = 1 ORDER BY date DESC, memories.id DESC LIMIT 1';

/** `memoryCount` includes the milestones. */
export function countMemoriesByRange(database, childId, ranges) {
  const selectList = `
    (SELECT count(*) FROM ${MEMORIES_IN_RANGE}) AS memoryCount,
    (SELECT count(*) FROM ${MEMORIES_IN_RANGE} AND kind = 'milestone') AS milestoneCount`;
  return selectByRange(database, selectList, { childId, ranges });
}

/** The cover is the newest milestone with a photo or video, else the newest such memory, else null. */
export async function selectCoverMemoryIds(database, childId, ranges) {
  const selectList = `coalesce(
    (SELECT id FROM ${MEMORIES_IN_RANGE} AND kind = 'milestone' AND ${NEWEST_WITH_VISUAL_MEDIA}),
    (SELECT id FROM ${MEMORIES_IN_RANGE} AND ${NEWEST_WITH_VISUAL_MEDIA})
  ) AS memoryId`;
  const rows = await selectByRange(database, selectList, { childId, ranges });
  return rows.map((row) => row.memoryId);
}

function selectByRange(database, selectList, { childId, ranges }) {
  return database.getRows(
    `SELECT ${selectList}
     FROM (SELECT ? AS child_id) AS journal, json_each(?) AS date_range ORDER BY date_range.key`,
    [childId, JSON.stringify(ranges)],
  );
}
