import { AppError } from '@minnebo/domain/errors.js';
import { MAX_TITLE_LENGTH } from '@minnebo/domain/records/fields.js';
import { mergeYearbook } from '@minnebo/domain/records/yearbook.js';
import { countCodePoints, normalizeLine, normalizeParagraphs } from '@minnebo/domain/text.js';
import { validateRequiredText, validateTextLength } from '@minnebo/domain/validation.js';
import {
  createClearedYearbook,
  encodeChapter,
  getYearbookId,
  getYearbookRange,
  isYearbookCleared,
  listYears,
  MAX_CHAPTER_PHOTO_COUNT,
  MAX_CHAPTER_TEXT_LENGTH,
  MAX_DEDICATION_LENGTH,
  YEAR_TYPES,
} from '@minnebo/domain/yearbook.js';
import { saveRecords } from '../../database/common/records.js';
import { selectById } from '../../database/common/table.js';
import { countMemoriesByRange } from '../../database/memories/memoryRanges.js';
import { selectCoverPhoto, selectYearbooks, yearbookTable } from '../../database/yearbooks.js';
import { getThemeName } from '../../utils/yearbookThemes.js';
import { authorizeChild, getDerivationAccountId } from '../common/access.js';
import { runInTransaction } from '../common/journal.js';
import { getTimestamp, getToday } from '../common/time.js';
import { assertChildHasFeature } from '../premium/plans.js';
import { getTranslator } from '../settings.js';
import { formatDateRange, listTitles, suggestCoverTitle } from './headings.js';
import { listQuotedPassages } from './privacy.js';

/** Returns `{ record, child }` if the user owns the child, also for a deleted yearbook. */
export async function getYearbookRecord(context, id) {
  const record = await selectById(context.database, yearbookTable, id);
  if (!record) throw new AppError('not_found', `yearbookId ${id} does not exist`);
  return { record, child: await authorizeChild(context, record.childId, 'yearbook.write') };
}

export async function listYearbookRecords(context, childId) {
  await authorizeChild(context, childId, 'yearbook.write');
  const records = await selectYearbooks(context.database, childId);
  return records.filter((record) => !isYearbookCleared(record));
}

/** Returns `{ id, start, end, title, otherTitles, subtitle, dedication, theme, photo }`. */
export async function getCover(context, record, child) {
  const t = await getTranslator(context);
  const range = getYearbookRange(record, child.birthDate);
  const [title, ...otherTitles] = listTitles(t, record, child);
  return {
    ...range,
    id: record.id,
    title,
    otherTitles,
    subtitle: formatDateRange(t, range),
    dedication: record.dedication ?? '',
    theme: getThemeName(record),
    photo: await selectCoverPhoto(context.database, record, range),
  };
}

/** Returns the cover of each of the child's yearbooks, newest year first. */
export async function listCovers(context, childId) {
  const child = await authorizeChild(context, childId, 'yearbook.write');
  const records = await listYearbookRecords(context, childId);
  const covers = await Promise.all(records.map((record) => getCover(context, record, child)));
  return covers.sort((first, second) => second.start.localeCompare(first.start));
}

/** Returns the years that a yearbook can cover, newest first within each `yearType`. */
export async function listYearOptions(context, childId) {
  const child = await authorizeChild(context, childId, 'yearbook.write');
  const t = await getTranslator(context);
  const records = await listYearbookRecords(context, childId);
  const years = listChildYears(context, child).reverse();
  const ranges = years.map((year) => getYearbookRange(year, child.birthDate));
  const counts = await countMemoriesByRange(context.database, childId, ranges);
  return years.map((year, index) => ({
    ...year,
    title: suggestCoverTitle(t, year, child),
    memoryCount: counts[index].memoryCount,
    isFinished: ranges[index].end < getToday(context),
    yearbookId: findYear(records, year)?.id ?? null,
  }));
}

/** Returns the ID of the child's yearbook for that year. One that exists is left unchanged. */
export function createYearbook(context, { childId, yearType, year }) {
  return runInTransaction(context, async (transactionContext) => {
    const key = { childId, yearType, year };
    const child = await authorizeChild(transactionContext, childId, 'yearbook.write');
    const record = findYear(await selectYearbooks(transactionContext.database, childId), key);
    if (record && !isYearbookCleared(record)) return record.id;

    await assertChildHasFeature(transactionContext, child, 'yearbooks');
    if (!findYear(listChildYears(context, child), key)) {
      throw new AppError('year_invalid', `year ${year} is out of range for yearType ${yearType}`);
    }
    const accountId = await getDerivationAccountId(transactionContext, child);
    const id = record?.id ?? getYearbookId({ ...key, accountId });
    const coverTitle = suggestCoverTitle(await getTranslator(transactionContext), key, child);
    await writeRecord(transactionContext, { ...createClearedYearbook({ ...key, id }), coverTitle });
    return id;
  });
}

/**
 * `baseRecord` is the record that the form was opened with. A null `text` or `photoIds` selects the
 * suggestion. The plan never blocks an edit.
 */
export async function saveChapter(context, { baseRecord, month, text, photoIds }) {
  const chapter = encodeChapter(month, { text: text && normalizeParagraphs(text), photoIds });
  // A text that sync joined from two devices can exceed the limit, and must stay saveable.
  const maxLength = Math.max(
    MAX_CHAPTER_TEXT_LENGTH,
    countCodePoints(baseRecord.chapters[month - 1].text),
  );
  validateTextLength('text', chapter.text, maxLength);
  validatePhotoCount(photoIds?.length ?? 0);
  const chapters = baseRecord.chapters.map((other) => (other.month === month ? chapter : other));
  await saveEdit(context, baseRecord, { chapters });
}

/** A null `photoId` selects the suggestion. */
export async function saveCover(context, { baseRecord, ...values }) {
  const coverTitle = normalizeLine(values.title);
  const dedication = normalizeParagraphs(values.dedication);
  validateRequiredText('title', coverTitle);
  validateTextLength('title', coverTitle, MAX_TITLE_LENGTH);
  validateTextLength('dedication', dedication, MAX_DEDICATION_LENGTH);
  const child = await authorizeChild(context, baseRecord.childId, 'yearbook.write');
  const suggestedTitle = suggestCoverTitle(await getTranslator(context), baseRecord, child);
  await saveEdit(context, baseRecord, {
    coverTitle,
    isCoverTitleEdited: coverTitle !== suggestedTitle,
    coverPhotoId: values.photoId,
    theme: values.theme,
    dedication,
  });
}

/** Keeps one of the titles that devices wrote at the same time, and discards the others. */
export function chooseCoverTitle(context, { baseRecord, title }) {
  return saveEdit(context, baseRecord, { coverTitle: title });
}

export function setCaptions(context, { id, hasCaptions }) {
  return updateRecord(context, id, (record) => ({ ...record, hasCaptions }));
}

export function setPrivateMemories(context, { id, isIncluded }) {
  const privateMemories = { isIncluded, excludedIds: [] };
  return updateRecord(context, id, (record) => ({ ...record, privateMemories }));
}

/** Discards the owner's edits. The memories are not affected. */
export function deleteYearbook(context, id) {
  return updateRecord(context, id, createClearedYearbook);
}

// The merge keeps a change that sync stored while the form was open.
function saveEdit(context, base, changes) {
  return updateRecord(context, base.id, (remote) => {
    const record = mergeYearbook({ base, local: { ...base, ...changes }, remote });
    // If the yearbook was deleted while the form was open, coverTitle is empty. This undeletes it.
    return { ...record, coverTitle: record.coverTitle || base.coverTitle };
  });
}

function updateRecord(context, id, getNextRecord) {
  return runInTransaction(context, async (transactionContext) => {
    const { record, child } = await getYearbookRecord(transactionContext, id);
    const nextRecord = getNextRecord(record);
    const quotedPassages = await listQuotedPassages(transactionContext, nextRecord, child);
    await writeRecord(transactionContext, { ...nextRecord, quotedPassages });
  });
}

function writeRecord(context, record) {
  return saveRecords(context.database, 'yearbook', [
    { ...record, updatedAt: getTimestamp(context) },
  ]);
}

function listChildYears(context, { birthDate }) {
  const today = getToday(context);
  return YEAR_TYPES.flatMap((yearType) =>
    listYears({ yearType, birthDate, today }).map((year) => ({ yearType, year })),
  );
}

function findYear(items, { yearType, year }) {
  return items.find((item) => item.yearType === yearType && item.year === year);
}

function validatePhotoCount(photoCount) {
  if (photoCount <= MAX_CHAPTER_PHOTO_COUNT) return;
  throw new AppError(
    'limit_exceeded',
    `photoCount ${photoCount} exceeds the maximum ${MAX_CHAPTER_PHOTO_COUNT}`,
    { reason: 'chapterPhotos', maximum: MAX_CHAPTER_PHOTO_COUNT },
  );
}
