import { fireEvent, screen } from '@testing-library/react-native';
import { runSync, stopSync } from '../../../src/services/sync/index.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { joinFamily, signInWithCode, syncDevice } from '../../support/sync.js';
import {
  addOwnerPhone,
  editMemory,
  findMemory,
  OTHER_EMAIL,
  startOwnerScenario,
} from '../../support/syncScenario.js';
import { pressButton, typeText } from '../../support/userActions.js';

let server;
let phone;
let child;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
});

async function startSignOut() {
  await renderApp(phone, { initialUrl: '/account' });
  await pressButton(/^Sign out, /);
}

async function startAccountSwitch() {
  await signInWithCode(phone, server, OTHER_EMAIL);
  await renderApp(phone, { initialUrl: '/settings' });
  await screen.findByText(OTHER_EMAIL);
  fireEvent.press(screen.getByRole('switch', { name: 'Sync', checked: false }));
}

describe('with an unconfirmed hiding', () => {
  const WARNING = /^The family can still see 1 thing .* signed in to the journal’s account/;

  beforeEach(async () => {
    const memory = await addMemory(phone, child);
    await joinFamily({ server, owner: phone, child, role: 'viewer' });
    await editMemory(phone, memory, { isPrivate: true });
  });

  test('signing out warns first', async () => {
    phone.adapters.network.setOnline(false);

    await startSignOut();

    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  });

  test('switching accounts warns first', async () => {
    await startAccountSwitch();

    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  });

  test('joining a journal with another account warns first', async () => {
    await signInWithCode(phone, server, OTHER_EMAIL);
    await renderApp(phone, { initialUrl: '/join?code=7K2M-9XQ4' });

    await typeText('Your name', 'Jonas');
    await pressButton(/^Join/);

    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  });
});

describe('with an original that is not downloaded', () => {
  const MISSING_FILE =
    /^1 photo, video or recording is not on this phone yet. This affects “First snow”/;
  let memory;

  beforeEach(async () => {
    const otherPhone = await addOwnerPhone(server);
    memory = await addMemory(otherPhone, child, { kind: 'photo', title: 'First snow' });
    await syncDevice(otherPhone);
    phone.adapters.network.failRequests('GET /media');
    await runSync(phone.context);
  });

  test.each([
    ['on', () => {}],
    ['off', stopSync],
  ])('signing out downloads it first with sync %s', async (_, applySyncSetting) => {
    await applySyncSetting(phone.context);
    await startSignOut();
    await screen.findByText(MISSING_FILE);
    phone.adapters.network.clearInterceptors();

    await pressButton('Download first');

    await screen.findByText('Sign out?');
    expect((await findMemory(phone, memory)).media).toMatchObject([
      { localPath: expect.any(String) },
    ]);
  });

  test('a failed download is reported instead of signing out', async () => {
    await startSignOut();

    await pressButton('Download first');

    expect(await screen.findByText(/^We cannot connect right now/)).toBeOnTheScreen();
  });

  test('signing out without the download names the memory', async () => {
    await startSignOut();

    await pressButton('Continue without');

    await screen.findByText('Sign out?');
    expect(screen.getByText(MISSING_FILE)).toBeOnTheScreen();
  });

  test('switching accounts names the memory', async () => {
    await startAccountSwitch();

    expect(await screen.findByText(MISSING_FILE)).toBeOnTheScreen();
  });
});
