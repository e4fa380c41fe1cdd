import path from 'node:path';
import { runAdminCommand } from './serverProcess.js';

/** Returns the absolute path of the file that the server has for `remoteKey`. */
export function getServerFilePath(server, remoteKey) {
  const sql = `
    SELECT path FROM shared_media WHERE remote_key = :remoteKey
    UNION SELECT path FROM private_media WHERE remote_key = :remoteKey`;
  const row = server.getDatabase().getStatement(sql).get({ remoteKey });
  return path.join(server.dataDirectory, 'media', row.path);
}

/** Returns the `stdout` of `verify-media`, and its exit `code` unless that is 0. */
export function runVerifyMedia(server) {
  return runAdminCommand(server.dataDirectory, ['verify-media']).catch((error) => {
    if (error.stderr) throw error;
    return error;
  });
}
