import assert from 'node:assert/strict';
import { appendFile, rm } from 'node:fs/promises';
import { test } from 'node:test';
import { calculateChecksum } from '../../../server/src/repositories/media/checksums.js';
import { writeTemporaryFile } from '../support/temporaryFile.js';

const MILLION_A_CHECKSUM = '7707d6ae4e027c70eea2a935c2296f21';

test('hashes a file that is created and grows after the call', async (testContext) => {
  const filePath = writeTemporaryFile(testContext, '');
  await rm(filePath);
  async function appendParts() {
    for (let index = 0; index < 1000; index += 1) await appendFile(filePath, 'a'.repeat(1000));
  }

  assert.equal(await calculateChecksum(filePath, appendParts()), MILLION_A_CHECKSUM);
});

test('hashes a file while the write of another is pending', async (testContext) => {
  const filePath = writeTemporaryFile(testContext, 'a'.repeat(1_000_000));
  let finishWrite;
  const pendingWrite = new Promise((resolve) => (finishWrite = resolve));
  const pendingChecksum = calculateChecksum(writeTemporaryFile(testContext, ''), pendingWrite);

  const checksum = await calculateChecksum(filePath).finally(finishWrite);

  assert.equal(checksum, MILLION_A_CHECKSUM);
  await pendingChecksum;
});

test('rejects with the error code for a missing file', async (testContext) => {
  const filePath = `${writeTemporaryFile(testContext, '')}-missing`;

  await assert.rejects(calculateChecksum(filePath), { code: 'ENOENT' });
});
