import { deleteMemory } from '../../../src/services/memories.js';
import {
  deleteCustomMilestone,
  getCustomMilestone,
  listMilestones,
  saveCustomMilestone,
} from '../../../src/services/milestones.js';
import {
  addCustomMilestone,
  createMilestoneScenario,
  FIRST_STEPS_ID,
} from '../../support/features/milestones.js';
import { addChild, addMemory } from '../../support/fixtures.js';

function recordFirstSteps(device, child, fields) {
  return addMemory(device, child, { kind: 'milestone', milestoneId: FIRST_STEPS_ID, ...fields });
}

async function getFirstStepsMemory(context, child) {
  const { milestones } = await listMilestones(context, child.id);
  return milestones.find(({ id }) => id === FIRST_STEPS_ID).memory;
}

test('links a milestone that was recorded twice to its earliest memory', async () => {
  const { device, child, context } = await createMilestoneScenario();
  await recordFirstSteps(device, child, { date: '2026-04-01' });
  await recordFirstSteps(device, child, { date: '2026-05-01' });

  expect(await getFirstStepsMemory(context, child)).toMatchObject({ date: '2026-04-01' });
});

test('unlinks a deleted memory', async () => {
  const { device, child, context } = await createMilestoneScenario();
  const memory = await recordFirstSteps(device, child);

  await deleteMemory(context, memory.id);

  expect(await getFirstStepsMemory(context, child)).toBeNull();
});

test('does not link the memory of another child', async () => {
  const { device, child, context } = await createMilestoneScenario();
  await recordFirstSteps(device, await addChild(device, { name: 'Elias' }));

  expect(await getFirstStepsMemory(context, child)).toBeNull();
});

test('rejects a new custom milestone on the free plan', async () => {
  const { device, child } = await createMilestoneScenario({ plan: 'free' });

  await expect(addCustomMilestone(device, child)).rejects.toMatchObject({
    code: 'premium_required',
  });
});

test.each(['contributor', 'viewer'])('rejects a custom milestone from a %s', async (role) => {
  const { device, child } = await createMilestoneScenario({ role });

  await expect(addCustomMilestone(device, child)).rejects.toMatchObject({ code: 'forbidden' });
});

test('edits a custom milestone after a lapse', async () => {
  const { device, child, context } = await createMilestoneScenario();
  const { id } = await addCustomMilestone(device, child);
  device.adapters.billing.setPlan('lapsed');

  await saveCustomMilestone(context, { id, title: 'Night in a cabin' });

  expect(await getCustomMilestone(context, id)).toMatchObject({ title: 'Night in a cabin' });
});

test('does not recreate a deleted custom milestone on save', async () => {
  const { device, child, context } = await createMilestoneScenario();
  const { id } = await addCustomMilestone(device, child);
  await deleteCustomMilestone(context, id);

  await expect(saveCustomMilestone(context, { id, title: 'Tent' })).rejects.toMatchObject({
    code: 'not_found',
  });
});
