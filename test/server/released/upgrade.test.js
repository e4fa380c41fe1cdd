import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { listDatabasePaths } from '../../../server/src/repositories/database.js';
import { lockDataDirectory } from '../../../server/src/repositories/dataDirectory.js';
import { copyFixture, loadReleasedServerData } from '../../support/releasedFixtures.js';
import { startServerForTest } from '../../support/server/server.js';
import { runAdminCommand } from '../../support/server/serverProcess.js';
import { writeTemporaryFile } from '../support/temporaryFile.js';

function copyToTemporaryDirectory(testContext, fixtureName) {
  const directory = path.dirname(writeTemporaryFile(testContext, ''));
  copyFixture(fixtureName, directory);
  return directory;
}

async function restoreReleasedBackup(testContext) {
  const dataDirectory = copyToTemporaryDirectory(testContext, 'server-data');
  const backupDirectory = copyToTemporaryDirectory(testContext, 'server-backup');
  await runAdminCommand(dataDirectory, ['restore-backup', backupDirectory]);
  return dataDirectory;
}

function getMode(entryPath) {
  return statSync(entryPath).mode & 0o777;
}

test('a command does not migrate the databases of a running older server', async (testContext) => {
  const dataDirectory = copyToTemporaryDirectory(testContext, 'server-data');
  const serverLock = lockDataDirectory(dataDirectory);

  const result = runAdminCommand(dataDirectory, ['list-reports']).finally(() => serverLock.close());

  await assert.rejects(result, { stderr: /running server has schema version 3/ });
});

test("a start makes the databases readable only by the server's user", async (testContext) => {
  const server = await startServerForTest(testContext);

  await loadReleasedServerData(server);

  assert.deepEqual(listDatabasePaths(server.dataDirectory).map(getMode), [0o600, 0o600]);
});

test("restored databases are readable only by the server's user", async (testContext) => {
  const dataDirectory = await restoreReleasedBackup(testContext);

  assert.deepEqual(listDatabasePaths(dataDirectory).map(getMode), [0o600, 0o600]);
});

test("replaced databases are readable only by the server's user", async (testContext) => {
  const dataDirectory = await restoreReleasedBackup(testContext);

  const replacedName = readdirSync(dataDirectory).find((name) => name.startsWith('replaced-'));
  assert.equal(getMode(path.join(dataDirectory, replacedName)), 0o700);
});
