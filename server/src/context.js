import { assertDatabaseExists, openDatabase } from './repositories/database.js';
import { loadSigningSecret, lockDataDirectory } from './repositories/dataDirectory.js';
import { hasMediaDirectory } from './repositories/mediaFiles.js';
import { createMailer } from './services/mailer.js';
import { createKeyedMutex } from './utils/keyedMutex.js';

/** Opens the resources that every service receives as its first argument. */
export function openContext({ config, receiptVerifiers, getNow, log }) {
  const directoryLock = lockDataDirectory(config.dataDirectory);
  try {
    // With a new, empty database, the cleanup job would delete every existing media file.
    if (hasMediaDirectory(config.dataDirectory)) assertDatabaseExists(config.dataDirectory);
    return {
      config,
      receiptVerifiers,
      log,
      directoryLock,
      getNowMs: () => getNow().getTime(),
      signingSecret: loadSigningSecret(config.dataDirectory),
      mailer: createMailer(config, log),
      mutex: createKeyedMutex(),
      database: openDatabase(config.dataDirectory),
    };
  } catch (error) {
    directoryLock.close();
    throw error;
  }
}

export function closeContext({ database, directoryLock, mailer }) {
  mailer.closeConnections();
  database.connection.close();
  directoryLock.close();
}
