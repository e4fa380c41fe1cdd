import { deleteMemory } from '../../../src/services/memories.js';
import {
  getOutboxSummary,
  pullRecords,
  runSync,
  stopSync,
} from '../../../src/services/sync/index.js';
import { startApiServer } from '../../support/apiServer.js';
import { registerCleanup } from '../../support/cleanup.js';
import { createDevice } from '../../support/device.js';
import { addChild, addMemory, createPhotoAsset } from '../../support/fixtures.js';
import { deleteOriginal, getFileHash } from '../../support/storage.js';
import { signInDevice, syncDevice } from '../../support/sync.js';
import {
  addOwnerPhone,
  expectConvergence,
  findMemory,
  listRows,
  listTitles,
  OWNER_EMAIL,
  purgeRow,
  recordRequests,
  startOwnerScenario,
} from '../../support/syncScenario.js';

async function recordChangedIds({ context }, tableNames, action) {
  const ids = new Set();
  const removeListener = context.database.addChangeListener((changes) => {
    for (const tableName of tableNames) changes.get(tableName)?.forEach((id) => ids.add(id));
  });
  await action();
  removeListener();
  return [...ids];
}

const TIMELINE_TABLES = ['memories', 'outbox', 'children', 'members'];

test('brings a journal that was written before sign-in to a second phone', async () => {
  const server = await startApiServer();
  const phone = await createDevice({ server });
  const child = await addChild(phone);
  await addMemory(phone, child, { title: 'Shared' });
  await addMemory(phone, child, { title: 'Private', isPrivate: true });
  await deleteMemory(phone.context, (await addMemory(phone, child, { title: 'Deleted' })).id);

  const account = await signInDevice(phone, server, OWNER_EMAIL);
  await syncDevice(phone);
  const otherPhone = await addOwnerPhone(server);

  expect(await listRows(otherPhone, 'memory')).toMatchObject([
    { title: 'Shared', authorId: account.id },
    { title: 'Private', isPrivate: true },
    { title: 'Deleted', deletedAt: expect.any(String) },
  ]);
  await expectConvergence(phone, otherPhone);
});

test.each(['photo', 'video', 'voice'])('transfers the file of a %s memory', async (kind) => {
  const { server, phone, child } = await startOwnerScenario();
  const memory = await addMemory(phone, child, { kind });

  await syncDevice(phone);
  const otherPhone = await addOwnerPhone(server);

  const [item] = (await findMemory(otherPhone, memory)).media;
  expect(await getFileHash(otherPhone, item.localPath)).toBe(memory.media[0].checksum);
  await expectConvergence(phone, otherPhone);
});

test('transfers the avatar of a new child', async () => {
  const { server, phone } = await startOwnerScenario();
  await addChild(phone, { name: 'Noa', avatarAsset: createPhotoAsset(phone) });

  await syncDevice(phone);
  const otherPhone = await addOwnerPhone(server);

  const [, noa] = await listRows(otherPhone, 'child');
  expect(noa.media).toMatchObject([{ thumbnailPath: expect.any(String) }]);
  await expectConvergence(phone, otherPhone);
});

test('sends nothing about a memory that was purged before it synced', async () => {
  const { phone, child } = await startOwnerScenario();
  await purgeRow(phone, 'memory', await addMemory(phone, child));

  const requests = await recordRequests(phone, () => syncDevice(phone));

  expect(requests.filter((request) => request !== 'GET /sync/status')).toEqual([]);
  expect(await getOutboxSummary(phone.context)).toMatchObject({ pendingCount: 0 });
});

test('keeps the reference to a file that the phone has lost, and syncs the text', async () => {
  const { server, phone, child } = await startOwnerScenario();
  const memory = await addMemory(phone, child, { kind: 'photo', title: 'First snow' });
  await deleteOriginal(phone, memory);

  await syncDevice(phone);
  const otherPhone = await addOwnerPhone(server);

  expect(await findMemory(otherPhone, memory)).toMatchObject({
    title: 'First snow',
    media: [{ localPath: null, thumbnailPath: expect.any(String) }],
  });
});

test('marks only the pushed memory as changed', async () => {
  const { phone, child } = await startOwnerScenario();
  await addMemory(phone, child);
  await syncDevice(phone);
  const memory = await addMemory(phone, child, { kind: 'photo' });

  const changedIds = await recordChangedIds(phone, TIMELINE_TABLES, () => syncDevice(phone));

  expect(changedIds).toEqual([memory.id]);
});

test('changes no Timeline row in an idle run', async () => {
  const { phone, child } = await startOwnerScenario();
  await addMemory(phone, child, { kind: 'photo' });
  await syncDevice(phone);

  const changedIds = await recordChangedIds(phone, TIMELINE_TABLES, () => syncDevice(phone));

  expect(changedIds).toEqual([]);
});

test('runSync waits for a run that starts after the call', async () => {
  const { server, phone, child } = await startOwnerScenario();
  const otherPhone = await addOwnerPhone(server);
  const heldStatus = phone.adapters.network.holdResponse('GET /sync/status');
  const firstRun = runSync(phone.context);
  await heldStatus.waitUntilHeld();
  await addMemory(otherPhone, child, { title: 'After the status' });
  await syncDevice(otherPhone);

  const secondRun = runSync(phone.context);
  heldStatus.releaseResponse();
  await Promise.all([firstRun, secondRun]);

  expect(await listTitles(phone)).toEqual(['After the status']);
});

test('pullRecords resolves with the pulled memories while a push is unanswered', async () => {
  const { server, phone, child } = await startOwnerScenario();
  const otherPhone = await addOwnerPhone(server);
  await addMemory(otherPhone, child, { title: 'Pulled' });
  await syncDevice(otherPhone);
  await addMemory(phone, child, { title: 'Queued' });
  phone.adapters.network.holdResponse('POST /sync/push');
  registerCleanup(() => stopSync(phone.context));

  await pullRecords(phone.context);

  expect(await listTitles(phone)).toContain('Pulled');
});

test('stores the downloaded thumbnails in one commit, and the originals in another', async () => {
  const { server, phone, child } = await startOwnerScenario();
  const otherPhone = await addOwnerPhone(server);
  await addMemory(phone, child, { kind: 'photo' });
  await addMemory(phone, child, { kind: 'photo' });
  await syncDevice(phone);
  const memoryCounts = [];
  otherPhone.context.database.addChangeListener((changes) => {
    const isDownload = changes.has('memories') && !changes.has('sync_cursors');
    if (isDownload) memoryCounts.push(changes.get('memories').size);
  });

  await syncDevice(otherPhone);

  expect(memoryCounts).toEqual([2, 2]);
});

test('stopSync ends a running sync, and later runs send nothing', async () => {
  const { phone, child } = await startOwnerScenario();
  await addMemory(phone, child);
  const heldStatus = phone.adapters.network.holdResponse('GET /sync/status');
  const runError = runSync(phone.context).catch((error) => error);
  await heldStatus.waitUntilHeld();

  await stopSync(phone.context);

  expect(await runError).toMatchObject({ code: 'cancelled' });
  expect(await recordRequests(phone, () => syncDevice(phone))).toEqual([]);
});
