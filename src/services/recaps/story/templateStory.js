import { stripFullStop } from '@minnebo/domain/quotes.js';
import { sampleEvenly } from '@minnebo/domain/sampling.js';
import { intersection, union, uniq, uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { i18n, LANGUAGES } from '../../../i18n/index.js';
import { groupByKey } from '../../../utils/collections.js';
import { formatList, formatQuote } from '../../../utils/formatters.js';
import { describeAge, describeBirth, describeFirstHolidays } from './calendar.js';
import { describeUntitledHighlight } from './highlight.js';
import {
  findMostLovedMemory,
  formatContents,
  formatWeekday,
  getExcerpt,
  groupMemories,
  hasVisualMedia,
  hasWords,
  MAX_EXCERPT_LENGTH,
  MAX_MILESTONE_COUNT,
  pickVariant,
} from './inputs.js';

const MAX_TITLE_COUNTS = { week: 3, month: 3, year: 4 };
const MAX_NOTE_COUNTS = { week: 2, month: 2, year: 3 };
const MAX_AUTHOR_COUNT = 3;
const CLOSING_VARIANTS = ['pictures', 'look', 'rest', 'keep', 'enjoy', 'see', 'share'];

/** A memory's words always stand in quotation marks, which is how `quotesMemory` finds short ones. */
export function buildTemplateStory(t, inputs) {
  const { child, recap, memories } = inputs;
  const { moments, milestones, quotes } = groupMemories(memories);
  const titleList = formatTitles(t, moments, MAX_TITLE_COUNTS[recap.period]);
  const milestoneSummary = summarizeMilestones(t, milestones);
  const opening = t('recapStory.opening', {
    context: recap.period,
    name: child.name,
    moments: t('recapStory.moments', { count: memories.length }),
    list:
      titleList ??
      (milestoneSummary && t('recapStory.milestoneList', milestoneSummary)) ??
      describeUntitledHighlight(t, inputs),
  });
  const paragraphs = [
    [
      opening,
      describeBirth(t, inputs),
      describeFirstHolidays(t, inputs),
      // Without titles, the opening has named the milestones.
      titleList && milestoneSummary && describeMilestones(t, milestoneSummary),
    ],
    ...describeNotes(t, inputs).map((note) => [note]),
    [describeQuote(t, inputs, quotes)],
    [describeAuthors(t, inputs), describeHearts(t, inputs)],
    [describeAge(t, inputs), describePictures(t, inputs)],
  ];
  return paragraphs
    .map((paragraph) => paragraph.filter(Boolean).join(' '))
    .filter(Boolean)
    .join('\n\n');
}

/** Corrects the count that an edited story has kept from the template's opening, in any language. */
export function replaceMemoryCount(story, previousCount, count) {
  return LANGUAGES.reduce((text, language) => {
    const t = i18n.getFixedT(language);
    const pattern = new RegExp(`\\b${t('recapStory.moments', { count: previousCount })}\\b`);
    return text.replace(pattern, t('recapStory.moments', { count }));
  }, story);
}

/** Prefers occasions. Returns null without a title. */
function formatTitles(t, moments, maxCount) {
  const highlights = pickDistinct(moments, 'title', maxCount, ({ kind }) => kind === 'occasion');
  const labels = highlights.map(({ title }) => quoteTitle(t, title));
  return labels.length > 0 ? formatList(t, labels) : null;
}

/** Returns the `count` of distinct titles and a `list` of some of them, or null without a title. */
function summarizeMilestones(t, milestones) {
  const titles = uniq(milestones.map(({ title }) => title).filter(Boolean));
  if (titles.length === 0) return null;
  const labels = sampleEvenly(titles, MAX_MILESTONE_COUNT).map((title) => quoteTitle(t, title));
  return { count: titles.length, list: formatList(t, labels) };
}

function describeMilestones(t, summary) {
  const isSample = summary.count > MAX_MILESTONE_COUNT;
  return t(isSample ? 'recapStory.manyMilestones' : 'recapStory.milestones', summary);
}

/** Introduces the first note, and each one whose author differs from that of the previous note. */
function describeNotes(t, { recap, memories, authorNames }) {
  const candidates = memories.filter(({ kind }) => kind !== 'quote');
  const notes = pickDistinct(candidates, 'body', MAX_NOTE_COUNTS[recap.period], fitsExcerpt);
  const variant = pickVariant(recap, ['journal', 'words', 'written']);
  return notes.map(({ authorId, body }, index) => {
    const quote = formatQuote(t, getExcerpt(body));
    if (index > 0 && authorId === notes[index - 1].authorId) return quote;
    const author = authorNames.get(authorId);
    return t(`recapStory.notes.${author ? 'author' : variant}`, { author, quote });
  });
}

function describeQuote(t, { child, recap }, quotes) {
  const [memory] = pickDistinct(quotes, 'body', 1, fitsExcerpt);
  if (!memory) return null;
  return t(`recapStory.quotes.${pickVariant(recap, ['own', 'said', 'put'])}`, {
    name: child.name,
    quote: formatQuote(t, getExcerpt(memory.body)),
  });
}

/** Names those who added the most, if more than one person added something. */
function describeAuthors(t, { recap, memories, authorNames }) {
  const groups = [...groupByKey(memories, ({ authorId }) => authorId)];
  const variant = pickVariant(recap, ['added', 'from']);
  const clauses = groups
    .filter(([authorId]) => authorNames.get(authorId))
    .sort(([, first], [, second]) => second.length - first.length)
    .slice(0, MAX_AUTHOR_COUNT)
    .map(([authorId, group]) =>
      t(`recapStory.authors.${variant}`, {
        author: authorNames.get(authorId),
        contents: formatContents(t, group, 'amounts'),
      }),
    );
  return groups.length > 1 ? clauses.join(' ') : null;
}

function describeHearts(t, { recap, memories }) {
  const totalCount = sumBy(memories, (memory) => memory.heartCount);
  if (totalCount === 0) return null;
  const memory = findMostLovedMemory(memories);
  const hearts = t('recapStory.hearts', { count: memory?.heartCount ?? totalCount });
  if (!memory) return t('recapStory.allHearts', { hearts });
  return t(`recapStory.mostLoved.${pickVariant(recap, ['loved', 'family'])}`, {
    hearts,
    label: memory.title ? quoteTitle(t, memory.title) : describeByDay(t, recap, memory),
  });
}

/** Returns for example "a photo from Tuesday", or "a photo from March" in a year. */
function describeByDay(t, { period }, memory) {
  const { date } = memory;
  return t('recapStory.untitledMemory', {
    context: period,
    contents: formatContents(t, [memory], 'kinds'),
    weekday: formatWeekday(t, date),
    date,
  });
}

function describePictures(t, { recap, memories }) {
  if (memories.some(hasWords) || memories.filter(hasVisualMedia).length < 2) return null;
  return t(`recapStory.closings.${pickVariant(recap, CLOSING_VARIANTS)}`, {
    period: t(`recapStory.periods.${recap.period}`),
  });
}

/** Picks memories with distinct, non-empty values of `field`, in order and spread over the period. */
function pickDistinct(memories, field, maxCount, isPreferred) {
  const getValue = (memory) => memory[field].toLowerCase();
  const candidates = uniqBy(memories.filter(getValue), getValue);
  const preferredMemories = sampleEvenly(candidates.filter(isPreferred), maxCount);
  const rankedMemories = union(preferredMemories, sampleEvenly(candidates, maxCount));
  return intersection(candidates, rankedMemories.slice(0, maxCount));
}

function fitsExcerpt({ body }) {
  return body.length <= MAX_EXCERPT_LENGTH;
}

/** Drops a final full stop, since the title stands inside a sentence. */
function quoteTitle(t, title) {
  return formatQuote(t, stripFullStop(title));
}
