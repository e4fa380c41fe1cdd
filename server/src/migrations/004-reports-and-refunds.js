import { decodeJwt } from 'jose';

const SCRIPT = `
  CREATE INDEX private.reports_by_memory ON reports (memory_id);
  CREATE INDEX private.reports_by_account ON reports (account_id, received_at);

  -- A purged memory has only tombstones.
  DELETE FROM reports WHERE (
    SELECT min(data IS NULL) FROM (
      SELECT data FROM shared_records WHERE id = memory_id
      UNION ALL
      SELECT data FROM private_records WHERE id = memory_id
    )
  );

  -- One row per refunded billing period. It names no account, and outlives the purchase, so that
  -- deleting the account does not make an earlier receipt valid again.
  CREATE TABLE refunds (
    store TEXT NOT NULL,
    purchase_id TEXT NOT NULL,
    purchased_at INTEGER NOT NULL,
    signed_at INTEGER NOT NULL,
    PRIMARY KEY (store, purchase_id, purchased_at)
  ) STRICT, WITHOUT ROWID;
`;

export default function migrateReportsAndRefunds(connection) {
  connection.exec(SCRIPT);

  const insertStatement = connection.prepare("INSERT INTO refunds VALUES ('apple', ?, ?, ?)");
  const sql = "SELECT * FROM purchases WHERE store = 'apple' AND purchased_at IS NOT NULL";
  for (const purchase of connection.prepare(sql).all()) {
    const { revocationDate, signedDate } = decodeJwt(purchase.receipt);
    if (revocationDate) {
      insertStatement.run(purchase.purchase_id, purchase.purchased_at, signedDate);
    }
  }
}
