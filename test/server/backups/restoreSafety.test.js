import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { buildServer } from '../../../server/src/buildServer.js';
import { restoreBackup } from '../../../server/src/services/backups/restoreBackup.js';
import { startServerForTest } from '../../support/server/server.js';
import { PHOTO_CONTENT, signInClient } from '../../support/server/serverClient.js';
import {
  containsText,
  listMediaFiles,
  waitForEmptyDeletionQueue,
} from '../../support/server/serverInspection.js';
import { runAdminCommand } from '../../support/server/serverProcess.js';
import {
  createStoredPhoto,
  downloadAfterRestore,
  getBackupPath,
  listMissingKeys,
  readDirectoryContent,
  startServerWithBackup,
} from '../support/storedFiles.js';

const DAMAGED_CONTENT = '9876543210';

function findReplacedName({ dataDirectory }) {
  return fs.readdirSync(dataDirectory).find((name) => name.startsWith('replaced-'));
}

/** Makes the restore fail when it writes `filePath`. */
async function interruptRestore({ server, backupDirectory }, filePath) {
  fs.mkdirSync(`${filePath}.tmp`);
  await assert.rejects(restoreBackup(server.config, backupDirectory), /EISDIR/);
  fs.rmdirSync(`${filePath}.tmp`);
}

for (const [description, damageFile] of Object.entries({
  missing: (filePath) => fs.rmSync(filePath),
  truncated: (filePath) => fs.truncateSync(filePath, 5),
})) {
  test(`changes nothing if a recorded file is ${description}`, async (testContext) => {
    const { server, photo, backupDirectory } = await startServerWithBackup(testContext);
    damageFile(getBackupPath(backupDirectory, photo));

    await server.runWhileStopped(async () => {
      const expectedContent = readDirectoryContent(server.dataDirectory);
      await assert.rejects(restoreBackup(server.config, backupDirectory), {
        message: `backup lacks 1 of its recorded files:\n${photo.mediaPath}`,
      });
      assert.deepEqual(readDirectoryContent(server.dataDirectory), expectedContent);
    });
  });
}

test("refuses another server's media directory", async (testContext) => {
  const { server, backupDirectory } = await startServerWithBackup(testContext);
  const { mediaDirectory } = (await startServerForTest(testContext)).config;

  await server.runWhileStopped(() =>
    assert.rejects(
      restoreBackup({ ...server.config, mediaDirectory }, backupDirectory),
      /belongs to another server/,
    ),
  );
});

test('restores over a corrupt database', async (testContext) => {
  const journal = await startServerWithBackup(testContext);
  const { server, photo, backupDirectory } = journal;

  await server.runWhileStopped(() => {
    fs.writeFileSync(path.join(server.dataDirectory, 'shared.db'), 'a'.repeat(999));
    return restoreBackup(server.config, backupDirectory);
  });

  assert.equal(await downloadAfterRestore(journal, photo), PHOTO_CONTENT);
});

test('keeps the replaced databases and later media, and prints their paths', async (testContext) => {
  const journal = await startServerWithBackup(testContext);
  const { server, backupDirectory } = journal;
  const laterPhoto = await createStoredPhoto(journal);
  let stdout;

  await server.runWhileStopped(async () => {
    ({ stdout } = await server.runCommand('restore-backup', backupDirectory));
  });

  const [, replacedDirectory] = /databases are in (.+)\./.exec(stdout);
  const [, listPath] = /listed in (.+)\./.exec(stdout);
  assert.ok(fs.readFileSync(path.join(replacedDirectory, 'shared.db')).includes(laterPhoto.id));
  assert.equal(fs.readFileSync(listPath, 'utf8'), `${laterPhoto.mediaPath}\n`);
  assert.equal(fs.readFileSync(laterPhoto.livePath, 'utf8'), PHOTO_CONTENT);
});

test('replaces a damaged live file, and keeps it', async (testContext) => {
  const journal = await startServerWithBackup(testContext);
  const { server, photo, backupDirectory } = journal;
  fs.writeFileSync(photo.livePath, DAMAGED_CONTENT);

  await server.restoreBackup(backupDirectory);

  assert.equal(await downloadAfterRestore(journal, photo), PHOTO_CONTENT);
  const replacedPath = path.join('media', findReplacedName(server), photo.mediaPath);
  assert.ok(containsText(server, replacedPath, DAMAGED_CONTENT));
});

test("prefers an intact live file to the backup's damaged copy", async (testContext) => {
  const journal = await startServerWithBackup(testContext);
  const { server, photo, backupDirectory } = journal;
  fs.writeFileSync(getBackupPath(backupDirectory, photo), DAMAGED_CONTENT);

  await server.restoreBackup(backupDirectory);

  assert.equal(await downloadAfterRestore(journal, photo), PHOTO_CONTENT);
});

test('asks the devices for a file that has no intact copy', async (testContext) => {
  const { server, owner, photo, backupDirectory } = await startServerWithBackup(testContext);
  fs.writeFileSync(getBackupPath(backupDirectory, photo), DAMAGED_CONTENT);
  await server.resetServer();

  await server.restoreBackup(backupDirectory);

  const client = await signInClient(server, owner.email);
  assert.deepEqual(await listMissingKeys(client), [photo.remoteKey]);
});

test('names a file that has no intact copy, and exits with 3', async (testContext) => {
  const { server, photo, backupDirectory } = await startServerWithBackup(testContext);
  fs.writeFileSync(getBackupPath(backupDirectory, photo), DAMAGED_CONTENT);
  const newDataDirectory = `${server.dataDirectory}-new`;

  await assert.rejects(runAdminCommand(newDataDirectory, ['restore-backup', backupDirectory]), {
    code: 3,
    stderr: `Missing or damaged, not restored: ${photo.mediaPath}\n`,
  });
});

describe('an interrupted restore', () => {
  test('leaves the current data in use if it was copying media', async (testContext) => {
    const journal = await startServerWithBackup(testContext);
    const { server, owner, childId, photo } = journal;
    const laterPhoto = await createStoredPhoto(journal);
    fs.rmSync(photo.livePath);

    await server.runWhileStopped(() => interruptRestore(journal, photo.livePath));

    assert.equal(await owner.downloadText(childId, laterPhoto.remoteKey), PHOTO_CONTENT);
  });

  test('stops the server until it is repeated if it was exchanging files', async (testContext) => {
    const journal = await startServerWithBackup(testContext);
    const { server, photo, backupDirectory } = journal;
    const laterPhoto = await createStoredPhoto(journal);

    await server.runWhileStopped(async () => {
      await interruptRestore(journal, path.join(server.config.mediaDirectory, 'media-store-id'));
      await assert.rejects(buildServer({ config: server.config }), /repeat restore-backup/);
      await restoreBackup(server.config, backupDirectory);
    });

    assert.equal(await downloadAfterRestore(journal, photo), PHOTO_CONTENT);
    assert.ok(containsText(server, `${findReplacedName(server)}/shared.db`, laterPhoto.id));
  });
});

describe('delete-replaced-data', () => {
  test('leaves only the restored databases and their files', async (testContext) => {
    const journal = await startServerWithBackup(testContext);
    const { server, photo, backupDirectory } = journal;
    await createStoredPhoto(journal);
    fs.writeFileSync(photo.livePath, DAMAGED_CONTENT);
    await server.restoreBackup(backupDirectory);

    await server.runCommand('delete-replaced-data');
    await waitForEmptyDeletionQueue(server);

    assert.deepEqual(listMediaFiles(server), [photo.livePath]);
    assert.equal(findReplacedName(server), undefined);
  });

  test("keeps the operator's own files in the media directory", async (testContext) => {
    const server = await startServerForTest(testContext);
    const notesPath = path.join(server.config.mediaDirectory, 'notes.txt');
    fs.writeFileSync(notesPath, 'Mounted from nas-1');

    await server.runCommand('delete-replaced-data');
    await waitForEmptyDeletionQueue(server);

    assert.deepEqual(listMediaFiles(server), [notesPath]);
  });
});
