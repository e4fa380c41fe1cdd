import { listRemoteKeys } from '@minnebo/domain/media.js';
import { getRecapId } from '@minnebo/domain/recap.js';
import { getYearbookId } from '@minnebo/domain/yearbook.js';
import { childTable } from '../../database/children.js';
import { draftTable } from '../../database/drafts.js';
import { letterDraftTable } from '../../database/letters.js';
import { saveRecords, selectRecordsOfChild } from '../../database/records.js';
import { deleteChildSyncRows } from '../../database/syncState.js';
import { listIds } from '../../utils/collections.js';
import { createId } from '../ids.js';
import { getLetterKey, storeLetterKey } from '../letters/keys.js';
import { getSetting, updateSettings } from '../settings.js';

/**
 * Replaces an owned child and its records with copies under new IDs, in the context's transaction.
 * The copies keep the files on the device, and are queued as a new, unshared child.
 */
export async function assignNewIds(context, childId) {
  const { database } = context;
  const rowsByType = await selectRecordsOfChild(database, childId);
  const newIds = createIdMap(context, childId, rowsByType);

  for (const [type, rows] of rowsByType) {
    const copies = replaceIds(rows, newIds);
    if (type === 'child') copies[0].sharedCloud = false;
    if (type === 'letter') await copyLetterKeys(context, rows, newIds);
    await saveRecords(database, type, copies);
  }
  for (const table of [draftTable, letterDraftTable]) {
    const drafts = await table.selectRows(database, 'WHERE child_id = ?', [childId]);
    await table.upsertRows(database, replaceIds(drafts, newIds));
  }
  if ((await getSetting(context, 'selectedChildId')) === childId) {
    await updateSettings(context, { selectedChildId: newIds.get(childId) });
  }
  await childTable.deleteRows(database, [childId]);
  await deleteChildSyncRows(database, childId);
}

/** Returns a Map from each record ID, media item ID and remote key to its replacement. */
function createIdMap(context, childId, rowsByType) {
  const newChildId = createId(context);
  const newIds = new Map();
  for (const [type, rows] of rowsByType) {
    for (const row of rows) {
      newIds.set(row.id, createRecordId(context, type, { ...row, childId: newChildId }));
      const mediaIds = [...listIds(row.media ?? []), ...listRemoteKeys(row)];
      for (const id of mediaIds) newIds.set(id, createId(context));
    }
  }
  return newIds;
}

function createRecordId(context, type, row) {
  if (type === 'child') return row.childId;
  if (type === 'recap') return getRecapId(row);
  if (type === 'yearbook') return getYearbookId(row);
  return createId(context);
}

/** Returns a deep copy of `rows`. The ID of a draft can join two IDs with a colon. */
function replaceIds(rows, newIds) {
  const replaceId = (id) => newIds.get(id) ?? id;
  return JSON.parse(JSON.stringify(rows), (key, value) =>
    typeof value === 'string' ? value.split(':').map(replaceId).join(':') : value,
  );
}

async function copyLetterKeys(context, letters, newIds) {
  for (const letter of letters) {
    const key = await getLetterKey(context, letter);
    if (key) await storeLetterKey(context, newIds.get(letter.id), key);
  }
}
