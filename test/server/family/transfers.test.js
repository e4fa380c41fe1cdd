import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  addMember,
  createOwner,
  getOutcome,
  signInClient,
} from '../../support/server/serverClient.js';
import { startServerForFile } from '../support/server.js';

const QUOTA_BYTES = 100_000;

const server = await startServerForFile({ env: { STORAGE_QUOTA_BYTES: String(QUOTA_BYTES) } });

async function createFamilyWithMember(role) {
  const family = await createOwner(server);
  const member = await addMember(server, family, role);
  const transferToMember = () => family.owner.transferChild(family.childId, member.membershipId);
  return { ...family, member, transferToMember };
}

async function fetchOwnership(client) {
  const [{ role, ownerId }] = (await client.fetchStatus()).children;
  return { role, ownerId };
}

describe('POST /children/:id/transfer', () => {
  test('changes ownerId, and keeps the former primary owner as an owner', async () => {
    const { owner, member, transferToMember } = await createFamilyWithMember('owner');

    await transferToMember();

    assert.deepEqual(await fetchOwnership(owner), { role: 'owner', ownerId: member.id });
  });

  test("keeps the author of the child's record", async () => {
    const { owner, childId, transferToMember } = await createFamilyWithMember('owner');

    await transferToMember();

    assert.equal((await owner.pullRecord(childId, childId)).authorId, owner.id);
  });

  test('can be repeated', async () => {
    const { transferToMember } = await createFamilyWithMember('owner');
    await transferToMember();

    assert.equal(getOutcome(await transferToMember()), '204');
  });

  test("moves the child to the new primary owner's quota", async () => {
    const { owner, member, transferToMember } = await createFamilyWithMember('owner');
    const remainingBytes = await owner.fetchRemainingBytes();

    await transferToMember();

    assert.equal(await owner.fetchRemainingBytes(), QUOTA_BYTES);
    assert.equal(await member.fetchRemainingBytes(), remainingBytes);
  });

  test('fails if the child exceeds that quota', async () => {
    const { owner, member, childId, transferToMember } = await createFamilyWithMember('owner');
    await owner.uploadPhoto(childId, 'a'.repeat(60_000));
    await member.uploadPhoto(null, 'b'.repeat(60_000));

    assert.equal(getOutcome(await transferToMember()), '413 quota_exceeded');
  });

  test('fails for a contributor', async () => {
    const { transferToMember } = await createFamilyWithMember('contributor');

    assert.equal(getOutcome(await transferToMember()), '403 forbidden');
  });

  test('fails for an owner of another child', async () => {
    const { owner, member } = await createFamilyWithMember('owner');

    const response = await owner.transferChild(await owner.createChild(), member.membershipId);

    assert.equal(getOutcome(response), '404 not_found');
  });

  test("lets the journal outlive the former primary owner's account", async () => {
    const { owner, member, childId, transferToMember } = await createFamilyWithMember('owner');
    const memory = await owner.createMemory(childId);
    await transferToMember();

    await owner.fetchBody('DELETE', '/account/data');

    assert.deepEqual((await member.pullRecord(childId, memory.id)).data, memory.data);
  });
});

describe('transfer-child', () => {
  function runTransfer(...commandArguments) {
    return server.runCommand('transfer-child', ...commandArguments);
  }

  test('makes a viewer the primary owner of the child with a typed name', async () => {
    const { owner, member } = await createFamilyWithMember('viewer');

    await runTransfer(owner.email.toUpperCase(), ' mira', member.email);

    assert.deepEqual(await fetchOwnership(member), { role: 'owner', ownerId: member.id });
  });

  test('gives the child with an ID to an account that is not a member', async () => {
    const { owner, childId } = await createOwner(server);
    const client = await signInClient(server);

    await runTransfer(owner.email, childId, client.email);

    assert.deepEqual(await fetchOwnership(client), { role: 'owner', ownerId: client.id });
  });

  test('lists the IDs if the name is ambiguous', async () => {
    const { owner, member, childId } = await createFamilyWithMember('viewer');
    await owner.createChild();

    await assert.rejects(runTransfer(owner.email, 'Mira', member.email), {
      stderr: new RegExp(`matches 2 of .*"Mira" ${childId}`),
    });
  });
});
