import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sendApiRequest } from '../../../src/services/common/api.js';
import { getAccount } from '../../../src/services/common/session.js';
import { updateSettings } from '../../../src/services/settings.js';
import { runSync } from '../../../src/services/sync/index.js';
import { createDevice } from '../../support/device.js';
import { addMemory, createVideoAsset } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { enterLatestCode, submitEmail } from '../../support/signIn.js';
import { signInWithCode, syncDevice } from '../../support/sync.js';
import {
  addOwnerPhone,
  editMemory,
  findMemory,
  OTHER_EMAIL,
  OWNER_EMAIL,
  startOwnerScenario,
} from '../../support/syncScenario.js';
import { pressButton, typeText } from '../../support/userActions.js';

let server;
let phone;
let child;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
});

describe('sign-in', () => {
  beforeEach(async () => {
    await renderApp(await createDevice({ server }));
    await pressButton('I already have a journal');
  });

  test('brings the journal to a new phone', async () => {
    await addMemory(phone, child, { title: 'First snow' });
    await syncDevice(phone);

    await submitEmail(' Elin@Example.test ');
    await enterLatestCode(server, OWNER_EMAIL);

    expect(await screen.findByText('First snow')).toBeOnTheScreen();
  });

  test('says that an account has no journal', async () => {
    await submitEmail('new@example.test');
    await enterLatestCode(server, 'new@example.test');

    expect(await screen.findByText('No journal here yet')).toBeOnTheScreen();
  });

  test('says that a wrong code is not accepted', async () => {
    await submitEmail(OWNER_EMAIL);

    await typeText('Code', '0000 0000');

    expect(await screen.findByText(/^Code not accepted/)).toBeOnTheScreen();
  });

  test('accepts a code that was sent again', async () => {
    await submitEmail(OWNER_EMAIL);

    await pressButton('Send a new code');
    await screen.findByText(/^A new code is on its way/);
    await enterLatestCode(server, OWNER_EMAIL);

    expect(await screen.findByText('Save your first moment')).toBeOnTheScreen();
  });

  test('says that the email could not be sent while SMTP is down', async () => {
    server.inbox.rejectedRecipients.add(OWNER_EMAIL);

    await submitEmail(OWNER_EMAIL);

    expect(await screen.findByText(/^We could not send the email/)).toBeOnTheScreen();
  });
});

describe('Timeline', () => {
  test('returns to sign-in when the session has expired', async () => {
    await renderApp(phone);
    await sendApiRequest(phone.context, { method: 'DELETE', path: '/auth/token' });

    await addMemory(phone, child);

    expect(await screen.findByDisplayValue(OWNER_EMAIL)).toBeOnTheScreen();
  });

  test('retries a failed sync by itself', async () => {
    await renderApp(phone);
    phone.adapters.network.failRequests('POST /sync/push', { status: 503, times: 1 });

    const memory = await addMemory(phone, child);

    await waitFor(async () => expect((await findMemory(phone, memory)).syncState).toBe('synced'));
  });

  test('offers Retry after five failures', async () => {
    const memory = await addMemory(phone, child);
    phone.adapters.network.failRequests('POST /sync/push', { status: 500 });
    await renderApp(phone);
    for (let runIndex = 0; runIndex < 5; runIndex += 1) {
      await expect(runSync(phone.context)).rejects.toMatchObject({ code: 'internal_error' });
    }
    await screen.findByText(
      '1 change is saved only on this phone. Something went wrong on our side.',
    );

    phone.adapters.network.clearInterceptors();
    await pressButton('Retry');

    await waitFor(async () => expect((await findMemory(phone, memory)).syncState).toBe('synced'));
  });

  test('shows the progress of a large upload', async () => {
    const assets = [createVideoAsset(phone, { payloadBytes: 10 * 1024 ** 2 })];
    await addMemory(phone, child, { kind: 'video', assets });
    phone.adapters.network.holdResponse(({ headers }) =>
      headers['Content-Range']?.startsWith('bytes 4194304'),
    );

    await renderApp(phone);

    expect(await screen.findByRole('progressbar', { name: 'Uploading, 40%' })).toBeOnTheScreen();
  });
});

test('labels the conflict copy of a body that two phones edited', async () => {
  const memory = await addMemory(phone, child);
  await syncDevice(phone);
  const otherPhone = await addOwnerPhone(server);
  await editMemory(otherPhone, memory, { body: 'First edit' });
  await editMemory(phone, memory, { body: 'Second edit' });
  await syncDevice(otherPhone);

  await renderApp(phone);

  expect(await screen.findByText('Your other version')).toBeOnTheScreen();
});

describe('Settings', () => {
  test('shows the time of the last sync', async () => {
    await renderApp(phone, { initialUrl: '/settings' });

    expect(await screen.findByText('Last synced today at 12:00 PM')).toBeOnTheScreen();
  });

  test('asks before syncing with another account', async () => {
    await signInWithCode(phone, server, OTHER_EMAIL);
    await renderApp(phone, { initialUrl: '/settings' });
    await screen.findByText(OTHER_EMAIL);

    fireEvent.press(screen.getByRole('switch', { name: 'Sync', checked: false }));
    await pressButton('Back up to this account');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  test('sends a changed language to the server', async () => {
    await renderApp(phone);

    await updateSettings(phone.context, { language: 'sv' });

    const expectedRequest = expect.objectContaining({
      path: '/account',
      body: '{"language":"sv"}',
    });
    await waitFor(() => expect(phone.adapters.network.requests).toContainEqual(expectedRequest));
  });
});

describe('account screen', () => {
  beforeEach(() => renderApp(phone, { initialUrl: '/account' }));

  test('saves the name', async () => {
    await typeText('Your name', ' Elin ');

    await pressButton('Save');

    await screen.findByText('Save your first moment');
    expect(await getAccount(phone.context)).toMatchObject({ displayName: 'Elin' });
  });

  test('signs out after a confirmation', async () => {
    await pressButton(/^Sign out, /);
    await screen.findByText('Sign out?');

    fireEvent.press(screen.getByLabelText('Sign out'));

    expect(await screen.findByText('You are signed out')).toBeOnTheScreen();
  });
});
