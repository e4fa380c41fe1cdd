import { selectChildren } from '../../database/children.js';
import { RECORD_TABLES } from '../../database/records.js';
import { tombstoneTable } from '../../database/syncState.js';
import { indexById } from '../../utils/collections.js';
import { getUserId } from '../access.js';
import { getLetterKey, storeLetterKey } from '../letters/keys.js';
import { getSetting } from '../settings.js';
import { getTimestamp } from '../time.js';
import { loadLocalRecords, storeLocalRecords } from './localRecords.js';
import {
  reconcilePulledRecord,
  reconcileSupersededRecord,
  reconcileTombstone,
} from './reconcile.js';
import { buildPulledTombstone, isSuperseded } from './tombstones.js';

/** Merges a page of `scope` into the journal, in the context's transaction. */
export async function applyPulledRecords(context, scope, pulledRecords) {
  // A newer server can hold record types that this version has no table for.
  const records = pulledRecords.filter((record) => record.type in RECORD_TABLES);
  const localRecords = await loadLocalRecords(context, records);
  const childrenById = indexById(await selectChildren(context.database));
  const userId = await getUserId(context);
  const serverEpoch = await getSetting(context, 'serverEpoch');
  const updates = [];
  const tombstones = [];
  for (const [index, localRecord] of localRecords.entries()) {
    const record = { ...records[index], scope, childId: getChildId(records[index], localRecord) };
    const child = childrenById.get(record.childId);
    if (!isApplicable(record, localRecord, child)) continue;
    updates.push(await createUpdate(context, record, omitSyncedEntry(localRecord, serverEpoch)));
    if (!record.data) tombstones.push(buildPulledTombstone(record, child, userId));
  }
  await storeLocalRecords(context, updates);
  await tombstoneTable.upsertRows(context.database, tombstones.filter(Boolean));
}

function getChildId(record, { row, base, entry }) {
  return record.type === 'child' ? record.id : (record.data ?? row ?? base ?? entry)?.childId;
}

function isApplicable(record, { row, base }, child) {
  // The private scope is pulled again from the start when the missing child arrives.
  if (!child) return false;
  // A removed member also gets the tombstones that moves to the shared scope left behind.
  if (!record.data) return child.accessStatus === 'active';
  const isKnown = base?.scope === record.scope && base.revision === record.revision;
  // A known letter can bring a key that the secure store lost in a phone transfer.
  return !isKnown || (record.type === 'letter' && row !== undefined);
}

/** A restored row that this server already had is no local change, so it gets no conflict copy. */
function omitSyncedEntry(localRecord, serverEpoch) {
  const isSynced = serverEpoch !== null && localRecord.entry?.syncedEpoch === serverEpoch;
  return isSynced ? { ...localRecord, entry: undefined } : localRecord;
}

function createUpdate(context, record, localRecord) {
  if (!record.data) return reconcileTombstone(localRecord);
  if (isSuperseded(record, localRecord)) return reconcileSupersededRecord(localRecord, record);
  if (record.type === 'letter') return createLetterUpdate(context, record, localRecord);
  return reconcilePulledRecord(localRecord, record, getTimestamp(context));
}

/** Moves the key to the secure store, so that no table holds it. */
async function createLetterUpdate(context, record, localRecord) {
  const { key, ...data } = record.data;
  const update = reconcilePulledRecord(localRecord, { ...record, data }, getTimestamp(context));
  if (key) {
    const wrappedKey = await storeLetterKey(context, record.id, key);
    return { ...update, row: { ...update.row, wrappedKey } };
  }
  const hasKeyToSend = (await getLetterKey(context, update.row)) !== null;
  return { ...update, isPending: update.isPending || hasKeyToSend };
}
