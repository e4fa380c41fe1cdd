import { AppError } from '@minnebo/domain/errors.js';
import {
  getRoleAction,
  getSiblingRole,
  INVITE_ROLES,
  isAllowed,
} from '@minnebo/domain/permissions.js';
import { v7 as createUuid } from 'uuid';
import {
  listMemberships,
  revokeMembership,
  saveActiveMembership,
  updateMembershipRole,
} from '../../repositories/memberships.js';
import {
  authorizeAction,
  authorizeMembership,
  authorizeMembershipChange,
  getAccess,
} from '../access.js';
import { runRecordTransaction } from '../sync/recordTransaction.js';
import { formatInvite } from './invites.js';
import { prepareForMembers } from './sharing.js';

export function listMembers(context, accountId, childId) {
  const access = authorizeAction(context.database, accountId, childId, 'child.read');
  const memberships = listMemberships(context.database, childId, context.getNowMs());
  if (isAllowed('member.manage', access)) {
    return memberships.map((membership) => formatMemberForOwner(context, membership));
  }
  return memberships.filter(({ status }) => status !== 'invited').map(formatMember);
}

/** Adds the active members of the caller's other children that `membershipIds` name. */
export function addSiblingMembers(
  context,
  accountId,
  { childId, membershipIds, earlierVisibility },
) {
  const { database, getNowMs } = context;
  return runRecordTransaction(context, (transaction) => {
    const { partition } = authorizeAction(database, accountId, childId, 'member.manage');
    const rolesByAccountId = new Map(
      membershipIds
        .map((membershipId) => getSiblingMember(database, accountId, membershipId))
        .filter((member) => getAccess(database, member.accountId, partition).role === null)
        .map((member) => [member.accountId, getSiblingRole(member.role)]),
    );
    if (rolesByAccountId.size === 0) return;
    prepareForMembers(transaction, {
      childId,
      addedCount: rolesByAccountId.size,
      earlierVisibility,
    });
    for (const [memberId, role] of rolesByAccountId) {
      const membership = { childId, accountId: memberId, role };
      saveActiveMembership(database, { ...membership, id: createUuid(), createdAt: getNowMs() });
    }
  });
}

export function changeMemberRole(context, accountId, membershipId, role) {
  const { database } = context;
  return database.runTransaction(() => {
    const membership = authorizeMembershipChange(database, accountId, membershipId, {
      isSelfAllowed: false,
    });
    authorizeAction(database, accountId, membership.childId, getRoleAction(role));
    if (membership.status === 'removed') {
      throw new AppError('not_found', `membership ${membershipId} was removed`);
    }
    if (membership.status === 'invited' && !INVITE_ROLES.includes(role)) {
      throw new AppError('forbidden', `invite ${membershipId} cannot have role ${role}`);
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

function getSiblingMember(database, accountId, membershipId) {
  const membership = authorizeMembership(database, accountId, membershipId, () => 'member.manage');
  if (membership.status === 'active') return membership;
  throw new AppError('not_found', `membership ${membershipId} has status ${membership.status}`);
}

function formatMemberForOwner(context, membership) {
  const member = { ...formatMember(membership), email: membership.email };
  if (membership.status !== 'invited') return member;
  return { ...member, ...formatInvite(context, membership) };
}

function formatMember({ id, accountId, displayName, role, status }) {
  return { id, userId: accountId, displayName, role, status };
}
