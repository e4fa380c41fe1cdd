import assert from 'node:assert/strict';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { createGroupCommit } from '../../server/src/repositories/groupCommit.js';

function createDatabase() {
  const statements = [];
  const connection = new Database(':memory:', { verbose: (sql) => statements.push(sql) });
  connection.exec('CREATE TABLE items (value TEXT)');
  return {
    connection,
    statements,
    runTransaction: createGroupCommit(connection),
    insertValue: (value) => connection.prepare('INSERT INTO items VALUES (?)').run(value),
    listValues: () => connection.prepare('SELECT value FROM items').pluck().all(),
  };
}

test('concurrent tasks share one commit', async () => {
  const { statements, runTransaction, insertValue } = createDatabase();

  await Promise.all(['a', 'b', 'c'].map((value) => runTransaction(() => insertValue(value))));

  assert.equal(statements.filter((sql) => sql === 'COMMIT').length, 1);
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
