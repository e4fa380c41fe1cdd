import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { DAY_MS } from '../../../server/src/utils/time.js';
import { startServerForTest } from '../../support/server/server.js';
import {
  createClient,
  createFamily,
  getOutcome,
  signInClient,
} from '../../support/server/serverClient.js';
import {
  buildChange,
  buildMemory,
  buildReport,
  SERVER_NOW,
} from '../../support/server/serverFixtures.js';
import { containsText } from '../../support/server/serverInspection.js';
import { createFamilyWithMemory } from '../support/attachments.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile({ now: SERVER_NOW });
const anonymousClient = createClient(server.url);

/** Returns a text that only this report holds. */
async function reportMemory(client, { id, data }) {
  const content = { childId: data.childId, title: data.title, body: randomUUID() };
  await client.fetchBody('POST', '/reports', buildReport({ memoryId: id, content }));
  return content.body;
}

function isTextStored(text) {
  return containsText(server, 'private.db', text);
}

describe('retention', () => {
  const DELETIONS = {
    "the owner's account": ({ owner }) => owner.fetchBody('DELETE', '/account/data'),
    'the child': async ({ owner, childId }) =>
      owner.applyChange(childId, buildChange('delete', await owner.pullRecord(childId, childId))),
    'the shared memory': ({ owner, childId, memory }) =>
      owner.applyChange(childId, buildChange('delete', memory)),
    'the memory in Recently deleted': async ({ owner, memory }) => {
      const move = buildChange('move', memory, { deletedAt: SERVER_NOW });
      await owner.applyChange(null, buildChange('delete', await owner.applyChange(null, move)));
    },
  };

  for (const [subject, deleteSubject] of Object.entries(DELETIONS)) {
    test(`deletes a member's report with ${subject}`, async () => {
      const family = await createFamilyWithMemory(server);
      const text = await reportMemory(family.contributor, family.memory);

      await deleteSubject(family);

      assert.equal(isTextStored(text), false);
    });

    test(`discards a report that arrives after the deletion of ${subject}`, async () => {
      const family = await createFamilyWithMemory(server);
      await deleteSubject(family);

      const text = await reportMemory(family.contributor, family.memory);

      assert.equal(isTextStored(text), false);
    });
  }

  test('deletes an anonymous report with a memory that was synced after it', async () => {
    const { owner, childId } = await createFamily(server);
    const change = buildMemory(childId, { isPrivate: true });
    const text = await reportMemory(anonymousClient, change);
    await owner.applyChange(null, change);

    await owner.fetchBody('DELETE', '/account/data');

    assert.equal(isTextStored(text), false);
  });

  test('keeps the report of a memory that becomes private', async () => {
    const { owner, contributor, memory } = await createFamilyWithMemory(server);
    const text = await reportMemory(contributor, memory);

    await owner.moveToPrivate(memory);

    assert.equal(isTextStored(text), true);
  });

  for (const [ageMs, isExpectedStored] of [
    [90 * DAY_MS - 1, true],
    [90 * DAY_MS, false],
  ]) {
    test(`${isExpectedStored ? 'keeps' : 'deletes'} a report after ${ageMs} ms`, async () => {
      const text = await reportMemory(anonymousClient, buildMemory(randomUUID()));

      server.clock.advanceTime(ageMs);
      await server.restartServer();

      assert.equal(isTextStored(text), isExpectedStored);
    });
  }
});

describe('limits', () => {
  /** Returns the stored reports. */
  async function submitReports(client, count) {
    const reports = Array.from({ length: count }, () => buildReport());
    for (const report of reports) await client.fetchBody('POST', '/reports', report);
    return reports;
  }

  async function submitReport(client, report = buildReport()) {
    return getOutcome(await client.callApi('POST', '/reports', report));
  }

  test('refuses the 201st anonymous report', async (testContext) => {
    const client = createClient((await startServerForTest(testContext)).url);
    await submitReports(client, 200);

    assert.equal(await submitReport(client), '429 report_limit_exceeded');
  });

  test("refuses an account's 101st report", async () => {
    const client = await signInClient(server);
    await submitReports(client, 100);

    assert.equal(await submitReport(client), '429 report_limit_exceeded');
  });

  test('counts each account separately', async () => {
    await submitReports(await signInClient(server), 100);

    assert.equal(await submitReport(await signInClient(server)), '204');
  });

  test('confirms a repeated report at the limit', async () => {
    const client = await signInClient(server);
    const [report] = await submitReports(client, 100);

    assert.equal(await submitReport(client, report), '204');
  });
});
