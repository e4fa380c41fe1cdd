import { isRecapAutomatic } from '@minnebo/domain/recaps/recap.js';
import { selectChildren } from '../../database/children.js';
import { saveRecords } from '../../database/common/records.js';
import { selectById } from '../../database/common/table.js';
import { modelStoryTable, selectImportableRecaps } from '../../database/recaps/modelStories.js';
import { recapTable } from '../../database/recaps/recaps.js';
import { runInTransaction } from '../common/journal.js';
import { getChildPlan } from '../premium/plans.js';
import { getTranslator } from '../settings.js';
import { buildMarker, loadStoryInputs } from './content.js';
import { findRecapHeader, isRecapWriter, listRecapHeaders } from './periods.js';
import {
  findModelStory,
  generateModelStory,
  getPromptHash,
  saveModelStory,
} from './story/modelStory.js';

// Enough for a week, a month and both kinds of year that end together. The model needs seconds per
// story, so older recaps keep their template stories.
const MAX_MODEL_STORY_COUNT = 4;

/** For each owned Premium child, stores the newest recap's marker and the newest model stories. */
export async function generateDueRecaps(context) {
  for (const child of (await selectChildren(context.database)).filter(isRecapWriter)) {
    await importModelStories(context, child);
    if ((await getChildPlan(context, child)) !== 'premium') continue;
    const headers = await listRecapHeaders(context, child, { limit: MAX_MODEL_STORY_COUNT });
    if (headers.length > 0) await saveMarker(context, headers[0]);
    for (const header of headers) await updateModelStory(context, child, header);
  }
}

/** Replaces the model's story about a recap of any age, if its sources have changed. */
export async function refreshModelStory(context, id) {
  if (!(await selectById(context.database, modelStoryTable, id))) return;
  const { child, header } = await findRecapHeader(context, id);
  await updateModelStory(context, child, header);
}

/** Gives each model story in a recap's row the hash of its prompt, which detects later changes. */
async function importModelStories(context, child) {
  const t = await getTranslator(context);
  await runInTransaction(context, async (transactionContext) => {
    for (const recap of await selectImportableRecaps(transactionContext.database, child.id)) {
      const promptHash = getPromptHash(t, await loadStoryInputs(transactionContext, child, recap));
      await saveModelStory(transactionContext, recap, { story: recap.story, promptHash });
    }
  });
}

function saveMarker({ database }, header) {
  return database.runTransaction(async (transaction) => {
    if (!isRecapAutomatic(header) || (await selectById(transaction, recapTable, header.id))) return;
    await saveRecords(transaction, 'recap', [buildMarker(header)]);
  });
}

async function updateModelStory(context, child, header) {
  if (!isRecapAutomatic(header) || !(await context.textModel.isAvailable())) return;
  const t = await getTranslator(context);
  const inputs = await loadStoryInputs(context, child, header);
  if (await findModelStory(context, t, inputs)) return;
  await saveModelStory(context, header, await generateModelStory(context, t, inputs));
}
