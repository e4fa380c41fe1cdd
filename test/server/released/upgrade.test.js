import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { listDatabasePaths } from '../../../server/src/repositories/database.js';
import { lockDataDirectory } from '../../../server/src/repositories/dataDirectory.js';
import { copyFixture, loadReleasedServerData } from '../../support/releasedFixtures.js';
import { startServerForTest } from '../../support/server/server.js';
import { runAdminCommand } from '../../support/server/serverProcess.js';
import { writeTemporaryFile } from '../support/temporaryFile.js';

test('a command does not migrate the databases of a running older server', async (testContext) => {
  const dataDirectory = path.dirname(writeTemporaryFile(testContext, ''));
  copyFixture('server-data', dataDirectory);
  const serverLock = lockDataDirectory(dataDirectory);

  const result = runAdminCommand(dataDirectory, ['list-reports']).finally(() => serverLock.close());

  await assert.rejects(result, { stderr: /running server has schema version 3/ });
});

test("a start makes the databases readable only by the server's user", async (testContext) => {
  const server = await startServerForTest(testContext);

  await loadReleasedServerData(server);

  const getMode = (filePath) => statSync(filePath).mode & 0o777;
  assert.deepEqual(listDatabasePaths(server.dataDirectory).map(getMode), [0o600, 0o600]);
});
