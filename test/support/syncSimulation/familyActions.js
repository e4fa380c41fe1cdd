import { getUserId } from '../../../src/services/access.js';
import { sendApiRequest } from '../../../src/services/api.js';
import { deleteChild } from '../../../src/services/childDeletion.js';
import { syncAllDevices } from './convergence.js';
import { fetchMembership, findLocalChild, listFamilyMemories } from './family.js';

/** What the owner does on the server. No other device learns of it before its next sync. */
export const FAMILY_ACTIONS = {
  demoteContributor: (family) =>
    changeMembership(family, family.devices.contributor, {
      method: 'PATCH',
      body: { role: 'viewer' },
    }),
  removeMember(family, device, index) {
    const { contributor, viewer } = family.devices;
    return changeMembership(family, index === 0 ? viewer : contributor, { method: 'DELETE' });
  },
  async deleteChild(family, device) {
    const child = await findLocalChild(family, device);
    if (child?.role !== 'owner') return;
    const memories = await listFamilyMemories(family, device);
    await deleteChild(device.context, { id: child.id, confirmationText: child.name });
    family.content.recordChildDeletion(memories);
    family.privacy.recordChildDeletion(device);
  },
};

/** Restores the child if it is deleted, and gives each member their first role again. */
export async function restoreFamily(family) {
  const { child, devices } = family;
  if ((await fetchMembership(family, devices.owner)).status === 'removed') {
    await sendOwnerRequest(family, { method: 'POST', path: `/children/${child.id}/restore` });
  }
  for (const role of ['contributor', 'viewer']) {
    const member = devices[role];
    const isActive = (await fetchMembership(family, member)).status === 'active';
    if (isActive) await changeMembership(family, member, { method: 'PATCH', body: { role } });
    else await inviteMember(family, member, role);
  }
}

/** Loops because a sync can repeat a deletion of the child that a server restore has lost. */
export async function restoreAndSyncFamily(family) {
  do {
    await restoreFamily(family);
    await syncAllDevices(family);
  } while (!(await findLocalChild(family, family.devices.owner)));
}

async function inviteMember(family, { context }, role) {
  const body = { childId: family.child.id, role };
  const invite = await sendOwnerRequest(family, { method: 'POST', path: '/invites', body });
  const request = { method: 'POST', path: '/invites/join', body: { code: invite.inviteCode } };
  await sendApiRequest(context, request);
}

async function changeMembership(family, member, request) {
  if ((await fetchMembership(family, member)).status !== 'active') return;
  const query = { childId: family.child.id };
  const { members } = await sendOwnerRequest(family, { path: '/members', query });
  const userId = await getUserId(member.context);
  const { id } = members.find((membership) => membership.userId === userId);
  await sendOwnerRequest(family, { ...request, path: `/members/${id}` });
}

function sendOwnerRequest({ devices }, request) {
  return sendApiRequest(devices.owner.context, request);
}
