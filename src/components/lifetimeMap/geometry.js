// The track is a column of half circles, one per year, that alternate between left and right.
// Lengths are design units, which the map scales from MAP_WIDTH to the screen. In a segment, x is
// measured from the page's centre line and y from the segment's top.

export const MAP_WIDTH = 390;
export const COVER_RADIUS = 68;
/** How far a month's dots reach beyond the track. */
export const DOT_MARGIN = 53;

/** Above this `fontScale`, a word of a year's label does not fit beside its cover. */
export const MAX_FONT_SCALE = 1.6;

const EXPANDED_ARC = { radius: 88, centerOffset: 46 };
const COMPACT_ARC = { radius: 30, centerOffset: 46 };

// Positions along an arc run from 0 to ARC_END, and the months lie at 1 to 12.
export const ARC_END = 13;
// Keeps today's marker clear of a milestone in the current month.
const TODAY_OFFSET = 0.85;

/** A month's dots form a ray from the track, with at most one dot in each of these rings. */
export const DOT_RINGS = [
  { distance: 15.5, diameter: 9, opacity: 0.9 },
  { distance: 25.5, diameter: 8, opacity: 0.7 },
  { distance: 34.5, diameter: 7, opacity: 0.55 },
  { distance: 42.5, diameter: 6, opacity: 0.42 },
  { distance: 49.5, diameter: 5, opacity: 0.3 },
];

/** Returns the arc of the year at `index`. A `fontScale` above 1 makes it taller, for its label. */
export function createArc(year, { index, fontScale }) {
  const isCompact = year.status !== 'current' && year.memoryCount === 0;
  const { radius, centerOffset } = isCompact ? COMPACT_ARC : EXPANDED_ARC;
  const direction = index % 2 === 0 ? -1 : 1;
  const radiusY = radius * Math.min(Math.max(1, fontScale), MAX_FONT_SCALE);
  return {
    isCompact,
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

/** Returns the point at `position`, `distance` outside the track. */
export function getArcPoint(arc, position, distance = 0) {
  const angle = (Math.PI * position) / ARC_END;
  return {
    x: arc.centerX + arc.direction * (arc.radiusX + distance) * Math.sin(angle),
    y: arc.radiusY - (arc.radiusY + distance) * Math.cos(angle),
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
  return Math.min(count, Math.ceil(DOT_RINGS.length * Math.sqrt(count / maxCount)));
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
