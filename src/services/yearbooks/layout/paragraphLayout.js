import { SUBHEADING_SEPARATOR } from '@minnebo/domain/quotes.js';
import { normalizeLine, stripEnclosingQuotes } from '@minnebo/domain/text.js';
import { sumBy } from 'es-toolkit/math';
import { PRINT_COLORS } from '../../../utils/yearbookThemes.js';
import { createTextLines } from './elements.js';
import { wrapText, wrapTextEvenly } from './textLayout.js';

const TEXT_WIDTH = 440;
const PARAGRAPH_GAP = 11;
const TEXT_STYLES = {
  body: { fontSize: 12, lineHeight: 18 },
  subheading: { fontSize: 12, lineHeight: 18, weight: 'semiBold' },
  quote: { fontSize: 17, lineHeight: 24 },
};
const MIN_LAST_PAGE_LINE_COUNT = 3;

/** Returns `{ text, style, align, marginTop }` per printed line. Any run of blank lines is one gap. */
export function listLines(text, align) {
  const wrapLine = align === 'center' ? wrapTextEvenly : wrapText;
  const sourceLines = text.split('\n').map(normalizeLine);
  return sourceLines.flatMap((sourceLine, sourceIndex) => {
    if (sourceLine === '') return [];
    const style = getLineStyle(sourceLine);
    const startsParagraph = sourceLines[sourceIndex - 1] === '';
    const { fontSize } = TEXT_STYLES[style];
    return wrapLine(sourceLine, { fontSize, maxWidth: TEXT_WIDTH }).map((lineText, index) => ({
      text: lineText,
      style,
      align,
      marginTop: index === 0 && startsParagraph ? PARAGRAPH_GAP : 0,
    }));
  });
}

export function sumLineHeights(lines) {
  return sumBy(lines, (line) => line.marginTop + TEXT_STYLES[line.style].lineHeight);
}

/** Returns the lines of each page of `maxHeight`. */
export function paginateLines(lines, maxHeight) {
  const pages = [];
  lines.forEach((line, index) => {
    const pageLines = pages.at(-1);
    const keptLines = lines.slice(index, index + countKeptLines(lines, index));
    if (pageLines && sumLineHeights([...pageLines, ...keptLines]) <= maxHeight) {
      pageLines.push(line);
    } else {
      pages.push([{ ...line, marginTop: 0 }]);
    }
  });
  return pages;
}

/** Returns the elements of `lines`, in a centred column from the top of `box`. */
export function layOutLines(lines, box, theme) {
  const left = box.left + (box.width - TEXT_WIDTH) / 2;
  return lines.flatMap(({ text, style, align, marginTop }, index) => {
    const top = box.top + sumLineHeights(lines.slice(0, index)) + marginTop;
    const color = style === 'quote' ? theme.accent : PRINT_COLORS.text;
    const lineBox = { left, top, width: TEXT_WIDTH };
    return createTextLines([text], lineBox, { ...TEXT_STYLES[style], align, color });
  });
}

function getLineStyle(line) {
  if (stripEnclosingQuotes(line) !== line) return 'quote';
  return line.includes(SUBHEADING_SEPARATOR) ? 'subheading' : 'body';
}

/** A subheading stays with the line after it, and the last lines stay together. */
function countKeptLines(lines, index) {
  const headingCount = lines[index].style === 'subheading' ? 1 : 0;
  const startsLastLines = lines.length - index - headingCount === MIN_LAST_PAGE_LINE_COUNT;
  return headingCount + (startsLastLines ? MIN_LAST_PAGE_LINE_COUNT : 1);
}
