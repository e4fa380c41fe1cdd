import { AppError } from '@minnebo/domain/errors.js';
import { MAX_BODY_LENGTH } from '@minnebo/domain/records/fields.js';
import { countCodePoints, normalizeParagraphs } from '@minnebo/domain/text.js';
import { validateRequiredText, validateTextLength } from '@minnebo/domain/validation.js';
import { selectListedFacts, selectPeriodFacts } from '../../database/recapMemories.js';
import { recapTable } from '../../database/recaps.js';
import { saveRecords } from '../../database/records.js';
import { selectById } from '../../database/table.js';
import { listIds } from '../../utils/collections.js';
import { getChild, getUserId, isRecordWritable } from '../access.js';
import { runInTransaction } from '../journal.js';
import { getTranslator } from '../settings.js';
import { assertFullyPulled } from '../sync/partialPull.js';
import { getTimestamp } from '../time.js';
import { getGenerationTimestamp } from './generation.js';
import { createRecapNotFoundError } from './recaps.js';
import { buildTemplateStory, generateModelStory } from './story.js';

// These functions change an existing recap, so none of them needs Premium.

/**
 * Stores the owner's `story`. `baseStory` is the text that the edit started from, so that an edit
 * from another device is kept too. `shouldRelist` also lists the period's current shared memories.
 */
export function saveRecapStory(context, { id, story, baseStory, shouldRelist = false }) {
  const text = normalizeParagraphs(story);
  return updateRecap(context, id, async (transactionContext, recap) => {
    validateRequiredText('story', text);
    // A merge can leave a story that is already longer than the limit.
    validateTextLength('story', text, Math.max(MAX_BODY_LENGTH, countCodePoints(recap.story)));
    const isEditedElsewhere = recap.isStoryEdited && ![baseStory, text].includes(recap.story);
    return {
      story: isEditedElsewhere ? `${recap.story}\n\n${text}` : text,
      isStoryEdited: true,
      updatedAt: getTimestamp(context),
      ...(shouldRelist &&
        getListChanges(recap, await listSharedMemoryIds(transactionContext, recap))),
    };
  });
}

/** Returns a new story about the listed shared memories, without storing it. */
export async function suggestRecapStory(context, id) {
  const { child, recap } = await getManagedRecap(context, id);
  const memories = await selectListedFacts(context.database, id);
  assertHasMemories(recap, memories);
  return composeStory(context, { child, recap, memories });
}

/** Replaces the memories with the period's shared ones, and the story with a generated one. */
export async function regenerateRecap(context, id) {
  const { child, recap } = await getManagedRecap(context, id);
  const memories = await listPeriodFacts(context, recap);
  const story = await composeStory(context, { child, recap, memories });
  await updateRecap(context, id, (transactionContext, storedRecap) => {
    // The model takes seconds, and an edit that was saved in that time must not be lost.
    if (storedRecap.isStoryEdited && storedRecap.story !== recap.story) return null;
    return {
      story,
      isStoryEdited: false,
      ...getListChanges(storedRecap, listIds(memories)),
      updatedAt: getGenerationTimestamp(context, memories),
    };
  });
}

/** Stores the fields that `getChanges(transactionContext, recap)` returns, unless it returns null. */
export function updateRecap(context, id, getChanges) {
  return runInTransaction(context, async (transactionContext) => {
    const { recap } = await getManagedRecap(transactionContext, id);
    const changes = await getChanges(transactionContext, recap);
    if (!changes) return;
    await saveRecords(transactionContext.database, 'recap', [{ ...recap, ...changes }]);
  });
}

async function getManagedRecap(context, id) {
  const recap = await selectById(context.database, recapTable, id);
  if (!recap) throw createRecapNotFoundError(id);
  const child = await getChild(context, recap.childId);
  if (!isRecordWritable(child, { type: 'recap', row: recap }, await getUserId(context))) {
    throw new AppError('forbidden', `recapId ${id} is not editable by the user`);
  }
  return { recap, child };
}

async function listPeriodFacts(context, recap) {
  await assertFullyPulled(context, recap.childId);
  const memories = await selectPeriodFacts(context.database, recap);
  assertHasMemories(recap, memories);
  return memories;
}

/** A memory that has moved out of the period stays listed, because the story can still quote it. */
async function listSharedMemoryIds(context, recap) {
  const periodMemories = await listPeriodFacts(context, recap);
  const listedMemories = await selectListedFacts(context.database, recap.id);
  return [...new Set(listIds([...periodMemories, ...listedMemories]))];
}

/** A recap that loses a memory must be sent again, also if sync has not withdrawn it yet. */
function getListChanges(recap, memoryIds) {
  const keptIds = new Set(memoryIds);
  return {
    memoryIds,
    sentAt: recap.memoryIds.every((id) => keptIds.has(id)) ? recap.sentAt : null,
  };
}

function assertHasMemories(recap, memories) {
  if (memories.length > 0) return;
  throw new AppError('recap_empty', `recapId ${recap.id} has no shared memory`);
}

async function composeStory(context, facts) {
  const t = await getTranslator(context);
  return (await generateModelStory(context, t, facts)) ?? buildTemplateStory(t, facts);
}
