import { AppError } from '@minnebo/domain/errors.js';
import { normalizeLine, stripEnclosingQuotes } from '@minnebo/domain/text.js';
import { sumValues } from '../../utils/collections.js';
import { SUBHEADING_SEPARATOR } from './excerpts.js';
import { getBounds, layOutPhotos } from './photoLayout.js';
import { wrapText, wrapTextEvenly } from './textLayout.js';

// This module places every line and photo, in points, because WebKit and Chromium break pages
// differently. A page is `{ chapter, headingTop, frames, artworkBox, lines, isTextCentered }`.

export const TEXT_WIDTH = 440;
export const TEXT_STYLES = {
  body: { fontSize: 12, lineHeight: 18 },
  subheading: { fontSize: 12, lineHeight: 18 },
  quote: { fontSize: 17, lineHeight: 24 },
};

const MARGIN = 48;
const HEADING_HEIGHT = 106;
const CONTENT_TOP = 56;
const FOOTER_HEIGHT = 68;
const BLOCK_GAP = 26;
const PARAGRAPH_GAP = 11;
const MIN_PICTURE_HEIGHT = 260;
const ARTWORK_HEIGHT = 330;
const MAX_CENTERED_LINE_LENGTH = 400;

const COVER_MARGIN = 76;
const COVER_SUBTITLE_HEIGHT = 32;
const COVER_TITLE_STYLES = [
  { fontSize: 38, lineHeight: 46, maxLineCount: 2 },
  { fontSize: 28, lineHeight: 35, maxLineCount: 3 },
  { fontSize: 20, lineHeight: 26, maxLineCount: 12 },
];

/** Returns the cover and then the numbered pages, for a `paper` of `{ width, height }`. */
export function layOutBook({ cover, chapters }, paper) {
  const chapterPages = chapters.flatMap((chapter) =>
    layOutChapter(chapter, paper).map((page) => ({ frames: [], lines: [], chapter, ...page })),
  );
  return [
    layOutCover(cover, paper),
    ...chapterPages.map((page, index) => ({ ...page, pageNumber: index + 1 })),
  ];
}

function layOutCover({ title, subtitle, photo }, paper) {
  const width = paper.width - 2 * COVER_MARGIN;
  const { titleLines, fontSize, lineHeight } = fitCoverTitle(title, width);
  const textHeight = 2 * BLOCK_GAP + titleLines.length * lineHeight + COVER_SUBTITLE_HEIGHT;
  const height = paper.height - 2 * COVER_MARGIN - textHeight;
  const box = { left: COVER_MARGIN, top: COVER_MARGIN, width, height };
  const frames = layOutPhotos(photo ? [photo] : [], box);
  const picture = frames[0] ?? box;
  return {
    frames,
    artworkBox: photo ? null : box,
    titleTop: picture.top + picture.height + 2 * BLOCK_GAP,
    titleLines,
    fontSize,
    lineHeight,
    subtitle,
  };
}

function fitCoverTitle(title, maxWidth) {
  for (const { fontSize, lineHeight, maxLineCount } of COVER_TITLE_STYLES) {
    const titleLines = wrapTextEvenly(title, { fontSize, maxWidth });
    if (titleLines.length <= maxLineCount) return { titleLines, fontSize, lineHeight };
  }
  // Only a title that sync joined from several devices is this long.
  throw new AppError('cover_title_too_long', `title length ${title.length} does not fit the cover`);
}

/** The first page has the heading, a large picture and the text. Further text, then photos, follow. */
function layOutChapter({ text, photos }, paper) {
  const bottom = paper.height - FOOTER_HEIGHT;
  const box = {
    left: MARGIN,
    top: CONTENT_TOP,
    width: paper.width - 2 * MARGIN,
    height: bottom - CONTENT_TOP,
  };
  const availableHeight = box.height - HEADING_HEIGHT - BLOCK_GAP;
  const { lines, isTextCentered } = layOutText(text, availableHeight - MIN_PICTURE_HEIGHT);
  const heightWithoutText = availableHeight - sumLineHeights(lines);

  const leadingPhotos = photos.slice(0, countLeadingPhotos(photos));
  const otherPhotos = photos.slice(leadingPhotos.length);
  const maxPictureBox = { ...box, height: Math.max(MIN_PICTURE_HEIGHT, heightWithoutText) };
  const height = measurePictureHeight(leadingPhotos, maxPictureBox);
  // Centres the heading, picture and text together when they do not fill the page.
  const headingTop = box.top + Math.max(0, heightWithoutText - height) / 2;
  const pictureBox = { ...box, top: headingTop + HEADING_HEIGHT, height };
  const [firstLines, ...furtherLines] = paginateLines(
    lines,
    pictureBox.top + height + BLOCK_GAP,
    bottom,
  );

  return [
    {
      headingTop,
      frames: layOutPhotos(leadingPhotos, pictureBox),
      artworkBox: photos.length === 0 ? pictureBox : null,
      lines: firstLines,
      isTextCentered,
    },
    ...furtherLines.map((pageLines) => ({ lines: pageLines })),
    ...(otherPhotos.length > 0 ? [{ frames: layOutPhotos(otherPhotos, box) }] : []),
  ];
}

// Two portraits fill the page's width as one landscape does.
function countLeadingPhotos(photos) {
  return photos.slice(0, 2).every(({ width, height }) => height > width) ? 2 : 1;
}

function measurePictureHeight(photos, box) {
  if (photos.length === 0) return Math.min(box.height, ARTWORK_HEIGHT);
  return getBounds(layOutPhotos(photos, box)).height;
}

/** Centres a text of short paragraphs that fits in `maxCenteredHeight`, and left-aligns any other. */
function layOutText(text, maxCenteredHeight) {
  const lines = listLines(text, wrapText);
  const isTextCentered =
    sumLineHeights(lines) <= maxCenteredHeight &&
    text.split('\n').every((line) => line.length <= MAX_CENTERED_LINE_LENGTH);
  return { lines: isTextCentered ? listLines(text, wrapTextEvenly) : lines, isTextCentered };
}

/** Returns `{ text, style, marginTop }` per printed line. Any run of blank lines is one gap. */
function listLines(text, wrapLine) {
  const sourceLines = text.split('\n').map(normalizeLine);
  return sourceLines.flatMap((sourceLine, sourceIndex) => {
    if (sourceLine === '') return [];
    const style = getLineStyle(sourceLine);
    const startsParagraph = sourceLines[sourceIndex - 1] === '';
    const { fontSize } = TEXT_STYLES[style];
    return wrapLine(sourceLine, { fontSize, maxWidth: TEXT_WIDTH }).map((lineText, index) => ({
      text: lineText,
      style,
      marginTop: index === 0 && startsParagraph ? PARAGRAPH_GAP : 0,
    }));
  });
}

function getLineStyle(line) {
  if (stripEnclosingQuotes(line) !== line) return 'quote';
  return line.includes(SUBHEADING_SEPARATOR) ? 'subheading' : 'body';
}

function sumLineHeights(lines) {
  return sumValues(lines.map((line) => line.marginTop + TEXT_STYLES[line.style].lineHeight));
}

/** Returns the lines of each page, with their `top`. */
function paginateLines(lines, firstTop, bottom) {
  const pages = [[]];
  let top = firstTop;
  lines.forEach((line, index) => {
    // A subheading stays on the same page as the line after it.
    const keptLines = lines.slice(index, index + (line.style === 'subheading' ? 2 : 1));
    if (Math.floor(top + sumLineHeights(keptLines)) > bottom) {
      pages.push([]);
      top = CONTENT_TOP - line.marginTop;
    }
    pages[pages.length - 1].push({ ...line, top: top + line.marginTop });
    top += sumLineHeights([line]);
  });
  return pages;
}
