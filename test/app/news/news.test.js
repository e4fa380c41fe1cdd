import { runInTransaction } from '../../../src/services/common/journal.js';
import { countNews, listNews, markNewsSeen } from '../../../src/services/news.js';
import { listIds } from '../../../src/utils/collections.js';
import { addRecap, addTextMemories } from '../../support/features/backup.js';
import {
  inviteMember,
  joinOnNewDevice,
  joinWithCode,
  MEMBER_EMAIL,
  startInviteScenario,
} from '../../support/features/family.js';
import {
  addReaction,
  startFeedbackScenario,
  writeComment,
} from '../../support/features/feedback.js';
import { addMemory } from '../../support/fixtures.js';
import { createSyncedDevice, syncDevice, syncDevices } from '../../support/sync.js';
import { editMemory, removeMember } from '../../support/syncScenario.js';

test('a new member starts without news', async () => {
  const { server, invite } = await startInviteScenario();

  const member = await joinOnNewDevice(server, invite);

  expect(await countNews(member.context)).toEqual({});
});

describe('a member who has seen everything', () => {
  let scenario;
  let owner;
  let member;
  let child;
  let memory;

  beforeEach(async () => {
    scenario = await startFeedbackScenario();
    ({ owner, member, child, memory } = scenario);
    await markNewsSeen(member.context, [memory.id]);
  });

  test('gets memories, comments and recaps in order of arrival, whatever their dates are', async () => {
    await writeComment(owner, memory, 'Brr');
    await syncDevice(owner);
    await addRecap(owner, memory, { sentAt: '2026-06-17T10:00:00.000Z' });
    await syncDevice(owner);
    await addMemory(owner, child, { title: 'Backdated', date: child.birthDate });

    await syncDevices(owner, member);

    expect(await countNews(member.context)).toEqual({ [child.id]: 3 });
    expect(await listNews(member.context, { childId: child.id })).toMatchObject([
      { type: 'comment', record: { body: 'Brr', memory: { title: 'First snow' } } },
      { type: 'recap', record: { story: 'June was full of sun.' } },
      { type: 'memory', record: { title: 'Backdated' } },
    ]);
  });

  test('gets each memory of a long pull as news, including those that are stored first', async () => {
    await runInTransaction(owner.context, (context) => addTextMemories({ context }, child, 501));

    await syncDevices(owner, member);

    expect(await countNews(member.context)).toEqual({ [child.id]: 501 });
  });

  test.each([
    ['an edit', () => editMemory(owner, memory, { title: 'Edited' })],
    ['a reaction', () => addReaction(owner, memory)],
    ['a private memory', () => addMemory(owner, child, { isPrivate: true })],
  ])('gets no news from %s', async (description, performAction) => {
    await performAction();

    await syncDevices(owner, member);

    expect(await countNews(member.context)).toEqual({});
  });

  test('gets no news from their own other phone', async () => {
    const secondPhone = await createSyncedDevice(scenario.server, MEMBER_EMAIL);
    await addMemory(secondPhone, child);

    await syncDevices(secondPhone, member, owner);

    expect(await countNews(member.context)).toEqual({});
    expect(await countNews(owner.context)).toEqual({ [child.id]: 1 });
  });

  test('starts without news on a new phone', async () => {
    const phone = await createSyncedDevice(scenario.server, MEMBER_EMAIL);

    expect(await countNews(phone.context)).toEqual({});
  });

  test('starts without news after joining again', async () => {
    await removeMember(owner, { membershipId: scenario.membership.id });
    await addMemory(owner, child);
    await syncDevices(owner, member);

    await joinWithCode(member, (await inviteMember(scenario)).inviteCode);
    await syncDevice(member);

    expect(await countNews(member.context)).toEqual({});
  });

  test('gets a private memory as news when it is first shared', async () => {
    const privateMemory = await addMemory(owner, child, { isPrivate: true });
    await syncDevices(owner, member);

    await editMemory(owner, privateMemory, { isPrivate: false });
    await syncDevices(owner, member);

    expect(listIds(await listNews(member.context, { childId: child.id }))).toEqual([
      privateMemory.id,
    ]);
  });

  test('gets no news when a memory from the first pull is hidden and shared again', async () => {
    const phone = await createSyncedDevice(scenario.server, MEMBER_EMAIL);

    for (const isPrivate of [true, false]) {
      await editMemory(owner, memory, { isPrivate });
      await syncDevices(owner, phone);
    }

    expect(await countNews(phone.context)).toEqual({});
  });

  test('loses unseen news when the memory is hidden', async () => {
    const newMemory = await addMemory(owner, child);
    await writeComment(owner, newMemory);
    await syncDevices(owner, member);

    await editMemory(owner, newMemory, { isPrivate: true });
    await syncDevices(owner, member);

    expect(await countNews(member.context)).toEqual({});
  });
});
