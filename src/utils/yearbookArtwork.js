import { html } from '@minnebo/domain/html.js';
import { CHAPTER_COUNT } from '@minnebo/domain/yearbook.js';

const DISC_RADIUS = 138;
const RING_RADIUS = 118;
const LEAF_SPACING = 10.5;
const STEM_BASE_LENGTH = 26;
const LEAF_LENGTH = 38;
const LEAF_PATH = `M0 0C-13-10-11-27 0-${LEAF_LENGTH}C11-27 13-10 0 0Z`;

/**
 * The picture of a page without photos: a sprig with one leaf per month so far, in a ring of 12
 * dots. `colors` is `{ background, stem, leaves }`, with two leaf colours. The preview draws the same SVG.
 */
export function renderArtwork(month, colors) {
  return html`
    <svg width="100%" height="100%" viewBox="0 0 ${2 * DISC_RADIUS} ${2 * DISC_RADIUS}">
      <g transform="translate(${DISC_RADIUS} ${DISC_RADIUS})">
        <circle r="${DISC_RADIUS}" fill="${colors.background}" />
        ${renderRing(month, colors)} ${renderSprig(month, colors)}
      </g>
    </svg>
  `;
}

function renderRing(month, { stem }) {
  return Array.from({ length: CHAPTER_COUNT }, (_, index) => {
    const angle = ((index + 1) * 360) / CHAPTER_COUNT;
    const fill = index < month ? stem : 'none';
    return html`<circle
      cy="${-RING_RADIUS}"
      r="3"
      transform="rotate(${angle})"
      fill="${fill}"
      stroke="${stem}"
      stroke-width="0.8"
    />`;
  });
}

function renderSprig(leafCount, { stem, leaves }) {
  const stemLength = STEM_BASE_LENGTH + (leafCount - 1) * LEAF_SPACING;
  const leafPaths = Array.from({ length: leafCount }, (_, index) => {
    const side = index % 2 === 0 ? 1 : -1;
    const angle = index === 0 ? 0 : side * (46 + 1.5 * index);
    return html`<path
      d="${LEAF_PATH}"
      transform="translate(0 ${index * LEAF_SPACING}) rotate(${angle})"
      fill="${leaves[index % 3 === 0 ? 0 : 1]}"
    />`;
  });
  return html`
    <g transform="rotate(8) translate(0 ${(LEAF_LENGTH - stemLength) / 2})">
      ${leafPaths}
      <path d="M0 0V${stemLength}" stroke="${stem}" stroke-width="1.8" stroke-linecap="round" />
    </g>
  `;
}
