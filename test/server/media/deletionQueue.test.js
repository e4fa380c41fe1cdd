import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { test } from 'node:test';
import { lockBackups } from '../../../server/src/repositories/dataDirectory.js';
import { MINUTE_MS } from '../../../server/src/utils/time.js';
import { createOwner } from '../../support/server/serverClient.js';
import { SERVER_NOW } from '../../support/server/serverFixtures.js';
import {
  createLogCollector,
  waitForEmptyDeletionQueue,
  waitUntil,
} from '../../support/server/serverInspection.js';
import { startServerForFile } from '../support/server.js';
import { createStoredPhoto, unmountMedia } from '../support/storedFiles.js';

const { entries: logEntries, logger } = createLogCollector();
const server = await startServerForFile({ now: SERVER_NOW, logger });

async function createAccountWithPhoto() {
  const { owner, childId } = await createOwner(server);
  const { livePath } = await createStoredPhoto({ server, owner, childId });
  return { livePath, deleteAccount: () => owner.fetchBody('DELETE', '/account/data') };
}

/** Returns the path, at which there is a directory. Not even root can unlink one. */
async function queueUndeletablePath() {
  const { livePath, deleteAccount } = await createAccountWithPhoto();
  fs.rmSync(livePath);
  fs.mkdirSync(livePath);
  await Promise.all([waitForLogMessage('file cannot be deleted'), deleteAccount()]);
  return livePath;
}

function waitForLogMessage(message) {
  logEntries.splice(0);
  return waitUntil(() => logEntries.some(({ msg }) => msg === message));
}

/** Resolves once the job has read the shared queue twice, and so has finished a run. */
function waitForDeletionRun(testContext) {
  const { mock } = testContext.mock.method(server.getDatabase(), 'getScopedStatement');
  const isQueueRead = ({ arguments: [scope, sql] }) => scope === 'shared' && sql.includes('isUsed');
  return waitUntil(() => mock.calls.filter(isQueueRead).length >= 2);
}

async function startLockingProcess() {
  const moduleUrl = new URL('../../../server/src/repositories/dataDirectory.js', import.meta.url);
  const script = `
    globalThis.lock = (await import('${moduleUrl}')).lockBackups(process.argv[1]);
    console.log('locked');
    process.stdin.resume();`;
  const child = spawn(process.execPath, [
    '--input-type=module',
    '-e',
    script,
    server.dataDirectory,
  ]);
  await once(child.stdout, 'data');
  return child;
}

test("keeps a deleted account's file while a backup runs", async (testContext) => {
  const { livePath, deleteAccount } = await createAccountWithPhoto();
  const backupLock = lockBackups(server.dataDirectory);
  testContext.after(() => backupLock.close());

  await deleteAccount();
  await waitForDeletionRun(testContext);

  assert.equal(fs.existsSync(livePath), true);
});

test('resumes when the process of a backup is killed', async (testContext) => {
  const { livePath, deleteAccount } = await createAccountWithPhoto();
  const backupProcess = await startLockingProcess();
  await deleteAccount();
  await waitForDeletionRun(testContext);

  backupProcess.kill('SIGKILL');
  await waitForEmptyDeletionQueue(server);

  assert.equal(fs.existsSync(livePath), false);
});

test('deletes a file that was queued while its mount was gone', async () => {
  const { livePath, deleteAccount } = await createAccountWithPhoto();
  const mountMedia = unmountMedia(server);
  await Promise.all([waitForLogMessage('file deletion failed'), deleteAccount()]);

  mountMedia();
  await waitForEmptyDeletionQueue(server);

  assert.equal(fs.existsSync(livePath), false);
});

test('retries an undeletable path after 10 minutes', async () => {
  const livePath = await queueUndeletablePath();
  fs.rmdirSync(livePath);
  fs.writeFileSync(livePath, 'photo');

  server.clock.advanceTime(10 * MINUTE_MS);
  await waitForEmptyDeletionQueue(server);

  assert.equal(fs.existsSync(livePath), false);
});

test('deletes a file that is queued after an undeletable path', async () => {
  await queueUndeletablePath();
  const { livePath, deleteAccount } = await createAccountWithPhoto();

  await deleteAccount();

  await waitUntil(() => !fs.existsSync(livePath));
});
