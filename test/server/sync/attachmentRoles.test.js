import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMember, getChangeOutcome, getOutcome } from '../../support/server/serverClient.js';
import { buildChange, buildComment, buildReaction } from '../../support/server/serverFixtures.js';
import { createFamilyWithMemory, hideMemory } from '../support/attachments.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

const BUILDERS = { comment: buildComment, reaction: buildReaction };

for (const [type, operation, callerRole, authorRole, expectedOutcome] of [
  ['comment', 'put', 'contributor', 'contributor', 'applied'],
  ['comment', 'put', 'contributor', 'owner', 'rejected forbidden'],
  ['comment', 'put', 'owner', 'contributor', 'rejected forbidden'],
  ['comment', 'delete', 'contributor', 'contributor', 'applied'],
  ['comment', 'delete', 'contributor', 'owner', 'rejected forbidden'],
  ['comment', 'delete', 'owner', 'contributor', 'applied'],
  ['comment', 'delete', 'secondOwner', 'owner', 'applied'],
  ['comment', 'move', 'owner', 'owner', 'rejected invalid_record'],
  ['comment', 'hide', 'owner', 'owner', 'rejected invalid_record'],
  ['reaction', 'put', 'owner', 'contributor', 'rejected forbidden'],
  ['reaction', 'delete', 'contributor', 'contributor', 'applied'],
  ['reaction', 'delete', 'secondOwner', 'secondOwner', 'applied'],
  ['reaction', 'delete', 'owner', 'contributor', 'rejected forbidden'],
]) {
  test(`the ${callerRole}'s ${operation} of the ${authorRole}'s ${type}: ${expectedOutcome}`, async () => {
    const family = await createFamilyWithMemory(server);
    const { childId, memory } = family;
    const clients = { ...family, secondOwner: await addMember(server, family, 'owner') };
    const record = await clients[authorRole].applyChange(childId, BUILDERS[type](memory));

    const result = await clients[callerRole].pushChange(childId, buildChange(operation, record));

    assert.equal(getChangeOutcome(result), expectedOutcome);
  });
}

for (const [type, buildAttachment] of Object.entries(BUILDERS)) {
  test(`a viewer reads a ${type}`, async () => {
    const family = await createFamilyWithMemory(server);
    const { contributor, childId, memory } = family;
    const viewer = await addMember(server, family, 'viewer');

    const { id, data } = await contributor.applyChange(childId, buildAttachment(memory));

    assert.deepEqual((await viewer.pullRecord(childId, id)).data, data);
  });

  test(`a viewer cannot add a ${type} through either scope`, async () => {
    const family = await createFamilyWithMemory(server);
    const viewer = await addMember(server, family, 'viewer');

    const response = await viewer.pushChanges(family.childId, [buildAttachment(family.memory)]);
    const privateResult = await viewer.pushChange(null, buildAttachment(family.memory));

    assert.equal(getOutcome(response), '403 forbidden');
    assert.equal(getChangeOutcome(privateResult), 'rejected forbidden');
  });
}

for (const operation of ['put', 'delete']) {
  test(`hiding a memory grants its author no ${operation} of another's comment`, async () => {
    const { owner, contributor, childId } = await createFamilyWithMemory(server);
    const memory = await contributor.createMemory(childId);
    const { id } = await owner.applyChange(childId, buildComment(memory));
    await hideMemory(contributor, memory);
    const comment = await contributor.pullRecord(null, id);

    const result = await contributor.pushChange(null, buildChange(operation, comment));

    assert.equal(getChangeOutcome(result), 'rejected forbidden');
  });
}

test("a contributor cannot write in the owner's name on a private memory", async () => {
  const { owner, contributor, childId } = await createFamilyWithMemory(server);
  const memory = await contributor.createMemory(childId, { isPrivate: true });

  const result = await contributor.pushChange(null, {
    ...buildComment(memory),
    authorId: owner.id,
  });

  assert.equal(getChangeOutcome(result), 'rejected forbidden');
});

test("the primary owner uploads a member's comment under that member's name", async () => {
  const { owner, contributor, childId, memory } = await createFamilyWithMemory(server);
  const change = { ...buildComment(memory), authorId: contributor.id };

  await owner.applyChange(childId, change);

  assert.equal((await owner.pullRecord(childId, change.id)).authorId, contributor.id);
});
