import { deleteChild, saveChild } from '../../../src/services/children.js';
import { openDraft, saveDraft } from '../../../src/services/drafts.js';
import { runInTransaction } from '../../../src/services/journal.js';
import { enableSync, runSync } from '../../../src/services/sync/index.js';
import { resetChildSyncState } from '../../../src/services/sync/recovery.js';
import { addMemory, createPhotoAsset } from '../../support/fixtures.js';
import {
  createSyncedDevice,
  joinFamily,
  signInWithCode,
  syncDevice,
  syncDevices,
} from '../../support/sync.js';
import {
  addOwnerPhone,
  countMediaFiles,
  editMemory,
  exchangeChanges,
  expectConvergence,
  expectNoFurtherChange,
  listRows,
  listTitles,
  OTHER_EMAIL,
  OWNER_EMAIL,
  recordRequests,
  startOwnerScenario,
  switchAccount,
} from '../../support/syncScenario.js';

let server;
let phone;
let child;
let memory;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
  memory = await addMemory(phone, child, { kind: 'photo', title: 'Shared' });
  await addMemory(phone, child, { kind: 'photo', title: 'Private', isPrivate: true });
  await syncDevice(phone);
});

async function restoreServer(backupDirectory) {
  await syncDevice(phone);
  await server.restoreBackup(backupDirectory);
  await expect(runSync(phone.context)).rejects.toMatchObject({ code: 'unauthenticated' });
  await signInWithCode(phone, server, OWNER_EMAIL);
  await syncDevice(phone);
}

function resetChild({ context }) {
  return runInTransaction(context, (transactionContext) =>
    resetChildSyncState(transactionContext, child.id),
  );
}

async function expectTitlesOnNewPhone(email, expectedTitles) {
  const newPhone = await createSyncedDevice(server, email);
  expect(await listTitles(newPhone)).toEqual(expectedTitles);
  expect(await countMediaFiles(newPhone)).toBe(2 * expectedTitles.length);
  await expectConvergence(phone, newPhone);
}

describe('a restored server', () => {
  test('gets the memories that its backup lacks', async () => {
    const backupDirectory = await server.createBackup();
    await addMemory(phone, child, { kind: 'photo', title: 'Later' });

    await restoreServer(backupDirectory);

    await expectTitlesOnNewPhone(OWNER_EMAIL, ['Shared', 'Private', 'Later']);
  });

  test('does not overwrite a later edit', async () => {
    const backupDirectory = await server.createBackup();
    await editMemory(phone, memory, { title: 'Edited' });

    await restoreServer(backupDirectory);

    await expectTitlesOnNewPhone(OWNER_EMAIL, ['Shared', 'Private', 'Edited']);
  });

  test('does not share a memory that became private after the backup', async () => {
    const backupDirectory = await server.createBackup();
    await editMemory(phone, memory, { isPrivate: true });

    await restoreServer(backupDirectory);

    const viewer = await joinFamily({ server, owner: phone, child, role: 'viewer' });
    expect(await listTitles(viewer)).toEqual([]);
    await expectNoFurtherChange(phone, viewer);
  });

  test('does not remove a later avatar', async () => {
    const backupDirectory = await server.createBackup();
    await saveChild(phone.context, { ...child, avatarAsset: createPhotoAsset(phone) });

    await restoreServer(backupDirectory);

    expect(await listRows(phone, 'child')).toMatchObject([{ media: [{ type: 'photo' }] }]);
    await expectConvergence(phone, await addOwnerPhone(server));
  });

  test('gets the whole journal when it is empty', async () => {
    await server.resetServer();

    await switchAccount(phone, server, OWNER_EMAIL);

    await expectTitlesOnNewPhone(OWNER_EMAIL, ['Shared', 'Private']);
  });
});

describe('another account', () => {
  test('receives nothing without confirmation', async () => {
    await signInWithCode(phone, server, OTHER_EMAIL);

    await expect(enableSync(phone.context)).rejects.toMatchObject({
      code: 'account_change_unconfirmed',
    });

    expect(await recordRequests(phone, () => syncDevice(phone))).toEqual([]);
  });

  test('receives a copy of the journal after confirmation', async () => {
    await switchAccount(phone, server, OTHER_EMAIL);

    await expectTitlesOnNewPhone(OTHER_EMAIL, ['Shared', 'Private']);
  });

  test('leaves the journal of the first account unchanged', async () => {
    const otherPhone = await addOwnerPhone(server);

    await switchAccount(phone, server, OTHER_EMAIL);

    await expectNoFurtherChange(otherPhone);
  });

  test('keeps a draft when its child gets a new ID', async () => {
    const draft = await openDraft(phone.context, { childId: child.id });
    await saveDraft(phone.context, { ...draft, memory: { ...draft.memory, body: 'Unfinished' } });

    await switchAccount(phone, server, OTHER_EMAIL);

    const [{ id: childId }] = await listRows(phone, 'child');
    expect((await openDraft(phone.context, { childId })).memory).toMatchObject({
      childId,
      body: 'Unfinished',
    });
  });

  test('that is a viewer of the child gets its own copy beside the shared one', async () => {
    const viewer = await joinFamily({
      server,
      owner: phone,
      child,
      role: 'viewer',
      email: OTHER_EMAIL,
    });

    await switchAccount(phone, server, OTHER_EMAIL);
    await syncDevice(viewer);

    expect(await listRows(phone, 'child')).toMatchObject([{ role: 'viewer' }, { role: 'owner' }]);
    expect(await listTitles(phone)).toEqual(['Shared', 'Shared', 'Private']);
    await expectConvergence(phone, viewer);
  });
});

describe('a deleted child', () => {
  const deleteMira = ({ context }) => deleteChild(context, { ...child, confirmationText: 'Mira' });

  test('is deleted with its files on the other phone', async () => {
    const otherPhone = await addOwnerPhone(server);
    await deleteMira(phone);

    await syncDevices(phone, otherPhone);

    expect(await listRows(otherPhone, 'child')).toEqual([]);
    expect(await countMediaFiles(otherPhone)).toBe(0);
    await expectConvergence(phone, otherPhone);
  });

  test('returns with all its memories when another phone has edited it first', async () => {
    const otherPhone = await addOwnerPhone(server);
    await saveChild(otherPhone.context, { ...child, name: 'Mira Lo' });
    await editMemory(phone, memory, { body: 'Queued before the deletion' });
    await deleteMira(phone);

    await exchangeChanges(otherPhone, phone);

    await expectTitlesOnNewPhone(OWNER_EMAIL, ['Shared', 'Private']);
  });

  test('is uploaded under new IDs by a phone that has restored it', async () => {
    const otherPhone = await addOwnerPhone(server);
    await deleteMira(otherPhone);
    await resetChild(phone);

    await syncDevices(otherPhone, phone);

    await expectTitlesOnNewPhone(OWNER_EMAIL, ['Shared', 'Private']);
  });
});

test('a reset child that equals the copy on the server is not pushed again', async () => {
  await resetChild(phone);

  const requests = await recordRequests(phone, () => syncDevice(phone));

  expect(requests).toEqual(['GET /sync/status', 'GET /sync/pull', 'GET /sync/private/pull']);
  await expectNoFurtherChange(phone);
});
