import assert from 'node:assert/strict';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { createFakeClock } from '../fakes/clock.js';
import { startTestServer } from '../support/server.js';
import { createClient, createOwner, signInClient } from '../support/serverClient.js';
import { buildChange, buildMemory, buildReport, SERVER_NOW } from '../support/serverFixtures.js';
import { containsText } from '../support/serverInspection.js';
import { runAdminCommand } from '../support/serverProcess.js';

const server = await startTestServer({ getNow: createFakeClock(SERVER_NOW).getNow });
after(server.stopServer);

function runCommand(...commandArguments) {
  return runAdminCommand(server.dataDirectory, commandArguments);
}

async function listReportsWithId(id) {
  const { stdout } = await runCommand('list-reports');
  const lines = stdout.trim().split('\n');
  return lines.map((line) => JSON.parse(line)).filter((report) => report.id === id);
}

describe('grant-premium', () => {
  test('grants Premium through the UTC date', async () => {
    const client = await signInClient(server);

    await runCommand('grant-premium', client.email.toUpperCase(), '2026-06-15');

    assert.deepEqual(await client.fetchBody('POST', '/entitlement/verify', {}), {
      plan: 'premium',
      period: null,
      expiresAt: '2026-06-15T23:59:59.999Z',
    });
  });

  test('a past date ends the grant', async () => {
    const { owner } = await createOwner(server, { isPremium: true });

    await runCommand('grant-premium', owner.email, '2026-06-14');

    assert.equal((await owner.fetchBody('POST', '/entitlement/verify', {})).plan, 'free');
  });

  test('fails for an unknown email', async () => {
    await assert.rejects(runCommand('grant-premium', 'nobody@example.test', '2030-01-01'), {
      code: 1,
      stderr: 'grant-premium failed: no account has email nobody@example.test\n',
    });
  });

  test('fails for a nonexistent date', async () => {
    const { email } = await signInClient(server);

    await assert.rejects(runCommand('grant-premium', email, '2030-02-31'), { stderr: /date: / });
  });
});

describe('list-reports', () => {
  test("prints a report with its sender's email", async () => {
    const client = await signInClient(server);
    const report = buildReport({
      content: { title: 'Åsa', body: 'A\nB', thumbnailBase64: 'YQ==' },
    });

    await client.fetchBody('POST', '/reports', report);

    assert.deepEqual(await listReportsWithId(report.id), [
      { ...report, email: client.email, receivedAt: '2026-06-15T09:00:00.000Z' },
    ]);
  });

  test('prints a report with a revoked token as anonymous', async () => {
    const report = buildReport();

    await createClient(server.url, { token: 'revoked' }).fetchBody('POST', '/reports', report);

    assert.equal((await listReportsWithId(report.id))[0].email, null);
  });

  test('prints a repeated report once', async () => {
    const client = createClient(server.url);
    const report = buildReport();
    await client.fetchBody('POST', '/reports', report);

    await client.fetchBody('POST', '/reports', report);

    assert.equal((await listReportsWithId(report.id)).length, 1);
  });
});

test('vacuum-databases erases text that is left in unused space', async () => {
  const { owner, childId } = await createOwner(server);
  const memory = await owner.applyChange(childId, buildMemory(childId, { title: 'Stale title' }));
  // With secure_delete, only a rare rearrangement of a page leaves text behind.
  server.getDatabase().connection.pragma('secure_delete = OFF');
  await owner.applyChange(childId, buildChange('delete', memory));
  assert.equal(containsText(server, 'shared.db', 'Stale title'), true);

  await runCommand('vacuum-databases');

  assert.equal(containsText(server, 'shared.db', 'Stale title'), false);
});

for (const commandArguments of [[], ['unknown-command'], ['create-backup']]) {
  test(`prints the usage for arguments ${JSON.stringify(commandArguments)}`, async () => {
    await assert.rejects(runCommand(...commandArguments), { code: 2, stderr: /^Usage: / });
  });
}

test('fails when DATA_DIRECTORY holds no database', async () => {
  const wrongDirectory = path.dirname(server.dataDirectory);

  await assert.rejects(runAdminCommand(wrongDirectory, ['list-reports']), {
    stderr: /holds no shared\.db/,
  });
});
