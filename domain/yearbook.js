import { NIL as NIL_UUID } from 'uuid';
import { ADULT_AGE_YEARS, getAgeInYears } from './age.js';
import { addDays, addMonths, splitDate } from './calendarDate.js';
import { deriveRecordId } from './records/derivedId.js';

// A yearbook record stores only the owner's edits. Suggested text and photos are derived from the
// memories on each read, so the record keeps no copy of a memory that is later private or deleted.

export const CHAPTER_COUNT = 12;
export const YEAR_TYPES = ['age', 'calendar'];
/** In points. */
export const PAPER_SIZES = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
export const MAX_CHAPTER_PHOTO_COUNT = 20;
/** Version 1.0.0 cannot sync a longer `photoIds`, so the rest are in `additionalPhotoIds`. */
export const MAX_PHOTO_IDS_LENGTH = 6;
/** More than two memories of MAX_TITLE_LENGTH and MAX_BODY_LENGTH. */
export const MAX_CHAPTER_TEXT_LENGTH = 15_000;
export const MAX_DEDICATION_LENGTH = 500;

// An empty `photoIds` means "use the suggestion", so choosing no photos needs its own value.
const EMPTY_PHOTO_SELECTION = [NIL_UUID];

/** Returns the years that have begun, up to the age of 18. Years of life start at 1. */
export function listYears({ yearType, birthDate, today }) {
  if (yearType === 'age') {
    return listIntegers(1, Math.min(getAgeInYears(birthDate, today) + 1, ADULT_AGE_YEARS));
  }
  const birthYear = splitDate(birthDate).year;
  return listIntegers(birthYear, Math.min(splitDate(today).year, birthYear + ADULT_AGE_YEARS));
}

/**
 * Prefers a year with memories and no yearbook, then a finished one. `options` are newest first.
 */
export function suggestYearOption(options) {
  const candidates = options.filter(({ memoryCount, yearbookId }) => memoryCount && !yearbookId);
  return candidates.find(({ isFinished }) => isFinished) ?? candidates[0] ?? options[0];
}

/** Returns `{ month, start, end }` for each chapter. `month` is 1 to 12, and `end` is inclusive. */
export function listChapterRanges({ yearType, year }, birthDate) {
  // Each start is counted from birthDate, so a clamped month end does not shift the later ones.
  const getStart = (month) =>
    yearType === 'age'
      ? addMonths(birthDate, (year - 1) * CHAPTER_COUNT + month - 1)
      : addMonths(`${year}-01-01`, month - 1);
  return listIntegers(1, CHAPTER_COUNT).map((month) => ({
    month,
    start: getStart(month),
    end: addDays(getStart(month + 1), -1),
  }));
}

export function getYearbookRange(yearbook, birthDate) {
  const ranges = listChapterRanges(yearbook, birthDate);
  return { start: ranges[0].start, end: ranges[CHAPTER_COUNT - 1].end };
}

export function getYearbookId({ childId, yearType, year, accountId }) {
  return deriveRecordId(`yearbook/${yearType}/${year}`, { childId, accountId });
}

/**
 * The record of a deleted yearbook. The server never replaces a tombstone, so purging the record
 * would prevent creating the same year again.
 */
export function createClearedYearbook({ id, childId, yearType, year }) {
  return {
    id,
    childId,
    yearType,
    year,
    coverTitle: '',
    isCoverTitleEdited: false,
    coverPhotoId: null,
    theme: 'plum',
    dedication: '',
    hasCaptions: true,
    privateMemories: { isIncluded: false, excludedIds: [] },
    quotedPassages: [],
    chapters: listIntegers(1, CHAPTER_COUNT).map((month) =>
      encodeChapter(month, { text: null, photoIds: null }),
    ),
  };
}

/** Becomes false when sync merges another device's concurrent edit into a cleared yearbook. */
export function isYearbookCleared({ coverTitle, coverPhotoId, dedication, chapters }) {
  const hasEditedChapter = chapters.some(
    ({ isTextEdited, photoIds }) => isTextEdited || photoIds.length > 0,
  );
  return coverTitle === '' && coverPhotoId === null && !dedication && !hasEditedChapter;
}

/** A merge keeps concurrent titles as the lines of `coverTitle`. The first one is displayed. */
export function listCoverTitles({ coverTitle }) {
  return coverTitle.split('\n').filter(Boolean);
}

/** Returns the stored chapter. A null `text` or `photoIds` selects the suggestion. */
export function encodeChapter(month, { text, photoIds }) {
  const storedIds = photoIds?.length === 0 ? EMPTY_PHOTO_SELECTION : (photoIds ?? []);
  return {
    month,
    text: text ?? '',
    isTextEdited: text !== null,
    photoIds: storedIds.slice(0, MAX_PHOTO_IDS_LENGTH),
    additionalPhotoIds: storedIds.slice(MAX_PHOTO_IDS_LENGTH),
  };
}

/** The inverse of `encodeChapter`. */
export function decodeChapter(chapter) {
  return { text: chapter.isTextEdited ? chapter.text : null, photoIds: decodePhotoIds(chapter) };
}

/** Joins the edited `coverTitle`, the `dedication` and the edited texts of `chapters`. */
export function joinEditedTexts({ coverTitle, isCoverTitleEdited, dedication, chapters }) {
  return [isCoverTitleEdited && coverTitle, dedication, ...chapters.map(({ text }) => text)]
    .filter(Boolean)
    .join('\n');
}

// Version 1.0.0 does not clear `additionalPhotoIds` when it resets or empties a selection.
function decodePhotoIds({ photoIds, additionalPhotoIds = [] }) {
  if (photoIds.length === 0) return null;
  return photoIds.includes(NIL_UUID) ? [] : [...new Set([...photoIds, ...additionalPhotoIds])];
}

function listIntegers(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
