import { canManageChild } from '@minnebo/domain/permissions.js';
import { childTable } from '../../database/children.js';
import { draftTable } from '../../database/drafts.js';
import { memberTable, selectMembers } from '../../database/members.js';
import { selectRecordsOfChild } from '../../database/syncQueries.js';
import {
  baseTable,
  cursorTable,
  deleteChildSyncRows,
  deleteSentChangesOfChild,
} from '../../database/syncState.js';
import { selectById } from '../../database/table.js';
import { listIds } from '../../utils/collections.js';
import { getUserId, isAuthoredBy } from '../access.js';
import { storeLocalRecords } from './localRecords.js';
import { assignNewIds } from './newIds.js';

/** Applies the status `removed`, which for the owner means that the child was deleted. */
export async function applyRemoval(context, childId) {
  const { database } = context;
  const child = await selectById(database, childTable, childId);
  if (!child) return deleteChildSyncRows(database, childId);
  if (!canManageChild(child.role)) return deleteOtherAuthorsRecords(context, child);

  const hasSynced = (await selectById(database, baseTable, childId)) !== null;
  if (!hasSynced) return assignNewIds(context, childId);
  await childTable.deleteRows(database, [childId]);
  return deleteChildSyncRows(database, childId);
}

/** Keeps the user's own memories, and the child's name and birth date, which they are shown with. */
async function deleteOtherAuthorsRecords(context, child) {
  const { database } = context;
  const userId = await getUserId(context);
  const deletions = (await selectRecordsOfChild(database, child.id))
    .filter(([type]) => type !== 'child')
    .flatMap(([type, rows]) =>
      rows.filter((row) => !isAuthoredBy(row, userId)).map(({ id }) => ({ type, id })),
    );
  await storeLocalRecords(context, deletions);
  await draftTable.deleteRows(database, listIds(deletions));
  await memberTable.deleteRows(database, listIds(await selectMembers(database, child.id)));
  await deleteSentChangesOfChild(database, child.id);
  await cursorTable.deleteRows(database, [child.id]);
  if (child.accessStatus !== 'removed' || child.media.length > 0) {
    await childTable.upsertRows(database, [{ ...child, accessStatus: 'removed', media: [] }]);
  }
}
