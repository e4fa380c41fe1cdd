import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServerForTest } from '../../support/server/server.js';
import { createOwner, signInClient } from '../../support/server/serverClient.js';

/** Backs up an owner at shared revision 2 and private revision 1, beside an unrelated owner. */
async function startBackupScenario(testContext) {
  const server = await startServerForTest(testContext);
  await createOwner(server);
  const { owner, childId } = await createOwner(server);
  await owner.createMemory(childId);
  await owner.createMemory(childId, { isPrivate: true });
  const { serverEpoch: epoch } = await owner.fetchStatus();
  return { server, owner, childId, epoch, backupDirectory: await server.createBackup() };
}

async function restoreAndFetchStatus({ server, owner }, backupDirectory) {
  await server.restoreBackup(backupDirectory);
  return (await signInClient(server, owner.email)).fetchStatus();
}

test("restorePoints has the backup's revision of each of the caller's partitions", async (testContext) => {
  const scenario = await startBackupScenario(testContext);
  const { owner, childId, epoch, backupDirectory } = scenario;
  await owner.createMemory(childId);

  const { restorePoints } = await restoreAndFetchStatus(scenario, backupDirectory);

  assert.deepEqual(restorePoints, [
    { childId: null, epoch, revision: 1 },
    { childId, epoch, revision: 2 },
  ]);
});

test('restorePoints omits the epoch between two restores of one backup', async (testContext) => {
  const scenario = await startBackupScenario(testContext);
  const firstStatus = await restoreAndFetchStatus(scenario, scenario.backupDirectory);

  const status = await restoreAndFetchStatus(scenario, scenario.backupDirectory);

  assert.notEqual(status.serverEpoch, firstStatus.serverEpoch);
  assert.deepEqual(status.restorePoints, firstStatus.restorePoints);
});

test('restorePoints keeps every epoch that a backup descends from', async (testContext) => {
  const scenario = await startBackupScenario(testContext);
  const { serverEpoch } = await restoreAndFetchStatus(scenario, scenario.backupDirectory);

  const status = await restoreAndFetchStatus(scenario, await scenario.server.createBackup());

  assert.deepEqual(
    new Set(status.restorePoints.map(({ epoch }) => epoch)),
    new Set([scenario.epoch, serverEpoch]),
  );
});
