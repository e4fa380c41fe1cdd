import { randomBytes } from 'node:crypto';
import { encodeCode } from '@minnebo/domain/crockfordCode.js';
import { AppError } from '@minnebo/domain/errors.js';
import { INVITE_CODE_LENGTH } from '@minnebo/domain/requestSchemas.js';
import { v7 as createUuid } from 'uuid';
import {
  acceptInvite,
  findMembership,
  findMembershipByCode,
  findRoleAndStatus,
  insertInvite,
  updateMembershipRole,
} from '../../repositories/memberships.js';
import { DAY_MS, formatTimestamp } from '../../utils/time.js';
import { authorizeAction } from '../access.js';
import { assertBelowHourlyLimit, recordAttempt } from '../hourlyLimits.js';
import { runRecordTransaction } from '../sync/recordTransaction.js';
import { prepareForMembers } from './sharing.js';

const INVITE_LIFETIME_MS = 7 * DAY_MS;
const FAILED_JOIN_LIMIT = { name: 'failed join count', maxCount: 10 };
const REJECTION_MESSAGES = {
  unknown: 'code matches no invite',
  used: 'code was already used or cancelled',
  expired: 'code has expired',
  alreadyMember: 'caller is already a member of the child',
};

export function formatInvite({ config }, { id, inviteCode, inviteExpiresAt }) {
  const inviteUrl = `${config.publicUrl}/invites/${inviteCode}`;
  return { id, inviteCode, inviteUrl, expiresAt: formatTimestamp(inviteExpiresAt) };
}

export function createInvite(context, accountId, { id, childId, role, earlierVisibility }) {
  const { database, getNowMs } = context;
  return runRecordTransaction(context, (transaction) => {
    authorizeAction(database, accountId, childId, 'member.manage');
    // A client repeats `id` after a lost response.
    const storedInvite = id && findMembership(database, id);
    if (storedInvite?.childId === childId && isPendingInvite(context, storedInvite)) {
      updateMembershipRole(database, id, role);
      return formatInvite(context, storedInvite);
    }
    prepareForMembers(transaction, { childId, addedCount: 1, earlierVisibility });
    const createdAt = getNowMs();
    const invite = {
      id: id && !storedInvite ? id : createUuid(),
      childId,
      role,
      inviteCode: encodeCode(randomBytes(INVITE_CODE_LENGTH)),
      inviteExpiresAt: createdAt + INVITE_LIFETIME_MS,
      createdAt,
    };
    insertInvite(database, invite);
    return formatInvite(context, invite);
  });
}

export async function joinChild(context, accountId, code) {
  const { database } = context;
  const { invite, reason } = await database.runTransaction(() => {
    assertBelowHourlyLimit(context, FAILED_JOIN_LIMIT, accountId);
    const invite = findMembershipByCode(database, code);
    const reason = getRejectionReason(context, accountId, invite);
    // Throwing here would roll back the attempt.
    if (reason) recordAttempt(context, FAILED_JOIN_LIMIT, accountId);
    else if (invite.status === 'invited') acceptInvite(database, invite, accountId);
    return { invite, reason };
  });
  if (reason) throw new AppError('invalid_invite', REJECTION_MESSAGES[reason], { reason });
  return { id: invite.id, childId: invite.childId, role: invite.role };
}

function isPendingInvite({ getNowMs }, { status, inviteExpiresAt }) {
  return status === 'invited' && inviteExpiresAt > getNowMs();
}

/** Returns a key of REJECTION_MESSAGES, or null if the join succeeds. */
function getRejectionReason({ database, getNowMs }, accountId, invite) {
  if (!invite) return 'unknown';
  if (invite.status === 'active' && invite.accountId === accountId) return null;
  if (invite.status !== 'invited') return 'used';
  if (invite.inviteExpiresAt <= getNowMs()) return 'expired';
  const membership = findRoleAndStatus(database, accountId, invite.childId);
  return membership?.status === 'active' ? 'alreadyMember' : null;
}
