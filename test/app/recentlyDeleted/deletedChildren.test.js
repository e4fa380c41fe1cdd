import { screen } from '@testing-library/react-native';
import { signOut } from '../../../src/services/account/account.js';
import { deleteChild } from '../../../src/services/children/childDeletion.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { stopSync } from '../../../src/services/sync/index.js';
import { createDevice } from '../../support/device.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { completeSignIn } from '../../support/signIn.js';
import { syncDevice } from '../../support/sync.js';
import { OWNER_EMAIL, startOwnerScenario } from '../../support/syncScenario.js';
import { pressButton, typeText } from '../../support/userActions.js';

const UNDELETE_BUTTON = /^Restore: Mira.s journal/;

let server;
let phone;
let child;
let memory;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
  memory = await addMemory(phone, child, { title: 'First snow' });
  await syncDevice(phone);
});

function openDeletion() {
  return renderApp(phone, { initialUrl: `/child/delete?childId=${child.id}` });
}

function deleteSyncedChild() {
  return deleteChild(phone.context, { id: child.id, confirmationText: 'Mira' });
}

describe('deleting a synced child', () => {
  test('counts the memories and says how long they can be undeleted', async () => {
    await openDeletion();

    expect(await screen.findByText('Can be restored for 30 days')).toBeOnTheScreen();
    expect(screen.getByText(/journal has 1 memory\..*invite everyone again/)).toBeOnTheScreen();
  });

  test('names the unsent memories', async () => {
    await stopSync(phone.context);
    await addMemory(phone, child, { title: 'At the lake' });

    await openDeletion();

    expect(
      await screen.findByText(
        /^1 memory has not been synced and cannot be restored: “At the lake”/,
      ),
    ).toBeOnTheScreen();
  });

  test('explains that it needs a connection', async () => {
    phone.adapters.network.setOnline(false);

    await openDeletion();

    expect(await screen.findByText(/deleted there too. You are offline/)).toBeOnTheScreen();
  });

  test('continues after a sign-in', async () => {
    await signOut(phone.context);
    await openDeletion();

    await pressButton('Sign in');
    await completeSignIn(server, OWNER_EMAIL);

    expect(await screen.findByRole('button', { name: 'Delete journal' })).toBeOnTheScreen();
  });
});

describe('undeleting a child', () => {
  test('is reached from onboarding after the only child was deleted', async () => {
    await openDeletion();
    await typeText('Type “Mira” to confirm', 'Mira');
    await pressButton('Delete journal');

    await pressButton('Recently deleted');
    await pressButton(UNDELETE_BUTTON);

    expect(await screen.findByText('First snow')).toBeOnTheScreen();
  });

  test('is offered after the sign-in on a new phone', async () => {
    await deleteSyncedChild();
    await renderApp(await createDevice({ server }));
    await pressButton('I already have a journal');
    await completeSignIn(server, OWNER_EMAIL);

    await pressButton(UNDELETE_BUTTON);

    expect(await screen.findByText('First snow')).toBeOnTheScreen();
  });

  test('asks before it turns sync on', async () => {
    await stopSync(phone.context);
    await addChild(phone, { name: 'Elias' });
    await deleteSyncedChild();
    await renderApp(phone, { initialUrl: '/recently-deleted' });

    await pressButton(UNDELETE_BUTTON);
    await pressButton('Sync and restore');

    expect(await screen.findByText('First snow')).toBeOnTheScreen();
  });
});

test('Recently deleted lists memories offline, and says that journals are missing', async () => {
  await deleteMemory(phone.context, memory.id);
  phone.adapters.network.setOnline(false);

  await renderApp(phone, { initialUrl: '/recently-deleted' });

  expect(await screen.findByText(/^Could not check for deleted journals/)).toBeOnTheScreen();
  expect(screen.getByText('First snow')).toBeOnTheScreen();
});
