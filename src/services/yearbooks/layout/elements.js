import { PRINT_COLORS } from '../../../utils/yearbookThemes.js';

// A page is `{ elements, chapter, pageNumber }`. Each element has a `type` and a box of
// `{ left, top, width, height }` in points. The preview and the print HTML only draw them, in order.

export function createRectangle(box, color) {
  return { ...box, type: 'rectangle', color };
}

/** `frame` is from `layOutPhotos`. */
export function createPhoto(frame) {
  return { ...frame, type: 'photo' };
}

export function createArtwork(box, month, colors) {
  return { ...box, type: 'artwork', month, colors };
}

/** Returns the colours of an artwork on a light page. */
export function getArtworkColors({ accent, leaf }, background) {
  return { background, stem: accent, leaves: [accent, leaf] };
}

/** Returns one element for each of `lines`, starting at the top of the box. */
export function createTextLines(lines, { left, top, width }, { lineHeight, ...style }) {
  return lines.map((text, index) => ({
    type: 'text',
    text,
    left,
    top: top + index * lineHeight,
    width,
    height: lineHeight,
    weight: 'regular',
    color: PRINT_COLORS.text,
    align: 'center',
    letterSpacing: 0,
    ...style,
  }));
}

export function listPhotoElements({ elements }) {
  return elements.filter(({ type }) => type === 'photo');
}

export function insetBox({ left = 0, top = 0, width, height }, inset) {
  return {
    left: left + inset,
    top: top + inset,
    width: width - 2 * inset,
    height: height - 2 * inset,
  };
}

/** Returns what is left of `box` below its first `usedHeight` points. */
export function getRemainingBox(box, usedHeight) {
  return { ...box, top: box.top + usedHeight, height: box.height - usedHeight };
}

export function centerVertically(box, height) {
  return { ...box, top: box.top + (box.height - height) / 2, height };
}
