import { maxBy } from 'es-toolkit/array';
import { sum, sumBy } from 'es-toolkit/math';

export const POINTS_PER_INCH = 72;
export const MIN_DPI = 200;

const PHOTO_GAP = 10;

/**
 * Returns a frame `{ photo, left, top, width, height }` in points for each photo, centred in `box`.
 * It compares every division of the ordered photos into rows, and into columns. No photo is cropped
 * or stretched, and none is enlarged below MIN_DPI. `captionHeight` stays free below each photo.
 */
export function layOutPhotos(photos, box, captionHeight = 0) {
  if (photos.length === 0) return [];
  // A photo without a pixel size still gets a frame, so that the export can name it.
  const maxFrames = photos.map((photo) => ({
    photo,
    width: ((photo.width ?? MIN_DPI) / MIN_DPI) * POINTS_PER_INCH,
    height: ((photo.height ?? MIN_DPI) / MIN_DPI) * POINTS_PER_INCH,
  }));
  const photoBox = { ...box, height: box.height - captionHeight };
  const gap = { width: PHOTO_GAP, height: PHOTO_GAP + captionHeight };
  const rowLayouts = listPartitions(maxFrames).map((rows) => layOutRows(rows, photoBox, gap));
  const columnLayouts = listPartitions(maxFrames.map(transposeFrame)).map((columns) =>
    layOutRows(columns, transposeFrame(photoBox), transposeFrame(gap)).map(transposeFrame),
  );
  // With very thin photos, the gaps alone can exceed a row's width.
  const validLayouts = [...rowLayouts, ...columnLayouts].filter((frames) =>
    frames.every(({ width }) => width > 0),
  );
  return maxBy(validLayouts, scoreLayout);
}

/** Returns the rectangle that encloses `frames`. */
export function getBounds(frames) {
  const left = Math.min(...frames.map((frame) => frame.left));
  const top = Math.min(...frames.map((frame) => frame.top));
  const right = Math.max(...frames.map((frame) => frame.left + frame.width));
  const bottom = Math.max(...frames.map((frame) => frame.top + frame.height));
  return { left, top, width: right - left, height: bottom - top };
}

export function sumAreas(frames) {
  return sumBy(frames, ({ width, height }) => width * height);
}

/** Returns every way to cut `items` into consecutive groups. */
function listPartitions(items) {
  if (items.length === 0) return [[]];
  return items.flatMap((item, index) =>
    listPartitions(items.slice(index + 1)).map((groups) => [items.slice(0, index + 1), ...groups]),
  );
}

/** All rows have the same width: that of `box`, or less if they would otherwise be too tall. */
function layOutRows(rows, box, gap) {
  const getGapWidth = (row) => (row.length - 1) * gap.width;
  const getRatio = (row) => sumBy(row, ({ width, height }) => width / height);
  // Solves sum((rowWidth - gapWidth) / ratio) + gaps between rows = box.height for rowWidth.
  const widthAtFullHeight =
    (box.height -
      (rows.length - 1) * gap.height +
      sumBy(rows, (row) => getGapWidth(row) / getRatio(row))) /
    sumBy(rows, (row) => 1 / getRatio(row));
  const rowWidth = Math.min(box.width, widthAtFullHeight);

  const frames = [];
  let top = 0;
  for (const row of rows) {
    const sizedRow = row.map((frame) =>
      limitHeight(frame, (rowWidth - getGapWidth(row)) / getRatio(row)),
    );
    const rowHeight = Math.max(...sizedRow.map(({ height }) => height));
    const usedWidth = sumBy(sizedRow, ({ width }) => width) + getGapWidth(row);
    let left = box.left + (box.width - usedWidth) / 2;
    for (const frame of sizedRow) {
      frames.push({ ...frame, left, top: top + (rowHeight - frame.height) / 2 });
      left += frame.width + gap.width;
    }
    top += rowHeight + gap.height;
  }
  const topOffset = box.top + (box.height - getBounds(frames).height) / 2;
  return frames.map((frame) => ({ ...frame, top: frame.top + topOffset }));
}

function limitHeight(frame, maxHeight) {
  const scale = Math.min(1, maxHeight / frame.height);
  return { ...frame, width: frame.width * scale, height: frame.height * scale };
}

function transposeFrame({ photo, left, top, width, height }) {
  return { photo, left: top, top: left, width: height, height: width };
}

// The geometric mean favours photos of similar size, and the coverage favours straight edges.
function scoreLayout(frames) {
  const logAreas = frames.map((frame) => Math.log(frame.width * frame.height));
  const coverage = sumAreas(frames) / sumAreas([getBounds(frames)]);
  return Math.round(Math.exp(sum(logAreas) / frames.length) * coverage);
}
