import { getAgeInMonths, getAgeInYears } from '@minnebo/domain/age.js';
import { getRecapKind } from '@minnebo/domain/recap.js';
import { sampleEvenly } from '@minnebo/domain/sampling.js';
import { countCodePoints, normalizeLine, stripEnclosingQuotes } from '@minnebo/domain/text.js';
import { groupByKey } from '../../utils/collections.js';
import { formatAge, formatList, formatQuote } from '../../utils/formatters.js';
import { shortenText } from '../../utils/shortenText.js';
import { generateText } from '../textGeneration.js';

// The facts of a story are `{ child, recap, memories }`, with memories from `selectPeriodFacts`.

const MEDIA_TYPES = ['photo', 'video', 'audio'];
const MAX_HIGHLIGHT_COUNTS = { week: 3, month: 3, year: 4 };
const MAX_MILESTONE_COUNT = 6;
const MAX_HIGHLIGHT_LENGTH = 70;
const MAX_EXCERPT_LENGTH = 200;
const MAX_PROMPT_QUOTE_COUNT = 3;
const MAX_PROMPT_MOMENT_COUNT = 10;
const MODEL_LIMITS = { maxLength: 1200, timeoutMs: 20_000 };
// More than maxLength needs, so an answer that is cut off mid-sentence is rejected as too long.
const MAX_TOKEN_COUNT = 600;

export function buildTemplateStory(t, facts) {
  const { child, recap, memories } = facts;
  const groups = groupMemories(memories);
  const opening = t('recapStory.opening', {
    context: recap.period,
    name: child.name,
    moments: t('recapStory.moments', { count: memories.length }),
    list: formatOpeningList(t, facts, groups),
  });
  const paragraphs = [
    // Without moments, the opening has named the milestones.
    [opening, groups.moments.length > 0 && describeMilestones(t, groups.milestones)],
    [describeQuote(t, child, groups.quotes)],
    [describeMedia(t, memories), describeAge(t, facts)],
  ];
  return paragraphs
    .map((paragraph) => paragraph.filter(Boolean).join(' '))
    .filter(Boolean)
    .join('\n\n');
}

/** Returns the on-device model's story, or null. */
export async function generateModelStory(context, t, facts) {
  // The model cannot see photos, so without words it could only invent.
  if (!facts.memories.some(hasText)) return null;
  const request = {
    instructions: t('recapStory.instructions'),
    prompt: buildPrompt(t, facts),
    maxTokens: MAX_TOKEN_COUNT,
  };
  return generateText(context, request, MODEL_LIMITS);
}

/** The model's context is small, so it gets a sample of the memories, spread over the period. */
function buildPrompt(t, { child, recap, memories }) {
  const { milestones, quotes, moments } = groupMemories(memories);
  const sample = new Set([
    ...sampleEvenly(milestones, MAX_MILESTONE_COUNT),
    ...sampleEvenly(quotes, MAX_PROMPT_QUOTE_COUNT),
    ...sampleEvenly(moments, MAX_PROMPT_MOMENT_COUNT),
  ]);
  const lines = memories
    .filter((memory) => sample.has(memory))
    .map(({ date, kind, title, body }) =>
      [t('format.date', { date }), t(`memory.kinds.${kind}`), title, getExcerpt(body)]
        .filter(Boolean)
        .join(' | '),
    );
  const heading = t('recapStory.facts', {
    name: child.name,
    age: formatAge(t, child.birthDate, recap.end),
    start: recap.start,
    end: recap.end,
    memoryCount: memories.length,
  });
  return [heading, ...lines].join('\n');
}

/** Leaves out memories without words. `moments` are those that are neither milestones nor quotes. */
function groupMemories(memories) {
  const groups = groupByKey(memories.filter(hasText), ({ kind }) =>
    kind === 'milestone' || kind === 'quote' ? kind : 'moment',
  );
  return {
    milestones: groups.get('milestone') ?? [],
    quotes: groups.get('quote') ?? [],
    moments: groups.get('moment') ?? [],
  };
}

function hasText({ title, body }) {
  return title !== '' || body !== '';
}

/** Names the moments. Without any it names the milestones, and without those a few of the days. */
function formatOpeningList(t, { recap, memories }, { moments, milestones }) {
  const maxCount = MAX_HIGHLIGHT_COUNTS[recap.period];
  if (moments.length > 0) return formatList(t, listHighlights(t, moments, maxCount));
  const milestoneSummary = summarizeMilestones(t, milestones);
  if (milestoneSummary) return t('recapStory.milestoneList', milestoneSummary);
  const dates = [...new Set(memories.map(({ date }) => date))];
  const days = sampleEvenly(dates, maxCount).map((date) => t('recapStory.day', { date }));
  return t('recapStory.dayList', { list: formatList(t, days) });
}

/** Prefers occasions, then other titles, then the beginnings of untitled texts. */
function listHighlights(t, moments, maxCount) {
  const momentsByText = groupByKey(moments, ({ title, body }) => (title || body).toLowerCase());
  const distinctMoments = [...momentsByText.values()].map(([firstMoment]) => firstMoment);
  const titledMoments = distinctMoments.filter(({ title }) => title !== '');
  const candidateLists = [
    titledMoments.filter(({ kind }) => kind === 'occasion'),
    titledMoments,
    distinctMoments,
  ];
  const rankedMoments = new Set(candidateLists.flatMap((list) => sampleEvenly(list, maxCount)));
  const highlights = [...rankedMoments].slice(0, maxCount);
  return distinctMoments
    .filter((moment) => highlights.includes(moment))
    .map(({ title, body }) => quoteLabel(t, title || getExcerpt(body, MAX_HIGHLIGHT_LENGTH)));
}

/** Returns the `count` of distinct titles and a `list` of some of them, or null without a title. */
function summarizeMilestones(t, milestones) {
  const titles = [...new Set(milestones.map(({ title }) => title).filter(Boolean))];
  if (titles.length === 0) return null;
  const labels = sampleEvenly(titles, MAX_MILESTONE_COUNT).map((title) => quoteLabel(t, title));
  return { count: titles.length, list: formatList(t, labels) };
}

function describeMilestones(t, milestones) {
  const summary = summarizeMilestones(t, milestones);
  if (!summary) return null;
  const isSample = summary.count > MAX_MILESTONE_COUNT;
  return t(isSample ? 'recapStory.manyMilestones' : 'recapStory.milestones', summary);
}

/** Prefers a quote that fits whole. */
function describeQuote(t, child, quotes) {
  if (quotes.length === 0) return null;
  const shortQuotes = quotes.filter(({ body }) => countCodePoints(body) <= MAX_EXCERPT_LENGTH);
  const { body } = sampleEvenly(shortQuotes, 1)[0] ?? quotes[0];
  return t('recapStory.quote', { name: child.name, quote: formatQuote(t, getExcerpt(body)) });
}

function describeAge(t, { child: { name, birthDate }, recap }) {
  if (getRecapKind(recap, birthDate) === 'ageYear') {
    return t('recapStory.birthday', { name, years: getAgeInYears(birthDate, recap.start) + 1 });
  }
  if (recap.start <= birthDate) return t('recapStory.birth', { name, birthDate });
  if (getAgeInMonths(birthDate, recap.end) === 0) return null;
  return t('recapStory.age', {
    context: recap.period,
    name,
    age: formatAge(t, birthDate, recap.end),
  });
}

function describeMedia(t, memories) {
  const itemTypes = memories.flatMap((memory) => memory.mediaTypes);
  const amounts = MEDIA_TYPES.filter((type) => itemTypes.includes(type)).map((type) =>
    t(`recapStory.amounts.${type}`, {
      count: itemTypes.filter((itemType) => itemType === type).length,
    }),
  );
  return amounts.length > 0 ? t('recapStory.media', { list: formatList(t, amounts) }) : null;
}

/** Drops a final full stop, since the label stands inside a sentence. */
function quoteLabel(t, text) {
  return formatQuote(t, normalizeLine(text).replace(/([^.])\.$/, '$1'));
}

function getExcerpt(text, maxLength = MAX_EXCERPT_LENGTH) {
  return shortenText(stripEnclosingQuotes(text), maxLength);
}
