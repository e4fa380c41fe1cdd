import { z } from 'zod';
import { findPassages, listPassages } from '../quotes.js';
import {
  decodeChapter,
  getYearbookId,
  isYearbookCleared,
  joinEditedTexts,
  listCoverTitles,
  MAX_CHAPTER_PHOTO_COUNT,
  MAX_PHOTO_IDS_LENGTH,
} from '../yearbook.js';
import { defineRecordType } from './defineRecordType.js';
import {
  defineOptionalField,
  idSchema,
  mergedTextSchema,
  timestampSchema,
  titleSchema,
} from './fields.js';
import {
  isChangedOnBothSides,
  mergeFields,
  mergeSelection,
  mergeText,
  selectSelectionSide,
} from './threeWayMerge.js';

const MAX_QUOTED_PASSAGE_COUNT = 2000;
const MAX_EXCLUDED_ID_COUNT = 20_000;

// `month` is the chapter's number, 1 to 12. `photoIds` are media item IDs.
const chapterSchema = z.object({
  month: z.int().min(1).max(12),
  text: mergedTextSchema,
  isTextEdited: z.boolean().optional(),
  photoIds: z.array(idSchema).max(MAX_PHOTO_IDS_LENGTH),
  additionalPhotoIds: defineOptionalField(
    z.array(idSchema).max(MAX_CHAPTER_PHOTO_COUNT - MAX_PHOTO_IDS_LENGTH),
  ),
});

// `isOwn` is true if the yearbook's owner wrote the memory.
const passageSchema = z.object({ memoryId: idSchema, text: titleSchema, isOwn: z.boolean() });

// With yearType `age`, `year` is the year of life, starting at 1.
const schema = z.object({
  childId: idSchema,
  yearType: z.enum(['age', 'calendar']).default('calendar'),
  year: z.int().min(1).max(9999),
  coverTitle: mergedTextSchema,
  isCoverTitleEdited: z.boolean().optional(),
  coverPhotoId: idSchema.nullable().default(null),
  // Not an enum, so that a later version's theme still syncs.
  theme: defineOptionalField(titleSchema),
  dedication: defineOptionalField(mergedTextSchema),
  hasCaptions: defineOptionalField(z.boolean()),
  // If `isIncluded`, the suggestions use the private memories other than `excludedIds`.
  privateMemories: defineOptionalField(
    z.object({
      isIncluded: z.boolean(),
      excludedIds: z.array(idSchema).max(MAX_EXCLUDED_ID_COUNT),
    }),
  ),
  // Stored because a quoted memory can move to another year, or be hidden by its author.
  quotedPassages: defineOptionalField(z.array(passageSchema).max(MAX_QUOTED_PASSAGE_COUNT)),
  chapters: z.array(chapterSchema).length(12),
  updatedAt: defineOptionalField(timestampSchema),
});

export default defineRecordType({
  schema,
  merge: (versions) => ({ data: mergeYearbook(versions) }),
  deriveId: getYearbookId,
  mapReferences: ({ privateMemories, quotedPassages }, mapId) => ({
    privateMemories: privateMemories && {
      ...privateMemories,
      excludedIds: privateMemories.excludedIds.map(mapId),
    },
    quotedPassages: quotedPassages?.map((passage) => ({
      ...passage,
      memoryId: mapId(passage.memoryId),
    })),
  }),
  export: {
    key: 'yearbooks',
    schema,
    listContentValues: (yearbook) => [yearbook.childId, yearbook.yearType, yearbook.year],
    isDeleted: isYearbookCleared,
    isIncluded: (yearbook, selection) => !quotesOmittedText(yearbook, selection),
    mergeNewerVersion: ({ stored, restored }) => ({
      record: mergeYearbook({ base: null, local: stored, remote: restored }),
    }),
  },
});

export function mergeYearbook({ base, local, remote }) {
  // A version from 1.0.0 lacks the optional fields, which is no change to them.
  const versions = {
    base,
    local,
    remote: base ? remote : { ...local, ...omitUnknownFields(remote) },
  };
  const yearbook = {
    ...mergeFields(versions),
    ...mergeCoverTitle(versions),
    ...mergeDedication(versions),
    coverPhotoId: mergeSelection(versions, 'coverPhotoId'),
    chapters: remote.chapters.map((chapter, index) =>
      mergeChapter({ base: base?.chapters[index], local: local.chapters[index], remote: chapter }),
    ),
  };
  const passages = [remote, local].flatMap((version) => version.quotedPassages ?? []);
  if (passages.length === 0) return yearbook;
  return { ...yearbook, quotedPassages: filterQuotedPassages(yearbook, passages) };
}

/** Returns the distinct `passages` in the edited texts. The limit drops those with `isOwn` first. */
export function filterQuotedPassages(yearbook, passages) {
  const entries = findPassages(joinEditedTexts(yearbook), passages).map((passage) => [
    `${passage.memoryId} ${passage.text}`,
    passage,
  ]);
  return [...new Map(entries).values()]
    .sort((first, second) => first.isOwn - second.isOwn)
    .slice(0, MAX_QUOTED_PASSAGE_COUNT);
}

function quotesOmittedText(yearbook, { omittedMemories, memoryIds }) {
  const omittedPassages = [
    ...listPassages(omittedMemories),
    ...(yearbook.quotedPassages ?? []).filter(
      ({ memoryId, isOwn }) => !isOwn && !memoryIds.has(memoryId),
    ),
  ];
  return findPassages(joinEditedTexts(yearbook), omittedPassages).length > 0;
}

function omitUnknownFields(version) {
  return Object.fromEntries(Object.entries(version).filter(([, value]) => value !== undefined));
}

/** Two edited titles are both stored, as version 1.0.0 stores them, until the owner chooses one. */
function mergeCoverTitle(versions) {
  const { text, isEdited } = mergeText(versions, 'coverTitle', 'isCoverTitleEdited');
  const sides = [versions.remote, versions.local];
  const isConflict =
    sides.every((side) => side.isCoverTitleEdited) &&
    isChangedOnBothSides(versions, (version) => version.coverTitle);
  const titles = isConflict ? new Set(sides.flatMap(listCoverTitles)) : [text];
  return { coverTitle: [...titles].join('\n\n'), isCoverTitleEdited: isEdited };
}

function mergeDedication({ base, local, remote }) {
  if (!local.dedication && !remote.dedication) return {};
  const extractDedication = ({ dedication }) => ({
    text: dedication ?? '',
    isEdited: Boolean(dedication),
  });
  const versions = {
    base: base && extractDedication(base),
    local: extractDedication(local),
    remote: extractDedication(remote),
  };
  return { dedication: mergeText(versions, 'text', 'isEdited').text };
}

function mergeChapter(versions) {
  const { text, isEdited } = mergeText(versions, 'text', 'isTextEdited');
  const serializePhotoIds = (chapter) => JSON.stringify(decodeChapter(chapter).photoIds);
  const photoSide = selectSelectionSide(versions, 'photoIds', serializePhotoIds);
  return { ...photoSide, text, isTextEdited: isEdited };
}
