import { listMilestones } from '../../../src/services/milestones.js';
import { addCustomMilestone } from '../../support/features/milestones.js';
import { addMemory } from '../../support/fixtures.js';
import { joinFamily } from '../../support/sync.js';
import { startOwnerScenario } from '../../support/syncScenario.js';

test('a family member receives the memory but not its custom milestone', async () => {
  const { server, phone: owner, child } = await startOwnerScenario();
  const { id: milestoneId } = await addCustomMilestone(owner, child);
  await addMemory(owner, child, { kind: 'milestone', milestoneId, title: 'By the lake' });

  const viewer = await joinFamily({ server, owner, child, role: 'viewer' });

  const { milestones, memories } = await listMilestones(viewer.context, child.id);
  expect(memories.map((memory) => memory.title)).toEqual(['By the lake']);
  expect(milestones.filter((milestone) => milestone.custom)).toEqual([]);
});
