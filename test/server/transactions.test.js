import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { createTransactionScheduler } from '../../server/src/repositories/transactions.js';

// The clock moves only when a test advances it, so a slow machine cannot split a group.
let nowMs = 0;
mock.method(performance, 'now', () => nowMs);

function createDatabase() {
  const statements = [];
  const connection = new Database(':memory:', { verbose: (sql) => statements.push(sql) });
  connection.exec('CREATE TABLE items (value TEXT)');
  return {
    connection,
    countStatements: (expectedSql) => statements.filter((sql) => sql === expectedSql).length,
    ...createTransactionScheduler(connection),
    insertValue: (value) => connection.prepare('INSERT INTO items VALUES (?)').run(value),
    listValues: () => connection.prepare('SELECT value FROM items').pluck().all(),
  };
}

test('concurrent tasks share one commit', async () => {
  const { countStatements, runTransaction, insertValue } = createDatabase();

  await Promise.all(['a', 'b', 'c'].map((value) => runTransaction(() => insertValue(value))));

  assert.equal(countStatements('COMMIT'), 1);
});

test('a commit takes no further task after 10 ms', async () => {
  const { countStatements, runTransaction } = createDatabase();

  await Promise.all([5, 5, 5, 5].map((durationMs) => runTransaction(() => (nowMs += durationMs))));

  assert.equal(countStatements('COMMIT'), 2);
});

test('a task that throws rolls back only its own writes', async () => {
  const { runTransaction, insertValue, listValues } = createDatabase();

  await Promise.allSettled([
    runTransaction(() => insertValue('a')),
    runTransaction(() => {
      insertValue('b');
      throw new Error('task failed');
    }),
    runTransaction(() => insertValue('c')),
  ]);

  assert.deepEqual(listValues(), ['a', 'c']);
});

test('rejects every task when SQLite rolls back the whole transaction', async () => {
  const { connection, runTransaction, insertValue, listValues } = createDatabase();
  connection.pragma('max_page_count = 1');
  const values = ['a', 'b'.repeat(10_000), 'c'];

  const outcomes = await Promise.allSettled(
    values.map((value) => runTransaction(() => insertValue(value))),
  );

  assert.deepEqual(
    outcomes.map(({ status }) => status),
    ['rejected', 'rejected', 'rejected'],
  );
  assert.deepEqual(listValues(), []);
});

test('runs one pre-commit action per key', async () => {
  const { runTransaction, runBeforeCommit } = createDatabase();
  const calledKeys = [];
  const deferAction = (key) => runBeforeCommit(key, () => calledKeys.push(key));

  await Promise.all(['a', 'b', 'a'].map((key) => runTransaction(() => deferAction(key))));

  assert.deepEqual(calledKeys, ['a', 'b']);
});

test('a pre-commit action that throws prevents the commit', async () => {
  const { runTransaction, runBeforeCommit, insertValue, listValues } = createDatabase();

  const write = runTransaction(() => {
    insertValue('a');
    runBeforeCommit('flush', () => {
      throw new Error('flush failed');
    });
  });

  await assert.rejects(write, /flush failed/);
  assert.deepEqual(listValues(), []);
});

test('a task resolves after its commit, also when a read has begun a transaction', async () => {
  const { connection, readSnapshot, runTransaction, insertValue, listValues } = createDatabase();
  const write = runTransaction(() => insertValue('a'));
  readSnapshot(listValues);

  await write;

  assert.equal(connection.inTransaction, false);
});

test('the reads of one event loop iteration share a transaction', () => {
  const { countStatements, readSnapshot, listValues } = createDatabase();

  readSnapshot(listValues);
  readSnapshot(listValues);

  assert.equal(countStatements('BEGIN'), 1);
});

test('a read transaction ends with its event loop iteration', async () => {
  const { connection, readSnapshot, listValues } = createDatabase();
  readSnapshot(listValues);

  await setImmediate();

  assert.equal(connection.inTransaction, false);
});
