import { buildListItems } from '../../../src/components/milestones/listItems.js';
import { listMilestones, saveCustomMilestone } from '../../../src/services/milestones.js';
import { createDeviceWithChild } from '../../support/device.js';

let device;
let child;

beforeEach(async () => {
  ({ device, child } = await createDeviceWithChild({ plan: 'premium' }));
});

async function listSuggestedNames(ageInMonths) {
  const milestones = await listMilestones(device.context, child.id);
  const items = buildListItems(milestones, { filter: 'suggested', ageInMonths });
  return items.map(({ milestone }) => milestone.standardKey ?? milestone.title);
}

test('suggests the ranges that contain the age first, from the shortest', async () => {
  expect(await listSuggestedNames(7)).toEqual([
    ...['firstLaugh', 'rollsOver', 'firstTooth', 'sits', 'babbles'],
    ...['standsAssisted', 'firstTaste', 'crawls', 'walksAssisted', 'standsAlone'],
    ...['liftsHead', 'grasps', 'coos', 'waves', 'firstWord', 'firstSteps', 'firstHaircut'],
  ]);
});

test('suggests a custom milestone for every age before the standard ones', async () => {
  await saveCustomMilestone(device.context, { childId: child.id, title: 'First ferry' });

  expect((await listSuggestedNames(12)).slice(0, 2)).toEqual(['First ferry', 'firstBirthday']);
});
