export function findPurchase(database, store, purchaseId) {
  const sql = `
    SELECT account_id AS accountId, purchased_at AS purchasedAt FROM purchases
    WHERE store = ? AND purchase_id = ?`;
  return database.getStatement(sql).get(store, purchaseId);
}

export function findActivePurchase(database, accountId, nowMs) {
  const sql = `
    SELECT period, expires_at AS expiresAt FROM purchases
    WHERE account_id = ? AND expires_at > ? ORDER BY expires_at DESC LIMIT 1`;
  return database.getStatement(sql).get(accountId, nowMs);
}

export function listOwnersWithPurchaseStatus(database, childId, nowMs) {
  const sql = `
    SELECT accounts.id AS userId, display_name AS displayName, EXISTS (
      SELECT 1 FROM purchases WHERE purchases.account_id = accounts.id AND expires_at > ?
    ) AS hasActivePurchase
    FROM memberships JOIN accounts ON accounts.id = account_id
    WHERE child_id = ? AND role = 'owner' AND status = 'active' ORDER BY memberships.id`;
  return database.getStatement(sql).all(nowMs, childId);
}

export function listReceipts(database, accountId) {
  const sql = 'SELECT store, receipt FROM purchases WHERE account_id = ? AND receipt IS NOT NULL';
  return database.getStatement(sql).all(accountId);
}

export function savePurchase(database, purchase) {
  const sql = `
    REPLACE INTO purchases
      (store, purchase_id, account_id, period, purchased_at, expires_at, receipt)
    VALUES (:store, :purchaseId, :accountId, :period, :purchasedAt, :expiresAt, :receipt)`;
  database.getStatement(sql).run(purchase);
}

export function isPurchaseReplaced(database, store, purchaseId) {
  const sql = 'SELECT 1 FROM replaced_purchases WHERE store = ? AND purchase_id = ?';
  return database.getStatement(sql).get(store, purchaseId) !== undefined;
}

export function markPurchaseReplaced(database, store, purchaseId) {
  const deleteSql = 'DELETE FROM purchases WHERE store = ? AND purchase_id = ?';
  const insertSql = 'INSERT OR IGNORE INTO replaced_purchases (store, purchase_id) VALUES (?, ?)';
  database.getStatement(deleteSql).run(store, purchaseId);
  database.getStatement(insertSql).run(store, purchaseId);
}

/** True if a refund of the same billing period was signed at or after `purchase.signedAt`. */
export function hasLaterRefund(database, purchase) {
  const sql = `
    SELECT 1 FROM refunds
    WHERE store = :store AND purchase_id = :purchaseId AND purchased_at = :purchasedAt
      AND signed_at >= :signedAt`;
  return database.getStatement(sql).get(purchase) !== undefined;
}

export function saveRefund(database, purchase) {
  const sql = `
    INSERT INTO refunds (store, purchase_id, purchased_at, signed_at)
    VALUES (:store, :purchaseId, :purchasedAt, :signedAt)
    ON CONFLICT DO UPDATE SET signed_at = max(signed_at, excluded.signed_at)`;
  database.getStatement(sql).run(purchase);
}
