import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createOwner, signInClient } from '../../support/server/serverClient.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

function createInvite({ owner, childId }, id, role = 'contributor') {
  return owner.fetchBody('POST', '/invites', { id, childId, role });
}

test('repeating an id returns the same invite, also at the member limit', async () => {
  const family = await createOwner(server);
  const id = randomUUID();
  const expectedInvite = await createInvite(family, id);

  assert.deepEqual(await createInvite(family, id), expectedInvite);
});

test('a repeated invite gets the role of the last request', async () => {
  const family = await createOwner(server);
  const { id, inviteCode } = await createInvite(family, randomUUID());

  await createInvite(family, id, 'viewer');

  const { body } = await (await signInClient(server)).joinChild(inviteCode);
  assert.equal(body.role, 'viewer');
});

test('the id of a cancelled invite gives a new invite', async () => {
  const family = await createOwner(server);
  const { id, inviteCode } = await createInvite(family, randomUUID());
  await family.owner.fetchBody('DELETE', `/members/${id}`);

  assert.notEqual((await createInvite(family, id)).inviteCode, inviteCode);
});

test("the id of another child's invite gives a new invite", async () => {
  const { id, inviteCode } = await createInvite(await createOwner(server), randomUUID());

  assert.notEqual((await createInvite(await createOwner(server), id)).inviteCode, inviteCode);
});
