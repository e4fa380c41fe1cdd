import { deleteChild } from '../../../src/services/children/childDeletion.js';
import { getUserId } from '../../../src/services/common/access.js';
import { sendApiRequest } from '../../../src/services/common/api.js';
import { syncAllDevices } from './convergence.js';
import { fetchMembership, findLocalChild, listFamilyMemories } from './family.js';

/** What the primary owner does on the server. No other device learns of it before its next sync. */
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
    if (!child?.canDelete || !(await isPrimaryOwner(family, device))) return;
    const memories = await listFamilyMemories(family, device);
    await deleteChild(device.context, { id: child.id, confirmationText: child.name });
    family.content.recordChildDeletion(memories);
    family.privacy.recordChildDeletion(device);
  },
};

/** Each takes effect on whichever of the two owners' accounts is not the primary one. */
export const OWNER_ACTIONS = {
  promoteOwner: (family) => changeOtherOwner(family, { method: 'PATCH', body: { role: 'owner' } }),
  demoteOwner: (family, device, index) =>
    changeOtherOwner(family, { method: 'PATCH', body: { role: index ? 'contributor' : 'viewer' } }),
  removeOwner: (family) => changeOtherOwner(family, { method: 'DELETE' }),
  transferChild,
};

/** Undeletes the child, and gives each member their initial role again. */
export async function resetFamily(family) {
  const { child, devices } = family;
  const { primaryOwner, otherOwner } = await getOwners(family);
  if ((await fetchMembership(family, primaryOwner)).status === 'removed') {
    await sendOwnerRequest(family, { method: 'POST', path: `/children/${child.id}/undelete` });
  }
  const { contributor, viewer } = devices;
  for (const [role, member] of Object.entries({ owner: otherOwner, contributor, viewer })) {
    if ((await fetchMembership(family, member)).status !== 'active') {
      await inviteMember(family, member);
    }
    await changeMembership(family, member, { method: 'PATCH', body: { role } });
  }
  if (primaryOwner !== devices.owner) await transferChild(family);
}

/** Loops because a sync can repeat a deletion of the child that a server rollback has lost. */
export async function resetAndSyncFamily(family) {
  do {
    await resetFamily(family);
    await syncAllDevices(family);
  } while (!(await findLocalChild(family, family.devices.owner)));
}

async function inviteMember(family, { context }) {
  const body = { childId: family.child.id, role: 'viewer' };
  const invite = await sendOwnerRequest(family, { method: 'POST', path: '/invites', body });
  const request = { method: 'POST', path: '/invites/join', body: { code: invite.inviteCode } };
  await sendApiRequest(context, request);
}

async function transferChild(family) {
  const { otherOwner } = await getOwners(family);
  if ((await fetchMembership(family, otherOwner)).role !== 'owner') return;
  const body = { membershipId: await fetchMembershipId(family, otherOwner) };
  await sendOwnerRequest(family, {
    method: 'POST',
    path: `/children/${family.child.id}/transfer`,
    body,
  });
}

async function changeOtherOwner(family, request) {
  await changeMembership(family, (await getOwners(family)).otherOwner, request);
}

async function changeMembership(family, member, request) {
  if ((await fetchMembership(family, member)).status !== 'active') return;
  const path = `/members/${await fetchMembershipId(family, member)}`;
  await sendOwnerRequest(family, { ...request, path });
}

async function fetchMembershipId(family, { context }) {
  const query = { childId: family.child.id };
  const { members } = await sendOwnerRequest(family, { path: '/members', query });
  const userId = await getUserId(context);
  return members.find((membership) => membership.userId === userId).id;
}

async function sendOwnerRequest(family, request) {
  return sendApiRequest((await getOwners(family)).primaryOwner.context, request);
}

/** Returns a device of the `primaryOwner` and of the `otherOwner`, who can have lost that role. */
async function getOwners(family) {
  const { owner, secondOwner } = family.devices;
  return (await isPrimaryOwner(family, owner))
    ? { primaryOwner: owner, otherOwner: secondOwner }
    : { primaryOwner: secondOwner, otherOwner: owner };
}

async function isPrimaryOwner({ child }, { context }) {
  const { children } = await sendApiRequest(context, { path: '/children' });
  return children.some(({ id }) => id === child.id);
}
