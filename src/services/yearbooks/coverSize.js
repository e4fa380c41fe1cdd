import { AppError } from '@minnebo/domain/errors.js';
import { POINTS_PER_INCH } from './layout/photoLayout.js';

const POINTS_PER_UNIT = {
  mm: POINTS_PER_INCH / 25.4,
  cm: POINTS_PER_INCH / 2.54,
  in: POINTS_PER_INCH,
};

// In inches. A cover is at least two trimmed pages, and a hard cover wraps around its boards.
const SPINE_RANGE = [0, 3];
const WIDTH_RANGE_WITHOUT_SPINE = [17, 21];
const HEIGHT_RANGE = [8.5, 11];
// Shops round their figures.
const TOLERANCE_POINTS = 1;

/** In points: a soft cover with 0.125 inches of bleed and a spine of 0.125 inches. */
export const TYPICAL_COVER_SIZE = { width: 1251, height: 630, spineWidth: 9 };

const LENGTH_PATTERN = /^(\d+|\d*[.,]\d+)\s*(?:(mm|cm)|(in|inch|inches|tum|["”″]))?\.?$/;

/**
 * Returns `{ width, height, spineWidth }` in points for the typed texts. A text is in `unit` unless
 * it names its own.
 */
export function parseCoverSize(values) {
  const spineWidth = parseLength(values, 'spineWidth', SPINE_RANGE);
  const widthRange = WIDTH_RANGE_WITHOUT_SPINE.map((width) => width + spineWidth / POINTS_PER_INCH);
  return {
    width: parseLength(values, 'width', widthRange),
    height: parseLength(values, 'height', HEIGHT_RANGE),
    spineWidth,
  };
}

/** Like `parseCoverSize`, but returns TYPICAL_COVER_SIZE while a text is incomplete or invalid. */
export function getPreviewCoverSize(values) {
  try {
    return parseCoverSize(values);
  } catch (error) {
    if (error instanceof AppError) return TYPICAL_COVER_SIZE;
    throw error;
  }
}

function parseLength(values, field, inchRange) {
  const text = values[field].trim().toLowerCase();
  const [, number, metricUnit, inchUnit] = LENGTH_PATTERN.exec(text) ?? [];
  if (!number) {
    throw new AppError('length_invalid', `${field} "${text}" is not a number`, { field });
  }

  const unit = inchUnit ? 'in' : (metricUnit ?? values.unit);
  const points = Number(number.replace(',', '.')) * POINTS_PER_UNIT[unit];
  const [minPoints, maxPoints] = inchRange.map((inches) => inches * POINTS_PER_INCH);
  if (points >= minPoints - TOLERANCE_POINTS && points <= maxPoints + TOLERANCE_POINTS) {
    return points;
  }
  const convertToUnit = (limit) => Number((limit / POINTS_PER_UNIT[unit]).toPrecision(4));
  throw new AppError('length_out_of_range', `${field} ${number} ${unit} is out of range`, {
    field,
    reason: unit,
    minimum: convertToUnit(minPoints),
    maximum: convertToUnit(maxPoints),
  });
}
