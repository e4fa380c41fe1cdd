import { AppError } from '@minnebo/domain/errors.js';
import { listQuotedMemories } from '@minnebo/domain/quotes.js';
import { isRecapAutomatic, MIN_RECAP_MEMORY_COUNT } from '@minnebo/domain/recaps/recap.js';
import { MAX_BODY_LENGTH } from '@minnebo/domain/records/fields.js';
import { mergeStory } from '@minnebo/domain/records/recap.js';
import { countCodePoints, normalizeParagraphs } from '@minnebo/domain/text.js';
import { validateRequiredText, validateTextLength } from '@minnebo/domain/validation.js';
import { uniq } from 'es-toolkit/array';
import { saveRecords } from '../../database/common/records.js';
import { selectListedSummaries, selectListedTexts } from '../../database/recaps/recapMemories.js';
import { listIds } from '../../utils/collections.js';
import { getUserId, isRecordWritable } from '../common/access.js';
import { runInTransaction } from '../common/journal.js';
import { getTimestamp } from '../common/time.js';
import { getTranslator } from '../settings.js';
import { assertFullyPulled } from '../sync/pull/partialPull.js';
import { loadRecap, loadStoryInputs } from './content.js';
import { generateModelStory, saveModelStory } from './story/modelStory.js';
import { buildTemplateStory, replaceMemoryCount } from './story/templateStory.js';

// These functions change an existing recap, so none of them needs Premium. `baseStory` is the text
// that a change started from, so that an edit from another device is kept too.

/**
 * Stores the owner's `story` about `memoryIds`, which default to the listed ones. `shouldRelist`
 * lists the current shared memories instead.
 */
export function saveRecapStory(context, { id, story, baseStory, memoryIds, shouldRelist = false }) {
  const text = normalizeParagraphs(story);
  return updateRecap(context, id, async (transactionContext, { child, recap }) => {
    validateRequiredText('story', text);
    // A merge can leave a story that is already longer than the limit.
    validateTextLength('story', text, Math.max(MAX_BODY_LENGTH, countCodePoints(recap.story)));
    const edit = { story: text, isStoryEdited: true, memoryIds: memoryIds ?? recap.memoryIds };
    const content = mergeEdit(recap, edit, baseStory);
    return buildContentChanges(context, recap, {
      ...content,
      ...(shouldRelist && (await relistMemories(transactionContext, child, recap, content))),
    });
  });
}

/** Returns `{ story, memoryIds, promptHash }` for the period's shared memories, without storing it. */
export async function suggestRecapStory(context, id) {
  const { child, recap } = await loadWritableRecap(context, id);
  const t = await getTranslator(context);
  const inputs = await loadCurrentInputs(context, child, recap);
  const modelStory = await generateModelStory(context, t, inputs);
  return {
    ...(modelStory.story ? modelStory : { story: buildTemplateStory(t, inputs), promptHash: null }),
    memoryIds: listIds(inputs.memories),
  };
}

/** Stores `suggestion` with `isStoryEdited` false, which makes an unsent recap automatic again. */
export function acceptRecapSuggestion(context, { id, suggestion, baseStory }) {
  const { story, memoryIds, promptHash } = suggestion;
  return updateRecap(context, id, async (transactionContext, { recap }) => {
    if (promptHash) await saveModelStory(transactionContext, recap, suggestion);
    // With fewer memories there is no automatic recap, and the story would be lost.
    const isStoryEdited = memoryIds.length < MIN_RECAP_MEMORY_COUNT;
    const content = mergeEdit(recap, { story, memoryIds, isStoryEdited }, baseStory);
    return buildContentChanges(context, recap, content);
  });
}

/** Replaces the memories with the period's shared ones, and the story with a generated one. */
export async function regenerateRecap(context, id) {
  const { recap } = await loadWritableRecap(context, id);
  const suggestion = await suggestRecapStory(context, id);
  await acceptRecapSuggestion(context, { id, suggestion, baseStory: recap.story });
}

/**
 * Stores the recap with the fields that `getChanges(transactionContext, { child, recap, memories })`
 * returns, unless it returns null.
 */
export function updateRecap(context, id, getChanges) {
  return runInTransaction(context, async (transactionContext) => {
    const content = await loadWritableRecap(transactionContext, id);
    const changes = await getChanges(transactionContext, content);
    if (!changes) return;
    const { recap } = content;
    const updatedAt = isRecapAutomatic(recap) ? getTimestamp(context) : recap.updatedAt;
    await saveRecap(transactionContext, { ...recap, updatedAt, ...changes });
  });
}

/** Runs in the context's transaction. */
export async function saveRecap({ database }, recap) {
  const { story, sentAt } = recap;
  const memories = await selectListedTexts(database, recap);
  // If the device lacks one of memoryIds, the stored quotations cannot be recalculated.
  const quotations =
    memories.length === recap.memoryIds.length
      ? { story, sentAt, memories: listQuotedMemories(story, memories) }
      : recap.quotations;
  await saveRecords(database, 'recap', [{ ...recap, isOutdated: false, quotations }]);
}

async function loadWritableRecap(context, id) {
  const content = await loadRecap(context, id);
  const record = { type: 'recap', row: content.recap };
  if (isRecordWritable(content.child, record, await getUserId(context))) return content;
  throw new AppError('forbidden', `recapId ${id} is not editable by the user`);
}

async function loadCurrentInputs(context, child, recap) {
  await assertFullyPulled(context, child.id);
  const inputs = await loadStoryInputs(context, child, recap);
  if (inputs.memories.length > 0) return inputs;
  throw new AppError('recap_empty', `recapId ${recap.id} has no shared memory`);
}

function mergeEdit(recap, edit, baseStory) {
  if (!recap.isStoryEdited || recap.story === baseStory) return edit;
  return mergeStory({ base: null, local: edit, remote: recap });
}

/** A memory that has moved out of the period stays listed, because the story can still quote it. */
async function relistMemories(context, child, recap, content) {
  await assertFullyPulled(context, child.id);
  const { memories } = await loadStoryInputs(context, child, recap);
  const listedMemories = await selectListedSummaries(context.database, content);
  const memoryIds = uniq(listIds([...memories, ...listedMemories]));
  const story = replaceMemoryCount(content.story, content.memoryIds.length, memoryIds.length);
  return { story, memoryIds };
}

/** A recap that loses a memory must be sent again, also if sync has not withdrawn it yet. */
function buildContentChanges(context, recap, content) {
  const keptIds = new Set(content.memoryIds);
  return {
    ...content,
    sentAt: recap.memoryIds.every((id) => keptIds.has(id)) ? recap.sentAt : null,
    updatedAt: getTimestamp(context),
  };
}
