import { deleteChild } from '../../../../src/services/children/childDeletion.js';
import { openDraft, saveDraft } from '../../../../src/services/composer/drafts.js';
import { enableSync } from '../../../../src/services/sync/index.js';
import { addLetter } from '../../../support/features/letters.js';
import { addMemory } from '../../../support/fixtures.js';
import { countMediaFiles } from '../../../support/storage.js';
import {
  createSyncedDevice,
  joinFamily,
  signInWithCode,
  syncDevice,
  syncDevices,
} from '../../../support/sync.js';
import {
  addOwnerPhone,
  discardSyncState,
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
} from '../../../support/syncScenario.js';

let server;
let phone;
let child;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
  await addMemory(phone, child, { kind: 'photo', title: 'Shared' });
  await addMemory(phone, child, { kind: 'photo', title: 'Private', isPrivate: true });
  await syncDevice(phone);
});

async function expectTitlesOnNewPhone(email, expectedTitles) {
  const newPhone = await createSyncedDevice(server, email);
  expect(await listTitles(newPhone)).toEqual(expectedTitles);
  expect(await countMediaFiles(newPhone)).toBe(2 * expectedTitles.length);
  await expectConvergence(phone, newPhone);
}

test('an empty server gets the whole journal', async () => {
  await server.resetServer();

  await switchAccount(phone, server, OWNER_EMAIL);

  await expectTitlesOnNewPhone(OWNER_EMAIL, ['Shared', 'Private']);
});

describe('another account', () => {
  test('receives nothing without confirmation', async () => {
    await signInWithCode(phone, server, OTHER_EMAIL);

    await expect(enableSync(phone.context)).rejects.toMatchObject({
      code: 'confirmation_required',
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
    const viewer = await joinFamily({ server, owner: phone, child, role: 'viewer' });

    await switchAccount(phone, server, 'viewer@example.test');
    await syncDevice(viewer);

    const roles = (await listRows(phone, 'child')).map(({ role }) => role);
    expect(roles.sort()).toEqual(['owner', 'viewer']);
    expect(await listTitles(phone)).toEqual(['Shared', 'Shared', 'Private']);
    await expectConvergence(phone, viewer);
  });
});

describe('a deleted child', () => {
  const deleteChildOnDevice = ({ context }) =>
    deleteChild(context, { ...child, confirmationText: 'Mira' });

  test('is deleted with its files on the other phone', async () => {
    const otherPhone = await addOwnerPhone(server);
    await deleteChildOnDevice(phone);

    await syncDevices(phone, otherPhone);

    expect(await listRows(otherPhone, 'child')).toEqual([]);
    expect(await countMediaFiles(otherPhone)).toBe(0);
    await expectConvergence(phone, otherPhone);
  });

  test('is kept with only the unsent memories of the other phone', async () => {
    const otherPhone = await addOwnerPhone(server);
    await addMemory(otherPhone, child, { kind: 'photo', title: 'Unsent' });
    await deleteChildOnDevice(phone);

    await exchangeChanges(phone, otherPhone);

    await expectTitlesOnNewPhone(OWNER_EMAIL, ['Unsent']);
  });

  test('is kept with the unsent letter of the other phone', async () => {
    const otherPhone = await addOwnerPhone(server);
    await addLetter(otherPhone, child, { unlockDate: '2043-01-01' });
    await deleteChildOnDevice(phone);

    await exchangeChanges(phone, otherPhone);

    expect(await listRows(phone, 'letter')).toMatchObject([{ unlockDate: '2043-01-01' }]);
    await expectConvergence(phone, otherPhone);
  });

  test('is uploaded under new IDs by a phone that has restored its export', async () => {
    const otherPhone = await addOwnerPhone(server);
    await deleteChildOnDevice(otherPhone);
    await discardSyncState(phone, child);

    await syncDevices(otherPhone, phone);

    await expectTitlesOnNewPhone(OWNER_EMAIL, ['Shared', 'Private']);
  });
});

test('a restored export that equals the records on the server is not pushed', async () => {
  await discardSyncState(phone, child);

  const requests = await recordRequests(phone, () => syncDevice(phone));

  expect(requests).toEqual(['GET /sync/status', 'GET /sync/pull', 'GET /sync/private/pull']);
  await expectNoFurtherChange(phone);
});

test('restoring an export while a page is in transit restarts the pull', async () => {
  const otherPhone = await addOwnerPhone(server);
  await addMemory(otherPhone, child, { title: 'Later' });
  await syncDevice(otherPhone);
  const response = phone.adapters.network.holdResponse('GET /sync/pull');

  const requests = recordRequests(phone, () => syncDevice(phone));
  await response.waitUntilHeld();
  await discardSyncState(phone, child);
  response.releaseResponse();

  expect(await requests).not.toContain('POST /sync/push');
  await expectConvergence(phone, otherPhone);
});
