import { MIN_RECAP_MEMORY_COUNT } from '@minnebo/domain/recaps/recap.js';
import { selectListedSummaries } from '../../database/recaps/recapMemories.js';
import {
  selectOutdatedAutomaticRecaps,
  selectSentDuplicateId,
} from '../../database/recaps/recaps.js';
import { listIds } from '../../utils/collections.js';
import { getChild } from '../common/access.js';
import { runInTransaction } from '../common/journal.js';
import { getTimestamp } from '../common/time.js';
import { getSetting, getTranslator } from '../settings.js';
import { runSync } from '../sync/index.js';
import { loadStoryInputs } from './content.js';
import { saveRecap } from './editing.js';
import { buildTemplateStory } from './story/templateStory.js';

/** Rewrites and sends each unedited recap that was withdrawn because quoted words were removed. */
export async function resendOutdatedRecaps(context) {
  const ids = listIds(await selectOutdatedAutomaticRecaps(context.database));
  if (ids.length === 0 || !(await getSetting(context, 'isSyncEnabled'))) return;
  // The withdrawal and the edit are in different partitions, so the edit can still be missing.
  await runSync(context);
  await runInTransaction(context, async (transactionContext) => {
    for (const recap of await selectOutdatedAutomaticRecaps(transactionContext.database)) {
      if (ids.includes(recap.id)) await resendRecap(transactionContext, recap);
    }
  });
}

/** Uses the template, because the owner does not read the story first. */
async function resendRecap(context, recap) {
  const { database } = context;
  const inputs = await loadStoryInputs(context, await getChild(context, recap.childId), recap);
  const isSendable =
    inputs.memories.length >= MIN_RECAP_MEMORY_COUNT &&
    (await selectListedSummaries(database, recap)).length === recap.memoryIds.length &&
    !(await selectSentDuplicateId(database, recap));
  // Saving clears isOutdated, so a recap that is not sendable now is not sent later either.
  if (!isSendable) return saveRecap(context, recap);
  const timestamp = getTimestamp(context);
  return saveRecap(context, {
    ...recap,
    story: buildTemplateStory(await getTranslator(context), inputs),
    memoryIds: listIds(inputs.memories),
    sentAt: timestamp,
    updatedAt: timestamp,
  });
}
