import { isAllowed } from '@minnebo/domain/permissions.js';
import { getRecordChildId, isAttachmentType, RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { selectChildren } from '../../../database/children.js';
import { selectById, selectByIds } from '../../../database/common/table.js';
import { outboxTable } from '../../../database/sync/outbox.js';
import { commonRevisionTable, tombstoneTable } from '../../../database/sync/syncState.js';
import { indexById, listIds } from '../../../utils/collections.js';
import { getUserId } from '../../common/access.js';
import { loadLocalRecords, storeLocalRecords } from '../localRecords.js';
import { getPartitionScope } from '../partitions.js';
import { reconcilePulledRecord, reconcileTombstone } from '../reconcile.js';
import { applyAccountChange } from '../recovery/accountChange.js';
import { isDeletedChild, storeFormerChildren } from '../removal.js';
import { omitSecret, storeSecret } from '../secrets.js';
import { recordArrivals } from './arrivals.js';

/** Merges pulled records into the journal, in the context's transaction. */
export async function applyPulledRecords(context, { partitionId, status }, records) {
  const { database } = context;
  const matches = await matchRecords(context, { partitionId, status }, records);
  const commonRevision = (await selectById(database, commonRevisionTable, partitionId))?.revision;
  const userId = await getUserId(context);
  const updates = [];
  for (const match of matches) {
    updates.push(await createUpdate(context, match, { commonRevision, userId }));
  }

  const orphanedRows = updates.filter((_, index) => !matches[index].child).map(({ row }) => row);
  await storeFormerChildren(context, status, orphanedRows.filter(Boolean));
  await storeLocalRecords(context, updates);
  await storeTombstones(context, matches);
  await recordArrivals(context, matches);
  // Queueing resets an entry's failure count, which would make a persistent conflict loop forever.
  const unchangedEntries = matches
    .filter(isKnownRevision)
    .map(({ localRecord }) => localRecord.entry);
  await outboxTable.upsertRows(database, unchangedEntries.filter(Boolean));
}

/** Like `applyPulledRecords`, but skips each record that the device knows anything of. */
export async function storeUnknownRecords(context, source, records) {
  const localRecords = await loadLocalRecords(context, records);
  const knownIds = listIds([
    ...localRecords.filter(({ row, base, entry }) => row || base || entry),
    ...(await selectByIds(context.database, tombstoneTable, listIds(records))),
  ]);
  const unknownRecords = records.filter(({ id }) => !knownIds.includes(id));
  await applyPulledRecords(context, source, unknownRecords);
}

/** Returns `{ record, localRecord, child }` for each record that concerns this device. */
async function matchRecords(context, { partitionId, status }, records) {
  // A newer server can hold types that this version has no table for. An upgrade pulls them again.
  const knownRecords = records.filter((record) => record.type in RECORD_TYPES);
  const localRecords = await loadLocalRecords(context, knownRecords);
  const childrenById = indexById(await selectChildren(context.database));
  const deletedChildIds = listIds(status.children.filter(isDeletedChild));
  const scope = getPartitionScope(partitionId);
  const matches = localRecords
    .map((localRecord, index) => {
      const childId = getChildId(knownRecords[index], localRecord);
      return {
        record: { ...knownRecords[index], scope, childId },
        localRecord,
        child: childrenById.get(childId),
      };
    })
    .filter((match) => isApplicable(match, deletedChildIds) && !isOlderRevision(match))
    .map((match) => ({ ...match, localRecord: omitSyncedEntry(match.localRecord, status) }));
  return applyAccountChange(context, { partitionId, status }, matches);
}

function getChildId({ id, data }, { row, base, entry }) {
  const source = data ?? row ?? base ?? entry;
  return source && getRecordChildId(id, source);
}

function isApplicable({ record, localRecord: { base, entry }, child }, deletedChildIds) {
  // Restoring a deleted child pulls its private records again.
  if (record.data) return !deletedChildIds.includes(record.childId);
  // A removed member also gets the tombstones that moves to the shared scope left behind.
  return child?.accessStatus === 'active' || (base ?? entry)?.scope === 'private';
}

/** A restored row that this server already had is no local change, so it gets no conflict copy. */
function omitSyncedEntry(localRecord, { serverEpoch }) {
  // A row with a base was pushed from this device, and can still have files to send.
  const isSynced = !localRecord.base && localRecord.entry?.syncedEpoch === serverEpoch;
  return isSynced ? { ...localRecord, entry: undefined } : localRecord;
}

/** A conflict shows that the server does not have the base, so its revision then proves nothing. */
function isOlderRevision({ record, localRecord: { base, entry } }) {
  if (entry?.errorCode === 'conflict') return false;
  return base?.scope === record.scope && base.revision > record.revision;
}

function isKnownRevision({ record, localRecord: { base } }) {
  return base?.scope === record.scope && base.revision === record.revision;
}

function createUpdate(context, { record, localRecord }, { commonRevision = 0, userId }) {
  if (!record.data) return reconcileTombstone(localRecord, userId);
  const update = reconcilePulledRecord(localRecord, omitSecret(record), commonRevision);
  return storeSecret(context, record, update);
}

/**
 * A restored server lacks the tombstones that are newer than its backup, so an owner's devices keep
 * them. Another author's record can have moved to that author's private scope, which is no purge,
 * and any attachment can have moved with its parent.
 */
async function storeTombstones(context, matches) {
  const { database } = context;
  const userId = await getUserId(context);
  const tombstones = matches
    .filter(({ record, child }) => !record.data && child && isAllowed('child.own', child))
    .filter(({ record }) => !isAttachmentType(record.type))
    .map(({ record }) => ({ ...record, isPurge: record.authorId === userId }));
  await tombstoneTable.deleteRows(
    database,
    matches.map(({ record }) => record.id),
  );
  await tombstoneTable.upsertRows(database, tombstones);
}
