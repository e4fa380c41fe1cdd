import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import migrateReportsAndRefunds from '../../../server/src/migrations/004-reports-and-refunds.js';
import reportsOfDeletedChildren from '../../../server/src/migrations/013-reports-of-deleted-children.js';
import { MIGRATIONS } from '../../../server/src/migrations/index.js';
import { createCertificateChain, signTransaction } from '../support/appleStore.js';

function openVersion3Database() {
  const connection = new Database(':memory:');
  connection.exec("ATTACH DATABASE ':memory:' AS private");
  for (const script of MIGRATIONS.slice(0, 3)) connection.exec(script);
  return connection;
}

test('deletes only the reports of purged memories', () => {
  const connection = openVersion3Database();
  connection.exec(`
    INSERT INTO shared_partitions (id) VALUES ('child');
    INSERT INTO private_partitions (id) VALUES ('owner');
    INSERT INTO shared_records VALUES
      ('shared', 'child', 1, 'memory', 'owner', '{}'),
      ('moved', 'child', 2, 'memory', 'owner', NULL),
      ('purged', 'child', 3, 'memory', 'owner', NULL);
    INSERT INTO private_records VALUES ('moved', 'owner', 1, 'memory', 'owner', '{}');
    INSERT INTO reports SELECT value, NULL, value, 'other', 0, '', '{}'
    FROM json_each('["shared", "moved", "purged", "unsynced"]');
  `);

  migrateReportsAndRefunds(connection);

  const ids = connection.prepare('SELECT id FROM reports ORDER BY id').pluck().all();
  assert.deepEqual(ids, ['moved', 'shared', 'unsynced']);
});

test('deletes only the reports that can be of a deleted child', () => {
  const connection = openVersion3Database();
  connection.exec(`
    INSERT INTO accounts VALUES ('member', 'member@example.test', NULL, 'en', 0);
    INSERT INTO children (id) VALUES ('deletedChild');
    INSERT INTO memberships
      VALUES ('membership', 'deletedChild', 'member', 'viewer', 'removed', NULL, NULL, 0);
    INSERT INTO shared_partitions (id) VALUES ('child');
    INSERT INTO shared_records VALUES ('stored', 'child', 1, 'memory', 'owner', '{}');
    INSERT INTO reports VALUES
      ('deleted', 'member', 'deleted', 'other', 0, '', '{}'),
      ('stored', 'member', 'stored', 'other', 0, '', '{}'),
      ('unsynced', 'otherAccount', 'unsynced', 'other', 0, '', '{}');
  `);

  connection.exec(reportsOfDeletedChildren);

  const ids = connection.prepare('SELECT id FROM reports ORDER BY id').pluck().all();
  assert.deepEqual(ids, ['stored', 'unsynced']);
});

test('records the refunds among the stored receipts', async () => {
  const chain = await createCertificateChain();
  const connection = openVersion3Database();
  connection.exec("INSERT INTO accounts VALUES ('owner', 'owner@example.test', NULL, 'en', 0)");
  const statement = connection.prepare(
    "INSERT INTO purchases VALUES (?, ?, 'owner', 'monthly', 20, 10, ?)",
  );
  const refundReceipt = await signTransaction(chain, { revocationDate: 20, signedDate: 30 });
  statement.run('apple', 'refunded', refundReceipt);
  statement.run('apple', 'paid', await signTransaction(chain));
  statement.run('google', 'token', 'token');

  migrateReportsAndRefunds(connection);

  assert.deepEqual(connection.prepare('SELECT * FROM refunds').all(), [
    { store: 'apple', purchase_id: 'refunded', purchased_at: 10, signed_at: 30 },
  ]);
});
