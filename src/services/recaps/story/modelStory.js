import { sampleEvenly } from '@minnebo/domain/sampling.js';
import { v5 as createUuidV5 } from 'uuid';
import { selectById } from '../../../database/common/table.js';
import { modelStoryTable } from '../../../database/recaps/modelStories.js';
import { formatAge } from '../../../utils/formatters.js';
import { generateText } from '../../common/textGeneration.js';
import { getExcerpt, groupMemories, hasWords, MAX_MILESTONE_COUNT } from './inputs.js';

const MAX_QUOTE_COUNT = 3;
const MAX_MOMENT_COUNT = 10;
const MAX_PROMPT_EXCERPT_LENGTH = 200;
const MODEL_LIMITS = { maxLength: 1200, timeoutMs: 20_000 };
// More than maxLength needs, so an answer that is cut off mid-sentence is rejected as too long.
const MAX_TOKEN_COUNT = 600;

// A model story is `{ story, promptHash }`. `story` is null if the model gave no usable answer.

export async function generateModelStory(context, t, inputs) {
  const request = {
    instructions: t('recapStory.instructions'),
    prompt: buildPrompt(t, inputs),
    maxTokens: MAX_TOKEN_COUNT,
  };
  // The model cannot see photos, so without words it could only invent.
  const story = inputs.memories.some(hasWords)
    ? await generateText(context, request, MODEL_LIMITS)
    : null;
  return { story, promptHash: getPromptHash(t, inputs) };
}

/** Returns the stored model story if its `promptHash` matches `inputs` and the language, or null. */
export async function findModelStory({ database }, t, inputs) {
  const modelStory = await selectById(database, modelStoryTable, inputs.recap.id);
  const isCurrent = modelStory && modelStory.promptHash === getPromptHash(t, inputs);
  return isCurrent ? modelStory : null;
}

export function saveModelStory({ database }, { id, childId }, { story, promptHash }) {
  return database.runTransaction((transaction) =>
    modelStoryTable.upsertRows(transaction, [{ id, childId, story, promptHash }]),
  );
}

/** JSON escapes an unpaired surrogate, which uuid cannot encode. */
export function getPromptHash(t, inputs) {
  return createUuidV5(JSON.stringify(buildPrompt(t, inputs)), createUuidV5.URL);
}

/** The model's context is small, so it gets a sample of the memories, spread over the period. */
function buildPrompt(t, { child, recap, memories }) {
  const { milestones, quotes, moments } = groupMemories(memories);
  const sample = new Set([
    ...sampleEvenly(milestones, MAX_MILESTONE_COUNT),
    ...sampleEvenly(quotes, MAX_QUOTE_COUNT),
    ...sampleEvenly(moments, MAX_MOMENT_COUNT),
  ]);
  const heading = t('recapStory.promptHeading', {
    name: child.name,
    age: formatAge(t, child.birthDate, recap.end),
    start: recap.start,
    end: recap.end,
    memoryCount: memories.length,
  });
  const lines = memories
    .filter((memory) => sample.has(memory))
    .map((memory) => formatLine(t, memory));
  return [heading, ...lines].join('\n');
}

function formatLine(t, { date, kind, title, body }) {
  const excerpt = getExcerpt(body, MAX_PROMPT_EXCERPT_LENGTH);
  return [t('format.date', { date }), t(`memory.kinds.${kind}`), title, excerpt]
    .filter(Boolean)
    .join(' | ');
}
