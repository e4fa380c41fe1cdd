import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { lockBackups } from '../../../server/src/repositories/dataDirectory.js';
import { createBackup } from '../../../server/src/services/backups/createBackup.js';
import { copyFixture } from '../../support/releasedFixtures.js';
import { startServerForTest } from '../../support/server/server.js';
import { PHOTO_CONTENT } from '../../support/server/serverClient.js';
import { waitUntil } from '../../support/server/serverInspection.js';
import {
  createStoredPhoto,
  downloadAfterRestore,
  getBackupPath,
  listMissingKeys,
  removePhoto,
  startServerWithBackup,
  startServerWithPhoto,
} from '../support/storedFiles.js';

test('copies only the new file into an earlier backup', async (testContext) => {
  const journal = await startServerWithBackup(testContext);
  const { server, backupDirectory } = journal;
  const newPhoto = await createStoredPhoto(journal);

  const { stdout } = await server.runCommand('create-backup', backupDirectory);

  assert.match(stdout, /Media files copied: 1\./);
  assert.equal(fs.readFileSync(getBackupPath(backupDirectory, newPhoto), 'utf8'), PHOTO_CONTENT);
});

test('copies a file again that was rewritten after the earlier backup', async (testContext) => {
  const { server, photo, backupDirectory } = await startServerWithBackup(testContext);
  fs.utimesSync(getBackupPath(backupDirectory, photo), 0, 0);

  assert.equal((await createBackup(server.config, backupDirectory)).copiedCount, 1);
});

test('drops a deleted file and the earlier databases', async (testContext) => {
  const journal = await startServerWithBackup(testContext);
  const { server, photo, backupDirectory } = journal;
  await removePhoto(journal, photo);

  await createBackup(server.config, backupDirectory);

  assert.equal(fs.existsSync(getBackupPath(backupDirectory, photo)), false);
  const names = fs.readdirSync(backupDirectory);
  assert.equal(names.filter((name) => name.startsWith('databases-')).length, 1);
});

test('leaves the earlier backup usable when the manifest cannot be written', async (testContext) => {
  const journal = await startServerWithBackup(testContext);
  const { server, photo, backupDirectory } = journal;
  await removePhoto(journal, photo);
  fs.mkdirSync(path.join(backupDirectory, 'backup.json.tmp'));

  await assert.rejects(createBackup(server.config, backupDirectory), { code: 'EISDIR' });

  await server.resetServer();
  await server.restoreBackup(backupDirectory);
  assert.equal(await downloadAfterRestore(journal, photo), PHOTO_CONTENT);
});

test('names a missing file, backs up the others, and exits with 3', async (testContext) => {
  const journal = await startServerWithBackup(testContext);
  const { server, backupDirectory } = journal;
  const lostPhoto = await createStoredPhoto(journal);
  const otherPhoto = await createStoredPhoto(journal);
  fs.rmSync(lostPhoto.livePath);

  await assert.rejects(server.runCommand('create-backup', backupDirectory), {
    code: 3,
    stderr: `Missing or damaged, not backed up: ${lostPhoto.mediaPath}\n`,
  });

  await server.resetServer();
  await server.restoreBackup(backupDirectory);
  assert.equal(await downloadAfterRestore(journal, otherPhoto), PHOTO_CONTENT);
});

test('asks the devices for a file that it finds missing', async (testContext) => {
  const { server, owner, photo, backupDirectory } = await startServerWithBackup(testContext);
  fs.rmSync(photo.livePath);

  await createBackup(server.config, backupDirectory);

  assert.deepEqual(await listMissingKeys(owner), [photo.remoteKey]);
});

for (const [description, damageFile] of Object.entries({
  missing: (filePath) => fs.rmSync(filePath),
  overwritten: (filePath) => fs.writeFileSync(filePath, '9876543210'),
})) {
  test(`keeps the earlier copy of a file that is now ${description}`, async (testContext) => {
    const { server, photo, backupDirectory } = await startServerWithBackup(testContext);
    // The copy and the damage could otherwise get the same mtime.
    fs.utimesSync(getBackupPath(backupDirectory, photo), 0, 0);
    damageFile(photo.livePath);

    const { retainedPaths } = await createBackup(server.config, backupDirectory);

    assert.deepEqual(retainedPaths, [photo.mediaPath]);
    assert.equal(fs.readFileSync(getBackupPath(backupDirectory, photo), 'utf8'), PHOTO_CONTENT);
  });
}

test('counts a file as missing if its earlier copy is damaged too', async (testContext) => {
  const { server, photo, backupDirectory } = await startServerWithBackup(testContext);
  fs.rmSync(photo.livePath);
  fs.writeFileSync(getBackupPath(backupDirectory, photo), '9876543210');

  const { missingPaths } = await createBackup(server.config, backupDirectory);

  assert.deepEqual(missingPaths, [photo.mediaPath]);
});

test('updates a backup of release 1.0.0 without copying its media again', async (testContext) => {
  const server = await startServerForTest(testContext);
  const dataDirectory = path.join(server.dataDirectory, '../released');
  const backupDirectory = `${dataDirectory}-backup`;
  copyFixture('server-data', dataDirectory);
  copyFixture('server-backup', backupDirectory);
  const config = { dataDirectory, mediaDirectory: path.join(dataDirectory, 'media') };

  const result = await createBackup(config, backupDirectory);

  assert.deepEqual(result, { copiedCount: 0, retainedPaths: [], missingPaths: [] });
  assert.equal(fs.existsSync(path.join(backupDirectory, 'private.db')), false);
  await assert.doesNotReject(server.restoreBackup(backupDirectory));
});

test('refuses the backup of another server', async (testContext) => {
  const { server, backupDirectory } = await startServerWithBackup(testContext);
  await server.resetServer();

  await assert.rejects(createBackup(server.config, backupDirectory), /no backup of this server/);
});

test("refuses another server's backup of release 1.0.0", async (testContext) => {
  const server = await startServerForTest(testContext);
  const backupDirectory = path.join(server.dataDirectory, '../backup');
  copyFixture('server-backup', backupDirectory);

  await assert.rejects(createBackup(server.config, backupDirectory), /no backup of this server/);
});

test('refuses the media directory', async (testContext) => {
  const { server } = await startServerWithPhoto(testContext);

  await assert.rejects(
    createBackup(server.config, server.config.mediaDirectory),
    /MEDIA_DIRECTORY/,
  );
});

test('refuses while another backup runs', async (testContext) => {
  const { server, backupDirectory } = await startServerWithBackup(testContext);
  const backupLock = lockBackups(server.dataDirectory);
  testContext.after(() => backupLock.close());

  await assert.rejects(createBackup(server.config, backupDirectory), /in use by a running backup/);
});

test('deletes the snapshot of a killed backup', async (testContext) => {
  const server = await startServerForTest(testContext);
  const snapshotDirectory = path.join(server.dataDirectory, 'snapshots/abandoned');

  fs.mkdirSync(snapshotDirectory, { recursive: true });

  await waitUntil(() => !fs.existsSync(snapshotDirectory));
});
