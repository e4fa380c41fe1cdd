const SELECT_DIGESTS = `
  SELECT membership_id AS membershipId, frequency, unsubscribe_token AS unsubscribeToken,
    sent_revision AS sentRevision, due_at AS dueAt, child_id AS childId, account_id AS accountId,
    email, language
  FROM digests
  JOIN memberships ON memberships.id = membership_id
  JOIN accounts ON accounts.id = account_id`;

export function findDigest(database, accountId, childId) {
  const sql = `${SELECT_DIGESTS} WHERE account_id = ? AND child_id = ?`;
  return database.getStatement(sql).get(accountId, childId);
}

export function findDigestByToken(database, unsubscribeToken) {
  const sql = `${SELECT_DIGESTS} WHERE unsubscribe_token = ?`;
  return database.getStatement(sql).get(unsubscribeToken);
}

/** Returns the active member's digest that has been due the longest. */
export function findDueDigest(database, nowMs) {
  const sql = `${SELECT_DIGESTS} WHERE due_at <= ? AND status = 'active' ORDER BY due_at LIMIT 1`;
  return database.getStatement(sql).get(nowMs);
}

/** An existing digest keeps its `unsubscribeToken`, so the links in earlier emails still work. */
export function saveDigest(database, digest) {
  const sql = `
    INSERT INTO digests (membership_id, frequency, unsubscribe_token, sent_revision, due_at)
    SELECT id, :frequency, :unsubscribeToken, :sentRevision, :dueAt
    FROM memberships WHERE account_id = :accountId AND child_id = :childId
    ON CONFLICT (membership_id) DO UPDATE SET frequency = excluded.frequency,
      sent_revision = excluded.sent_revision, due_at = excluded.due_at`;
  database.getStatement(sql).run(digest);
}

/** Changes nothing if the member has turned the emails off. */
export function updateDigestSchedule(database, { membershipId, sentRevision, dueAt }) {
  const sql = `
    UPDATE digests SET sent_revision = ?, due_at = ? WHERE membership_id = ? AND frequency <> 'none'`;
  database.getStatement(sql).run(sentRevision, dueAt, membershipId);
}

export function disableAllDigests(database) {
  database.getStatement("UPDATE digests SET frequency = 'none', due_at = NULL").run();
}
