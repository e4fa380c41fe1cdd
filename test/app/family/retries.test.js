import { screen, waitFor } from '@testing-library/react-native';
import { updateDisplayName } from '../../../src/services/account/account.js';
import { getAccount } from '../../../src/services/common/session.js';
import { getFamily } from '../../../src/services/family/members.js';
import { acceptInvite } from '../../../src/services/family/membership.js';
import { refreshMembers } from '../../../src/services/sync/pull/members.js';
import {
  createSignedInDevice,
  joinOnNewDevice,
  joinWithCode,
  startFamilyScenario,
  startInviteScenario,
} from '../../support/features/family.js';
import { renderApp } from '../../support/renderApp.js';
import { listTitles, OTHER_EMAIL } from '../../support/syncScenario.js';
import { pressButton, selectOption, typeText } from '../../support/userActions.js';

test("a failed join keeps the user's name", async () => {
  const { owner } = await startFamilyScenario();
  await updateDisplayName(owner.context, 'Elin');

  await expect(joinWithCode(owner, 'ABCD2345')).rejects.toThrow();

  expect((await getAccount(owner.context)).displayName).toBe('Elin');
});

test('a join without a name leaves the invite unused', async () => {
  const { server, invite } = await startInviteScenario();
  const { context } = await createSignedInDevice(server, OTHER_EMAIL);

  await expect(
    acceptInvite(context, { code: invite.inviteCode, displayName: ' ' }),
  ).rejects.toThrow();

  expect(await listTitles(await joinOnNewDevice(server, invite))).toEqual(['First snow']);
});

test('pasting another invite clears the error', async () => {
  const { owner } = await startFamilyScenario();
  await renderApp(owner, { initialUrl: '/join?code=ABC' });
  await pressButton('Join');
  await screen.findByRole('alert');

  await typeText('Invite code', 'ABCD2345');

  await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
});

test('pressing again after a lost response shows the same invite', async () => {
  const { owner, child } = await startFamilyScenario();
  owner.adapters.network.dropResponses('POST /invites', { times: 1 });
  await renderApp(owner, { initialUrl: `/invite?childId=${child.id}` });
  await selectOption(/^Share them/);
  await typeText('Your name', 'Elin');
  await pressButton('Sync and invite');
  await pressButton('OK');

  await pressButton('Create invite');

  await screen.findByText('Your invite is ready');
  await refreshMembers(owner.context, child.id);
  expect((await getFamily(owner.context, child.id)).invites).toHaveLength(1);
});
