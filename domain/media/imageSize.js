/** A limit on the long side alone would make a long screenshot or a panorama unreadable. */
export const PHOTO_SIZE_LIMITS = { maxPixelCount: 4096 ** 2, maxDimension: 16_384 };

/** The pixel width of a full-width card, at three pixels per point. */
export const THUMBNAIL_DIMENSION = 1280;
const MIN_THUMBNAIL_SHORT_SIDE = 720;
const MAX_THUMBNAIL_DIMENSION = 8192;

/** Returns the largest size within the limits that keeps the aspect ratio. It never upscales. */
export function limitImageSize({ width, height }, { maxDimension, maxPixelCount = Infinity }) {
  const scale = Math.min(
    1,
    maxDimension / Math.max(width, height),
    Math.sqrt(maxPixelCount / (width * height)),
  );
  // Android rejects an image whose short side is rounded down to 0.
  const scaleLength = (length) => Math.max(1, Math.round(length * scale));
  return { width: scaleLength(width), height: scaleLength(height) };
}

/** Returns the long side of a photo's thumbnail. A card crops a long image to its short side. */
export function getThumbnailDimension({ width, height }) {
  const aspectRatio = Math.max(width, height) / Math.min(width, height);
  const dimension = Math.max(THUMBNAIL_DIMENSION, MIN_THUMBNAIL_SHORT_SIDE * aspectRatio);
  return Math.min(MAX_THUMBNAIL_DIMENSION, Math.round(dimension));
}
