import { deriveIdForAccount } from '@minnebo/domain/records/copiedIds.js';
import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { childTable } from '../../../database/children.js';
import { saveRecords, selectRecordsOfChild } from '../../../database/common/records.js';
import { selectById } from '../../../database/common/table.js';
import { replaceDestinationIds } from '../../../database/sync/outbox.js';
import { deleteChildSyncRows } from '../../../database/sync/syncState.js';
import { getCreatorFields, getUserId } from '../../common/access.js';
import { createId } from '../../common/ids.js';
import { mapRow, moveDrafts } from '../../common/recordCopies.js';
import { getSetting, updateSettings } from '../../settings.js';
import { copySecrets } from '../secrets.js';

/**
 * Replaces an owned child and its records with copies under new IDs, in the context's transaction.
 * The copies keep their media items, and are queued as a new, unshared child.
 */
export async function assignNewIds(context, childId) {
  const { database } = context;
  const [[, [child]], ...rowsByType] = await selectRecordsOfChild(database, childId);
  const newIds = await createIdMap(context, child, rowsByType);
  const mapId = (id) => newIds.get(id) ?? id;

  const creatorFields = await getCreatorFields(context);
  await saveRecords(database, 'child', [{ ...child, ...creatorFields, id: mapId(childId) }]);
  for (const [type, localRows] of rowsByType) {
    await copySecrets(context, type, localRows, mapId);
    const copies = localRows.map((localRow) => mapRow(type, localRow, mapId));
    await saveRecords(database, type, copies);
  }
  await moveDrafts(database, childId, mapId);
  await replaceDestinationIds(database, newIds);
  if ((await getSetting(context, 'selectedChildId')) === childId) {
    await updateSettings(context, { selectedChildId: mapId(childId) });
  }
  await childTable.deleteRows(database, [childId]);
  await deleteChildSyncRows(database, childId);
}

/**
 * Returns the ID that every device gives the copy of another account's child. It is null for a child
 * that has synced with no other account, and if the device has a child with that ID.
 */
export async function findCopyId(context, { id, syncedAccountId }) {
  const userId = await getUserId(context);
  if (!syncedAccountId || syncedAccountId === userId) return null;
  const copyId = deriveIdForAccount(id, syncedAccountId, userId);
  return (await selectById(context.database, childTable, copyId)) ? null : copyId;
}

/** Maps the ID of the child and of each of its records to the new one. */
async function createIdMap(context, child, rowsByType) {
  const userId = await getUserId(context);
  const getNewId = (await findCopyId(context, child))
    ? (id) => deriveIdForAccount(id, child.syncedAccountId, userId)
    : () => createId(context);
  const childId = getNewId(child.id);
  const newIds = new Map([[child.id, childId]]);
  for (const [type, localRows] of rowsByType) {
    for (const localRow of localRows) {
      const derivedId = RECORD_TYPES[type].deriveId({ ...localRow, childId });
      newIds.set(localRow.id, derivedId ?? getNewId(localRow.id));
    }
  }
  return newIds;
}
