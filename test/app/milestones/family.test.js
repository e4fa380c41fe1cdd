import { listMilestones } from '../../../src/services/milestones.js';
import { startApiServer } from '../../support/apiServer.js';
import { addMemory } from '../../support/fixtures.js';
import { joinFamily, signInDevice, syncDevice } from '../../support/sync.js';
import { addCustomMilestone, createJournal } from './fixtures.js';

test('a family member receives the memory but not its custom milestone', async () => {
  const server = await startApiServer();
  const { device: owner, child } = await createJournal({ server });
  const { id: milestoneId } = await addCustomMilestone(owner, child);
  await addMemory(owner, child, { kind: 'milestone', milestoneId, title: 'By the lake' });
  await signInDevice(owner, server, 'owner@example.test');
  await syncDevice(owner);

  const viewer = await joinFamily({
    server,
    owner,
    child,
    role: 'viewer',
    email: 'viewer@example.test',
  });

  const { milestones, memories } = await listMilestones(viewer.context, child.id);
  expect(memories.map((memory) => memory.title)).toEqual(['By the lake']);
  expect(milestones.filter((milestone) => milestone.custom)).toEqual([]);
});
