import { screen, waitFor } from '@testing-library/react-native';
import { signOut } from '../../../src/services/account/account.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { purgeDeletedMemories } from '../../../src/services/recentlyDeleted.js';
import { stopSync } from '../../../src/services/sync/index.js';
import { addRecap, exportArchive, restoreOnNewPhone } from '../../support/features/backup.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { completeSignIn } from '../../support/signIn.js';
import { joinFamily, syncDevice } from '../../support/sync.js';
import {
  editMemory,
  listRows,
  OWNER_EMAIL,
  startOwnerScenario,
} from '../../support/syncScenario.js';
import { pressButton, pressControl } from '../../support/userActions.js';

const BADGE = 'Family can still see this';
const SYNC_DISABLED = /^Sync is off/;

let server;
let phone;
let child;
let memory;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
  memory = await addMemory(phone, child, { title: 'First snow' });
  await syncDevice(phone);
});

function shareChild() {
  return joinFamily({ server, owner: phone, child, role: 'viewer' });
}

test('a memory of an unshared child is private at once', async () => {
  phone.adapters.network.setOnline(false);
  await editMemory(phone, memory, { isPrivate: true });

  await renderApp(phone);

  expect(await screen.findByText('Private')).toBeOnTheScreen();
  expect(screen.queryByText(/still see/)).not.toBeOnTheScreen();
});

describe('a shared memory that is hidden offline', () => {
  beforeEach(async () => {
    await shareChild();
    phone.adapters.network.setOnline(false);
  });

  test('is marked Private only after the server has confirmed it', async () => {
    await editMemory(phone, memory, { isPrivate: true });
    await renderApp(phone);
    await screen.findByText(BADGE);
    expect(screen.queryByText('Private')).not.toBeOnTheScreen();

    phone.adapters.network.setOnline(true);

    expect(await screen.findByText('Private')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryAllByText(/still see/)).toHaveLength(0));
  });

  test('is explained in Memory Detail', async () => {
    await editMemory(phone, memory, { isPrivate: true });

    await renderApp(phone, { initialUrl: `/memory/${memory.id}` });

    expect(await screen.findByText(/^The family can still see this until/)).toBeOnTheScreen();
  });

  test('is not called "Only you" by the Composer', async () => {
    await renderApp(phone, { initialUrl: `/memory/form?memoryId=${memory.id}` });

    await pressControl('switch', /^Private/);

    expect(await screen.findByText(/^The family sees this until/)).toBeOnTheScreen();
  });

  test('is called visible by the delete snackbar', async () => {
    await renderApp(phone, { initialUrl: `/memory/${memory.id}` });

    await pressButton('Delete');

    expect(
      await screen.findByText(/^Moved to Recently deleted. The family sees it/),
    ).toBeOnTheScreen();
  });

  test('is marked in Recently deleted', async () => {
    await deleteMemory(phone.context, memory.id);

    await renderApp(phone, { initialUrl: '/recently-deleted' });

    expect(await screen.findByText(BADGE)).toBeOnTheScreen();
    expect(screen.queryByText(/The family cannot see them/)).not.toBeOnTheScreen();
  });

  test('is counted on the Timeline after its purge', async () => {
    await deleteMemory(phone.context, memory.id);
    await purgeDeletedMemories(phone.context, [memory.id]);

    await renderApp(phone);

    expect(await screen.findByText(/^The family can still see 1 thing/)).toBeOnTheScreen();
  });
});

describe('a sent recap, offline', () => {
  let recapUrl;

  beforeEach(async () => {
    await addRecap(phone, memory, { sentAt: '2026-06-17T10:00:00.000Z', isStoryEdited: true });
    await shareChild();
    const [recap] = await listRows(phone, 'recap');
    recapUrl = `/recap/${recap.id}`;
    phone.adapters.network.setOnline(false);
  });

  test('is marked as visible after Hide from family', async () => {
    await renderApp(phone, { initialUrl: recapUrl });

    await pressButton('Hide from family');
    await pressButton('Hide recap');

    expect(await screen.findByText(BADGE)).toBeOnTheScreen();
  });

  test('is not called hidden when one of its memories is made private', async () => {
    await editMemory(phone, memory, { isPrivate: true });

    await renderApp(phone, { initialUrl: recapUrl });

    expect(await screen.findByText(/sees the recap until that change/)).toBeOnTheScreen();
  });
});

describe('a shared journal that is restored from an export', () => {
  let newPhone;

  beforeEach(async () => {
    await addMemory(phone, child, { title: 'Fever', isPrivate: true });
    await shareChild();
    newPhone = await restoreOnNewPhone(await exportArchive(phone), { server });
  });

  test('marks a memory as Private if the export had synced it as private', async () => {
    await renderApp(newPhone);

    expect(await screen.findByRole('button', { name: /^Fever.*Private/ })).toBeOnTheScreen();
  });

  test('marks a newly hidden memory as Private only after a sync', async () => {
    await editMemory(newPhone, memory, { isPrivate: true });
    await renderApp(newPhone);
    await screen.findByRole('button', { name: /^First snow.*Family may still see this/ });

    await pressButton('Sign in and sync');
    await completeSignIn(server, OWNER_EMAIL);

    expect(await screen.findByRole('button', { name: /^First snow.*Private/ })).toBeOnTheScreen();
  });
});

describe('a shared journal without sync', () => {
  beforeEach(async () => {
    await shareChild();
  });

  test('turns sync on from the Timeline', async () => {
    await stopSync(phone.context);
    await renderApp(phone);
    await screen.findByText(SYNC_DISABLED);

    await pressButton('Turn on sync');

    await waitFor(() => expect(screen.queryByText(SYNC_DISABLED)).not.toBeOnTheScreen());
  });

  test('resumes sync without a question after a sign-in with the same address', async () => {
    await signOut(phone.context);
    await renderApp(phone, { initialUrl: '/settings' });

    await pressButton(/^Sign in, /);
    await completeSignIn(server, OWNER_EMAIL);

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});
