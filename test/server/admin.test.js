import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, test } from 'node:test';
import { createOwner, signInClient } from '../support/server/serverClient.js';
import { buildChange, SERVER_NOW } from '../support/server/serverFixtures.js';
import { containsText } from '../support/server/serverInspection.js';
import { runAdminCommand } from '../support/server/serverProcess.js';
import { startServerForFile } from './support/server.js';

const server = await startServerForFile({ now: SERVER_NOW });

describe('grant-premium', () => {
  test('grants Premium through the UTC date', async () => {
    const client = await signInClient(server);

    await server.runCommand('grant-premium', client.email.toUpperCase(), '2026-06-15');

    assert.deepEqual(await client.fetchBody('POST', '/entitlement/verify', {}), {
      plan: 'premium',
      period: null,
      expiresAt: '2026-06-15T23:59:59.999Z',
    });
  });

  test('a past date ends the grant', async () => {
    const { owner } = await createOwner(server, { isPremium: true });

    await server.runCommand('grant-premium', owner.email, '2026-06-14');

    assert.equal((await owner.fetchBody('POST', '/entitlement/verify', {})).plan, 'free');
  });

  test('fails for an unknown email', async () => {
    await assert.rejects(server.runCommand('grant-premium', 'nobody@example.test', '2030-01-01'), {
      code: 1,
      stderr: 'grant-premium failed: no account has email nobody@example.test\n',
    });
  });

  test('fails for a nonexistent date', async () => {
    const { email } = await signInClient(server);

    await assert.rejects(server.runCommand('grant-premium', email, '2030-02-31'), {
      stderr: /date: /,
    });
  });
});

test('vacuum-databases erases text that is left in unused space', async () => {
  const { owner, childId } = await createOwner(server);
  const memory = await owner.createMemory(childId, { title: 'Stale title' });
  // With secure_delete, only a rare rearrangement of a page leaves text behind.
  server.getDatabase().connection.pragma('secure_delete = OFF');
  await owner.applyChange(childId, buildChange('delete', memory));
  assert.equal(containsText(server, 'shared.db', 'Stale title'), true);

  await server.runCommand('vacuum-databases');

  assert.equal(containsText(server, 'shared.db', 'Stale title'), false);
});

for (const commandArguments of [[], ['unknown-command'], ['create-backup']]) {
  test(`prints the usage for arguments ${JSON.stringify(commandArguments)}`, async () => {
    await assert.rejects(server.runCommand(...commandArguments), { code: 2, stderr: /^Usage: / });
  });
}

test('fails when DATA_DIRECTORY holds no database', async () => {
  const wrongDirectory = path.dirname(server.dataDirectory);

  await assert.rejects(runAdminCommand(wrongDirectory, ['list-reports']), {
    stderr: /holds no shared\.db/,
  });
});

test("resolves a relative DATA_DIRECTORY from the operator's working directory", async () => {
  const { dir: INIT_CWD, base: relativePath } = path.parse(server.dataDirectory);

  const { stdout } = await runAdminCommand(relativePath, ['vacuum-databases'], { INIT_CWD });

  assert.equal(stdout, `Vacuumed the databases in ${server.dataDirectory}.\n`);
});

test("keeps a relative DATA_DIRECTORY that names a database from npm's working directory", async () => {
  const relativePath = path.relative('.', server.dataDirectory);
  const INIT_CWD = path.resolve('other');

  const { stdout } = await runAdminCommand(relativePath, ['vacuum-databases'], { INIT_CWD });

  assert.equal(stdout, `Vacuumed the databases in ${server.dataDirectory}.\n`);
});
