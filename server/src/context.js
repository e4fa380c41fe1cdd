import {
  assertDatabaseExists,
  openDatabase,
  restrictDatabaseAccess,
} from './repositories/database.js';
import { loadSigningSecret, lockDataDirectory } from './repositories/dataDirectory.js';
import { hasMediaStore } from './repositories/media/mediaMarker.js';
import { createMailer } from './services/mailer.js';
import { openMediaStore } from './services/media/mediaStore.js';
import { createKeyedMutex } from './utils/keyedMutex.js';

/** Opens the resources that every service receives as its first argument. */
export async function openContext({ config, receiptVerifiers, getNow, log }) {
  const directoryLock = lockDataDirectory(config.dataDirectory);
  let database;
  try {
    // A mistyped DATA_DIRECTORY must not get a new, empty database.
    if (hasMediaStore(config.mediaDirectory)) assertDatabaseExists(config.dataDirectory);
    database = openDatabase(config.dataDirectory);
    restrictDatabaseAccess(config.dataDirectory);
    await openMediaStore({ database, config });
    return {
      config,
      receiptVerifiers,
      log,
      directoryLock,
      getNowMs: () => getNow().getTime(),
      signingSecret: loadSigningSecret(config.dataDirectory),
      mailer: createMailer(config, log),
      mutex: createKeyedMutex(),
      database,
    };
  } catch (error) {
    database?.connection.close();
    directoryLock.close();
    throw error;
  }
}

export function closeContext({ database, directoryLock, mailer }) {
  mailer.closeConnections();
  database.connection.close();
  directoryLock.close();
}
