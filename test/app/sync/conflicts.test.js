import { DAY_MS } from '@minnebo/domain/calendarDate.js';
import { rewindCursors } from '../../../src/database/sync/syncState.js';
import { commitDraft, openDraft } from '../../../src/services/composer/drafts.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { addMemory } from '../../support/fixtures.js';
import { countMediaFiles } from '../../support/storage.js';
import { syncDevice, syncDevices } from '../../support/sync.js';
import {
  addOwnerPhone,
  addPhoto,
  deleteAndPurgeMemory,
  editMemory,
  exchangeChanges,
  expectConvergence,
  listRows,
  startOwnerScenario,
} from '../../support/syncScenario.js';

let phone;
let otherPhone;
let memory;

beforeEach(async () => {
  const scenario = await startOwnerScenario();
  phone = scenario.phone;
  memory = await addMemory(phone, scenario.child, {
    kind: 'photo',
    date: '2026-06-01',
    title: 'First snow',
    body: 'Original',
  });
  await syncDevice(phone);
  otherPhone = await addOwnerPhone(scenario.server);
});

async function expectMemories(expectedMemories) {
  expect(await listRows(phone, 'memory')).toMatchObject(expectedMemories);
  await expectConvergence(phone, otherPhone);
}

test.each([
  ['correct', 0],
  ['a day ahead', DAY_MS],
  ['a day behind', -DAY_MS],
])('keeps both edits of one body when the second clock is %s', async (description, offsetMs) => {
  otherPhone.adapters.clock.advanceTime(offsetMs);
  await editMemory(phone, memory, { body: 'First edit' });
  await editMemory(otherPhone, memory, { body: 'Second edit' });

  await exchangeChanges(phone, otherPhone);

  await expectMemories([
    { id: memory.id, body: 'First edit', isPrivate: false, isConflictCopy: false },
    { body: 'Second edit', isPrivate: true, isConflictCopy: true, media: [{ type: 'photo' }] },
  ]);
});

test('merges edits of different fields', async () => {
  await editMemory(phone, memory, { title: 'New title' });
  await editMemory(otherPhone, memory, { body: 'New body' });

  await exchangeChanges(phone, otherPhone);

  await expectMemories([{ title: 'New title', body: 'New body' }]);
});

test('merges an edit that reaches the server between the pull and the push', async () => {
  await editMemory(phone, memory, { title: 'New title' });
  await editMemory(otherPhone, memory, { body: 'New body' });
  const heldStatus = phone.adapters.network.holdResponse('GET /sync/status');
  const syncRun = syncDevice(phone);
  await heldStatus.waitUntilHeld();

  await syncDevice(otherPhone);
  heldStatus.releaseResponse();
  await syncRun;
  await syncDevice(otherPhone);

  await expectMemories([{ title: 'New title', body: 'New body' }]);
});

test('an older revision does not replace a newer one', async () => {
  let firstResponse;
  phone.adapters.network.interceptRequests('GET /sync/pull', async (_request, forwardRequest) => {
    firstResponse ??= await forwardRequest();
    return firstResponse.clone();
  });
  async function pullFromStart() {
    await phone.context.database.runTransaction((transaction) =>
      rewindCursors(transaction, memory.childId),
    );
    await syncDevice(phone);
  }
  await pullFromStart();
  await editMemory(phone, memory, { title: 'Newer' });
  await syncDevice(phone);

  await pullFromStart();

  expect(await listRows(phone, 'memory')).toMatchObject([{ title: 'Newer' }]);
});

test('keeps an edit that is made during a push', async () => {
  await editMemory(phone, memory, { title: 'Before the push' });
  const heldPush = phone.adapters.network.holdResponse('POST /sync/push');
  const syncRun = syncDevice(phone);
  await heldPush.waitUntilHeld();

  await editMemory(phone, memory, { body: 'During the push' });
  heldPush.releaseResponse();
  await syncRun;
  await syncDevice(otherPhone);

  await expectMemories([{ title: 'Before the push', body: 'During the push' }]);
});

test('keeps an edit that is pulled while the Composer is open', async () => {
  const draft = await openDraft(phone.context, { memoryId: memory.id });
  await editMemory(otherPhone, memory, { title: 'Pulled title' });
  await syncDevices(otherPhone, phone);

  await commitDraft(phone.context, { ...draft, memory: { ...draft.memory, body: 'Typed body' } });
  await syncDevices(phone, otherPhone);

  await expectMemories([{ title: 'Pulled title', body: 'Typed body' }]);
});

test('combines a new photo, a privacy change and the title of another phone', async () => {
  await addPhoto(phone, memory, { isPrivate: true });
  await editMemory(otherPhone, memory, { title: 'New title' });

  await exchangeChanges(otherPhone, phone);

  await expectMemories([{ title: 'New title', isPrivate: true, media: [{}, {}] }]);
  expect(await countMediaFiles(otherPhone)).toBe(4);
});

test('keeps a memory private when a stale phone edits its shared version', async () => {
  await editMemory(phone, memory, { isPrivate: true });
  await editMemory(otherPhone, memory, { title: 'New title' });

  await exchangeChanges(phone, otherPhone);

  await expectMemories([{ title: 'New title', isPrivate: true }]);
});

test('keeps a memory private and undeleted when one phone hides it and the other deletes it', async () => {
  await deleteMemory(phone.context, memory.id);
  await editMemory(otherPhone, memory, { isPrivate: true });

  await exchangeChanges(phone, otherPhone);

  await expectMemories([{ isPrivate: true, deletedAt: null }]);
});

test('deletes a purged memory and its files on an old phone', async () => {
  await deleteAndPurgeMemory(phone, memory);

  await exchangeChanges(phone, otherPhone);

  await expectMemories([]);
  expect(await countMediaFiles(otherPhone)).toBe(0);
});

test('keeps the edit of a purged memory as a private copy', async () => {
  await deleteAndPurgeMemory(phone, memory);
  await editMemory(otherPhone, memory, { body: 'Late edit' });

  await exchangeChanges(phone, otherPhone);

  await expectMemories([{ body: 'Late edit', isPrivate: true, isConflictCopy: true, media: [{}] }]);
});

test('cancels a pending purge of a memory with a newer edit, and keeps it as private', async () => {
  await editMemory(phone, memory, { body: 'Newer edit' });
  await deleteAndPurgeMemory(otherPhone, memory);

  await exchangeChanges(phone, otherPhone);

  await expectMemories([{ id: memory.id, body: 'Newer edit', isPrivate: true, deletedAt: null }]);
});

test("uploads a conflict copy's photo again when the original drops it before the push", async () => {
  await editMemory(phone, memory, { isPrivate: true });
  await syncDevices(phone, otherPhone);
  await editMemory(otherPhone, memory, { body: 'First' });
  await editMemory(phone, memory, { body: 'Second' });
  await syncDevice(otherPhone);
  await editMemory(otherPhone, memory, { kind: 'text', media: [] });
  const dropPhotoFirst = (request, forwardRequest) => syncDevice(otherPhone).then(forwardRequest);
  const isCopyPush = ({ body }) => body?.includes('Second');
  phone.adapters.network.interceptRequests(isCopyPush, dropPhotoFirst, { times: 1 });

  await syncDevices(phone, otherPhone);

  await expectConvergence(phone, otherPhone);
});
