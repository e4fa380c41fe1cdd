const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

/** Returns the item's width over its height. */
export function getAspectRatio({ width, height }) {
  return width && height ? width / height : 1;
}

/** `getAspectRatio`, clamped for panoramas and long screenshots. */
export function getFrameAspectRatio(item) {
  return Math.min(Math.max(getAspectRatio(item), MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}
