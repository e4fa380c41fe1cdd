import { RECORD_TABLES } from '../../database/common/records.js';
import { selectByIds } from '../../database/common/table.js';
import { getSetting, updateSettings } from '../settings.js';
import { listMissingOriginals } from './missingFiles.js';

// An original is lost if neither this device nor the server has it, as after a server rollback to
// before an evicted file's upload. Its reference stays, so that another device or an export can
// supply it.

/** Returns the user's own memories and children that have a lost original. */
export async function listRecordsWithLostFiles(context) {
  const files = await listMissingOriginals(context, { isLost: true });
  const recordIds = files.map((file) => file.recordId);
  const rowLists = await Promise.all(
    Object.values(RECORD_TABLES).map((table) => selectByIds(context.database, table, recordIds)),
  );
  return rowLists.flat();
}

export async function countUnacknowledgedLostFiles(context) {
  const acknowledgedKeys = new Set(await getSetting(context, 'acknowledgedLostKeys'));
  const files = await listMissingOriginals(context, { isLost: true });
  return files.filter(({ remoteKey }) => !acknowledgedKeys.has(remoteKey)).length;
}

export async function acknowledgeLostFiles(context) {
  const acknowledgedLostKeys = await getSetting(context, 'serverMissingKeys');
  await updateSettings(context, { acknowledgedLostKeys });
}
