import { createFamily } from '../../support/server/serverClient.js';
import { buildChange, buildComment, buildReaction } from '../../support/server/serverFixtures.js';

/** Adds the owner's shared `memory` to `createFamily`. */
export async function createFamilyWithMemory(server) {
  const family = await createFamily(server);
  return { ...family, memory: await family.owner.createMemory(family.childId) };
}

/** Adds the contributor's `comment` and reaction, whose `ids` are in that order. */
export async function createFamilyWithAttachments(server) {
  const family = await createFamilyWithMemory(server);
  const { contributor, childId, memory } = family;
  const comment = await contributor.applyChange(childId, buildComment(memory));
  const reaction = await contributor.applyChange(childId, buildReaction(memory));
  return { ...family, comment, ids: [comment.id, reaction.id] };
}

/** Returns the memory as the client's private scope holds it. */
export function hideMemory(client, memory, fields = { isPrivate: true }) {
  return client.applyChange(null, buildChange('hide', memory, fields));
}

export function shareMemory(client, memory, fields) {
  const change = buildChange('move', memory, { isPrivate: false, deletedAt: null, ...fields });
  return client.applyChange(change.data.childId, change);
}

/** Returns the comments and reactions of a partition, without tombstones. */
export async function pullAttachments(client, childId) {
  return (await client.pullRecords(childId)).filter((record) => record.data?.memoryId);
}

export async function pullAttachmentIds(client, childId) {
  return (await pullAttachments(client, childId)).map((record) => record.id);
}
