import { PRINT_COLORS, THEMES } from '../../../utils/yearbookThemes.js';
import { formatCaption } from '../excerpts.js';
import { layOutChapter, layOutNotesPage } from './chapterLayout.js';
import { layOutClosingPage, layOutHomeCover, layOutTitlePage } from './coverLayout.js';
import { centerVertically, createTextLines } from './elements.js';
import { FORMATS } from './formats.js';
import { layOutLines, listLines, paginateLines, sumLineHeights } from './paragraphLayout.js';

// This directory calculates the position of every line and photo, because WebKit and Chromium break
// pages differently.

const MIN_SHOP_PAGE_COUNT = 24;
const BLANK_PAGE = { elements: [] };
const FOOTER_STYLE = { fontSize: 8, lineHeight: 11, color: PRINT_COLORS.muted };

/** Returns `{ pageSize, pages }` for a result of `getYearbook`. `formatName` is a key of FORMATS. */
export function layOutBook(t, yearbook, formatName) {
  const { cover } = yearbook;
  const format = FORMATS[formatName];
  const design = { format, theme: THEMES[cover.theme] };
  const finishPages = (pages) => pages.map((page, index) => finishPage(page, index + 1, format));
  if (formatName === 'shop') {
    return { pageSize: format.pageSize, pages: finishPages(layOutShopPages(t, yearbook, design)) };
  }
  const pages = [...layOutDedication(cover, design), ...layOutChapters(t, yearbook, design).flat()];
  return {
    pageSize: format.pageSize,
    pages: [layOutHomeCover(cover, design), ...finishPages(pages)],
  };
}

/** The title and the dedication each get an odd page number, which is a right-hand page. */
function layOutShopPages(t, yearbook, design) {
  const dedicationPages = layOutDedication(yearbook.cover, design);
  const pages = [layOutTitlePage(yearbook.cover, design)];
  if (dedicationPages.length > 0) pages.push(BLANK_PAGE, ...dedicationPages);
  // The closing page counts toward MIN_SHOP_PAGE_COUNT.
  pages.push(...fillChapters(t, yearbook, design, MIN_SHOP_PAGE_COUNT - 1 - pages.length));
  return pages.length % 2 === 0 ? pages : [...pages, layOutClosingPage(design)];
}

/**
 * Returns at least `minPageCount` pages, for a count of up to 24. A short book gets fewer photos on
 * each page. If that is not enough, each chapter of one page gets a second one for notes.
 */
function fillChapters(t, yearbook, design, minPageCount) {
  let pagesByChapter;
  for (let photoCount = design.format.maxPagePhotoCount; photoCount > 0; photoCount -= 1) {
    const format = { ...design.format, maxPagePhotoCount: photoCount };
    pagesByChapter = layOutChapters(t, yearbook, { ...design, format });
    if (pagesByChapter.flat().length >= minPageCount) return pagesByChapter.flat();
  }
  const notesPage = layOutNotesPage(t, design);
  return pagesByChapter.flatMap((pages) =>
    pages.length > 1 ? pages : [...pages, { ...notesPage, chapter: pages[0].chapter }],
  );
}

/** Returns the pages of each chapter. */
function layOutChapters(t, { chapters, hasCaptions }, design) {
  const addCaption = (photo) => ({ ...photo, caption: formatCaption(t, photo.memory) });
  return chapters.map((chapter) => {
    const photos = hasCaptions ? chapter.photos.map(addCaption) : chapter.photos;
    return layOutChapter(t, { ...chapter, photos }, design).map((page) => ({ ...page, chapter }));
  });
}

function layOutDedication({ dedication }, { format: { contentBox }, theme }) {
  return paginateLines(listLines(dedication, 'center'), contentBox.height).map((lines) => ({
    elements: layOutLines(lines, centerVertically(contentBox, sumLineHeights(lines)), theme),
  }));
}

/** Numbers a chapter's further pages, and moves the content away from the binding. */
function finishPage(page, pageNumber, { contentBox, footerTop, bindingOffset }) {
  const { chapter, isChapterStart, background = [], elements } = page;
  const footerLines = chapter && !isChapterStart ? [String(pageNumber)] : [];
  const footer = createTextLines(footerLines, { ...contentBox, top: footerTop }, FOOTER_STYLE);
  const offset = pageNumber % 2 === 1 ? bindingOffset : -bindingOffset;
  const content = [...elements, ...footer].map((element) => ({
    ...element,
    left: element.left + offset,
  }));
  return { chapter, pageNumber, elements: [...background, ...content] };
}
