import { STANDARD_MILESTONES } from '@minnebo/domain/standardMilestones.js';
import { childTable } from '../../../src/database/children.js';
import { saveCustomMilestone } from '../../../src/services/milestones.js';
import { createDevice } from '../../support/device.js';
import { addChild } from '../../support/fixtures.js';

export const FIRST_STEPS_ID = STANDARD_MILESTONES.find(
  ({ standardKey }) => standardKey === 'firstSteps',
).id;

/** Returns a device with a child of 15 months, for whom the user has `role`. */
export async function createJournal({ role = 'owner', ...deviceOptions } = {}) {
  const device = await createDevice({ plan: 'premium', ...deviceOptions });
  const child = { ...(await addChild(device)), role, ownerPlan: 'premium' };
  await device.context.database.runTransaction((transaction) =>
    childTable.upsertRows(transaction, [child]),
  );
  return { device, child, context: device.context };
}

export function addCustomMilestone(device, child, fields) {
  return saveCustomMilestone(device.context, {
    childId: child.id,
    title: 'Night in a tent',
    ...fields,
  });
}
