import { listChildren } from '../../../src/services/children/children.js';
import { sendApiRequest } from '../../../src/services/common/api.js';
import { refreshEntitlement } from '../../../src/services/premium/premium.js';
import { startOwnersScenario } from '../features/owners.js';
import { joinFamily } from '../sync.js';
import { addOwnerPhone, listRows, OTHER_EMAIL } from '../syncScenario.js';

export const DEVICE_NAMES = ['owner', 'secondPhone', 'secondOwner', 'contributor', 'viewer'];

/** Returns `{ server, child, devices }`. The first two of DEVICE_NAMES share the first owner's account. */
export async function startFamily() {
  const { server, phone: owner, secondOwner, child } = await startOwnersScenario();
  // Either owner can be the only one, and must then have room for every member.
  await server.grantPremium(OTHER_EMAIL, '2030-01-01');
  await refreshEntitlement(secondOwner.context);
  const contributor = await joinFamily({ server, owner, child, role: 'contributor' });
  const viewer = await joinFamily({ server, owner, child, role: 'viewer' });
  const secondPhone = await addOwnerPhone(server);
  return { server, child, devices: { owner, secondPhone, secondOwner, contributor, viewer } };
}

/** Returns the device's row of the family's child, or undefined once it knows of a deletion. */
export async function findLocalChild({ child }, { context }) {
  return (await listChildren(context)).find(({ id }) => id === child.id);
}

/** Returns the child's entry in the sync status of the device's account. */
export async function fetchMembership({ child }, { context }) {
  const { children } = await sendApiRequest(context, { path: '/sync/status' });
  return children.find(({ id }) => id === child.id);
}

/** Omits the memories that a deletion of the child has moved to a new child. */
export async function listFamilyMemories({ child }, device) {
  return (await listRows(device, 'memory')).filter(({ childId }) => childId === child.id);
}

/** Reads the database, because no account can pull the partition of a deleted child. */
export function readServerMemories({ server }, scope) {
  const sql = `SELECT id, data FROM ${scope}_records WHERE type = 'memory' AND data IS NOT NULL`;
  const records = server.getDatabase().getStatement(sql).all();
  return Array.from(records, ({ id, data }) => ({ id, ...JSON.parse(data) }));
}

/** Returns the memories that the server gives a member of the family's child. */
export function readSharedMemories(family) {
  return readServerMemories(family, 'shared').filter(({ childId }) => childId === family.child.id);
}

/** Lists the shared memories of other authors that the server would not let `userId` hide. */
export function listProtectedIds({ server, child }, userId) {
  const sql = `
    WITH owners AS (SELECT account_id FROM memberships WHERE child_id = ? AND role = 'owner')
    SELECT id FROM shared_records WHERE partition_id = ? AND author_id <> ?
      AND (author_id IN owners OR ? NOT IN owners)`;
  return server.getDatabase().getStatement(sql).pluck().all(child.id, child.id, userId, userId);
}
