import { canManageChild } from '@minnebo/domain/permissions.js';
import { childTable } from '../../database/children.js';
import { draftTable } from '../../database/drafts.js';
import { memberTable, selectMembers } from '../../database/members.js';
import { selectRecordsOfChild } from '../../database/records.js';
import {
  baseTable,
  cursorTable,
  deleteChildSyncRows,
  deleteSentChangesOfChild,
} from '../../database/syncState.js';
import { selectById } from '../../database/table.js';
import { listIds } from '../../utils/collections.js';
import { getUserId, isAuthoredBy } from '../access.js';
import { loadLocalRecords, storeLocalRecords } from './localRecords.js';
import { assignNewIds } from './newIds.js';
import { getEditedMemory } from './reconcile.js';

/** Applies the status `removed`, which for the owner means that the child was deleted. */
export async function applyRemoval(context, childId) {
  const { database } = context;
  const child = await selectById(database, childTable, childId);
  if (!child) return deleteChildSyncRows(database, childId);
  if (!canManageChild(child.role)) return deleteOtherAuthorsRecords(context, child);

  const hasSynced = (await selectById(database, baseTable, childId)) !== null;
  if (!hasSynced) return assignNewIds(context, childId);
  return deleteOwnedChild(context, childId);
}

/** The deletion did not cover unsent memories and letters, so the child stays with only those. */
async function deleteOwnedChild(context, childId) {
  const { database } = context;
  const localRecords = await loadLocalRecords(context, await listChildContent(context, childId));
  const unsentRows = localRecords.filter(hasUnsentContent).map(({ row }) => row);
  if (unsentRows.length === 0) {
    await childTable.deleteRows(database, [childId]);
    return deleteChildSyncRows(database, childId);
  }
  const keptIds = new Set(unsentRows.flatMap((row) => [row.id, row.milestoneId]));
  await deleteRecords(
    context,
    localRecords.filter(({ id }) => !keptIds.has(id)),
  );
  return assignNewIds(context, childId);
}

function hasUnsentContent(localRecord) {
  const { type, base } = localRecord;
  return type === 'letter' ? !base : getEditedMemory(localRecord)?.deletedAt === null;
}

/** Keeps the user's own memories, and the child's name and birth date, which they are shown with. */
async function deleteOtherAuthorsRecords(context, child) {
  const { database } = context;
  const userId = await getUserId(context);
  const records = await listChildContent(context, child.id);
  await deleteRecords(
    context,
    records.filter(({ row }) => !isAuthoredBy(row, userId)),
  );
  await memberTable.deleteRows(database, listIds(await selectMembers(database, child.id)));
  await deleteSentChangesOfChild(database, child.id);
  await cursorTable.deleteRows(database, [child.id]);
  if (child.accessStatus !== 'removed' || child.media.length > 0) {
    await childTable.upsertRows(database, [{ ...child, accessStatus: 'removed', media: [] }]);
  }
}

/** Returns `{ type, id, row }` for each record of the child, except its own row. */
async function listChildContent({ database }, childId) {
  return (await selectRecordsOfChild(database, childId))
    .filter(([type]) => type !== 'child')
    .flatMap(([type, rows]) => rows.map((row) => ({ type, id: row.id, row })));
}

async function deleteRecords(context, records) {
  await storeLocalRecords(
    context,
    records.map(({ type, id }) => ({ type, id, row: null, base: null })),
  );
  await draftTable.deleteRows(context.database, listIds(records));
}
