import { splitDate } from '@minnebo/domain/calendarDate.js';
import { sampleEvenly } from '@minnebo/domain/sampling.js';
import { groupByKey, indexById } from '../../../../utils/collections.js';
import { formatRecapTitle } from '../../../../utils/recapFormatters.js';
import { renderMemoryCard, renderStoryCard } from './cards.js';
import { renderSections } from './layout.js';

const RECAP_THUMBNAIL_COUNT = 3;

/**
 * Returns `{ name, fileName, title, subtitle, cover, renderContent() }` for each page of a child.
 * `journal` is `{ child, childNumber, memories, recaps, letters }`, with only unlocked letters.
 */
export function listPages(t, journal) {
  const memories = sortByDate(journal.memories);
  const milestones = memories.filter((memory) => memory.kind === 'milestone');
  const pages = [
    ...listGroups(memories, getYear).map((group) => createYearPage(t, journal.child, group)),
    milestones.length > 0 && createMilestonesPage(t, journal.child, milestones),
    journal.recaps.length > 0 && createRecapsPage(t, journal),
    journal.letters.length > 0 && createLettersPage(t, journal),
  ];
  return pages
    .filter(Boolean)
    .map((page) => ({ ...page, fileName: `child-${journal.childNumber}-${page.name}.html` }));
}

function createYearPage(t, child, memories) {
  const year = getYear(memories[0]);
  const createMonthSection = (monthMemories) => ({
    id: `month-${getMonth(monthMemories[0])}`,
    title: t('htmlExport.month', { date: monthMemories[0].date }),
    subtitle: t('format.memories', { count: monthMemories.length }),
    cards: monthMemories.map((memory) => renderMemoryCard(t, child, memory)),
  });
  return {
    name: year,
    title: year,
    subtitle: t('format.memories', { count: memories.length }),
    cover: selectCover(memories),
    renderContent: () =>
      renderSections(
        t('htmlExport.months'),
        listGroups(memories, getMonth).map(createMonthSection),
      ),
  };
}

function createMilestonesPage(t, child, milestones) {
  return {
    ...createCollectionPage(t, 'milestones', milestones, (memory) =>
      renderMemoryCard(t, child, memory),
    ),
    cover: selectCover(milestones),
  };
}

function createRecapsPage(t, { child, memories, recaps }) {
  const memoriesById = indexById(memories);
  const items = recaps.map((recap) => ({ ...recap, date: recap.end }));
  return createCollectionPage(t, 'recaps', items, (recap) => {
    // A part of an export holds only some of the memories.
    const thumbnails = listThumbnails(recap.memoryIds.flatMap((id) => memoriesById.get(id) ?? []));
    return renderStoryCard({
      badge: t(`recaps.periods.${recap.period}`),
      title: formatRecapTitle(t, child, recap),
      text: recap.story,
      caption: t('format.memories', { count: recap.memoryIds.length }),
      thumbnails: sampleEvenly(thumbnails, RECAP_THUMBNAIL_COUNT),
    });
  });
}

function createLettersPage(t, { child, letters }) {
  const items = letters.map((letter) => ({ ...letter, date: letter.unlockDate }));
  return createCollectionPage(t, 'letters', items, (letter) =>
    renderStoryCard({
      badge: t('letters.openedOn', { date: letter.unlockDate }),
      title: letter.title || t('letters.untitled', { name: child.name }),
      text: letter.body,
      caption: t('htmlExport.writtenOn', { date: letter.createdAt }),
    }),
  );
}

/** A page of `items`, grouped by the year of their `date`. */
function createCollectionPage(t, name, items, renderCard) {
  const formatCount = ({ length }) => t(`backup.counts.${name}`, { count: length });
  const createYearSection = (yearItems) => ({
    id: `year-${getYear(yearItems[0])}`,
    title: getYear(yearItems[0]),
    subtitle: formatCount(yearItems),
    cards: yearItems.map(renderCard),
  });
  const sortedItems = sortByDate(items);
  return {
    name,
    title: t(`htmlExport.collections.${name}`),
    subtitle: formatCount(items),
    renderContent: () =>
      renderSections(
        t('htmlExport.years'),
        listGroups(sortedItems, getYear).map(createYearSection),
      ),
  };
}

/** Returns the middle thumbnail. A private photo never becomes a cover. */
function selectCover(memories) {
  const thumbnails = listThumbnails(memories.filter((memory) => !memory.isPrivate));
  return sampleEvenly(thumbnails, 1)[0];
}

function listThumbnails(memories) {
  return memories
    .flatMap((memory) => memory.media.map((item) => item.thumbnailFile))
    .filter(Boolean);
}

/** IDs are UUIDv7, so they order the items of one date by their creation. */
function sortByDate(items) {
  const getSortKey = ({ date, id }) => `${date}${id}`;
  return [...items].sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

function listGroups(items, getKey) {
  return [...groupByKey(items, getKey).values()];
}

function getYear({ date }) {
  return splitDate(date).year;
}

function getMonth({ date }) {
  return splitDate(date).month;
}
