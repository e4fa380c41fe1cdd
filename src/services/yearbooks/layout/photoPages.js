import { groupByKey } from '../../../utils/collections.js';
import { PRINT_COLORS } from '../../../utils/yearbookThemes.js';
import { sortByScore } from '../suggestions.js';
import { createPhoto, createTextLines } from './elements.js';
import { layOutPhotos, MIN_DPI, POINTS_PER_INCH } from './photoLayout.js';
import { wrapTextEvenly } from './textLayout.js';

const CAPTION_STYLE = { fontSize: 8.5, lineHeight: 11, color: PRINT_COLORS.muted };
const CAPTION_MARGIN = 5;
// The widest title and its date take this many lines across a page.
const MAX_CAPTION_LINE_COUNT = 3;
const MAX_FULL_PAGE_PHOTO_COUNT = 3;

/**
 * Returns the elements of `photos` and their captions in `box`. Returns null if a photo is too
 * narrow for its caption, which cannot happen to a single photo.
 */
export function layOutPhotoGroup(photos, box, singleCaptionBox = box) {
  for (let lineCount = 0; lineCount <= MAX_CAPTION_LINE_COUNT; lineCount += 1) {
    const captionHeight = lineCount && CAPTION_MARGIN + lineCount * CAPTION_STYLE.lineHeight;
    const frames = layOutPhotos(photos, box, captionHeight);
    const captions = selectCaptionedFrames(frames).map((frame) =>
      layOutCaption(frame, frames.length === 1 ? singleCaptionBox : frame),
    );
    if (captions.every((lines) => lines.length <= lineCount)) {
      return [...frames.map(createPhoto), ...captions.flat()];
    }
  }
  return null;
}

/** Returns the photos of each page, in order. The highest-scoring photos get a page each. */
export function groupPhotos(photos, { contentBox, maxPagePhotoCount }) {
  const fullPagePhotos = sortByScore(photos)
    .filter(
      ({ score, width, height }) => score && isSharpAt(Math.max(width, height), contentBox.width),
    )
    .slice(0, MAX_FULL_PAGE_PHOTO_COUNT);
  const runs = [[]];
  for (const photo of photos) {
    if (fullPagePhotos.includes(photo)) runs.push([{ ...photo, isFullPage: true }], []);
    else runs.at(-1).push(photo);
  }
  return runs.flatMap((run) => splitEvenly(run, Math.ceil(run.length / maxPagePhotoCount)));
}

/** Returns one page for `photos`, or more if their captions need the width. */
export function layOutPhotoPages(photos, format) {
  const { contentBox, pageSize } = format;
  if (isBleedingPhoto(photos[0], format)) {
    const bleedBox = { ...contentBox, left: 0, width: pageSize.width };
    const [photo, ...caption] = layOutPhotoGroup(photos, bleedBox, contentBox);
    return [{ background: [photo], elements: caption }];
  }
  const elements = layOutPhotoGroup(photos, contentBox);
  if (elements) return [{ elements }];
  return splitEvenly(photos, 2).flatMap((half) => layOutPhotoPages(half, format));
}

/** Photos with the same caption share it, below the widest of them. */
function selectCaptionedFrames(frames) {
  const candidates = frames
    .filter(({ photo }) => photo.caption)
    .sort((first, second) => second.width - first.width);
  return [...groupByKey(candidates, ({ photo }) => photo.caption).values()].map(([frame]) => frame);
}

function layOutCaption({ photo, top, height }, { left, width }) {
  const lines = wrapTextEvenly(photo.caption, { ...CAPTION_STYLE, maxWidth: width });
  return createTextLines(lines, { left, top: top + height + CAPTION_MARGIN, width }, CAPTION_STYLE);
}

/** A full-page landscape runs off both sides of a page that has bleed. */
function isBleedingPhoto({ isFullPage, width, height }, { pageSize, contentBox }) {
  const maxHeight = contentBox.height - MAX_CAPTION_LINE_COUNT * CAPTION_STYLE.lineHeight;
  const fitsHeight = (pageSize.width * height) / width <= maxHeight;
  return isFullPage && pageSize.bleed > 0 && fitsHeight && isSharpAt(width, pageSize.width);
}

function isSharpAt(pixelCount, points) {
  return pixelCount / (points / POINTS_PER_INCH) >= MIN_DPI;
}

function splitEvenly(items, groupCount) {
  const getStartIndex = (groupIndex) => Math.floor((groupIndex * items.length) / groupCount);
  return Array.from({ length: groupCount }, (_, groupIndex) =>
    items.slice(getStartIndex(groupIndex), getStartIndex(groupIndex + 1)),
  );
}
