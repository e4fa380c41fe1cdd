import { buildListItems } from '../../../src/components/milestones/listItems.js';
import { listMilestones } from '../../../src/services/milestones.js';
import { createDeviceWithChild } from '../../support/device.js';

test('suggests the ranges that contain the age before those that are only near it', async () => {
  const { device, child } = await createDeviceWithChild();
  const milestones = await listMilestones(device.context, child.id);

  const items = buildListItems(milestones, { filter: 'suggested', ageInMonths: 7 });

  expect(items.map(({ milestone }) => milestone.standardKey)).toEqual([
    ...['firstLaugh', 'rollsOver', 'sits', 'standsAssisted', 'firstTaste'],
    ...['babbles', 'crawls', 'walksAssisted', 'firstTooth', 'standsAlone'],
    ...['liftsHead', 'coos', 'grasps', 'waves', 'firstWord', 'firstSteps', 'firstHaircut'],
  ]);
});
