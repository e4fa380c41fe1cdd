import { z } from 'zod';
import { filterByDateRange } from '../calendarDate.js';
import { getYearbookId, getYearbookRange, isYearbookCleared } from '../yearbook.js';
import { defineRecordType } from './defineRecordType.js';
import {
  defineOptionalField,
  idSchema,
  MAX_CHAPTER_PHOTO_COUNT,
  mergedTextSchema,
  timestampSchema,
} from './fields.js';
import { mergeFields, mergeSelection, mergeText } from './threeWayMerge.js';

// `month` is the chapter's number, 1 to 12. `photoIds` are media item IDs.
const chapterSchema = z.object({
  month: z.int().min(1).max(12),
  text: mergedTextSchema,
  isTextEdited: z.boolean().optional(),
  photoIds: z.array(idSchema).max(MAX_CHAPTER_PHOTO_COUNT),
});

// With yearType `age`, `year` is the year of life, starting at 1.
const schema = z.object({
  childId: idSchema,
  yearType: z.enum(['age', 'calendar']).default('calendar'),
  year: z.int().min(1).max(9999),
  coverTitle: mergedTextSchema,
  isCoverTitleEdited: z.boolean().optional(),
  coverPhotoId: idSchema.nullable().default(null),
  chapters: z.array(chapterSchema).length(12),
  updatedAt: defineOptionalField(timestampSchema),
});

export default defineRecordType({
  schema,
  merge: (versions) => ({ data: mergeYearbook(versions) }),
  deriveId: getYearbookId,
  export: {
    key: 'yearbooks',
    schema,
    listContentValues: (yearbook) => [yearbook.childId, yearbook.yearType, yearbook.year],
    isDeleted: isYearbookCleared,
    // A chapter can quote any memory of its year.
    isIncluded: (yearbook, { omittedMemories, birthDate }) =>
      filterByDateRange(omittedMemories, getYearbookRange(yearbook, birthDate)).length === 0,
    mergeNewerVersion: ({ stored, restored }) => ({
      record: mergeYearbook({ base: null, local: stored, remote: restored }),
    }),
  },
});

export function mergeYearbook(versions) {
  const coverTitle = mergeText(versions, 'coverTitle', 'isCoverTitleEdited');
  return {
    ...mergeFields(versions),
    coverTitle: coverTitle.text,
    isCoverTitleEdited: coverTitle.isEdited,
    coverPhotoId: mergeSelection(versions, 'coverPhotoId'),
    chapters: versions.remote.chapters.map((remote, index) =>
      mergeChapter({
        base: versions.base?.chapters[index],
        local: versions.local.chapters[index],
        remote,
      }),
    ),
  };
}

function mergeChapter(versions) {
  const { text, isEdited } = mergeText(versions, 'text', 'isTextEdited');
  const photoIds = mergeSelection(versions, 'photoIds');
  return { ...mergeFields(versions), text, isTextEdited: isEdited, photoIds };
}
