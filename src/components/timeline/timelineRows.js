import { filterVisualMedia } from '@minnebo/domain/media/media.js';
import { chunk } from 'es-toolkit/array';
import { groupByKey } from '../../utils/collections.js';

export const GRID_COLUMN_COUNT = 3;

/** Returns each month's heading row, followed by its memories or by its rows of tiles. */
export function listTimelineRows(pages, { isGrid }) {
  const memoriesByMonth = groupByKey(
    pages.flatMap((page) => page.memories),
    (memory) => `${memory.date.slice(0, 7)}-01`,
  );
  return [...memoriesByMonth].flatMap(([monthStart, memories]) => [
    { id: monthStart, kind: 'heading', monthStart },
    ...(isGrid ? listTileRows(monthStart, memories) : memories),
  ]);
}

/** Returns a date in the month of `visibleRows`, or null if they include a heading. */
export function getUnlabelledDate(visibleRows) {
  if (visibleRows.length === 0 || visibleRows.some(({ kind }) => kind === 'heading')) return null;
  const [row] = visibleRows;
  return row.kind === 'tiles' ? row.tiles[0].memory.date : row.date;
}

// id contains rowIndex, not a media ID, so the list's cached row heights stay valid after a deletion.
function listTileRows(monthStart, memories) {
  const tiles = memories.flatMap((memory) =>
    filterVisualMedia(memory.media).map((item) => ({ memory, item })),
  );
  return chunk(tiles, GRID_COLUMN_COUNT).map((rowTiles, rowIndex) => ({
    id: `${monthStart}/${rowIndex}`,
    kind: 'tiles',
    tiles: rowTiles,
  }));
}
