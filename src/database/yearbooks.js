import { defineTable, IN_LIST } from './common/table.js';
import { mediaItemTable } from './media/mediaItems.js';
import { IS_SHARED, memoryTable } from './memories/memories.js';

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
    'theme',
    'dedication',
    'hasCaptions',
    'privateMemories',
    'quotedPassages',
    'chapters',
    'updatedAt',
  ],
  booleanFields: ['isCoverTitleEdited'],
  // As JSON, an unknown `hasCaptions` stays null instead of becoming false.
  jsonFields: ['hasCaptions', 'privateMemories', 'quotedPassages', 'chapters'],
});

/** Includes the cleared records of deleted yearbooks. */
export function selectYearbooks(database, childId) {
  return yearbookTable.selectRows(database, 'WHERE child_id = ?', [childId]);
}

export function selectYearbooksWithoutPassages(database) {
  return yearbookTable.selectRows(
    database,
    `WHERE quoted_passages IS NULL
       AND EXISTS (SELECT 1 FROM json_each(chapters) WHERE value ->> 'text' != '')`,
  );
}

/**
 * Returns the photo with `coverPhotoId` if the range still has it. Otherwise returns the suggestion:
 * a large photo, by most hearts, then of a milestone, then the newest. Null without photos.
 */
export async function selectCoverPhoto(database, yearbook, { start, end }) {
  const { childId, coverPhotoId, privateMemories } = yearbook;
  const [photo = null] = await mediaItemTable.selectRows(
    database,
    `WHERE rowid = (
       SELECT item.rowid FROM memories JOIN media_items AS item ON item.record_id = memories.id
       WHERE child_id = ? AND deleted_at IS NULL AND date BETWEEN ? AND ? AND item.type = 'photo'
         AND (${IS_SHARED} OR (? AND memories.id NOT ${IN_LIST}) OR item.id IS ?)
       ORDER BY item.id IS ? DESC, min(item.width, item.height) >= ? DESC,
         (SELECT count(DISTINCT author_id) FROM reactions WHERE memory_id = memories.id) DESC,
         kind = 'milestone' DESC, date DESC, memories.id, item.item_index
       LIMIT 1
     )`,
    [
      childId,
      start,
      end,
      privateMemories?.isIncluded ? 1 : 0,
      JSON.stringify(privateMemories?.excludedIds ?? []),
      coverPhotoId,
      coverPhotoId,
      MIN_COVER_SIDE_PIXELS,
    ],
  );
  return photo;
}

/** Returns the child's undeleted memories that hold one of `photoIds`, whatever their date. */
export function selectMemoriesOfPhotos(database, childId, photoIds) {
  return memoryTable.selectRows(
    database,
    `WHERE child_id = ? AND deleted_at IS NULL
       AND id IN (SELECT record_id FROM media_items WHERE media_items.id ${IN_LIST})`,
    [childId, JSON.stringify(photoIds)],
  );
}

/** Returns the text fields of the child's memories that are private or in Recently deleted. */
export function selectHiddenMemoryTexts(database, { childId, start, end }) {
  const select = `SELECT id, kind, date, title, body FROM memories
    WHERE child_id = ? AND date BETWEEN ? AND ?`;
  // Each half of the union matches one partial index. An OR would scan the table.
  return database.getRows(
    `${select} AND deleted_at IS NULL AND is_private = 1
     UNION ALL ${select} AND deleted_at IS NOT NULL`,
    [childId, start, end, childId, start, end],
  );
}
