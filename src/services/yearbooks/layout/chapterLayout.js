import { PRINT_COLORS } from '../../../utils/yearbookThemes.js';
import {
  centerVertically,
  createArtwork,
  createRectangle,
  createTextLines,
  getArtworkColors,
  getRemainingBox,
  insetBox,
  listPhotoElements,
} from './elements.js';
import { layOutLines, listLines, paginateLines, sumLineHeights } from './paragraphLayout.js';
import { getBounds } from './photoLayout.js';
import { groupPhotos, layOutPhotoGroup, layOutPhotoPages } from './photoPages.js';

// `design` is `{ format, theme }`. A page's `background` ignores the binding, unlike its `elements`.

const HEADING_HEIGHT = 100;
const BLOCK_GAP = 24;
const ARTWORK_HEIGHT = 300;
const MAX_CENTERED_PARAGRAPH_LENGTH = 400;
const MAX_PHOTO_COUNT_BELOW_TEXT = 3;
const RULE_SPACING = 30;

const OVERLINE_STYLE = { fontSize: 9, lineHeight: 16, weight: 'semiBold', letterSpacing: 0.7 };
const TITLE_STYLE = { fontSize: 32, lineHeight: 48, weight: 'semiBold', letterSpacing: -0.6 };
const SUBTITLE_STYLE = { fontSize: 11, lineHeight: 17, color: PRINT_COLORS.muted };

/**
 * The first page has the heading, a large picture and the text. A text that would leave the picture
 * too small starts on the second page instead. The other photos follow.
 */
export function layOutChapter(t, chapter, design) {
  const { format } = design;
  const { text, photos } = chapter;
  const lines = listLines(text, 'left');
  const maxPictureBox = getRemainingBox(format.contentBox, HEADING_HEIGHT);
  const boxAboveText = getRemainingBox(maxPictureBox, measureTextBlock(lines));
  const fitsFirstPage = boxAboveText.height >= format.minPictureHeight;
  const pictureBox = fitsFirstPage ? boxAboveText : maxPictureBox;
  const firstPageText = fitsFirstPage ? text : '';
  const leadingPhotos = selectLeadingPhotos(photos, firstPageText, pictureBox);
  return [
    layOutFirstPage(
      t,
      { ...chapter, text: firstPageText, photos: leadingPhotos },
      pictureBox,
      design,
    ),
    ...layOutFurtherPages(fitsFirstPage ? [] : lines, photos.slice(leadingPhotos.length), design),
  ];
}

/** A ruled page for handwriting. */
export function layOutNotesPage(t, { format: { contentBox }, theme }) {
  const box = insetBox(contentBox, RULE_SPACING);
  const rules = Array.from({ length: Math.floor(box.height / RULE_SPACING) - 1 }, (_, index) =>
    createRectangle(
      { ...box, top: box.top + (index + 2) * RULE_SPACING, height: 0.75 },
      PRINT_COLORS.rule,
    ),
  );
  return { elements: [...layOutOverline(t('yearbook.book.notes'), box, theme), ...rules] };
}

function layOutFirstPage(t, chapter, maxPictureBox, { format, theme }) {
  const { text } = chapter;
  const isCentered = text.split('\n').every((line) => line.length <= MAX_CENTERED_PARAGRAPH_LENGTH);
  const lines = listLines(text, isCentered ? 'center' : 'left');
  const picture = layOutPicture(chapter, maxPictureBox, theme);
  const pictureBounds = getBounds(picture);
  const textOffset = HEADING_HEIGHT + pictureBounds.height;
  const box = centerVertically(format.contentBox, textOffset + measureTextBlock(lines));
  const pictureOffset = box.top + HEADING_HEIGHT - pictureBounds.top;
  return {
    isChapterStart: true,
    background: [createRectangle(insetBox(format.pageSize, format.panelInset), theme.tint)],
    elements: [
      ...layOutHeading(t, chapter, box, theme),
      ...picture.map((element) => ({ ...element, top: element.top + pictureOffset })),
      ...layOutLines(lines, getRemainingBox(box, textOffset + BLOCK_GAP), theme),
    ],
  };
}

function layOutFurtherPages(lines, photos, { format, theme }) {
  const { contentBox } = format;
  const linesByPage = paginateLines(lines, contentBox.height);
  const elementsBelowText =
    lines.length > 0 ? layOutPhotosBelowText(linesByPage.at(-1), photos, format) : [];
  const isTextAlone = linesByPage.length === 1 && elementsBelowText.length === 0;
  const textBox = isTextAlone ? centerVertically(contentBox, sumLineHeights(lines)) : contentBox;
  const textPages = linesByPage.map((pageLines) => ({
    elements: layOutLines(pageLines, textBox, theme),
  }));
  textPages.at(-1)?.elements.push(...elementsBelowText);

  const photoGroups = groupPhotos(
    photos.slice(textPages.flatMap(listPhotoElements).length),
    format,
  );
  return [...textPages, ...photoGroups.flatMap((group) => layOutPhotoPages(group, format))];
}

/** Returns the elements of the first photos if `lines` leave room for them, and otherwise none. */
function layOutPhotosBelowText(lines, photos, format) {
  const box = getRemainingBox(format.contentBox, measureTextBlock(lines));
  const [group] = groupPhotos(photos, { ...format, maxPagePhotoCount: MAX_PHOTO_COUNT_BELOW_TEXT });
  if (!group || group[0].isFullPage || box.height < format.minPictureHeight) return [];
  return layOutPhotoGroup(group, box) ?? [];
}

function layOutPicture({ month, photos }, box, theme) {
  if (photos.length > 0) return layOutPhotoGroup(photos, box);
  const artworkBox = { ...box, height: Math.min(box.height, ARTWORK_HEIGHT) };
  return [createArtwork(artworkBox, month, getArtworkColors(theme, PRINT_COLORS.paper))];
}

function layOutHeading(t, { month, title, subtitle }, box, theme) {
  const titleBox = getRemainingBox(box, OVERLINE_STYLE.lineHeight);
  const subtitleBox = getRemainingBox(titleBox, TITLE_STYLE.lineHeight);
  return [
    ...layOutOverline(t('yearbook.book.chapter', { month }), box, theme),
    ...createTextLines([title], titleBox, TITLE_STYLE),
    ...createTextLines([subtitle], subtitleBox, SUBTITLE_STYLE),
  ];
}

function layOutOverline(text, box, theme) {
  return createTextLines([text.toUpperCase()], box, { ...OVERLINE_STYLE, color: theme.accent });
}

/** Returns the first photo, or two portraits, without a caption that `text` already has. */
function selectLeadingPhotos(photos, text, box) {
  const pair = photos
    .slice(0, 2)
    .map((photo) =>
      text.split('\n').includes(photo.caption) ? { ...photo, caption: null } : photo,
    );
  const isPortraitPair = pair.every(({ width, height }) => height > width);
  return isPortraitPair && layOutPhotoGroup(pair, box) ? pair : pair.slice(0, 1);
}

/** Includes the gap between the text and a picture. */
function measureTextBlock(lines) {
  return lines.length > 0 ? BLOCK_GAP + sumLineHeights(lines) : 0;
}
