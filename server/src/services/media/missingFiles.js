import { hash } from 'node:crypto';
import { listMissingReferences } from '../../repositories/media/mediaReferences.js';

/** Returns `{ type, recordId, remoteKey }` for each readable reference that has no file. */
export function listMissingFiles({ database }, accountId) {
  return listMissingReferences(database, accountId);
}

/** Identifies the current list, so that a device checks each list once. Null for an empty list. */
export function getMissingFilesVersion(context, accountId) {
  const files = listMissingFiles(context, accountId);
  return files.length > 0 ? hash('md5', JSON.stringify(files)) : null;
}
