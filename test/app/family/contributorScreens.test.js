import { screen, waitFor } from '@testing-library/react-native';
import { deleteMemory } from '../../../src/services/memories.js';
import { MEMBER_EMAIL, startContributionScenario } from '../../support/features/family.js';
import { addMemory } from '../../support/fixtures.js';
import { renderApp } from '../../support/renderApp.js';
import { createSyncedDevice, syncDevice } from '../../support/sync.js';
import {
  changeRole,
  editMemory,
  findMemory,
  listTitles,
  removeMember,
} from '../../support/syncScenario.js';
import { pressButton, pressControl } from '../../support/userActions.js';

const REFUSAL = /^The family still sees “At the lake” .* the journal’s owner can/;
const AUTHOR_LOSS = /^Mormor added this memory and loses it too/;

let server;
let owner;
let member;
let child;
let memory;
let membership;

beforeEach(async () => {
  ({ server, owner, member, child, memory, membership } = await startContributionScenario());
});

async function demoteContributor() {
  await changeRole(owner, { membershipId: membership.id }, 'viewer');
  await syncDevice(member);
}

async function removeContributor() {
  await removeMember(owner, { membershipId: membership.id });
  await syncDevice(member);
}

async function addSyncedPrivateMemory() {
  const privateMemory = await addMemory(member, child, { title: 'My note', isPrivate: true });
  await syncDevice(member);
  return privateMemory;
}

describe('a demoted contributor', () => {
  test('is told which memory could not be hidden, without Retry', async () => {
    await editMemory(member, memory, { isPrivate: true });
    await demoteContributor();

    await renderApp(member);

    expect(await screen.findByText(REFUSAL)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  test('sees the memory as shared after acknowledging the refusal', async () => {
    await deleteMemory(member.context, memory.id);
    await demoteContributor();
    await renderApp(member);

    await pressButton('I understand');

    expect(await screen.findByText('At the lake')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText(REFUSAL)).not.toBeOnTheScreen());
  });

  test('can delete a private memory', async () => {
    const privateMemory = await addSyncedPrivateMemory();
    await demoteContributor();
    await renderApp(member, { initialUrl: `/memory/${privateMemory.id}` });

    await pressButton('Delete');

    expect(await screen.findByText('Moved to Recently deleted')).toBeOnTheScreen();
  });

  test('is told why an unsent memory was not shared', async () => {
    await addMemory(member, child, { title: 'Too late' });
    await demoteContributor();
    await renderApp(member);

    await pressButton(/^Too late.*Could not be shared/);

    expect(await screen.findByText(/you could no longer add or change/)).toBeOnTheScreen();
  });
});

describe('a removed contributor', () => {
  test('is told which memory could not be hidden', async () => {
    await editMemory(member, memory, { isPrivate: true });
    await removeContributor();

    await renderApp(member);

    expect(await screen.findByText(REFUSAL)).toBeOnTheScreen();
  });

  test('opens, deletes and purges a private memory on a new phone', async () => {
    await addSyncedPrivateMemory();
    await removeContributor();
    const newPhone = await createSyncedDevice(server, MEMBER_EMAIL);
    await renderApp(newPhone);

    await pressButton('Show my memories');
    await pressButton(/^My note/);
    await pressButton('Delete');
    await pressButton('Recently deleted');
    await pressButton('Delete now: My note');
    await pressButton('Delete permanently');

    await screen.findByText('Nothing has been deleted lately');
    await syncDevice(newPhone);
    await syncDevice(member);
    expect(await listTitles(member)).toEqual(['At the lake']);
  });

  test('is told that removing the journal purges the private memories of the account', async () => {
    await addSyncedPrivateMemory();
    await removeContributor();
    await renderApp(member);

    await pressButton('Remove this journal');

    expect(await screen.findByText(/for good from your account/)).toBeOnTheScreen();
  });
});

describe("an owner with a contributor's memory", () => {
  beforeEach(() => renderApp(owner, { initialUrl: `/memory/${memory.id}` }));

  async function saveAsPrivate() {
    await pressButton('Edit');
    await pressControl('switch', /^Private/);
    await pressButton('Save');
    await screen.findByText(AUTHOR_LOSS);
  }

  test('deletes it after a warning that its author loses it', async () => {
    await pressButton('Delete');
    await screen.findByText(AUTHOR_LOSS);

    await pressButton('Delete memory');

    expect(await screen.findByText(/^Moved to Recently deleted/)).toBeOnTheScreen();
  });

  test('hides it after a warning that its author loses it', async () => {
    await saveAsPrivate();

    await pressButton('Make private');

    await waitFor(async () => expect((await findMemory(owner, memory)).isPrivate).toBe(true));
  });

  test('leaves it shared after declining the warning', async () => {
    await saveAsPrivate();

    await pressButton('Cancel');

    await screen.findByRole('button', { name: 'Save', disabled: false, busy: false });
    expect(await findMemory(owner, memory)).toMatchObject({ isPrivate: false });
  });
});
