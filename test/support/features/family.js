import { createInvite } from '../../../src/services/family/invites.js';
import { acceptInvite } from '../../../src/services/family/membership.js';
import { startApiServer } from '../apiServer.js';
import { createDevice } from '../device.js';
import { addChild, addMemory } from '../fixtures.js';
import { signInWithCode, syncDevice, syncDevices } from '../sync.js';
import { OWNER_EMAIL } from '../syncScenario.js';

export const MEMBER_EMAIL = 'birgitta@example.test';

/** Returns `{ server, owner, child }`. The owner is signed in on the free plan, with sync off. */
export async function startFamilyScenario() {
  const server = await startApiServer();
  const owner = await createSignedInDevice(server, OWNER_EMAIL);
  return { server, owner, child: await addChild(owner) };
}

/** Adds the memory "First snow" and an `invite` for a viewer to `startFamilyScenario`. */
export async function startInviteScenario() {
  const scenario = await startFamilyScenario();
  await addMemory(scenario.owner, scenario.child, { title: 'First snow' });
  return { ...scenario, invite: await inviteMember(scenario) };
}

/** Adds a `member` named Mormor and her `membership` to `startFamilyScenario`. */
export async function startSharedScenario(role) {
  const scenario = await startFamilyScenario();
  const membership = await inviteMember(scenario, { role });
  return { ...scenario, membership, member: await joinOnNewDevice(scenario.server, membership) };
}

/** Adds a contributor's `memory`, which the owner has pulled, to `startSharedScenario`. */
export async function startContributionScenario() {
  const scenario = await startSharedScenario('contributor');
  const memory = await addMemory(scenario.member, scenario.child, { title: 'At the lake' });
  await syncDevices(scenario.member, scenario.owner);
  return { ...scenario, memory };
}

export async function createSignedInDevice(server, email, deviceOptions) {
  const device = await createDevice({ server, ...deviceOptions });
  await signInWithCode(device, server, email);
  return device;
}

export function inviteMember({ owner, child }, fields, options) {
  const defaults = { role: 'viewer', displayName: 'Elin', earlierVisibility: 'shared' };
  return createInvite(owner.context, { ...defaults, childId: child.id, ...fields }, options);
}

export function joinWithCode({ context }, code) {
  return acceptInvite(context, { code, displayName: 'Mormor' });
}

/** Returns the member's synced device. */
export async function joinOnNewDevice(server, { inviteCode }) {
  const device = await createSignedInDevice(server, MEMBER_EMAIL);
  await joinWithCode(device, inviteCode);
  await syncDevice(device);
  return device;
}

/** Returns the signed URL of the device's last download. */
export function getLastSignedUrl({ adapters: { network } }) {
  return network.requests.findLast(({ method, url }) => method === 'GET' && url.includes('/media/'))
    .url;
}
