import { upsertDraft } from '../../../src/database/drafts.js';
import { saveConflictCopies } from '../../../src/services/common/conflictCopy.js';
import { runInTransaction } from '../../../src/services/common/journal.js';
import {
  freeUpSpace,
  openOriginal,
  setKeepsOriginals,
} from '../../../src/services/storage/eviction.js';
import { completeDownloads } from '../../../src/services/storage/missingFiles.js';
import { fetchAccountUsage, getDeviceUsage } from '../../../src/services/storage/usage.js';
import { stopSync } from '../../../src/services/sync/index.js';
import { findFirstItem, hasOriginal } from '../../support/features/originals.js';
import { addMemory } from '../../support/fixtures.js';
import { countMediaFiles, getFileHash } from '../../support/storage.js';
import { joinFamily, syncDevice, syncDevices } from '../../support/sync.js';
import {
  addOwnerPhone,
  editMemory,
  expectNoFurtherChange,
  findMemory,
  purgeRow,
  startOwnerScenario,
} from '../../support/syncScenario.js';

let server;
let phone;
let child;
let memory;

beforeEach(async () => {
  ({ server, phone, child } = await startOwnerScenario());
  memory = await addMemory(phone, child, { kind: 'photo', title: 'First snow' });
  await syncDevice(phone);
});

async function addConflictCopy() {
  const row = await findMemory(phone, memory);
  const [copy] = await runInTransaction(phone.context, (context) =>
    saveConflictCopies(context, 'memory', [row]),
  );
  return copy;
}

async function openFirstOriginal(device, record) {
  return openOriginal(device.context, await findFirstItem(device, record));
}

describe('freeing up space', () => {
  test('deletes the original, and keeps the thumbnail and the text', async () => {
    const freedBytes = await freeUpSpace(phone.context);

    expect(freedBytes).toBe(memory.media[0].bytes);
    expect(await findMemory(phone, memory)).toMatchObject({
      title: 'First snow',
      media: [{ localPath: null, thumbnailPath: memory.media[0].thumbnailPath }],
    });
    expect(await countMediaFiles(phone)).toBe(1);
  });

  test('is not undone by the next sync', async () => {
    await freeUpSpace(phone.context);

    await expectNoFurtherChange(phone);
  });

  test('leaves the original available on demand', async () => {
    await freeUpSpace(phone.context);

    const path = await openFirstOriginal(phone, memory);

    expect(await getFileHash(phone, path)).toBe(memory.media[0].checksum);
  });

  test('moves the size from ownBytes to serverOnlyBytes', async () => {
    const { bytes } = memory.media[0];
    const usageBefore = await getDeviceUsage(phone.context);

    await freeUpSpace(phone.context);

    expect([usageBefore, await getDeviceUsage(phone.context)]).toMatchObject([
      { ownBytes: bytes, evictableBytes: bytes, serverOnlyBytes: 0 },
      { ownBytes: 0, evictableBytes: 0, serverOnlyBytes: bytes },
    ]);
  });

  test('fails offline, and deletes nothing', async () => {
    phone.adapters.network.setOnline(false);

    await expect(freeUpSpace(phone.context)).rejects.toMatchObject({ code: 'offline' });
    expect(await countMediaFiles(phone)).toBe(2);
  });
});

describe('an original stays', () => {
  function addDraft() {
    const draft = { id: memory.id, childId: child.id, memory };
    return phone.context.database.runTransaction((transaction) => upsertDraft(transaction, draft));
  }

  /** `editFiles(files, requestBody)` returns the files that the server reports. */
  function editServerFiles(editFiles) {
    phone.adapters.network.interceptRequests(
      'POST /media/urls',
      async (request, forwardRequest) => {
        const { urls, files } = await (await forwardRequest()).json();
        return Response.json({ urls, files: editFiles(files, JSON.parse(request.body)) });
      },
    );
  }

  function reportOtherChecksum() {
    const [{ remoteKey, bytes }] = memory.media;
    editServerFiles(() => ({ [remoteKey]: { bytes, checksum: '0'.repeat(32) } }));
  }

  async function addUnconfirmedCopy() {
    await addConflictCopy();
    await syncDevice(phone);
    editServerFiles((files, { childId }) => (childId ? files : {}));
  }

  test.each([
    ['a draft uses it', addDraft],
    ['its memory has an unsent edit', () => editMemory(phone, memory, { title: 'Edited' })],
    ['an unsent conflict copy uses it', addConflictCopy],
    ['the server reports another checksum', reportOtherChecksum],
    ['the server confirms only one of two memories that use it', addUnconfirmedCopy],
    ['sync is off', () => stopSync(phone.context)],
  ])('if %s', async (_, arrangeState) => {
    await arrangeState();

    await freeUpSpace(phone.context);

    expect(await hasOriginal(phone, memory)).toBe(true);
  });

  test('if its memory is edited while the server answers', async () => {
    const response = phone.adapters.network.holdResponse('POST /media/urls');
    const result = freeUpSpace(phone.context);
    await response.waitUntilHeld();

    await editMemory(phone, memory, { title: 'Edited' });
    response.releaseResponse();

    expect(await result).toBe(0);
  });

  test("if it is the user's own in another account's journal", async () => {
    const member = await joinFamily({ server, owner: phone, child, role: 'contributor' });
    const contribution = await addMemory(member, child, { kind: 'photo' });
    await syncDevice(member);
    await openFirstOriginal(member, memory);

    await freeUpSpace(member.context);

    expect(await hasOriginal(member, contribution)).toBe(true);
    expect(await hasOriginal(member, memory)).toBe(false);
  });
});

describe('without keeping originals', () => {
  beforeEach(() => setKeepsOriginals(phone.context, false));

  test('a new original is deleted after its upload', async () => {
    const newMemory = await addMemory(phone, child, { kind: 'photo' });

    await syncDevice(phone);

    expect(await hasOriginal(phone, newMemory)).toBe(false);
    expect(await hasOriginal(await addOwnerPhone(server), newMemory)).toBe(true);
  });

  test("another phone's memory brings only its thumbnail", async () => {
    const otherPhone = await addOwnerPhone(server);
    const newMemory = await addMemory(otherPhone, child, { kind: 'photo' });

    await syncDevices(otherPhone, phone);

    expect(await findFirstItem(phone, newMemory)).toMatchObject({
      localPath: null,
      thumbnailPath: expect.any(String),
    });
  });

  test('an opened original outlasts the next sync', async () => {
    await syncDevice(phone);
    await openFirstOriginal(phone, memory);

    await syncDevice(phone);

    expect(await hasOriginal(phone, memory)).toBe(true);
  });

  test.each([
    ['keeping them again', (context) => setKeepsOriginals(context, true)],
    ['a requested download', (context) => completeDownloads(context, { onProgress() {} })],
  ])('%s brings the originals back for good', async (_, requestOriginals) => {
    await syncDevice(phone);

    await requestOriginals(phone.context);
    await syncDevice(phone);

    expect(await hasOriginal(phone, memory)).toBe(true);
  });
});

describe('a conflict copy keeps a file that only the server has', () => {
  test.each([
    ['stays as it is', () => {}],
    ['drops the file', () => editMemory(phone, memory, { kind: 'text', media: [] })],
    ['is purged', () => purgeRow(phone, 'memory', memory)],
  ])('when its source %s in the same sync', async (_, changeSource) => {
    await freeUpSpace(phone.context);
    const copy = await addConflictCopy();
    await changeSource();

    await syncDevice(phone);

    const path = await openFirstOriginal(phone, copy);
    expect(await getFileHash(phone, path)).toBe(memory.media[0].checksum);
    await expectNoFurtherChange(phone);
  });
});

test("a viewer's cache drops the least recently opened original above 1 GB", async () => {
  const second = await addMemory(phone, child, { kind: 'photo' });
  const third = await addMemory(phone, child, { kind: 'photo' });
  const viewer = await joinFamily({ server, owner: phone, child, role: 'viewer' });
  for (const record of [memory, second, memory]) await openFirstOriginal(viewer, record);
  await viewer.context.database.runTransaction((transaction) =>
    transaction.runStatement('UPDATE media_items SET bytes = 5e8 WHERE local_path IS NOT NULL'),
  );

  await openFirstOriginal(viewer, third);

  const results = [memory, second, third].map((record) => hasOriginal(viewer, record));
  expect(await Promise.all(results)).toEqual([true, false, true]);
});

test("the account's usage grows by at least a new original", async () => {
  const { usedBytes } = await fetchAccountUsage(phone.context);
  const { media } = await addMemory(phone, child, { kind: 'video' });

  await syncDevice(phone);

  const usage = await fetchAccountUsage(phone.context);
  expect(usage.usedBytes).toBeGreaterThan(usedBytes + media[0].bytes);
  expect(usage.quotaBytes).toBe(100 * 1024 ** 3);
});
