import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { addMember, createClient, createFamily } from '../../support/server/serverClient.js';
import { buildReport, SERVER_NOW } from '../../support/server/serverFixtures.js';
import { runAdminCommand } from '../../support/server/serverProcess.js';
import { startServerForFile } from '../support/server.js';

const PICTURE_CONTENT = { title: 'Åsa', body: 'A\nB', thumbnailBase64: 'SlBFRw==' };

const server = await startServerForFile({ now: SERVER_NOW });
const operatorDirectory = path.dirname(server.dataDirectory);

function runCommand(...commandArguments) {
  return runAdminCommand(server.dataDirectory, commandArguments, { INIT_CWD: operatorDirectory });
}

async function submitReport(fields, client = createClient(server.url)) {
  const report = buildReport(fields);
  await client.fetchBody('POST', '/reports', report);
  return report;
}

async function listLinesOfReport({ id }) {
  const { stdout } = await runCommand('list-reports');
  return stdout.split('\n').filter((line) => line.includes(id));
}

describe('list-reports', () => {
  test('prints one line with the reporter, child, owner and author', async () => {
    const { owner, contributor, childId } = await createFamily(server);
    const viewer = await addMember(server, { owner, childId }, 'viewer');
    const memory = await contributor.createMemory(childId);

    const report = await submitReport({ memoryId: memory.id, content: PICTURE_CONTENT }, viewer);

    assert.deepEqual(await listLinesOfReport(report), [
      `${report.id}  2026-06-15T09:00:00.000Z  wrong  reporter: ${viewer.email}  child: "Mira"  ` +
        `owner: ${owner.email}  author: ${contributor.email}  title: "Åsa"  ` +
        'note: "This is another child."',
    ]);
  });

  test('names the child of a private memory', async () => {
    const { owner, childId } = await createFamily(server);
    const memory = await owner.createMemory(childId, { isPrivate: true });

    const [line] = await listLinesOfReport(await submitReport({ memoryId: memory.id }));

    assert.match(line, /child: "Mira"/);
  });

  test('says that a memory is not on the server', async () => {
    const [line] = await listLinesOfReport(await submitReport());

    assert.match(line, /memory: not synced/);
  });

  test('prints a report with a revoked token as anonymous', async () => {
    const report = await submitReport({}, createClient(server.url, { token: 'revoked' }));

    assert.match((await listLinesOfReport(report))[0], /reporter: anonymous/);
  });

  test('prints a repeated report once', async () => {
    const report = await submitReport();

    await submitReport(report);

    assert.equal((await listLinesOfReport(report)).length, 1);
  });

  test('escapes control characters', async () => {
    const report = await submitReport({ content: { title: 'a\n\x1b\x9b\u202e', body: '' } });

    assert.match((await listLinesOfReport(report))[0], /title: "a\\n\\u001b\\u009b\\u202e"/);
  });
});

describe('show-report', () => {
  test('prints the note and the body', async () => {
    const { id } = await submitReport();

    const { stdout } = await runCommand('show-report', id, 'unused.jpg');

    assert.match(stdout, /note: "This is another child\."\nbody: "She tasted it\."\npicture: none/);
  });

  test("writes the picture relative to the operator's working directory", async () => {
    const { id } = await submitReport({ content: PICTURE_CONTENT });

    await runCommand('show-report', id, 'picture.jpg');

    assert.equal(readFileSync(path.join(operatorDirectory, 'picture.jpg'), 'utf8'), 'JPEG');
  });

  test('refuses to overwrite a file', async () => {
    const { id } = await submitReport({ content: PICTURE_CONTENT });
    writeFileSync(path.join(operatorDirectory, 'existing.jpg'), '');

    await assert.rejects(runCommand('show-report', id, 'existing.jpg'), {
      stderr: /already exists/,
    });
  });

  test('fails for an unknown ID', async () => {
    await assert.rejects(runCommand('show-report', randomUUID(), 'unused.jpg'), {
      stderr: /no report has id/,
    });
  });
});

describe('delete-report', () => {
  test('deletes only the named report', async () => {
    const [report, otherReport] = [await submitReport(), await submitReport()];

    await runCommand('delete-report', report.id);

    const { stdout } = await runCommand('list-reports');
    assert.deepEqual([stdout.includes(report.id), stdout.includes(otherReport.id)], [false, true]);
  });

  test('fails for an unknown ID', async () => {
    await assert.rejects(runCommand('delete-report', randomUUID()), { stderr: /no report has id/ });
  });
});
