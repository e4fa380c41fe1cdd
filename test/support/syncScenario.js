import { extractRecordData } from '@minnebo/domain/records/index.js';
import { purgeRecords, RECORD_TABLES, saveRecords } from '../../src/database/common/records.js';
import { selectById } from '../../src/database/common/table.js';
import { memoryTable } from '../../src/database/memories/memories.js';
import { deleteChildSyncRows, rewindCursors } from '../../src/database/sync/syncState.js';
import { getChild, getUserId } from '../../src/services/common/access.js';
import { sendApiRequest } from '../../src/services/common/api.js';
import { runInTransaction } from '../../src/services/common/journal.js';
import {
  deleteReleasedFiles,
  endReservations,
  listMediaPaths,
} from '../../src/services/media/files.js';
import { importAsset } from '../../src/services/media/importing.js';
import { deleteMemory, saveMemory } from '../../src/services/memories.js';
import { purgeDeletedMemories } from '../../src/services/recentlyDeleted.js';
import { enableSync } from '../../src/services/sync/index.js';
import { enqueueWritableRows } from '../../src/services/sync/localRecords.js';
import { startApiServer } from './apiServer.js';
import { addChild, createPhotoAsset } from './fixtures.js';
import { createSyncedDevice, signInWithCode, syncDevice, syncDevices } from './sync.js';

export const OWNER_EMAIL = 'elin@example.test';
export const OTHER_EMAIL = 'jonas@example.test';

/** Starts a server, and a Premium owner's `phone` with one synced `child`. */
export async function startOwnerScenario(serverOptions) {
  const server = await startApiServer(serverOptions);
  const phone = await addOwnerPhone(server);
  await server.grantPremium(OWNER_EMAIL, '2030-01-01');
  const child = await addChild(phone);
  await syncDevice(phone);
  return { server, phone, child };
}

export function addOwnerPhone(server) {
  return createSyncedDevice(server, OWNER_EMAIL, { plan: 'premium' });
}

export async function switchAccount(device, server, email) {
  await signInWithCode(device, server, email);
  await enableSync(device.context, { isConfirmed: true });
  await syncDevice(device);
}

/** Leaves the child's rows queued and without base versions, as in a restored export. */
export function discardSyncState(device, child) {
  return runInTransaction(device.context, async (context) => {
    await deleteChildSyncRows(context.database, child.id);
    await rewindCursors(context.database, child.id);
    const storedChild = await getChild(context, child.id);
    await enqueueWritableRows(context, { ...storedChild, isPrimary: storedChild.role === 'owner' });
  });
}

/** Returns every row of `type`, deleted memories included, in the order of their IDs. */
export function listRows({ context }, type) {
  return RECORD_TABLES[type].selectRows(context.database, 'ORDER BY id');
}

export async function listTitles(device) {
  return (await listRows(device, 'memory')).map((memory) => memory.title);
}

export function findMemory({ context }, { id }) {
  return selectById(context.database, memoryTable, id);
}

export async function saveRow({ context }, type, fields) {
  const row = { authorId: await getUserId(context), ...fields };
  return context.database.runTransaction((transaction) => saveRecords(transaction, type, [row]));
}

export async function purgeRow({ context }, type, row) {
  await context.database.runTransaction((transaction) => purgeRecords(transaction, type, [row]));
  await deleteReleasedFiles(context);
}

export async function deleteAndPurgeMemory({ context }, { id }) {
  await deleteMemory(context, id);
  await purgeDeletedMemories(context, [id]);
}

export async function editMemory(device, memory, fields) {
  const storedMemory = await findMemory(device, memory);
  return saveMemory(device.context, { ...storedMemory, ...fields }, storedMemory);
}

/** Adds a photo, together with any other `fields`, and returns its media item. */
export async function addPhoto(device, memory, fields) {
  const item = await importAsset(device.context, createPhotoAsset(device));
  const { media } = await findMemory(device, memory);
  await editMemory(device, memory, { ...fields, media: [...media, item] });
  endReservations(device.context, listMediaPaths([item]));
  return item;
}

export function removeMember(owner, { membershipId }) {
  return sendApiRequest(owner.context, { method: 'DELETE', path: `/members/${membershipId}` });
}

export function changeRole(owner, { membershipId }, role) {
  const request = { method: 'PATCH', path: `/members/${membershipId}`, body: { role } };
  return sendApiRequest(owner.context, request);
}

/** Returns the synced part of every record on the device. */
export async function readJournal(device) {
  const records = [];
  for (const type of Object.keys(RECORD_TABLES)) {
    for (const row of await listRows(device, type)) {
      records.push({
        type,
        id: row.id,
        authorId: row.authorId,
        data: extractRecordData(type, row),
      });
    }
  }
  return records;
}

/** Returns `METHOD /path` for each request that `action` makes on the device. */
export async function recordRequests({ adapters: { network } }, action) {
  const startIndex = network.requests.length;
  await action();
  return network.requests.slice(startIndex).map(({ method, path }) => `${method} ${path}`);
}

/** Expects one more sync of each device to send only the status request and to change no record. */
export async function expectNoFurtherChange(...devices) {
  for (const device of devices) {
    const journal = await readJournal(device);
    expect(await recordRequests(device, () => syncDevice(device))).toEqual(['GET /sync/status']);
    expect(await readJournal(device)).toEqual(journal);
  }
}

/** Expects two phones of one account to hold the same journal, with nothing left to sync. */
export async function expectConvergence(phone, otherPhone) {
  expect(await readJournal(otherPhone)).toEqual(await readJournal(phone));
  await expectNoFurtherChange(phone, otherPhone);
}

/** Syncs until both phones have each other's changes. Those of `firstPhone` reach the server first. */
export function exchangeChanges(firstPhone, secondPhone) {
  return syncDevices(firstPhone, secondPhone, firstPhone);
}
