import { defineTable } from '../common/table.js';

export const MEMBER_FIELDS = [
  'id',
  'childId',
  'userId',
  'displayName',
  'role',
  'status',
  'email',
  'inviteCode',
  'inviteUrl',
  'expiresAt',
];

export const memberTable = defineTable({ name: 'members', fields: MEMBER_FIELDS });

/** Returns the owners first, and then the others in the order of their invites. */
export function selectMembers(database, childId) {
  const clauses = "WHERE child_id = ? ORDER BY role != 'owner', id";
  return memberTable.selectRows(database, clauses, [childId]);
}

/** Returns SQL for the display name of the author of a row of `tableName`. */
export function buildAuthorNameSql(tableName) {
  return `(
    SELECT display_name FROM members
    WHERE members.child_id = ${tableName}.child_id AND user_id = ${tableName}.author_id
  )`;
}
