import { isAllowed } from '@minnebo/domain/permissions.js';
import { getRecordChildId, isAttachmentType, RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { selectChildren } from '../../../database/children.js';
import { selectByIds } from '../../../database/common/table.js';
import { outboxTable } from '../../../database/sync/outbox.js';
import { selectCommonRevision, tombstoneTable } from '../../../database/sync/syncState.js';
import { indexById, listIds } from '../../../utils/collections.js';
import { getUserId } from '../../common/access.js';
import { loadLocalRecords, storeLocalRecords } from '../localRecords.js';
import { getPartitionScope } from '../partitions.js';
import { reconcilePulledRecord, reconcileTombstone } from '../reconcile.js';
import { applyAccountChange } from '../recovery/accountChange.js';
import { isDeletedChild, storeFormerChildren } from '../removal.js';
import { omitSecret, storeSecret } from '../secrets.js';
import { storeNews } from './news.js';

/** Merges pulled records into the journal, in the context's transaction. */
export async function applyPulledRecords(context, { partitionId, status }, records) {
  const { database } = context;
  const matches = await matchRecords(context, { partitionId, status }, records);
  const commonRevision = await selectCommonRevision(database, partitionId);
  const userId = await getUserId(context);
  const updates = [];
  for (const match of matches) {
    updates.push(await createUpdate(context, match, { commonRevision, userId }));
  }

  const orphanedRows = updates
    .filter((_, index) => !matches[index].child)
    .map(({ localRow }) => localRow);
  await storeFormerChildren(context, status, orphanedRows.filter(Boolean));
  await storeLocalRecords(context, updates);
  await storeTombstones(context, matches);
  await storeNews(context, matches);
  // `storeLocalRecords` resets `failureCount`, so a persistent conflict would be retried forever.
  const unchangedEntries = matches
    .filter(isKnownRevision)
    .map(({ localRecord }) => localRecord.outboxEntry);
  await outboxTable.upsertRows(database, unchangedEntries.filter(Boolean));
}

/** Like `applyPulledRecords`, but skips each record that has a local record or a tombstone. */
export async function storeUnknownRecords(context, source, records) {
  const localRecords = await loadLocalRecords(context, records);
  const knownIds = listIds([
    ...localRecords.filter(
      ({ localRow, baseVersion, outboxEntry }) => localRow || baseVersion || outboxEntry,
    ),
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
    .map((match) => ({ ...match, localRecord: omitSyncedChange(match.localRecord, status) }));
  return applyAccountChange(context, { partitionId, status }, matches);
}

function getChildId({ id, data }, { localRow, baseVersion, outboxEntry }) {
  const source = data ?? localRow ?? baseVersion ?? outboxEntry;
  return source && getRecordChildId(id, source);
}

function isApplicable({ record, localRecord, child }, deletedChildIds) {
  const { baseVersion, outboxEntry } = localRecord;
  // Undeleting a child pulls its skipped private records again.
  if (record.data) return !deletedChildIds.includes(record.childId);
  // Sharing a record leaves a private tombstone, which must not delete a removed member's copy.
  return child?.accessStatus === 'active' || (baseVersion ?? outboxEntry)?.scope === 'private';
}

/** Ignores the outbox entry of an unedited row from an export that this `serverEpoch` had synced. */
function omitSyncedChange(localRecord, { serverEpoch }) {
  // With `baseVersion`, this device has pushed the record, and can still have files to send.
  const isSynced = !localRecord.baseVersion && localRecord.outboxEntry?.syncedEpoch === serverEpoch;
  return isSynced ? { ...localRecord, outboxEntry: undefined } : localRecord;
}

/** After a `conflict`, the server lacks `baseVersion`, so a lower revision can be the newer one. */
function isOlderRevision({ record, localRecord: { baseVersion, outboxEntry } }) {
  if (outboxEntry?.errorCode === 'conflict') return false;
  return baseVersion?.scope === record.scope && baseVersion.revision > record.revision;
}

function isKnownRevision({ record, localRecord: { baseVersion } }) {
  return baseVersion?.scope === record.scope && baseVersion.revision === record.revision;
}

function createUpdate(context, { record, localRecord }, { commonRevision = 0, userId }) {
  if (!record.data) return reconcileTombstone(localRecord, userId);
  const update = reconcilePulledRecord(localRecord, omitSecret(record), commonRevision);
  return storeSecret(context, record, update);
}

/**
 * Stores the primary owner's tombstones for repeating after a server rollback. One of another
 * author's record or of an attachment can also mean a move to a private scope, and is no purge.
 */
async function storeTombstones(context, matches) {
  const { database } = context;
  const userId = await getUserId(context);
  const tombstones = matches
    .filter(({ record, child }) => !record.data && child && isAllowed('child.own', child))
    .filter(({ record }) => !isAttachmentType(record.type))
    .map(({ record }) => ({ ...record, isPurge: record.authorId === userId }));
  await tombstoneTable.deleteRows(database, listIds(matches.map(({ record }) => record)));
  await tombstoneTable.upsertRows(database, tombstones);
}
