import { COLLECTION_KEYS, createBackupError } from '@minnebo/domain/backupFormat.js';
import { isAllowed } from '@minnebo/domain/permissions.js';
import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { getExpiryCutoff } from '@minnebo/domain/retention.js';
import { selectUsedRecordId } from '../../../database/backup.js';
import { selectChildren } from '../../../database/children.js';
import { selectRecordsOfChild } from '../../../database/common/records.js';
import { selectMembers } from '../../../database/family/members.js';
import { outboxTable } from '../../../database/sync/outbox.js';
import { groupByKey, indexById, listIds } from '../../../utils/collections.js';
import { getUserId, isRecordWritable } from '../../common/access.js';
import { getSetting } from '../../settings.js';

/**
 * Decides what restoring `manifest` does, and writes nothing. Returns `{ steps, skippedChildren }`.
 * A step is `{ type, action, row, restored, stored }`: `action` is add, update or keep, `row` is the
 * result, and the last two are the backup's and the journal's version.
 */
export async function planRestore(context, manifest) {
  const state = await loadState(context, manifest);
  const storedChildren = await selectChildren(context.database);
  const stepLists = [];
  const skippedChildren = [];
  for (const match of matchRecords('child', manifest.children, storedChildren)) {
    if (await isOtherOwnersBackup(context, state, match)) skippedChildren.push(match.restored);
    else stepLists.push(await planChild(context, state, match));
  }
  const steps = stepLists.flat();
  await assertIdsUnused(context, steps);
  return { steps, skippedChildren };
}

export function listStepRows(steps, action) {
  return steps.filter((step) => step.action === action).map((step) => step.row);
}

async function loadState(context, manifest) {
  return {
    manifest,
    userId: await getUserId(context),
    accountId: await getSetting(context, 'journalAccountId'),
    hasSyncedSinceExport:
      ((await getSetting(context, 'lastSyncedAt')) ?? '') >= manifest.exportedAt,
    queuedIds: new Set(listIds(await outboxTable.selectRows(context.database))),
    expiryCutoff: getExpiryCutoff(context.clock.getNow()),
  };
}

/** An owner's backup holds private records that no other member's phone must get. */
async function isOtherOwnersBackup({ database }, { manifest, userId }, { restored, stored }) {
  if (!stored || !isAllowed('child.export', restored)) return false;
  if (!isAllowed('child.export', stored)) return true;
  if ([null, userId].includes(manifest.accountId)) return false;
  const members = [...(stored.owners ?? []), ...(await selectMembers(database, stored.id))];
  return members.some((member) => member.userId === manifest.accountId);
}

/** Returns `{ type, restored, stored }` for each of `records`, matched by ID or else by content. */
function matchRecords(type, records, storedRows) {
  const recordIds = new Set(listIds(records));
  const storedRowsById = indexById(storedRows);
  const otherRowsByContent = groupByKey(
    storedRows.filter((row) => !recordIds.has(row.id)),
    (row) => getContentKey(type, row),
  );
  return records.map((restored) => ({
    type,
    restored,
    stored:
      storedRowsById.get(restored.id) ??
      otherRowsByContent.get(getContentKey(type, restored))?.shift(),
  }));
}

function getContentKey(type, record) {
  return JSON.stringify(RECORD_TYPES[type].export.listContentValues(record));
}

async function planChild(context, state, { restored, stored }) {
  const child = stored ?? buildChildRow(state, restored);
  const rowsByType = await selectRecordsOfChild(context.database, child.id);

  const stepsByType = {};
  for (const [type, storedRows] of rowsByType) {
    const backupRecords = listRestoredRecords(state, type, { restoredChild: restored, child });
    const records = resolveParents(type, backupRecords, stepsByType);
    stepsByType[type] = matchRecords(type, records, storedRows).map((match) => ({
      ...match,
      ...(match.stored ? planMerge(state, child, match) : planAddition(state, stored, match)),
    }));
  }
  return Object.values(stepsByType).flat();
}

/** Gives each attachment the ID that its parent has in this journal, and omits one without a parent. */
function resolveParents(type, records, stepsByType) {
  const { parent } = RECORD_TYPES[type];
  if (!parent) return records;
  const parentIds = new Map(
    stepsByType[parent.type].map(({ restored, row }) => [restored.id, row.id]),
  );
  return records
    .map((record) => ({ ...record, [parent.field]: parentIds.get(record[parent.field]) }))
    .filter((record) => record[parent.field]);
}

/** The next sync replaces the membership fields with the server's. */
function buildChildRow({ manifest, userId, accountId }, restoredChild) {
  const isOwner = isAllowed('child.export', restoredChild);
  return {
    ...restoredChild,
    ...(isOwner && isByExporter(manifest, restoredChild) && { authorId: userId }),
    isPrimary: isOwner,
    ownerId: isOwner ? accountId : null,
    ownerPlan: 'free',
    syncedAccountId: manifest.accountId,
  };
}

/** A record without `authorId` counts as written by the manifest's `accountId`. */
function isByExporter({ accountId }, { authorId = accountId }) {
  return authorId === accountId;
}

/** Returns the backup's records of one child, with this journal's child ID, membership and author. */
function listRestoredRecords({ manifest, userId, expiryCutoff }, type, { restoredChild, child }) {
  if (type === 'child') {
    const { authorId, role, accessStatus, sharedCloud } = child;
    return [{ ...child, ...restoredChild, authorId, role, accessStatus, sharedCloud }];
  }
  const isOwnersBackup = isAllowed('child.export', restoredChild);
  // A relative's backup on the owner's phone keeps the relative as the author.
  const isFromRelative = isAllowed('child.export', child) && !isOwnersBackup;
  const isByUser = (record) => !isFromRelative && isByExporter(manifest, record);
  return manifest[COLLECTION_KEYS[type]]
    .filter(
      (record) => record.childId === restoredChild.id && (!isFromRelative || 'authorId' in record),
    )
    .filter((record) => !record.deletedAt || record.deletedAt > expiryCutoff)
    .map((record) => ({
      ...record,
      childId: child.id,
      ...(isByUser(record) && { authorId: userId }),
    }));
}

/**
 * Adds a shared `restored` record as private if it may have been deleted or hidden since the
 * export.
 */
function planAddition({ hasSyncedSinceExport, queuedIds }, storedChild, { type, restored }) {
  const { visibility, getScope } = RECORD_TYPES[type];
  const isMadePrivate =
    Boolean(visibility && storedChild?.sharedCloud) &&
    getScope({ ...restored, deletedAt: null }) === 'shared' &&
    (hasSyncedSinceExport || queuedIds.has(restored.id));
  const row = isMadePrivate ? { ...restored, ...visibility.hiddenFields } : restored;
  return { action: 'add', row, isMadePrivate };
}

function planMerge({ userId }, child, { type, restored, stored }) {
  const isUpdate =
    restored.id === stored.id &&
    Date.parse(restored.updatedAt) > Date.parse(stored.updatedAt) &&
    isRecordWritable(child, { type, row: stored }, userId);
  if (!isUpdate) return { action: 'keep', row: stored };
  const { record, conflictCopy } = RECORD_TYPES[type].export.mergeNewerVersion({
    stored,
    restored,
  });
  return { action: 'update', row: record, conflictCopy };
}

/** An added record with the ID of another child's record, or of another type, would replace it. */
async function assertIdsUnused({ database }, steps) {
  const usedId = await selectUsedRecordId(database, listIds(listStepRows(steps, 'add')));
  if (usedId) throw createBackupError('idConflict', `id ${usedId} belongs to another record`);
}
