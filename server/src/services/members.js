import { AppError } from '@minnebo/domain/errors.js';
import { isAllowed } from '@minnebo/domain/permissions.js';
import {
  listMemberships,
  revokeMembership,
  updateMembershipRole,
} from '../repositories/memberships.js';
import { authorizeAction, authorizeMembershipChange } from './access.js';
import { formatInvite } from './invites.js';

export function listMembers(context, accountId, childId) {
  const access = authorizeAction(context.database, accountId, childId, 'child.read');
  const memberships = listMemberships(context.database, childId, context.getNowMs());
  if (isAllowed('member.manage', access)) {
    return memberships.map((membership) => formatMemberForOwner(context, membership));
  }
  return memberships.filter(({ status }) => status !== 'invited').map(formatMember);
}

export function changeMemberRole(context, accountId, membershipId, role) {
  const { database } = context;
  return database.runTransaction(() => {
    const membership = authorizeMembershipChange(database, accountId, membershipId, {
      isSelfAllowed: false,
    });
    if (membership.status === 'removed') {
      throw new AppError('not_found', `membership ${membershipId} was removed`);
    }
    updateMembershipRole(database, membershipId, role);
    return formatMemberForOwner(context, { ...membership, role });
  });
}

/** Removes a member, lets a member leave, or cancels an invite. */
export function removeMember({ database }, accountId, membershipId) {
  return database.runTransaction(() => {
    authorizeMembershipChange(database, accountId, membershipId, { isSelfAllowed: true });
    revokeMembership(database, membershipId);
  });
}

function formatMemberForOwner(context, membership) {
  const member = { ...formatMember(membership), email: membership.email };
  if (membership.status !== 'invited') return member;
  return { ...member, ...formatInvite(context, membership) };
}

function formatMember({ id, accountId, displayName, role, status }) {
  return { id, userId: accountId, displayName, role, status };
}
