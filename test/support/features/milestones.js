import { STANDARD_MILESTONES } from '@minnebo/domain/milestones/standardMilestones.js';
import { saveCustomMilestone } from '../../../src/services/milestones.js';
import { createDeviceWithChild } from '../device.js';
import { setMembership } from './membership.js';

export const FIRST_STEPS_ID = STANDARD_MILESTONES.find(
  ({ standardKey }) => standardKey === 'firstSteps',
).id;

/** Returns a device with a child of 15 months, for whom the user has `role`. */
export async function createMilestoneScenario({ role = 'owner', ...deviceOptions } = {}) {
  const { device, child } = await createDeviceWithChild(deviceOptions);
  await setMembership(device, child, { role, ownerPlan: 'premium' });
  return { device, child, context: device.context };
}

export function addCustomMilestone(device, child, fields) {
  return saveCustomMilestone(device.context, {
    childId: child.id,
    title: 'Night in a tent',
    ...fields,
  });
}
