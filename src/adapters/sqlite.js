import { openDatabaseAsync } from 'expo-sqlite';

// plugins/withAndroidBackupRules.js depends on the default directory, SQLite/.
export const sqlite = {
  openDatabase: (fileName) => openDatabaseAsync(fileName),
};
