import { AppError } from '@minnebo/domain/errors.js';
import { parseCustomMilestone } from '@minnebo/domain/milestones/milestone.js';
import { STANDARD_MILESTONES } from '@minnebo/domain/milestones/standardMilestones.js';
import { sortBy } from 'es-toolkit/array';
import { purgeRecords, saveRecords } from '../database/common/records.js';
import { selectById } from '../database/common/table.js';
import {
  countMilestoneMemories,
  milestoneTable,
  selectCustomMilestones,
  selectMilestoneMemories,
} from '../database/milestones.js';
import { authorizeChild } from './common/access.js';
import { createId } from './common/ids.js';
import { runInTransaction } from './common/journal.js';
import { getTimestamp } from './common/time.js';
import { assertChildHasFeature } from './premium/plans.js';

const STANDARD_MILESTONES_BY_AGE = sortBy(STANDARD_MILESTONES, ['typicalAgeMonthsFrom']);

/**
 * Returns `{ milestones, memories }`. `milestones` holds the custom and then the standard ones, each
 * with its earliest `memory` or null. `memories` holds every milestone memory, newest first, also
 * one whose custom milestone is deleted or exists only on the owner's devices.
 */
export async function listMilestones({ database }, childId) {
  const customMilestones = await selectCustomMilestones(database, childId);
  const memories = await selectMilestoneMemories(database, childId);
  const memoriesByMilestoneId = new Map(memories.map((memory) => [memory.milestoneId, memory]));
  const milestones = [
    ...customMilestones.map((milestone) => ({ ...milestone, custom: true })),
    ...STANDARD_MILESTONES_BY_AGE,
  ].map((milestone) => ({ ...milestone, memory: memoriesByMilestoneId.get(milestone.id) ?? null }));
  return { milestones, memories };
}

export function countRecordedMilestones({ database }, childId) {
  return countMilestoneMemories(database, childId);
}

/** Returns the custom milestone if the user owns its child. */
export async function getCustomMilestone(context, id) {
  const milestone = await selectById(context.database, milestoneTable, id);
  if (!milestone) {
    throw new AppError('not_found', `milestoneId ${id} does not exist`, { reason: 'milestone' });
  }
  await authorizeChild(context, milestone.childId, 'milestone.write');
  return milestone;
}

/**
 * Creates a milestone for `childId`, or updates the one with `id`. Only creating needs Premium.
 * `input` is that of `parseCustomMilestone`.
 */
export function saveCustomMilestone(context, { id, childId, ...input }) {
  return runInTransaction(context, async (transactionContext) => {
    const baseMilestone = id
      ? await getCustomMilestone(transactionContext, id)
      : await createCustomMilestone(transactionContext, childId);
    const milestone = {
      ...baseMilestone,
      ...parseCustomMilestone(input),
      updatedAt: getTimestamp(context),
    };
    await saveRecords(transactionContext.database, 'milestone', [milestone]);
    return milestone;
  });
}

/** A memory that records the milestone stays. */
export function deleteCustomMilestone(context, id) {
  return runInTransaction(context, async (transactionContext) => {
    const milestone = await getCustomMilestone(transactionContext, id);
    await purgeRecords(transactionContext.database, 'milestone', [milestone]);
  });
}

async function createCustomMilestone(context, childId) {
  const child = await authorizeChild(context, childId, 'milestone.write');
  await assertChildHasFeature(context, child, 'customMilestones');
  return { id: createId(context), childId };
}
