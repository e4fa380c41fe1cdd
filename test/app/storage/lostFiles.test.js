import { freeUpSpace } from '../../../src/services/storage/eviction.js';
import { listRecordsWithLostFiles } from '../../../src/services/storage/lostFiles.js';
import { exportArchive, restoreArchive } from '../../support/features/backup.js';
import { hasOriginal } from '../../support/features/originals.js';
import { addMemory } from '../../support/fixtures.js';
import { rollBackServer } from '../../support/serverRollback.js';
import { listStoredFiles } from '../../support/storage.js';
import { syncDevice, syncDevices } from '../../support/sync.js';
import {
  addOwnerPhone,
  expectNoFurtherChange,
  readJournal,
  startOwnerScenario,
} from '../../support/syncScenario.js';

let server;
let phone;
let laterMemory;
let backupDirectory;

beforeEach(async () => {
  const scenario = await startOwnerScenario();
  ({ server, phone } = scenario);
  await addMemory(phone, scenario.child, { kind: 'photo', title: 'Before the backup' });
  await syncDevice(phone);
  backupDirectory = await server.createBackup();
  laterMemory = await addMemory(phone, scenario.child, {
    kind: 'photo',
    title: 'After the backup',
  });
  await syncDevice(phone);
});

test('after freeing up space and a server rollback, names what is missing and removes nothing', async () => {
  await freeUpSpace(phone.context);
  const journal = await readJournal(phone);
  const storedFiles = await listStoredFiles(phone);

  await rollBackServer(server, backupDirectory, [phone]);
  await syncDevice(phone);

  expect(await listRecordsWithLostFiles(phone.context)).toMatchObject([
    { title: 'After the backup' },
  ]);
  expect(await readJournal(phone)).toEqual(journal);
  expect(await listStoredFiles(phone)).toEqual(storedFiles);
  await expectNoFurtherChange(phone);
});

test('freeing up space keeps an original that a rollback has lost since the last sync', async () => {
  await rollBackServer(server, backupDirectory, [phone]);

  await freeUpSpace(phone.context);

  expect(await hasOriginal(phone, laterMemory)).toBe(true);
});

test('an original is no longer lost once another phone has uploaded it', async () => {
  const otherPhone = await addOwnerPhone(server);
  await freeUpSpace(phone.context);
  await rollBackServer(server, backupDirectory, [phone, otherPhone]);

  await syncDevices(phone, otherPhone, phone);

  expect(await listRecordsWithLostFiles(phone.context)).toEqual([]);
});

test('an export gives a lost original back to the server', async () => {
  const archiveUri = await exportArchive(phone);
  await freeUpSpace(phone.context);
  await rollBackServer(server, backupDirectory, [phone]);
  await syncDevice(phone);

  await restoreArchive(phone, archiveUri);
  await syncDevice(phone);

  expect(await hasOriginal(await addOwnerPhone(server), laterMemory)).toBe(true);
});
