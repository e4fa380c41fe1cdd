import accounts from './001-accounts.js';
import family from './002-family.js';
import recordStores from './003-record-stores.js';

// Append only: `PRAGMA user_version` of shared.db counts the applied scripts. Each script can
// change both files. Timestamps are Unix milliseconds.
export const MIGRATIONS = [accounts, family, recordStores];
