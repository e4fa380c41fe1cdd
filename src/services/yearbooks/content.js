import { filterByDateRange, isDateInRange } from '@minnebo/domain/calendarDate.js';
import { AppError } from '@minnebo/domain/errors.js';
import { findPassages } from '@minnebo/domain/quotes.js';
import { decodeChapter, isYearbookCleared, listChapterRanges } from '@minnebo/domain/yearbook.js';
import { selectMemoriesInRange } from '../../database/memories/memories.js';
import { selectCoverPhoto, selectMemoriesOfPhotos } from '../../database/yearbooks.js';
import { indexById } from '../../utils/collections.js';
import { getToday } from '../common/time.js';
import { getTranslator } from '../settings.js';
import { formatExcerpt, hasExcerpt } from './excerpts.js';
import { getChapterHeading } from './headings.js';
import { filterSuggestibleMemories, listPrivatePassages } from './privacy.js';
import { listPhotos, suggestPhotos, suggestText } from './suggestions.js';
import { getCover, getYearbookRecord } from './yearbooks.js';

/**
 * Returns the yearbook as it is shown and printed: the owner's edits, and suggestions from the
 * current memories for the rest. `photos` are all photos of the year.
 */
export async function getYearbook(context, id) {
  const { database } = context;
  const { record, child } = await getYearbookRecord(context, id);
  if (isYearbookCleared(record)) throw new AppError('not_found', `yearbookId ${id} is deleted`);

  const t = await getTranslator(context);
  const cover = await getCover(context, record, child);
  const { start, end } = cover;
  const memories = await selectMemoriesInRange(database, { childId: child.id, start, end });
  const privatePassages = await listPrivatePassages(context, record, child);
  const photos = listPhotos(memories);
  const findPhoto = (item) => photos.find((photo) => photo.id === item?.id) ?? null;
  const coverPhoto = findPhoto(cover.photo);
  const suggestedItem = await selectCoverPhoto(database, { ...record, coverPhotoId: null }, cover);
  const sources = {
    record,
    child,
    privatePassages,
    memories: filterSuggestibleMemories(record, memories),
    chosenPhotosById: await getChosenPhotos(context, record),
    today: getToday(context),
  };

  return {
    record,
    child,
    photos,
    memories,
    privatePassages,
    hasCaptions: Boolean(record.hasCaptions),
    includesPrivate: Boolean(record.privateMemories?.isIncluded),
    omittedMemoryCount: memories.length - sources.memories.length,
    cover: {
      ...cover,
      photo: coverPhoto,
      suggestedPhoto: findPhoto(suggestedItem),
      isPrivate:
        Boolean(coverPhoto?.memory.isPrivate) ||
        findPassages(cover.dedication, privatePassages).length > 0,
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

/** Returns a Map by ID. A corrected date can have moved a chosen photo out of the year. */
async function getChosenPhotos({ database }, { childId, chapters }) {
  const photoIds = chapters.flatMap((chapter) => decodeChapter(chapter).photoIds ?? []);
  const memories = await selectMemoriesOfPhotos(database, childId, photoIds);
  return indexById(listPhotos(memories).filter(({ id }) => photoIds.includes(id)));
}

function buildChapter(t, range, sources) {
  const { record, child, memories, privatePassages, chosenPhotosById, today } = sources;
  const edits = decodeChapter(record.chapters[range.month - 1]);
  const monthMemories = filterByDateRange(memories, range);
  const isAvailable = ({ id }) => !chosenPhotosById.has(id) || edits.photoIds?.includes(id);
  const suggestedPhotos = suggestPhotos(listPhotos(monthMemories).filter(isAvailable));
  // The ID of a deleted photo stays in the record, so it reappears if its memory is undeleted.
  const photos =
    edits.photoIds?.map((id) => chosenPhotosById.get(id)).filter(Boolean) ?? suggestedPhotos;
  const suggestedText = suggestText(t, { child, range, memories: monthMemories, today });
  const isSuggestedTextPrivate = monthMemories.some(
    (memory) =>
      memory.isPrivate && hasExcerpt(memory) && suggestedText.includes(formatExcerpt(t, memory)),
  );
  const hasPrivateText =
    edits.text === null
      ? isSuggestedTextPrivate
      : findPassages(edits.text, privatePassages).length > 0;

  return {
    ...range,
    ...getChapterHeading(t, record, range, child),
    edits,
    text: edits.text ?? suggestedText,
    photos,
    suggestedText,
    suggestedPhotos,
    isSuggestedTextPrivate,
    outOfRangePhotoCount: photos.filter(({ memory }) => !isDateInRange(memory.date, range)).length,
    isPrivate: hasPrivateText || photos.some(({ memory }) => memory.isPrivate),
  };
}
