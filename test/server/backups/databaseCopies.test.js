import assert from 'node:assert/strict';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, test } from 'node:test';
import { openDatabase, withDatabase } from '../../../server/src/repositories/database.js';
import { copyDatabasesStepwise } from '../../../server/src/repositories/databaseCopies.js';

let sourceDirectory;
let targetDirectory;
let database;

// The files have different sizes, so that their copies need different numbers of steps.
beforeEach(() => {
  sourceDirectory = fs.mkdtempSync(path.join(tmpdir(), 'minnebo-copies-'));
  targetDirectory = fs.mkdtempSync(path.join(sourceDirectory, 'target-'));
  database = openDatabase(sourceDirectory);
  database.connection.exec(`
    CREATE TABLE main.counter AS SELECT 0 AS value;
    CREATE TABLE private.counter AS SELECT 0 AS value;
    CREATE TABLE main.padding AS SELECT zeroblob(8000000);
    CREATE TABLE private.padding AS SELECT zeroblob(1000000);`);
});

afterEach(() => {
  database.connection.close();
  fs.rmSync(sourceDirectory, { recursive: true });
});

function incrementCounters({ connection, runTransaction }) {
  const sql =
    'UPDATE main.counter SET value = value + 1; UPDATE private.counter SET value = value + 1';
  return runTransaction(() => connection.exec(sql));
}

function readCounters({ connection }) {
  const sql = 'SELECT value FROM main.counter UNION ALL SELECT value FROM private.counter';
  return connection.prepare(sql).pluck().all();
}

test('copies both files as of one commit while commits continue', async () => {
  let isCopying = true;

  const copy = copyDatabasesStepwise(
    database,
    targetDirectory,
    new AbortController().signal,
  ).finally(() => {
    isCopying = false;
  });
  while (isCopying) await incrementCounters(database);
  await copy;

  const [sharedCount, privateCount] = await withDatabase(targetDirectory, readCounters);
  assert.equal(sharedCount, privateCount);
  assert.ok(sharedCount >= 10, `only ${sharedCount} commits ran during the copy's 20 steps`);
});

test("includes another connection's commits", async () => {
  const copy = copyDatabasesStepwise(database, targetDirectory, new AbortController().signal);
  await withDatabase(sourceDirectory, async (otherDatabase) => {
    for (let index = 0; index < 30; index += 1) await incrementCounters(otherDatabase);
  });
  await copy;

  assert.deepEqual(await withDatabase(targetDirectory, readCounters), [30, 30]);
});

test('stops when its signal aborts', async () => {
  const abortController = new AbortController();

  const copy = copyDatabasesStepwise(database, targetDirectory, abortController.signal);
  abortController.abort();

  await assert.rejects(copy, { name: 'AbortError' });
});
