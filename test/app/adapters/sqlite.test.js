import { openDatabaseAsync } from 'expo-sqlite';
import { sqlite } from '../../../src/adapters/sqlite.js';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test("openDatabase uses the default directory, which Android's transfer rules include", async () => {
  await sqlite.openDatabase('journal.db');

  expect(openDatabaseAsync.mock.calls).toEqual([['journal.db']]);
});
