import {
  getRecapId,
  isRecapAutomatic,
  listEndedPeriods,
  MIN_RECAP_MEMORY_COUNT,
} from '@minnebo/domain/recap.js';
import { selectChildren } from '../../database/children.js';
import { selectEarliestMemoryDate } from '../../database/memories.js';
import { finishRecapCheck, startRecapCheck } from '../../database/recapChecks.js';
import { selectListedFacts, selectPeriodFacts } from '../../database/recapMemories.js';
import { recapTable, selectDuePeriods } from '../../database/recaps.js';
import { saveRecords } from '../../database/records.js';
import { selectById } from '../../database/table.js';
import { listIds, splitIntoChunks } from '../../utils/collections.js';
import { getDerivationAccountId, getUserId, isChildActionAllowed } from '../access.js';
import { runInTransaction } from '../journal.js';
import { getChildPlan } from '../plans.js';
import { getTranslator } from '../settings.js';
import { isPartlyPulled } from '../sync/partialPull.js';
import { getTimestamp, getToday } from '../time.js';
import { buildTemplateStory, generateModelStory } from './story.js';

// Enough for a week, a month and both kinds of year that end together. The model needs seconds per
// story, so the older recaps of a run keep their template stories.
const MAX_MODEL_STORY_COUNT = 4;
// The screens' queries wait for the running transaction.
const RECAPS_PER_TRANSACTION = 12;

/** Brings the recaps of the user's own children up to date. Returns the number that it wrote. */
export async function generateDueRecaps(context) {
  const t = await getTranslator(context);
  const writtenRecaps = [];
  for (const child of await selectChildren(context.database)) {
    if (!isChildActionAllowed(child, 'recap.write')) continue;
    if ((await getChildPlan(context, child)) !== 'premium') continue;
    if (await isPartlyPulled(context, child.id)) continue;
    const recaps = await writeDueRecaps(context, t, child);
    writtenRecaps.push(...recaps.map((recap) => ({ child, recap })));
  }

  writtenRecaps.sort((first, second) => Date.parse(second.recap.end) - Date.parse(first.recap.end));
  for (const { child, recap } of writtenRecaps.slice(0, MAX_MODEL_STORY_COUNT)) {
    await applyModelStory(context, t, child, recap);
  }
  return writtenRecaps.length;
}

/** A memory from a device whose clock is ahead would otherwise make its recap due on every run. */
export function getGenerationTimestamp(context, memories) {
  return memories.reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    getTimestamp(context),
  );
}

async function writeDueRecaps(context, t, child) {
  const today = getToday(context);
  const check = await startRecapCheck(context.database, child.id);
  if (!check || check.uncheckedFrom >= today) return [];
  const earliestDate = (await selectEarliestMemoryDate(context.database, child.id)) ?? today;
  const firstDate = earliestDate > check.uncheckedFrom ? earliestDate : check.uncheckedFrom;
  const endedPeriods = listEndedPeriods({ birthDate: child.birthDate, firstDate, today });
  const duePeriods = await filterDuePeriods(context, child, endedPeriods);

  const recaps = [];
  for (const periods of splitIntoChunks(duePeriods, RECAPS_PER_TRANSACTION)) {
    const batch = await runInTransaction(context, (transactionContext) =>
      writeTemplateRecaps(transactionContext, t, child, periods),
    );
    recaps.push(...batch);
  }
  await finishRecapCheck(context.database, check, today);
  return recaps;
}

function filterDuePeriods({ database }, { id: childId }, periods) {
  return selectDuePeriods(database, { childId, periods, minMemoryCount: MIN_RECAP_MEMORY_COUNT });
}

async function writeTemplateRecaps(context, t, child, candidatePeriods) {
  const authorId = await getUserId(context);
  const accountId = await getDerivationAccountId(context, child);
  const recaps = [];
  // The owner or sync can have changed a recap since the first check.
  for (const period of await filterDuePeriods(context, child, candidatePeriods)) {
    const recap = { ...period, childId: child.id };
    const memories = await selectPeriodFacts(context.database, recap);
    recaps.push({
      ...recap,
      id: period.id ?? getRecapId({ ...recap, accountId }),
      authorId,
      story: buildTemplateStory(t, { child, recap, memories }),
      isStoryEdited: false,
      memoryIds: listIds(memories),
      sentAt: null,
      updatedAt: getGenerationTimestamp(context, memories),
    });
  }
  await saveRecords(context.database, 'recap', recaps);
  return recaps;
}

/** Replaces the template story, unless the recap changed while the model was writing. */
async function applyModelStory(context, t, child, recap) {
  const memories = await selectListedFacts(context.database, recap.id);
  const story = await generateModelStory(context, t, { child, recap, memories });
  if (!story) return;
  await context.database.runTransaction(async (transaction) => {
    const storedRecap = await selectById(transaction, recapTable, recap.id);
    const isUnchanged =
      storedRecap?.story === recap.story &&
      storedRecap.memoryIds.join() === listIds(memories).join() &&
      isRecapAutomatic(storedRecap);
    if (isUnchanged) await saveRecords(transaction, 'recap', [{ ...storedRecap, story }]);
  });
}
