import { isAllowed } from '@minnebo/domain/permissions.js';
import {
  getParentId,
  getRecordScope,
  isAttachmentType,
  listRequiredIds,
  RECORD_TYPES,
} from '@minnebo/domain/records/index.js';
import { childTable, updateChild } from '../../database/children.js';
import { draftTable } from '../../database/drafts.js';
import { memberTable, selectMembers } from '../../database/family/members.js';
import { deletePulledChild } from '../../database/news.js';
import { cursorTable, deleteChildSyncRows, tombstoneTable } from '../../database/sync/syncState.js';
import { groupByKey, listIds } from '../../utils/collections.js';
import { getUserId, isOwnRecord } from '../common/access.js';
import { getTimestamp, getToday } from '../common/time.js';
import { getTranslator } from '../settings.js';
import { loadLocalRecords, loadRecordsOfChild, storeLocalRecords } from './localRecords.js';
import { saveRefusedAttachments } from './push/refusedAttachments.js';
import { assignNewIds } from './recovery/newIds.js';

// Every function runs in the context's transaction. `remoteChild` is one of `status.children`.

const FORMER_CHILD_FIELDS = {
  media: [],
  role: 'contributor',
  accessStatus: 'removed',
  isPrimary: false,
  owners: null,
};

/** True if the user deleted the child. Any other removed owner no longer has the role `owner`. */
export function isDeletedChild({ status, role }) {
  return status === 'removed' && role === 'owner';
}

/** Applies the status `removed`. An owned child that never synced is kept, under new IDs. */
export async function applyRemoval(context, child, remoteChild) {
  const reference = { type: 'child', id: child.id };
  const [{ baseVersion, outboxEntry }] = await loadLocalRecords(context, [reference]);
  const hasSynced = Boolean(baseVersion || outboxEntry?.formerBase);
  const isOwnJournal = isDeletedChild(remoteChild) || (isAllowed('child.own', child) && !hasSynced);
  return isOwnJournal
    ? keepUnsentRecords(context, child.id, hasSynced)
    : endMembership(context, child);
}

/** Keeps only the user's own records and the child's row, with `accessStatus: 'removed'`. */
export async function endMembership(context, child) {
  const { database } = context;
  await deleteOtherAuthorsRecords(context, child.id);
  await memberTable.deleteRows(database, listIds(await selectMembers(database, child.id)));
  await cursorTable.deleteRows(database, [child.id]);
  await updateChild(database, child, FORMER_CHILD_FIELDS);
}

/**
 * An owner's unsent edit of another author's record stays as a conflict copy. Only a private record
 * keeps its attachments.
 */
export async function deleteOtherAuthorsRecords(context, childId) {
  const userId = await getUserId(context);
  const [, ...localRecords] = await loadRecordsOfChild(context, childId);
  const isPrivate = ({ type, localRow }) => getRecordScope(type, localRow) === 'private';
  const privateIds = new Set(listIds(localRecords.filter(isPrivate)));
  function isKept({ type, localRow, baseVersion }) {
    const isOwn = isOwnRecord(type, localRow, userId);
    if (!isAttachmentType(type)) return isOwn;
    const hasPrivateParent = privateIds.has(getParentId(type, localRow));
    return hasPrivateParent && (isOwn || baseVersion?.scope === 'private');
  }
  const deletedRecords = localRecords.filter((record) => !isKept(record));
  await saveRefusedAttachments(context, deletedRecords);
  await deleteRecords(context, deletedRecords);
  await deletePulledChild(context.database, childId);
}

/** Deletes the child from this device, and queues nothing. */
export async function deleteChildRows({ database }, childId) {
  await childTable.deleteRows(database, [childId]);
  await deleteChildSyncRows(database, childId);
}

/** A purged child has `revision` null, which is stored as later than any backup's revision. */
export function storeChildTombstone({ database }, { id, revision }) {
  const tombstone = { id, type: 'child', childId: id, scope: 'shared', isPurge: true };
  return tombstoneTable.upsertRows(database, [
    { ...tombstone, revision: revision ?? Number.MAX_SAFE_INTEGER },
  ]);
}

/** Creates the child rows that a former member's private `localRows` reference on a new phone. */
export async function storeFormerChildren(context, status, localRows) {
  for (const [id, group] of groupByKey(localRows, (localRow) => localRow.childId)) {
    const t = await getTranslator(context);
    const [earliestDate = getToday(context)] = group.map((localRow) => localRow.date).sort();
    const child = {
      id,
      // The server has no profile of a child that its owner has deleted.
      name: t('family.formerJournal'),
      birthDate: earliestDate,
      ...status.children.find((remoteChild) => remoteChild.id === id)?.profile,
      createdAt: getTimestamp(context),
      ...FORMER_CHILD_FIELDS,
      ownerPlan: 'free',
      sharedCloud: true,
    };
    await childTable.upsertRows(context.database, [child]);
  }
}

function hasUnsentContent({ type, localRow, baseVersion, outboxEntry }) {
  return Boolean(outboxEntry) && RECORD_TYPES[type].hasUnsentContent(localRow, baseVersion?.data);
}

/** Deletes the child, but keeps it under new IDs with any records that the server never had. */
async function keepUnsentRecords(context, childId, hasSynced) {
  const [, ...localRecords] = await loadRecordsOfChild(context, childId);
  if (hasSynced && !localRecords.some(hasUnsentContent)) return deleteChildRows(context, childId);

  const keptRecords = localRecords.filter(
    (record) => !record.baseVersion || hasUnsentContent(record),
  );
  const keptIds = new Set(
    keptRecords.flatMap(({ type, localRow }) => [localRow.id, ...listRequiredIds(type, localRow)]),
  );
  const syncedRecords = localRecords.filter(({ id }) => !keptIds.has(id));
  await deleteRecords(context, syncedRecords);
  return assignNewIds(context, childId);
}

async function deleteRecords(context, records) {
  const updates = records.map((record) => ({
    type: record.type,
    id: record.id,
    copy: isUnsentEdit(record) && { ...record.localRow, copyReason: 'refusal' },
  }));
  await storeLocalRecords(context, updates);
  await draftTable.deleteRows(context.database, listIds(records));
}

/** `syncedEpoch` marks a row that was restored from an export and not edited since. */
function isUnsentEdit(record) {
  return hasUnsentContent(record) && !record.outboxEntry.syncedEpoch;
}
