import { filterByDateRange } from '@minnebo/domain/calendarDate.js';
import { AppError } from '@minnebo/domain/errors.js';
import { decodeChapter, isYearbookCleared, listChapterRanges } from '@minnebo/domain/yearbook.js';
import { selectMemoriesInRange } from '../../database/memories.js';
import { selectCoverPhoto, selectHiddenMemoryTexts } from '../../database/yearbooks.js';
import { indexById } from '../../utils/collections.js';
import { getTranslator } from '../settings.js';
import { getToday } from '../time.js';
import { containsPassage, formatExcerpt, hasExcerpt, listPassages } from './excerpts.js';
import { getChapterHeading } from './headings.js';
import { listPhotos, suggestPhotos, suggestText } from './suggestions.js';
import { getCover, getYearbookRecord } from './yearbooks.js';

/**
 * Returns the yearbook as it is shown and printed: the owner's edits, and suggestions from the
 * current memories for the rest. `photos` are all photos of the year.
 */
export async function getYearbook(context, id) {
  const { record, child } = await getYearbookRecord(context, id);
  if (isYearbookCleared(record)) throw new AppError('not_found', `yearbookId ${id} is deleted`);

  const cover = await getCover(context, record, child);
  const yearRange = { childId: child.id, start: cover.start, end: cover.end };
  const memories = await selectMemoriesInRange(context.database, yearRange);
  const privatePassages = listPassages(await selectHiddenMemoryTexts(context.database, yearRange));
  const photos = listPhotos(memories);
  const photosById = indexById(photos);
  const t = await getTranslator(context);
  const sources = {
    record,
    child,
    memories,
    privatePassages,
    photosById,
    today: getToday(context),
  };
  const coverPhoto = photosById.get(cover.photo?.id) ?? null;
  const suggestedItem = await selectCoverPhoto(context.database, {
    ...yearRange,
    coverPhotoId: null,
  });

  return {
    record,
    child,
    photos,
    memories,
    privatePassages,
    cover: {
      ...cover,
      photo: coverPhoto,
      suggestedPhoto: photosById.get(suggestedItem?.id) ?? null,
      isPrivate: Boolean(coverPhoto?.memory.isPrivate),
    },
    chapters: listChapterRanges(record, child.birthDate).map((range) =>
      buildChapter(t, range, sources),
    ),
  };
}

/** Returns one chapter, with the `candidatePhotos` and `excerpts` that the owner can add to it. */
export async function getChapter(context, { id, month }) {
  const { record, chapters, memories, privatePassages } = await getYearbook(context, id);
  const chapter = chapters[month - 1];
  if (!chapter) throw new AppError('not_found', `month ${month} is not a chapter number`);

  const t = await getTranslator(context);
  const monthMemories = filterByDateRange(memories, chapter);
  return {
    ...chapter,
    record,
    privatePassages,
    // A chosen photo stays in its chapter when its memory moves to another month.
    candidatePhotos: [...indexById([...listPhotos(monthMemories), ...chapter.photos]).values()],
    excerpts: monthMemories.filter(hasExcerpt).map((memory) => ({
      id: memory.id,
      text: formatExcerpt(t, memory),
      isPrivate: memory.isPrivate,
    })),
  };
}

function buildChapter(t, range, { record, child, memories, privatePassages, photosById, today }) {
  const edits = decodeChapter(record.chapters[range.month - 1]);
  const monthMemories = filterByDateRange(memories, range);
  const otherChapters = record.chapters.filter(({ month }) => month !== range.month);
  const usedPhotoIds = new Set(otherChapters.flatMap((chapter) => chapter.photoIds));
  const suggestedPhotos = suggestPhotos(
    listPhotos(monthMemories).filter(({ id }) => !usedPhotoIds.has(id)),
  );
  const suggestedText = suggestText(t, { child, range, memories: monthMemories, today });
  // The ID of a deleted photo stays in the record, so restoring its memory brings it back.
  const photos = edits.photoIds?.map((id) => photosById.get(id)).filter(Boolean) ?? suggestedPhotos;
  const hasPrivateText = edits.text !== null && containsPassage(edits.text, privatePassages);

  return {
    ...range,
    ...getChapterHeading(t, record, range, child),
    edits,
    text: edits.text ?? suggestedText,
    photos,
    suggestedText,
    suggestedPhotos,
    isPrivate: hasPrivateText || photos.some(({ memory }) => memory.isPrivate),
  };
}
