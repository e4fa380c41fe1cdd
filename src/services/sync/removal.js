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

// Every function runs in the context's transaction. `remoteChild` is an entry of the sync status.

const FORMER_CHILD_FIELDS = {
  media: [],
  role: 'contributor',
  accessStatus: 'removed',
  isPrimary: false,
  owners: null,
};

/** The server demotes any other owner that it removes, so this is the user's own deleted child. */
export function isDeletedChild({ status, role }) {
  return status === 'removed' && role === 'owner';
}

/** A journal that has never synced with this account is the user's own, whatever its ID was. */
export async function applyRemoval(context, child, remoteChild) {
  const [{ base, entry }] = await loadLocalRecords(context, [{ type: 'child', id: child.id }]);
  const hasSynced = Boolean(base || entry?.formerBase);
  const isOwnJournal = isDeletedChild(remoteChild) || (isAllowed('child.own', child) && !hasSynced);
  return isOwnJournal
    ? keepUnsentRecords(context, child.id, hasSynced)
    : endMembership(context, child);
}

/** Keeps the user's own records, and the child's name and birth date, which they are shown with. */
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
  const privateIds = new Set(
    listIds(localRecords.filter(({ type, row }) => getRecordScope(type, row) === 'private')),
  );
  function isKept({ type, row, base }) {
    const isOwn = isOwnRecord(type, row, userId);
    if (!isAttachmentType(type)) return isOwn;
    return privateIds.has(getParentId(type, row)) && (isOwn || base?.scope === 'private');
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

/** `revision` is null once the server has purged the child, which is later than any backup of it. */
export function storeChildTombstone({ database }, { id, revision }) {
  const tombstone = { id, type: 'child', childId: id, scope: 'shared', isPurge: true };
  return tombstoneTable.upsertRows(database, [
    { ...tombstone, revision: revision ?? Number.MAX_SAFE_INTEGER },
  ]);
}

/** Stores a removed child for each of a former member's private `rows` on a new phone. */
export async function storeFormerChildren(context, status, rows) {
  for (const [id, group] of groupByKey(rows, (row) => row.childId)) {
    const t = await getTranslator(context);
    const [earliestDate = getToday(context)] = group.map((row) => row.date).sort();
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

export function hasUnsentContent({ type, row, base, entry }) {
  return Boolean(entry) && RECORD_TYPES[type].hasUnsentContent(row, base?.data);
}

/** The deletion did not cover what the server lacked, so that stays, with the child, under new IDs. */
async function keepUnsentRecords(context, childId, hasSynced) {
  const [, ...localRecords] = await loadRecordsOfChild(context, childId);
  if (hasSynced && !localRecords.some(hasUnsentContent)) return deleteChildRows(context, childId);

  const keptRecords = localRecords.filter((record) => !record.base || hasUnsentContent(record));
  const keptIds = new Set(
    keptRecords.flatMap(({ type, row }) => [row.id, ...listRequiredIds(type, row)]),
  );
  await deleteRecords(
    context,
    localRecords.filter(({ id }) => !keptIds.has(id)),
  );
  return assignNewIds(context, childId);
}

async function deleteRecords(context, records) {
  const updates = records.map((record) => ({
    type: record.type,
    id: record.id,
    copy: isUnsentEdit(record) && { ...record.row, copyReason: 'refusal' },
  }));
  await storeLocalRecords(context, updates);
  await draftTable.deleteRows(context.database, listIds(records));
}

/** A row from an export is queued too, but is no edit if the server had it. */
function isUnsentEdit(record) {
  return hasUnsentContent(record) && !record.entry.syncedEpoch;
}
