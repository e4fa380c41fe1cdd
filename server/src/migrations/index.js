import accounts from './001-accounts.js';
import family from './002-family.js';
import recordStores from './003-record-stores.js';
import reportsAndRefunds from './004-reports-and-refunds.js';
import recordLayer from './005-record-layer.js';
import mediaStore from './006-media-store.js';
import mediaMarker from './007-media-marker.js';
import storageBounds from './008-storage-bounds.js';
import mediaChecksums from './009-media-checksums.js';
import memoriesByDate from './010-memories-by-date.js';
import devices from './011-devices.js';
import severalOwners from './012-several-owners.js';
import reportsOfDeletedChildren from './013-reports-of-deleted-children.js';
import attachments from './014-attachments.js';
import fileCounts from './015-file-counts.js';
import recoveryCodes from './016-recovery-codes.js';
import digests from './017-digests.js';
import recordDates from './018-record-dates.js';

// Append only: `PRAGMA user_version` of shared.db counts the applied migrations. Each is SQL or a
// function of the connection, and can change both files. Timestamps are Unix milliseconds.
export const MIGRATIONS = [
  accounts,
  family,
  recordStores,
  reportsAndRefunds,
  recordLayer,
  mediaStore,
  mediaMarker,
  storageBounds,
  mediaChecksums,
  memoriesByDate,
  devices,
  severalOwners,
  reportsOfDeletedChildren,
  attachments,
  fileCounts,
  recoveryCodes,
  digests,
  recordDates,
];
