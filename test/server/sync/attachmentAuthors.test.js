import assert from 'node:assert/strict';
import { test } from 'node:test';
import { iterateReports } from '../../../server/src/repositories/reports.js';
import { formatReportLine } from '../../../server/src/services/reports/reportReview.js';
import { buildChange, buildReport } from '../../support/server/serverFixtures.js';
import {
  createFamilyWithAttachments,
  hideMemory,
  pullAttachmentIds,
} from '../support/attachments.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

/** Returns a function that reads the stored report. */
async function reportComment({ owner, memory, comment }) {
  const content = { commentId: comment.id, title: '', body: comment.data.body };
  const report = buildReport({ memoryId: memory.id, content });
  await owner.fetchBody('POST', '/reports', report);
  return () => [...iterateReports(server.getDatabase())].find(({ id }) => id === report.id);
}

test('deleting an account leaves tombstones of its attachments for the family to pull', async () => {
  const { owner, contributor, childId, ids } = await createFamilyWithAttachments(server);
  const { cursor } = await owner.pullPage(childId);

  await contributor.fetchBody('DELETE', '/account/data');

  assert.deepEqual(
    (await owner.pullRecords(childId, cursor)).map(({ id, data }) => [id, data]),
    ids.map((id) => [id, null]),
  );
});

test("deleting an account purges its attachments in another account's private scope", async () => {
  const { owner, contributor, memory } = await createFamilyWithAttachments(server);
  await hideMemory(owner, memory);

  await contributor.fetchBody('DELETE', '/account/data');

  assert.deepEqual(await pullAttachmentIds(owner, null), []);
});

test('the report of a deleted comment names its author', async () => {
  const family = await createFamilyWithAttachments(server);
  const findReport = await reportComment(family);

  await family.owner.applyChange(family.childId, buildChange('delete', family.comment));

  const line = formatReportLine(server.getDatabase(), findReport());
  assert.ok(line.includes(`comment author: ${family.contributor.email}`), line);
});

test('deleting an account deletes the reports that quote its comments', async () => {
  const family = await createFamilyWithAttachments(server);
  const findReport = await reportComment(family);

  await family.contributor.fetchBody('DELETE', '/account/data');

  assert.equal(findReport(), undefined);
});
