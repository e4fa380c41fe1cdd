import { parseInviteCode } from '@minnebo/domain/family/inviteCode.js';
import { saveRecords } from '../../../src/database/common/records.js';
import { listChildren } from '../../../src/services/children/children.js';
import { LOCAL_AUTHOR_ID } from '../../../src/services/common/access.js';
import { shareInvite } from '../../../src/services/family/invites.js';
import { buildMemory } from '../../../src/services/memories.js';
import { getSetting } from '../../../src/services/settings.js';
import {
  createSignedInDevice,
  inviteMember,
  joinOnNewDevice,
  joinWithCode,
  MEMBER_EMAIL,
  startFamilyScenario,
  startInviteScenario,
  startSharedScenario,
} from '../../support/features/family.js';
import { addChild } from '../../support/fixtures.js';
import { listTitles } from '../../support/syncScenario.js';

async function startJoinScenario() {
  const { server, owner, invite } = await startInviteScenario();
  return { owner, invite, member: await createSignedInDevice(server, MEMBER_EMAIL) };
}

test.each([
  'AB01CD23',
  ' ab01 cd23 ',
  'abol–cd23',
  'https://minnebo.example.test/invites/AB01CD23',
  'minnebo://join?code=AB01CD23',
])('reads the invite code from "%s"', (text) => {
  expect(parseInviteCode(text)).toBe('AB01CD23');
});

test.each(['', 'AB01CD2', 'AB01CD234'])('rejects the invite code "%s" by its length', (text) => {
  expect(() => parseInviteCode(text)).toThrow(
    expect.objectContaining({ code: 'invite_code_length' }),
  );
});

test('a member who joins after 1,200 memories gets all the shared ones', async () => {
  const { server, owner, child } = await startFamilyScenario();
  const { context } = owner;
  const memories = Array.from({ length: 1200 }, (value, index) =>
    buildMemory(context, {
      childId: child.id,
      authorId: LOCAL_AUTHOR_ID,
      kind: 'text',
      title: index < 100 ? 'Private' : 'Shared',
      body: 'We read a book.',
      isPrivate: index < 100,
      updatedAt: child.updatedAt,
    }),
  );
  await context.database.runTransaction((transaction) =>
    saveRecords(transaction, 'memory', memories),
  );

  const member = await joinOnNewDevice(server, await inviteMember({ owner, child }));

  expect(await listTitles(member)).toEqual(Array(1100).fill('Shared'));
});

test('accepts the whole shared message in place of the code', async () => {
  const { owner, invite, member } = await startJoinScenario();
  await shareInvite(owner.context, invite);

  await joinWithCode(member, owner.adapters.sharing.sharedTexts[0]);

  expect(await listChildren(member.context)).toMatchObject([{ name: 'Mira', role: 'viewer' }]);
});

test('accepts the same code again after a lost response', async () => {
  const { invite, member } = await startJoinScenario();
  member.adapters.network.dropResponses('POST /invites/join', { times: 1 });
  await joinWithCode(member, invite.inviteCode).catch(() => {});

  await joinWithCode(member, invite.inviteCode);

  expect(await listChildren(member.context)).toMatchObject([{ name: 'Mira' }]);
});

test('does not report success if the child could not be pulled', async () => {
  const { invite, member } = await startJoinScenario();
  member.adapters.network.failRequests('GET /sync/pull');

  const result = joinWithCode(member, invite.inviteCode);

  await expect(result).rejects.toMatchObject({ code: 'server_unreachable' });
});

test('leaves sync off after an unknown code', async () => {
  const { member } = await startJoinScenario();

  await expect(joinWithCode(member, 'AAAAAAAA')).rejects.toMatchObject({ code: 'invalid_invite' });

  expect(await getSetting(member.context, 'isSyncEnabled')).toBe(false);
});

test('does not count a joined child toward the free limit', async () => {
  const { member } = await startSharedScenario('viewer');

  await addChild(member, { name: 'Elias' });

  expect(await listChildren(member.context)).toMatchObject([
    { name: 'Mira', role: 'viewer' },
    { name: 'Elias', role: 'owner' },
  ]);
});
