import { AppError } from '@minnebo/domain/errors.js';
import { isAllowed } from '@minnebo/domain/permissions.js';
import { childTable, updateChild } from '../../database/children.js';
import { selectById } from '../../database/common/table.js';
import { MEMBER_FIELDS, memberTable, selectMembers } from '../../database/family/members.js';
import { indexById, listIds } from '../../utils/collections.js';
import { authorizeChild, getChild, getUserId } from '../common/access.js';
import { sendApiRequest } from '../common/api.js';
import { runInTransaction } from '../common/journal.js';
import { getTimestamp } from '../common/time.js';

/** Returns the stored `{ members, invites }`, without removed members and expired invites. */
export async function getFamily(context, childId) {
  const rows = await selectMembers(context.database, childId);
  const userId = await getUserId(context);
  const timestamp = getTimestamp(context);
  return {
    members: rows
      .filter((row) => row.status === 'active')
      .map((row) => ({ ...row, isCurrentUser: row.userId === userId })),
    invites: rows.filter((row) => row.status === 'invited' && row.expiresAt > timestamp),
  };
}

export async function refreshMembers(context, childId, signal) {
  const request = { path: '/members', query: { childId }, signal };
  const { members } = await sendApiRequest(context, request);
  await storeMembers(context, childId, members);
}

/** Stores the server's member list. Only differences are written, since a write reloads memories. */
export async function storeMembers(context, childId, members) {
  const rows = members.map((member) => ({ ...member, childId }));
  await context.database.runTransaction(async (transaction) => {
    // Access can have ended while the response was in transit.
    const child = await selectById(transaction, childTable, childId);
    if (child?.accessStatus !== 'active') return;

    const storedRows = await selectMembers(transaction, childId);
    const storedRowsById = indexById(storedRows);
    const rowsById = indexById(rows);
    const userIds = rows.map((row) => row.userId);
    const obsoleteRows = storedRows.filter(
      (row) =>
        !rowsById.has(row.id) && (!isRestoredAuthor(child, row) || userIds.includes(row.userId)),
    );
    const changedRows = rows.filter((row) => !isSameMember(row, storedRowsById.get(row.id)));
    await memberTable.deleteRows(transaction, listIds(obsoleteRows));
    await memberTable.upsertRows(transaction, changedRows);
  });
}

/** `member` can be a pending invite. */
export async function changeMemberRole(context, { member, role }) {
  await authorizeChild(context, member.childId, 'member.manage');
  const request = { method: 'PATCH', path: `/members/${member.id}`, body: { role } };
  await updateStoredMember(context, member.id, await sendApiRequest(context, request));
}

/** Makes `member`, who is an owner, the primary owner. The user stays an owner. */
export async function transferChild(context, { id: membershipId, childId, userId }) {
  await authorizeChild(context, childId, 'child.transfer');
  await requestTransfer(context, childId, membershipId);
  await runInTransaction(context, async (transactionContext) => {
    const child = await getChild(transactionContext, childId);
    await updateChild(transactionContext.database, child, { ownerId: userId, isPrimary: false });
  });
}

/** Removes a member or cancels an invite. The row stays, because it names the member's memories. */
export async function removeMember(context, member) {
  await authorizeChild(context, member.childId, 'member.manage');
  await sendApiRequest(context, { method: 'DELETE', path: `/members/${member.id}` });
  await updateStoredMember(context, member.id, { status: 'removed' });
}

async function requestTransfer(context, childId, membershipId) {
  try {
    const path = `/children/${childId}/transfer`;
    await sendApiRequest(context, { method: 'POST', path, body: { membershipId } });
  } catch (error) {
    if (!['quota_exceeded', 'child_limit_exceeded'].includes(error.code)) throw error;
    throw new AppError('quota_exceeded', error.message, { reason: 'transfer' });
  }
}

function updateStoredMember({ database }, id, fields) {
  return database.runTransaction(async (transaction) => {
    const member = await selectById(transaction, memberTable, id);
    if (member) await memberTable.upsertRows(transaction, [{ ...member, ...fields }]);
  });
}

/** The server gives an owner every member's email, so a member without one came from a backup. */
function isRestoredAuthor(child, { userId, email }) {
  return isAllowed('member.manage', child) && userId !== null && email === null;
}

function isSameMember(row, storedRow) {
  return MEMBER_FIELDS.every((field) => (row[field] ?? null) === storedRow?.[field]);
}
