import { isAllowed } from '@minnebo/domain/permissions.js';
import { childTable } from '../../../database/children.js';
import { selectById } from '../../../database/common/table.js';
import { MEMBER_FIELDS, memberTable, selectMembers } from '../../../database/family/members.js';
import { indexById, listIds } from '../../../utils/collections.js';
import { sendApiRequest } from '../../common/api.js';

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

/** The server gives an owner every member's email, so a member without one came from a backup. */
function isRestoredAuthor(child, { userId, email }) {
  return isAllowed('member.manage', child) && userId !== null && email === null;
}

function isSameMember(row, storedRow) {
  return MEMBER_FIELDS.every((field) => (row[field] ?? null) === storedRow?.[field]);
}
