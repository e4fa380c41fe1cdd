import { sendApiRequest } from '../../../src/services/api.js';
import { listChildren } from '../../../src/services/children.js';
import { joinFamily } from '../sync.js';
import { addOwnerPhone, listRows, startOwnerScenario } from '../syncScenario.js';

export const DEVICE_NAMES = ['owner', 'secondPhone', 'contributor', 'viewer'];

/** Returns `{ server, child, devices }`. The first two of DEVICE_NAMES have the owner's account. */
export async function startFamily() {
  const { server, phone: owner, child } = await startOwnerScenario();
  const contributor = await joinFamily({ server, owner, child, role: 'contributor' });
  const viewer = await joinFamily({ server, owner, child, role: 'viewer' });
  const secondPhone = await addOwnerPhone(server);
  return { server, child, devices: { owner, secondPhone, contributor, viewer } };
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
