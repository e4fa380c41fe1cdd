import { mediaItemTable } from './mediaItems.js';
import { IS_SHARED } from './memories.js';
import { defineTable } from './table.js';

// A photo with a shorter side prints under 10 cm, which is too small for a cover.
const MIN_COVER_SIDE_PIXELS = 800;

export const yearbookTable = defineTable({
  name: 'yearbooks',
  fields: [
    'id',
    'childId',
    'yearType',
    'year',
    'coverTitle',
    'isCoverTitleEdited',
    'coverPhotoId',
    'chapters',
    'updatedAt',
  ],
  booleanFields: ['isCoverTitleEdited'],
  jsonFields: ['chapters'],
});

/** Includes the cleared records of deleted yearbooks. */
export function selectYearbooks(database, childId) {
  return yearbookTable.selectRows(database, 'WHERE child_id = ?', [childId]);
}

/**
 * Returns the photo with `coverPhotoId` if the range still has it. Otherwise returns the suggestion,
 * which is never private: the newest large photo, of a milestone if there is one. Null without photos.
 */
export async function selectCoverPhoto(database, { childId, coverPhotoId, start, end }) {
  const [photo = null] = await mediaItemTable.selectRows(
    database,
    `WHERE rowid = (
       SELECT item.rowid FROM memories JOIN media_items AS item ON item.record_id = memories.id
       WHERE child_id = ? AND deleted_at IS NULL AND date BETWEEN ? AND ? AND item.type = 'photo'
         AND (${IS_SHARED} OR item.id IS ?)
       ORDER BY item.id IS ? DESC, min(item.width, item.height) >= ? DESC, kind = 'milestone' DESC,
         date DESC, memories.id, item.item_index
       LIMIT 1
     )`,
    [childId, start, end, coverPhotoId, coverPhotoId, MIN_COVER_SIDE_PIXELS],
  );
  return photo;
}

/** Returns the text fields of the child's memories that are private or in Recently deleted. */
export function selectHiddenMemoryTexts(database, { childId, start, end }) {
  const select = `SELECT kind, date, title, body FROM memories
    WHERE child_id = ? AND date BETWEEN ? AND ?`;
  // Each half of the union matches one partial index. An OR would scan the table.
  return database.getRows(
    `${select} AND deleted_at IS NULL AND is_private = 1
     UNION ALL ${select} AND deleted_at IS NOT NULL`,
    [childId, start, end, childId, start, end],
  );
}
