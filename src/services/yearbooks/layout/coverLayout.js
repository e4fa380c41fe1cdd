import { CHAPTER_COUNT } from '@minnebo/domain/yearbook.js';
import { PRINT_COLORS, THEMES } from '../../../utils/yearbookThemes.js';
import {
  centerVertically,
  createArtwork,
  createPhoto,
  createRectangle,
  createTextLines,
  getArtworkColors,
  getRemainingBox,
  insetBox,
} from './elements.js';
import { SHOP_TRIM_SIZE } from './formats.js';
import { getBounds, layOutPhotos } from './photoLayout.js';
import { measureText, wrapTextEvenly } from './textLayout.js';

const HOME_COVER_MARGIN = 76;
const SHOP_COVER_MARGIN = 64;
const TITLE_GAP = 40;
const PHOTO_BORDER = 7;
const EMBLEM_SIZE = 150;
const MAX_ARTWORK_SIZE = 400;

const TITLE_STYLES = [
  { fontSize: 38, lineHeight: 46, maxLineCount: 2 },
  { fontSize: 28, lineHeight: 35, maxLineCount: 3 },
  { fontSize: 20, lineHeight: 26, maxLineCount: Infinity },
];
const SUBTITLE_STYLE = { fontSize: 13, lineHeight: 20 };
const SUBTITLE_GAP = 12;

// The fold can move by 1/16 inch to either side.
const SPINE_MARGIN = 4.5;
const MIN_SPINE_FONT_SIZE = 7;
const MAX_SPINE_FONT_SIZE = 14;

export function layOutHomeCover(cover, { format: { pageSize, panelInset }, theme }) {
  return {
    elements: [
      createRectangle(insetBox(pageSize, panelInset), theme.cover),
      ...layOutFront(cover, insetBox(pageSize, HOME_COVER_MARGIN), theme),
    ],
  };
}

/**
 * Returns `{ pageSize, pages }` with one page: back, spine and front. The content is measured from
 * the spine, so whatever the shop adds for bleed or a hard cover's wrap gets only colour.
 */
export function layOutShopCover(cover, { width, height, spineWidth }) {
  const theme = THEMES[cover.theme];
  const side = {
    top: (height - SHOP_TRIM_SIZE) / 2,
    width: SHOP_TRIM_SIZE,
    height: SHOP_TRIM_SIZE,
  };
  const spineLeft = (width - spineWidth) / 2;
  const backBox = insetBox({ ...side, left: spineLeft - SHOP_TRIM_SIZE }, SHOP_COVER_MARGIN);
  const frontBox = insetBox({ ...side, left: spineLeft + spineWidth }, SHOP_COVER_MARGIN);
  const elements = [
    // Larger than the page, because a WebView rounds a box to whole pixels.
    createRectangle(insetBox({ width, height }, -1), theme.cover),
    createCoverArtwork(centerVertically(backBox, EMBLEM_SIZE), theme),
    ...layOutSpine(cover.title, { width, height, spineWidth }, frontBox.height),
    ...layOutFront(cover, frontBox, theme),
  ];
  return { pageSize: { width, height, bleed: 0 }, pages: [{ elements }] };
}

export function layOutTitlePage(cover, { format: { contentBox }, theme }) {
  const colors = { title: PRINT_COLORS.text, subtitle: PRINT_COLORS.muted };
  const titleOffset = EMBLEM_SIZE + TITLE_GAP;
  const box = centerVertically(contentBox, titleOffset + measureTitle(cover, contentBox));
  return {
    elements: [
      createEmblem(box, theme),
      ...layOutTitle(cover, getRemainingBox(box, titleOffset), colors),
    ],
  };
}

export function layOutClosingPage({ format: { contentBox }, theme }) {
  return { elements: [createEmblem(centerVertically(contentBox, EMBLEM_SIZE), theme)] };
}

function layOutFront(cover, box, theme) {
  const textHeight = TITLE_GAP + measureTitle(cover, box);
  const maxPictureBox = getRemainingBox(box, textHeight);
  const [frame] = layOutPhotos(cover.photo ? [cover.photo] : [], maxPictureBox);
  const height = frame?.height ?? Math.min(maxPictureBox.height, MAX_ARTWORK_SIZE);
  const contentBox = centerVertically(box, height + textHeight);
  const picture = frame
    ? createFramedPhoto({ ...frame, top: contentBox.top })
    : [createCoverArtwork({ ...contentBox, height }, theme)];
  const colors = { title: PRINT_COLORS.paper, subtitle: theme.tint };
  return [
    ...picture,
    ...layOutTitle(cover, getRemainingBox(contentBox, height + TITLE_GAP), colors),
  ];
}

function measureTitle(cover, box) {
  return getBounds(layOutTitle(cover, box, {})).height;
}

function layOutTitle({ title, subtitle }, box, colors) {
  const wrapTitle = ({ fontSize }) => wrapTextEvenly(title, { fontSize, maxWidth: box.width });
  const { fontSize, lineHeight } = TITLE_STYLES.find(
    (style) => wrapTitle(style).length <= style.maxLineCount,
  );
  const lines = wrapTitle({ fontSize });
  const titleStyle = { fontSize, lineHeight, weight: 'semiBold', letterSpacing: -0.02 * fontSize };
  const subtitleBox = getRemainingBox(box, lines.length * lineHeight + SUBTITLE_GAP);
  return [
    ...createTextLines(lines, box, { ...titleStyle, color: colors.title }),
    ...createTextLines([subtitle], subtitleBox, { ...SUBTITLE_STYLE, color: colors.subtitle }),
  ];
}

/** The title reads from top to bottom. A spine that cannot hold it legibly stays plain. */
function layOutSpine(title, { width, height, spineWidth }, length) {
  const fontSize = Math.min(
    MAX_SPINE_FONT_SIZE,
    spineWidth - 2 * SPINE_MARGIN,
    length / measureText(title, 1),
  );
  if (fontSize < MIN_SPINE_FONT_SIZE) return [];
  const lineHeight = 1.5 * fontSize;
  const box = { left: (width - length) / 2, top: (height - lineHeight) / 2, width: length };
  const style = { fontSize, lineHeight, weight: 'semiBold', color: PRINT_COLORS.paper };
  return createTextLines([title], box, { ...style, isRotated: true });
}

function createFramedPhoto(frame) {
  return [createRectangle(insetBox(frame, -PHOTO_BORDER), PRINT_COLORS.paper), createPhoto(frame)];
}

function createCoverArtwork(box, { highlight, tint }) {
  const colors = { background: 'none', stem: highlight, leaves: [highlight, tint] };
  return createArtwork(box, CHAPTER_COUNT, colors);
}

function createEmblem(box, theme) {
  const colors = getArtworkColors(theme, theme.tint);
  return createArtwork({ ...box, height: EMBLEM_SIZE }, CHAPTER_COUNT, colors);
}
