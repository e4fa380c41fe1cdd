import { requestSignInCode, verifySignInCode } from '../../src/services/account/account.js';
import { sendApiRequest } from '../../src/services/common/api.js';
import { downloadMissingFiles, enableSync, runSync } from '../../src/services/sync/index.js';
import { createDevice } from './device.js';

/** Signs in with the emailed code, leaves the sync setting alone, and returns the account. */
export async function signInWithCode({ context }, server, email) {
  await requestSignInCode(context, email);
  return verifySignInCode(context, { email, code: await server.getLatestCode(email) });
}

export async function signInDevice(device, server, email) {
  const account = await signInWithCode(device, server, email);
  await enableSync(device.context);
  return account;
}

export async function syncDevice({ context }) {
  await runSync(context);
  await downloadMissingFiles(context);
}

export async function syncDevices(...devices) {
  for (const device of devices) await syncDevice(device);
}

export async function createSyncedDevice(server, email, deviceOptions) {
  const device = await createDevice({ server, ...deviceOptions });
  await signInDevice(device, server, email);
  await syncDevice(device);
  return device;
}

/** Invites the account of `member` to the `child` of `owner`, and syncs both signed-in devices. */
export async function addMember({ owner, member, child, role }) {
  await syncDevice(owner);
  const { inviteCode } = await sendApiRequest(owner.context, {
    method: 'POST',
    path: '/invites',
    body: { childId: child.id, role: role === 'owner' ? 'viewer' : role },
  });
  const membership = await sendApiRequest(member.context, {
    method: 'POST',
    path: '/invites/join',
    body: { code: inviteCode },
  });
  if (role === 'owner') {
    const request = { method: 'PATCH', path: `/members/${membership.id}`, body: { role } };
    await sendApiRequest(owner.context, request);
  }
  await syncDevices(owner, member);
  return membership;
}

/** Returns the synced device of a new member, with its `membershipId`. */
export async function joinFamily({ server, owner, child, role, email = `${role}@example.test` }) {
  const member = await createSyncedDevice(server, email);
  const membership = await addMember({ owner, member, child, role });
  return Object.assign(member, { membershipId: membership.id });
}
