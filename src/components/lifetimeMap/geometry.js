// The track winds down the page in half circles, one per year, to the left and right in turn.
// Lengths are design units, which the map scales from MAP_WIDTH to the screen. In a segment, x is
// measured from the page's centre line and y from the segment's top.

export const MAP_WIDTH = 390;
export const COVER_RADIUS = 68;
/** How far a month's dots reach beyond the track. */
export const DOT_MARGIN = 52;

/** Beyond this, a word no longer fits beside the cover. */
export const MAX_FONT_SCALE = 1.6;

const ELAPSED_ARC = { radius: 88, centerOffset: 46 };
const FUTURE_ARC = { radius: 30, centerOffset: 46 };

// Positions along an arc run from 0 to ARC_END, and the months lie at 1 to 12.
export const ARC_END = 13;
// Keeps today's marker clear of a milestone in the current month.
const TODAY_OFFSET = 0.85;

// The [row, column] of each dot of a month, in the order that they fill. All nine form a diamond.
const DOT_CELLS = [
  [0, 0],
  [1, -0.5],
  [1, 0.5],
  [2, 0],
  [2, -1],
  [2, 1],
  [3, -0.5],
  [3, 0.5],
  [4, 0],
];
const FIRST_ROW_DISTANCE = 16;
const ROW_SPACING = 7.6;
const COLUMN_SPACING = 8.6;

/** Returns the arc of the year at `index`. A `fontScale` above 1 makes it taller, for its label. */
export function createArc({ index, isFuture, fontScale }) {
  const { radius, centerOffset } = isFuture ? FUTURE_ARC : ELAPSED_ARC;
  const direction = index % 2 === 0 ? -1 : 1;
  const radiusY = radius * Math.min(Math.max(1, fontScale), MAX_FONT_SCALE);
  return {
    direction,
    centerX: direction * centerOffset,
    radiusX: radius,
    radiusY,
    height: 2 * radiusY,
  };
}

export function getMonthPosition(monthIndex) {
  return monthIndex + 1;
}

export function getTodayPosition(year) {
  return getMonthPosition(year.elapsedMonthCount) + TODAY_OFFSET;
}

/** Returns the point at `position`, moved away from the centre and along the track. */
export function getArcPoint(arc, position, { radialOffset = 0, tangentOffset = 0 } = {}) {
  const angle = (Math.PI * position) / ARC_END;
  const [sine, cosine] = [Math.sin(angle), Math.cos(angle)];
  return {
    x: arc.centerX + arc.direction * ((arc.radiusX + radialOffset) * sine + tangentOffset * cosine),
    y: arc.radiusY - (arc.radiusY + radialOffset) * cosine + tangentOffset * sine,
  };
}

/** Returns SVG path data from the centre line to `endPosition`, and back to it at ARC_END. */
export function buildTrackPath(arc, endPosition) {
  const { x, y } = getArcPoint(arc, endPosition);
  const sweepFlag = arc.direction > 0 ? 1 : 0;
  const path = `M0 0H${arc.centerX}A${arc.radiusX} ${arc.radiusY} 0 0 ${sweepFlag} ${x} ${y}`;
  return endPosition === ARC_END ? `${path}H0` : path;
}

/**
 * One dot stands for one memory until the largest month, `maxCount`, exceeds the dots available.
 * From there the scale is the square root, which keeps small months visible.
 */
export function calculateDotCount(count, maxCount) {
  if (count === 0) return 0;
  return Math.min(count, Math.ceil(DOT_CELLS.length * Math.sqrt(count / maxCount)));
}

/** Returns `{ x, y, row }` for every dot of a year. */
export function listMemoryDots(arc, months, maxCount) {
  return months.flatMap(({ memoryCount }, monthIndex) =>
    DOT_CELLS.slice(0, calculateDotCount(memoryCount, maxCount)).map(([row, column]) => ({
      row,
      ...getArcPoint(arc, getMonthPosition(monthIndex), {
        radialOffset: FIRST_ROW_DISTANCE + row * ROW_SPACING,
        tangentOffset: column * COLUMN_SPACING,
      }),
    })),
  );
}

/** Returns the style that centres a round view on a point of its segment. */
export function getCircleStyle({ x, y }, radius, scale) {
  return {
    position: 'absolute',
    left: (MAP_WIDTH / 2 + x - radius) * scale,
    top: (y - radius) * scale,
    width: 2 * radius * scale,
    height: 2 * radius * scale,
    borderRadius: radius * scale,
    alignItems: 'center',
    justifyContent: 'center',
  };
}

/**
 * Returns one scroll offset per arc, rising from 0 to `maxOffset`. Centring each year instead would
 * give the first and last years equal offsets, which the slider could not tell apart.
 */
export function listScrollOffsets(arcs, maxOffset) {
  const distances = [0];
  for (let index = 1; index < arcs.length; index += 1) {
    distances.push(distances[index - 1] + arcs[index - 1].radiusY + arcs[index].radiusY);
  }
  return distances.map((distance) => (distance / distances.at(-1)) * maxOffset);
}
