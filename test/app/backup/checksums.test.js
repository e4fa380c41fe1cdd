import path from 'node:path';
import { previewExport } from '../../../src/services/backup/export/contents.js';
import { downloadMissingMedia } from '../../../src/services/backup/export/exportJournal.js';
import { verifyNextFiles } from '../../../src/services/media/verification.js';
import { createDevice } from '../../support/device.js';
import {
  editArchive,
  editManifestText,
  exportArchive,
  readExportedFiles,
  restoreArchive,
} from '../../support/features/backup.js';
import { FILE_DAMAGES } from '../../support/fileDamage.js';
import { addChild, addMemory } from '../../support/fixtures.js';
import { countMediaFiles, getDeviceFilePath, getFileHash } from '../../support/storage.js';
import { syncDevice } from '../../support/sync.js';
import { findMemory, startOwnerScenario } from '../../support/syncScenario.js';

const OPTIONS = { format: 'json', includesPrivate: true };

let phone;
let memory;

beforeEach(async () => {
  phone = await createDevice();
  memory = await addMemory(phone, await addChild(phone), { kind: 'photo' });
});

function getOriginalPath() {
  return getDeviceFilePath(phone, memory.media[0].localPath);
}

function getArchivePath() {
  return `media/2026/${memory.date}_${memory.media[0].remoteKey}.jpg`;
}

function alterArchivedOriginal(directory) {
  FILE_DAMAGES.altered(path.join(directory, getArchivePath()));
}

async function readOriginalHash() {
  return getFileHash(phone, (await findMemory(phone, memory)).media[0].localPath);
}

test('an export stops at a damaged file, and the preview then names its memory', async () => {
  FILE_DAMAGES.altered(getOriginalPath());

  await expect(exportArchive(phone)).rejects.toMatchObject({ code: 'export_incomplete' });

  const { incompleteRecords } = await previewExport(phone.context, OPTIONS);
  expect(incompleteRecords).toMatchObject([{ id: memory.id }]);
});

test('an accepted export omits the damaged file', async () => {
  FILE_DAMAGES.altered(getOriginalPath());

  const files = await readExportedFiles(phone, { acceptedRecordIds: [memory.id] });

  expect(Object.keys(files)).not.toContain(getArchivePath());
});

test("the export screen's download replaces a damaged file", async () => {
  const scenario = await startOwnerScenario();
  ({ phone } = scenario);
  memory = await addMemory(phone, scenario.child, { kind: 'photo' });
  await syncDevice(phone);
  FILE_DAMAGES.altered(getOriginalPath());
  await expect(exportArchive(phone)).rejects.toThrow();
  const { incompleteRecords } = await previewExport(phone.context, OPTIONS);

  await downloadMissingMedia(phone.context, incompleteRecords);

  expect(await readOriginalHash()).toBe(memory.media[0].checksum);
});

test('a restore names the memory of a damaged file, and does not store that file', async () => {
  const archiveUri = await editArchive(phone, await exportArchive(phone), alterArchivedOriginal);
  const newPhone = await createDevice();

  const { contents } = await restoreArchive(newPhone, archiveUri);

  expect(contents.incompleteRecords).toMatchObject([{ id: memory.id }]);
  expect((await findMemory(newPhone, memory)).media[0].localPath).toBeNull();
});

test('a restore replaces a file that is damaged on the phone', async () => {
  const archiveUri = await exportArchive(phone);
  FILE_DAMAGES.altered(getOriginalPath());
  await verifyNextFiles(phone.context);

  await restoreArchive(phone, archiveUri);

  expect(await readOriginalHash()).toBe(memory.media[0].checksum);
});

test("a backup without checksums cannot supply other bytes than the stored item's", async () => {
  const archiveUri = await editArchive(phone, await exportArchive(phone), (directory) => {
    alterArchivedOriginal(directory);
    editManifestText(directory, (text) => text.replace(/"checksum": "\w+",/, ''));
  });
  FILE_DAMAGES.deleted(getOriginalPath());

  await restoreArchive(phone, archiveUri);

  expect(await countMediaFiles(phone)).toBe(1);
});
