import { getErrorCode } from '../../src/utils/errors.js';

test.each([
  ['Android', 'write failed: ENOSPC (No space left on device)'],
  ['SQLite', 'Error code 13: database or disk is full'],
  ['iOS', 'The file couldn’t be saved because there isn’t enough space.'],
  ['iOS in Swedish', 'Filen kunde inte sparas eftersom det inte finns tillräckligt med utrymme.'],
])('getErrorCode recognizes a full disk from %s', (source, message) => {
  expect(getErrorCode(new Error(message))).toBe('disk_full');
});
