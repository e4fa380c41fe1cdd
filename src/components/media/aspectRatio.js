const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

/** Returns the item's width over its height, clamped for panoramas and long screenshots. */
export function getFrameAspectRatio({ width, height }) {
  const aspectRatio = width && height ? width / height : 1;
  return Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}
