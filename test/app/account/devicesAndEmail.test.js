import { screen, waitFor } from '@testing-library/react-native';
import { sendApiRequest } from '../../../src/services/common/api.js';
import { getAccount } from '../../../src/services/common/session.js';
import { createDevice } from '../../support/device.js';
import { renderApp } from '../../support/renderApp.js';
import { signInWithCode } from '../../support/sync.js';
import { OTHER_EMAIL, OWNER_EMAIL, startOwnerScenario } from '../../support/syncScenario.js';
import { pressButton, typeText } from '../../support/userActions.js';

let server;
let phone;

beforeEach(async () => {
  ({ server, phone } = await startOwnerScenario());
});

describe('devices', () => {
  test('signs out a lost phone', async () => {
    const lostPhone = await createDevice({ server });
    lostPhone.adapters.deviceInfo.modelName = 'Pixel 8';
    await signInWithCode(lostPhone, server, OWNER_EMAIL);
    await renderApp(phone, { initialUrl: '/account' });

    await pressButton(/^Devices/);
    await pressButton(/^Pixel 8, Last used Jun 17, 2026/);
    await pressButton('Sign out');

    expect(await screen.findByText('Pixel 8 is signed out')).toBeOnTheScreen();
    await expect(sendApiRequest(lostPhone.context, { path: '/sync/status' })).rejects.toMatchObject(
      { code: 'unauthenticated' },
    );
  });

  test('says that the list needs a connection', async () => {
    phone.adapters.network.setOnline(false);

    await renderApp(phone, { initialUrl: '/devices' });

    expect(await screen.findByText(/^You are offline/)).toBeOnTheScreen();
  });
});

describe('changing the address', () => {
  async function requestChange(email) {
    await renderApp(phone, { initialUrl: '/account' });
    await pressButton(/^Change email address/);
    await typeText('New email address', email);
    await pressButton('Send codes');
  }

  async function submitCodes(newCode) {
    await screen.findByLabelText(`Code sent to ${OWNER_EMAIL}`);
    await typeText(`Code sent to ${OWNER_EMAIL}`, server.getLatestCode(OWNER_EMAIL));
    await typeText(`Code sent to ${OTHER_EMAIL}`, newCode ?? server.getLatestCode(OTHER_EMAIL));
    await pressButton('Change address');
  }

  test('takes a code from each address', async () => {
    await requestChange(' Jonas@Example.test');

    await submitCodes();

    expect(await screen.findByText('Your address has been changed')).toBeOnTheScreen();
    expect((await getAccount(phone.context)).email).toBe(OTHER_EMAIL);
  });

  test('says that a code is not accepted', async () => {
    await requestChange(OTHER_EMAIL);

    await submitCodes('00000000');

    expect(await screen.findByText(/^Code not accepted/)).toBeOnTheScreen();
  });

  test('rejects the current address', async () => {
    await requestChange(OWNER_EMAIL.toUpperCase());

    expect(await screen.findByText('This is already your address.')).toBeOnTheScreen();
  });

  test("reaches the account's other phones", async () => {
    await server.runCommand('change-email', OWNER_EMAIL, OTHER_EMAIL);

    await renderApp(phone);

    await waitFor(async () => expect((await getAccount(phone.context)).email).toBe(OTHER_EMAIL));
  });
});
