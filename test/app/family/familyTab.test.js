import { formatCode } from '@minnebo/domain/crockfordCode.js';
import { screen, waitFor } from '@testing-library/react-native';
import { changeMemberRole, getFamily, removeMember } from '../../../src/services/family/members.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { stopSync } from '../../../src/services/sync/index.js';
import { refreshMembers } from '../../../src/services/sync/pull/members.js';
import { startApiServer } from '../../support/apiServer.js';
import { setAppState } from '../../support/appState.js';
import { createDevice } from '../../support/device.js';
import {
  inviteMember,
  joinOnNewDevice,
  startContributionScenario,
  startFamilyScenario,
  startSharedScenario,
} from '../../support/features/family.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { completeSignIn } from '../../support/signIn.js';
import { OWNER_EMAIL } from '../../support/syncScenario.js';
import { pressButton, selectOption, typeText } from '../../support/userActions.js';

function openFamilyTab(device) {
  return renderApp(device, { initialUrl: '/family' });
}

describe('the owner', () => {
  test('signs in, creates an invite and shares its link', async () => {
    const server = await startApiServer();
    const owner = await createDevice({ server });
    const child = await addChild(owner);
    await openFamilyTab(owner);

    await pressButton(/Invite family/);
    await pressButton('Sign in');
    await completeSignIn(server, OWNER_EMAIL);
    await selectOption('Contributor');
    await selectOption('Share them');
    await typeText('Your name', 'Elin');
    await pressButton('Sync and invite');
    await pressButton('Share invite');

    const { invites } = await getFamily(owner.context, child.id);
    expect(invites).toMatchObject([{ role: 'contributor' }]);
    await waitFor(() =>
      expect(owner.adapters.sharing.sharedTexts).toEqual([
        expect.stringContaining(invites[0].inviteUrl),
      ]),
    );
  });

  test('must answer the question about earlier memories', async () => {
    const { owner } = await startFamilyScenario();
    await renderApp(owner, { initialUrl: '/invite' });

    await pressButton('Sync and invite');

    expect(await screen.findByRole('alert')).toHaveTextContent(/your earlier memories/);
  });

  test('cannot change a choice that the invite is being created with', async () => {
    const { owner } = await startFamilyScenario();
    const response = owner.adapters.network.holdResponse('POST /invites');
    await renderApp(owner, { initialUrl: '/invite' });
    await selectOption('Share them');
    await typeText('Your name', 'Elin');
    await pressButton('Sync and invite');
    await screen.findByText('Getting the journal ready');

    await selectOption('Keep them private');

    expect(screen.getByRole('radio', { name: 'Share them' })).toBeChecked();
    response.releaseResponse();
    await screen.findByText('Your invite is ready');
  });

  test('gets the Premium sheet for a second invite on the free plan', async () => {
    const scenario = await startFamilyScenario();
    await inviteMember(scenario);
    await openFamilyTab(scenario.owner);

    await pressButton(/Invite family/);

    expect(await screen.findByText(/room for one family member/)).toBeOnTheScreen();
  });

  test('cancels a pending invite', async () => {
    const scenario = await startFamilyScenario();
    const { inviteCode } = await inviteMember(scenario);
    await openFamilyTab(scenario.owner);

    await pressButton(new RegExp(formatCode(inviteCode)));
    await pressButton('Cancel invite');
    await screen.findByText('Cancel this invite?');
    await pressButton('Cancel invite');

    await waitFor(() => expect(screen.queryByText('Waiting to join')).not.toBeOnTheScreen());
  });

  test('sees a new member on returning to the foreground', async () => {
    const scenario = await startFamilyScenario();
    const invite = await inviteMember(scenario);
    await openFamilyTab(scenario.owner);
    await screen.findByText('Elin (you)');
    await joinOnNewDevice(scenario.server, invite);

    setAppState('active');

    expect(await screen.findByText('Mormor')).toBeOnTheScreen();
  });

  test('changes a role', async () => {
    const { owner } = await startSharedScenario('viewer');
    await openFamilyTab(owner);

    await pressButton('Mormor, Viewer');
    await selectOption('Contributor');

    expect(await screen.findByRole('button', { name: 'Mormor, Contributor' })).toBeOnTheScreen();
  });

  test('is told that a removal failed offline', async () => {
    const { owner, child } = await startSharedScenario('viewer');
    await refreshMembers(owner.context, child.id);
    owner.adapters.network.setOnline(false);
    await openFamilyTab(owner);

    await pressButton('Mormor, Viewer');
    await pressButton('Remove access');
    await screen.findByText('Remove Mormor?');
    await pressButton('Remove access');

    expect(await screen.findByText(/^You are offline/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mormor, Viewer' })).toBeOnTheScreen();
  });

  test('is warned while sync is off for a shared child', async () => {
    const { owner } = await startSharedScenario('viewer');
    await stopSync(owner.context);

    await openFamilyTab(owner);

    expect(await screen.findByRole('button', { name: 'Turn on sync' })).toBeOnTheScreen();
  });
});

describe('a member', () => {
  test('sees the members without the owner’s controls', async () => {
    const { member } = await startSharedScenario('contributor');

    await openFamilyTab(member);

    expect(await screen.findByText('Elin')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Elin|Invite family/ })).not.toBeOnTheScreen();
  });

  test('returns to onboarding after leaving their only journal', async () => {
    const { member } = await startSharedScenario('viewer');
    await openFamilyTab(member);

    await pressButton(/^Leave Mira/);
    await pressButton('Leave');

    expect(await screen.findByText('Welcome to Minnebo')).toBeOnTheScreen();
  });

  test('can leave although a deletion is not synced', async () => {
    const { member, memory } = await startContributionScenario();
    member.adapters.network.failRequests('POST /sync');
    await deleteMemory(member.context, memory.id);
    await openFamilyTab(member);

    await pressButton(/^Leave Mira/);
    await pressButton('Leave');
    await pressButton('Leave anyway');

    expect(await screen.findByText('Access removed')).toBeOnTheScreen();
  });

  test('keeps an unsent memory after a demotion, without "Access removed"', async () => {
    const { owner, member, child, membership } = await startSharedScenario('contributor');
    await addMemory(member, child, { kind: 'photo', title: 'Unsent' });
    await changeMemberRole(owner.context, { member: membership, role: 'viewer' });

    await renderApp(member);

    expect(await screen.findByText('Private')).toBeOnTheScreen();
    expect(screen.getByText('Unsent')).toBeOnTheScreen();
    expect(screen.queryByText('Access removed')).not.toBeOnTheScreen();
  });

  test('removes a child from the phone after losing access', async () => {
    const { owner, member, membership } = await startSharedScenario('viewer');
    await removeMember(owner.context, membership);
    await renderApp(member);

    await pressButton('Remove this journal');
    await pressButton('Remove');

    expect(await screen.findByText('Welcome to Minnebo')).toBeOnTheScreen();
  });
});
