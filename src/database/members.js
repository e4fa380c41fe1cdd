import { defineTable } from './table.js';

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
