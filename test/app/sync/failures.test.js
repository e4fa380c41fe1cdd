import { getAccount } from '../../../src/services/common/session.js';
import {
  getOutboxSummary,
  requestSync,
  retrySync,
  runSync,
} from '../../../src/services/sync/index.js';
import { getErrorCode } from '../../../src/utils/errors.js';
import { addMemory, createVideoAsset } from '../../support/fixtures.js';
import { countMediaFiles, getFileHash } from '../../support/storage.js';
import { signInWithCode, syncDevice, syncDevices } from '../../support/sync.js';
import {
  addOwnerPhone,
  editMemory,
  expectConvergence,
  expectNoFurtherChange,
  findMemory,
  listRows,
  listTitles,
  OWNER_EMAIL,
  saveRow,
  startOwnerScenario,
} from '../../support/syncScenario.js';

const MIB = 1024 ** 2;

let server;
let phone;
let otherPhone;
let child;
let network;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
  otherPhone = await addOwnerPhone(server);
  network = phone.adapters.network;
});

function addVideo(payloadBytes) {
  const assets = [createVideoAsset(phone, { payloadBytes })];
  return addMemory(phone, child, { kind: 'video', title: 'Video', assets });
}

function getChunkOffset({ headers }) {
  return Number(/^bytes (\d+)/.exec(headers?.['Content-Range'])?.[1]);
}

async function failSync(runCount, code) {
  for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
    await expect(runSync(phone.context)).rejects.toMatchObject({ code });
  }
}

async function expectSyncedTitles(expectedTitles) {
  await syncDevices(phone, otherPhone);
  expect(await listTitles(otherPhone)).toEqual(expectedTitles);
  await expectConvergence(phone, otherPhone);
}

test('does not repeat an applied push whose response was lost', async () => {
  await addMemory(phone, child, { title: 'Once' });
  network.dropResponses('POST /sync/push', { times: 1 });
  await failSync(1, 'server_unreachable');
  await phone.restartApp();

  await expectSyncedTitles(['Once']);

  expect(network.requests.filter(({ body }) => body?.includes('Once'))).toHaveLength(1);
});

test('makes no conflict copy of an edit that follows a lost response', async () => {
  const memory = await addMemory(phone, child, { title: 'First' });
  network.dropResponses('POST /sync/push', { times: 1 });
  await failSync(1, 'server_unreachable');

  await editMemory(phone, memory, { title: 'Second' });

  await expectSyncedTitles(['Second']);
});

test('does not repeat the content of a lost push once its memory is private', async () => {
  const memory = await addMemory(phone, child, { title: 'Secret' });
  network.failRequests('POST /sync/push', { times: 1 });
  await failSync(1, 'server_unreachable');
  await editMemory(phone, memory, { isPrivate: true });

  await expectSyncedTitles(['Secret']);

  const requests = network.requests.filter(({ body }) => body?.includes('Secret'));
  expect(requests.map(({ path }) => path)).toEqual(['/sync/push', '/sync/private/push']);
});

test('completes a move whose response was lost in a server restart', async () => {
  const memory = await addMemory(phone, child, { kind: 'photo', title: 'Moved' });
  await syncDevices(phone, otherPhone);
  await editMemory(phone, memory, { isPrivate: true });
  network.dropResponses('POST /sync/private/push', { times: 1 });
  await failSync(1, 'server_unreachable');

  await server.restartServer();

  await expectSyncedTitles(['Moved']);
  expect(await findMemory(otherPhone, memory)).toMatchObject({ isPrivate: true });
});

test('resumes a 120 MB upload that was cut at 70%', async () => {
  const video = await addVideo(120 * MIB);
  network.failRequests((request) => getChunkOffset(request) === 84 * MIB, { times: 1 });
  await failSync(1, 'server_unreachable');
  await phone.restartApp();
  const offsets = [];
  network.interceptRequests(`PUT /media/${video.media[0].remoteKey}`, (request, forwardRequest) => {
    offsets.push(getChunkOffset(request) / MIB);
    return forwardRequest();
  });

  await expectSyncedTitles(['Video']);

  expect(offsets).toEqual([0, 84, 88, 92, 96, 100, 104, 108, 112, 116, 120]);
  const [item] = (await findMemory(otherPhone, video)).media;
  expect(await getFileHash(otherPhone, item.localPath)).toBe(video.media[0].checksum);
});

test('pushes a memory that is saved during an upload before that upload ends', async () => {
  await addVideo(30 * MIB);
  network.failRequests((request) => getChunkOffset(request) === 28 * MIB, { times: 1 });
  const heldChunk = network.holdResponse('PUT /media');
  const syncRun = failSync(1, 'server_unreachable');
  await heldChunk.waitUntilHeld();

  await addMemory(phone, child, { kind: 'photo', title: 'Photo' });
  heldChunk.releaseResponse();
  await syncRun;
  await syncDevice(otherPhone);

  expect(await listTitles(otherPhone)).toEqual(['Photo']);
  await expectSyncedTitles(['Video', 'Photo']);
});

test('pushes the other memories while one upload keeps failing', async () => {
  const video = await addVideo(MIB);
  await addMemory(phone, child, { kind: 'photo', title: 'Photo' });
  network.failRequests(`PUT /media/${video.media[0].remoteKey}`, { status: 500 });

  await failSync(1, 'internal_error');
  await syncDevice(otherPhone);

  expect(await listTitles(otherPhone)).toEqual(['Photo']);
});

test('downloads the other files while one download keeps failing', async () => {
  const memory = await addMemory(otherPhone, child, { kind: 'photo' });
  await addMemory(otherPhone, child, { kind: 'photo' });
  await syncDevice(otherPhone);
  network.failRequests(`GET /media/${memory.media[0].thumbnailKey}`);

  await expect(syncDevice(phone)).rejects.toMatchObject({ code: 'server_unreachable' });

  expect(await countMediaFiles(phone)).toBe(3);
});

test('logs an unexpected error of a background run', async () => {
  network.interceptRequests('GET /sync/status', () => Response.json({}));

  requestSync(phone.context);
  await expect(runSync(phone.context)).rejects.toThrow(TypeError);

  expect(phone.adapters.logger.errors).toEqual([expect.any(TypeError)]);
});

test('signs out on a 401 and keeps the outbox', async () => {
  await addMemory(phone, child, { title: 'Queued' });
  network.failRequests('POST /sync/push', { status: 401, code: 'unauthenticated', times: 1 });

  await failSync(1, 'unauthenticated');

  expect(await getAccount(phone.context)).toBeNull();
  await signInWithCode(phone, server, OWNER_EMAIL);
  await expectSyncedTitles(['Queued']);
});

test.each([
  [4, 'pending'],
  [5, 'error'],
])('after %i 5xx responses a memory has the state %s', async (failureCount, syncState) => {
  const memory = await addMemory(phone, child);
  network.failRequests('POST /sync/push', { status: 500 });

  await failSync(failureCount, 'internal_error');

  expect(await findMemory(phone, memory)).toMatchObject({ syncState });
});

test('pushes a memory without Retry after five 5xx responses', async () => {
  await addMemory(phone, child, { title: 'Queued' });
  network.failRequests('POST /sync/push', { status: 500, times: 5 });

  await failSync(5, 'internal_error');

  await expectSyncedTitles(['Queued']);
});

test('does not count being offline as a failure', async () => {
  const memory = await addMemory(phone, child);
  network.setOnline(false);

  await failSync(6, 'offline');

  expect(await findMemory(phone, memory)).toMatchObject({ syncState: 'pending' });
});

describe('a memory that the server rejects', () => {
  beforeEach(async () => {
    const memory = await addMemory(phone, child, { title: 'Rejected' });
    await saveRow(phone, 'memory', { ...memory, date: '2020-01-01' });
  });

  test('is in the error state at once', async () => {
    await syncDevice(phone);

    expect(await getOutboxSummary(phone.context)).toEqual({
      pendingCount: 1,
      failedCount: 1,
      errorCode: 'invalid_record',
    });
  });

  test('does not block the others', async () => {
    await addMemory(phone, child, { title: 'Accepted' });

    await syncDevices(phone, otherPhone);

    expect(await listTitles(otherPhone)).toEqual(['Accepted']);
    await expectNoFurtherChange(phone, otherPhone);
  });
});

test('sends an upload that the server refused again on Retry', async () => {
  await addMemory(phone, child, { kind: 'photo', title: 'Photo' });
  network.failRequests('PUT /media', { status: 413, code: 'payload_too_large', times: 1 });
  await syncDevice(phone);
  expect(await getOutboxSummary(phone.context)).toMatchObject({ errorCode: 'payload_too_large' });

  await retrySync(phone.context);

  await expectSyncedTitles(['Photo']);
});

test('stores no partial record while the disk of the server is full', async () => {
  await addMemory(phone, child, { kind: 'photo', title: 'Photo' });
  network.failRequests('PUT /media', { status: 507, times: 1 });

  await failSync(1, 'server_storage_full');
  await syncDevice(otherPhone);

  expect(await listTitles(otherPhone)).toEqual([]);
  await expectSyncedTitles(['Photo']);
});

test('stores no partial page while the database of the phone is full', async () => {
  await addMemory(otherPhone, child, { title: 'Pulled' });
  await syncDevice(otherPhone);
  phone.adapters.sqlite.setDiskFull(true);

  const errorCode = await runSync(phone.context).catch(getErrorCode);

  expect(errorCode).toBe('disk_full');
  expect(await listRows(phone, 'memory')).toEqual([]);
  phone.adapters.sqlite.setDiskFull(false);
  await expectSyncedTitles(['Pulled']);
});

test('downloads the files once the phone has room for them', async () => {
  await addMemory(otherPhone, child, { kind: 'photo', title: 'Photo' });
  await syncDevice(otherPhone);
  phone.disk.setAvailableBytes(0);
  await syncDevice(phone);

  phone.disk.setAvailableBytes(3e9);

  await expectSyncedTitles(['Photo']);
  expect(await countMediaFiles(phone)).toBe(2);
});
