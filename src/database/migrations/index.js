import { AppError } from '@minnebo/domain/errors.js';
import { runAtomically } from '../common/atomic.js';
import journal from './001-journal.js';
import collections from './002-collections.js';
import letters from './003-letters.js';
import sync from './004-sync.js';
import family from './005-family.js';
import recordLayer from './006-record-layer.js';
import reservedPaths from './007-reserved-paths.js';
import restoredSharing from './008-restored-sharing.js';
import fullSyncTime from './009-full-sync-time.js';
import checksums from './010-checksums.js';
import severalOwners from './011-several-owners.js';
import captureHash from './012-capture-hash.js';
import startupChecks from './013-startup-checks.js';
import storage from './014-storage.js';
import attachments from './015-attachments.js';
import siblings from './016-siblings.js';
import otherWrappedKeys from './017-other-wrapped-keys.js';
import yearbookDesign from './018-yearbook-design.js';
import questions from './019-questions.js';
import search from './020-search.js';
import news from './021-news.js';
import recapsAndLetters from './022-recaps-and-letters.js';
import earlierRestores from './023-earlier-restores.js';
import favorites from './024-favorites.js';

// The schema version is the number of applied migrations. A released migration never changes.
// Each is SQL, or a function of the connection.
const MIGRATIONS = [
  journal,
  collections,
  letters,
  sync,
  family,
  recordLayer,
  reservedPaths,
  restoredSharing,
  fullSyncTime,
  checksums,
  severalOwners,
  captureHash,
  startupChecks,
  storage,
  attachments,
  siblings,
  otherWrappedKeys,
  yearbookDesign,
  questions,
  search,
  news,
  recapsAndLetters,
  earlierRestores,
  favorites,
];

export async function applyMigrations(connection) {
  const { user_version: schemaVersion } = await connection.getFirstAsync('PRAGMA user_version', []);
  if (schemaVersion > MIGRATIONS.length) {
    throw new AppError(
      'database_too_new',
      `schemaVersion ${schemaVersion} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
  if (schemaVersion === MIGRATIONS.length) return;

  await runAtomically(connection, async () => {
    for (const migration of MIGRATIONS.slice(schemaVersion)) {
      await (typeof migration === 'string'
        ? connection.execAsync(migration)
        : migration(connection));
    }
    // The next sync pulls everything again, for the types and fields that the old schema lacked.
    await connection.execAsync('DELETE FROM sync_cursors');
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
