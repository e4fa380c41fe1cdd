const IS_PRIMARY = `EXISTS (
  SELECT 1 FROM children WHERE children.id = child_id AND owner_id = account_id
)`;

const SELECT_MEMBERSHIPS = `
  SELECT memberships.id, child_id AS childId, account_id AS accountId, role, status,
    invite_code AS inviteCode, invite_expires_at AS inviteExpiresAt,
    email, display_name AS displayName, language, ${IS_PRIMARY} AS isPrimary
  FROM memberships LEFT JOIN accounts ON accounts.id = account_id`;

// `child_profile` keeps the child's name and birthDate as of the removal. A second owner becomes a
// contributor, so a removed membership with role `owner` identifies the primary owner.
const REVOKE_MEMBERSHIPS = `
  UPDATE memberships SET status = 'removed',
  role = iif(role = 'owner' AND NOT ${IS_PRIMARY}, 'contributor', role),
  child_profile = (
    SELECT json_object('name', data ->> 'name', 'birthDate', data ->> 'birthDate')
    FROM shared_records WHERE shared_records.id = child_id AND partition_id = child_id
  ) WHERE status <> 'removed'`;

export function findMembership(database, id) {
  return database.getStatement(`${SELECT_MEMBERSHIPS} WHERE memberships.id = ?`).get(id);
}

export function findMembershipByCode(database, inviteCode) {
  return database.getStatement(`${SELECT_MEMBERSHIPS} WHERE invite_code = ?`).get(inviteCode);
}

export function findRoleAndStatus(database, accountId, childId) {
  const sql = `
    SELECT role, status, ${IS_PRIMARY} AS isPrimary
    FROM memberships WHERE account_id = ? AND child_id = ?`;
  return database.getStatement(sql).get(accountId, childId);
}

/** Lists the active and removed members, and the invites that can still be accepted. */
export function listMemberships(database, childId, nowMs) {
  const sql = `${SELECT_MEMBERSHIPS}
    WHERE child_id = ?
      AND (account_id IS NOT NULL OR (status = 'invited' AND invite_expires_at > ?))
    ORDER BY memberships.id`;
  return database.getStatement(sql).all(childId, nowMs);
}

/** Creates the account's membership of the child, or reuses its earlier one. */
export function saveActiveMembership(database, membership) {
  const sql = `
    INSERT INTO memberships (id, child_id, account_id, role, status, created_at)
    VALUES (:id, :childId, :accountId, :role, 'active', :createdAt)
    ON CONFLICT (account_id, child_id) DO UPDATE SET role = excluded.role, status = 'active'`;
  database.getStatement(sql).run(membership);
}

export function insertInvite(database, invite) {
  const sql = `
    INSERT INTO memberships (id, child_id, role, status, invite_code, invite_expires_at, created_at)
    VALUES (:id, :childId, :role, 'invited', :inviteCode, :inviteExpiresAt, :createdAt)`;
  database.getStatement(sql).run(invite);
}

/** The accepted invite replaces the account's earlier membership of the child. */
export function acceptInvite(database, { id, childId }, accountId) {
  const deleteSql = 'DELETE FROM memberships WHERE account_id = ? AND child_id = ?';
  const updateSql = "UPDATE memberships SET account_id = ?, status = 'active' WHERE id = ?";
  database.getStatement(deleteSql).run(accountId, childId);
  database.getStatement(updateSql).run(accountId, id);
}

export function updateMembershipRole(database, id, role) {
  database.getStatement('UPDATE memberships SET role = ? WHERE id = ?').run(role, id);
}

export function revokeMembership(database, id) {
  database.getStatement(`${REVOKE_MEMBERSHIPS} AND id = ?`).run(id);
}

export function revokeMembershipsOfChild(database, childId) {
  database.getStatement(`${REVOKE_MEMBERSHIPS} AND child_id = ?`).run(childId);
}

export function activateMembership(database, accountId, childId) {
  const sql = "UPDATE memberships SET status = 'active' WHERE account_id = ? AND child_id = ?";
  database.getStatement(sql).run(accountId, childId);
}

export function clearChildProfiles(database, childId) {
  database
    .getStatement('UPDATE memberships SET child_profile = NULL WHERE child_id = ?')
    .run(childId);
}

export function revokeNonPrimaryMemberships(database) {
  database.getStatement(`${REVOKE_MEMBERSHIPS} AND NOT ${IS_PRIMARY}`).run();
}

export function deleteAllInvites(database) {
  database.getStatement('DELETE FROM memberships WHERE account_id IS NULL').run();
}

export function deleteInvitesExpiredBefore(database, cutoffMs) {
  const sql = 'DELETE FROM memberships WHERE account_id IS NULL AND invite_expires_at <= ?';
  database.getStatement(sql).run(cutoffMs);
}
