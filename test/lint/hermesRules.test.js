import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { ESLint } from 'eslint';

const eslint = new ESLint({ cwd: path.join(import.meta.dirname, '../..') });

async function countHermesErrors(code, filePath = 'src/example.js') {
  const [{ messages, fatalErrorCount }] = await eslint.lintText(code, { filePath });
  assert.equal(fatalErrorCount, 0);
  return messages.filter(({ message }) => message.includes('Hermes')).length;
}

for (const code of [
  'memories.toSorted()',
  'Object.groupBy(memories, getMonth)',
  'Map.groupBy(memories, getMonth)',
  'memoriesById.values().filter(isPrivate)',
  'text.matchAll(pattern).toArray()',
  'Iterator.from(memories)',
  'new Intl.Segmenter()',
  'crypto.randomUUID()',
  'globalThis.crypto.randomUUID()',
  'signal?.throwIfAborted()',
  'date.getHours()',
  'new Date(2026, 5, 17)',
  'dayjs(date)',
]) {
  test(`reports ${code}`, async () => {
    assert.equal(await countHermesErrors(code), 1);
  });
}

for (const code of [
  'Object.values(memoriesById).filter(isPrivate)',
  '[...memoriesById.values()].filter(isPrivate)',
  'new Intl.DateTimeFormat()',
  'context.crypto.getRandomBytes(16)',
  'dayjs.utc(date)',
]) {
  test(`accepts ${code}`, async () => {
    assert.equal(await countHermesErrors(code), 0);
  });
}

for (const [filePath, expectedCount] of [
  ['index.js', 1],
  ['app/example.js', 1],
  ['domain/example.js', 1],
  ['src/services/example.js', 1],
  ['server/src/example.js', 0],
]) {
  test(`reports toSorted ${expectedCount} times in ${filePath}`, async () => {
    assert.equal(await countHermesErrors('memories.toSorted()', filePath), expectedCount);
  });
}
