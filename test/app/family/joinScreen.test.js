import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { getSetting } from '../../../src/services/settings.js';
import { createDevice } from '../../support/device.js';
import {
  createSignedInDevice,
  joinOnNewDevice,
  MEMBER_EMAIL,
  startInviteScenario,
} from '../../support/features/family.js';
import { addChild } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { containsText } from '../../support/server/serverInspection.js';
import { completeSignIn } from '../../support/signIn.js';
import { signInDevice, signInWithCode } from '../../support/sync.js';
import { pressButton, typeText } from '../../support/userActions.js';

function startWithLink(device, { inviteCode }) {
  return renderApp(device, { initialUrl: `/join?code=${inviteCode}` });
}

async function startWithTypedCode(device, { inviteCode }) {
  await renderApp(device);
  await pressButton('I have an invite');
  await typeText('Invite code', inviteCode);
}

async function submitName() {
  await typeText('Your name', 'Mormor');
  await pressButton('Join');
}

async function signInAndJoin(server) {
  await pressButton('Sign in to join');
  await completeSignIn(server, MEMBER_EMAIL);
  await submitName();
}

test('a link on a cold start leads through sign-in to the Timeline', async () => {
  const { server, invite } = await startInviteScenario();
  await startWithLink(await createDevice({ server }), invite);

  await signInAndJoin(server);

  expect(await screen.findByText('First snow')).toBeOnTheScreen();
});

test('a link on a warm start leads through sign-in to the Timeline', async () => {
  const { server, invite } = await startInviteScenario();
  await renderApp(await createDevice({ server }));
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;

  await act(() => handleUrl({ url: `minnebo://join?code=${invite.inviteCode}` }));
  await signInAndJoin(server);

  expect(await screen.findByText('First snow')).toBeOnTheScreen();
});

test('onboarding accepts a code in lower case with a space', async () => {
  const { server, invite } = await startInviteScenario();
  const code = invite.inviteCode.toLowerCase();
  const inviteCode = `${code.slice(0, 4)} ${code.slice(4)}`;

  await startWithTypedCode(await createDevice({ server }), { inviteCode });
  await signInAndJoin(server);

  expect(await screen.findByText('First snow')).toBeOnTheScreen();
});

test.each([
  ['a link', startWithLink],
  ['a typed code', startWithTypedCode],
])('joining with %s leaves no screen behind the Timeline', async (description, startApp) => {
  const { server, invite } = await startInviteScenario();
  await startApp(await createDevice({ server }), invite);

  await signInAndJoin(server);
  await screen.findByText('First snow');

  expect(router.canGoBack()).toBe(false);
});

test('the code survives termination during sign-in', async () => {
  const { server, invite } = await startInviteScenario();
  const device = await createDevice({ server });
  await startWithLink(device, invite);
  await pressButton('Sign in to join');
  await screen.findByLabelText('Email address');

  await device.restartApp();
  await renderApp(device);
  await pressButton('I have an invite');

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue(invite.inviteCode);
});

test.each([
  [
    'used',
    joinOnNewDevice,
    'This invite has already been used or was cancelled. Ask for a new one.',
  ],
  [
    'expired',
    (server) => server.clock.setNow('2026-06-25T12:00:00'),
    'This invite has expired. Ask for a new one.',
  ],
])('a code that is %s gets its own message', async (state, invalidateInvite, expectedMessage) => {
  const { server, invite } = await startInviteScenario();
  await invalidateInvite(server, invite);
  await startWithLink(await createSignedInDevice(server, 'jonas@example.test'), invite);

  await submitName();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

describe('with a journal that is only on the device', () => {
  async function startJoining() {
    const { server, invite } = await startInviteScenario();
    const device = await createDevice({ server });
    await addChild(device, { name: 'Elias' });
    await renderApp(device, { initialUrl: '/family' });
    await pressButton(/^Join with a code/);
    await typeText('Invite code', invite.inviteCode);
    await signInAndJoin(server);
    return { server, device };
  }

  test('declining the upload sends none of it and leaves the invite unused', async () => {
    const { device } = await startJoining();

    await pressButton('Not now');

    await screen.findByRole('button', { name: 'Join', disabled: false });
    const paths = device.adapters.network.requests.map(({ path }) => path);
    expect(paths.filter((path) => /^\/(sync|invites|media)/.test(path))).toEqual([]);
    expect(await getSetting(device.context, 'isSyncEnabled')).toBe(false);
  });

  test('confirming the upload opens the joined child', async () => {
    const { server } = await startJoining();

    await pressButton('Sync and join');

    expect(await screen.findByText('First snow')).toBeOnTheScreen();
    await waitFor(() => expect(containsText(server, 'shared.db', 'Elias')).toBe(true));
  });
});

test('asks before uploading a journal that was synced with another account', async () => {
  const { server, invite } = await startInviteScenario();
  const device = await createDevice({ server });
  await addChild(device, { name: 'Elias' });
  await signInDevice(device, server, 'jonas@example.test');
  await signInWithCode(device, server, MEMBER_EMAIL);
  await startWithLink(device, invite);

  await submitName();

  expect(await screen.findByText(/last synced with another account/)).toBeOnTheScreen();
});
