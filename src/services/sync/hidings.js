import { AppError } from '@minnebo/domain/errors.js';
import { selectChildren } from '../../database/children.js';
import { selectByIds } from '../../database/common/table.js';
import { hasUnconfirmedHidings, selectUnconfirmedHidings } from '../../database/sync/outbox.js';
import { baseVersionTable } from '../../database/sync/syncState.js';
import { indexById, listIds } from '../../utils/collections.js';
import { getChild, getUserId, isChildActionAllowed, isRecordWritable } from '../common/access.js';
import { runInTransaction } from '../common/journal.js';
import { loadLocalRecords, storeLocalRecords } from './localRecords.js';
import { revertChange } from './reconcile.js';
import { deleteOtherAuthorsRecords } from './removal.js';

/** Returns `{ id, type, hidingState }` for each of the child's records that the family can still see. */
export async function listUnconfirmedHidings({ database }, childId) {
  return (await selectUnconfirmedHidings(database)).filter((hiding) => hiding.childId === childId);
}

/**
 * Returns `{ id, type, childId, hidingState, sharedData }` for each record of a shared child that is
 * hidden only on this device. `sharedData` is the family's version, which outlives a purge.
 */
export async function listSharedChildHidings({ database }) {
  const childrenById = indexById(await selectChildren(database));
  const hidings = (await selectUnconfirmedHidings(database)).filter(
    ({ childId }) => childrenById.get(childId)?.sharedCloud,
  );
  const versionsById = indexById(await selectByIds(database, baseVersionTable, listIds(hidings)));
  return hidings.map((hiding) => ({
    ...hiding,
    sharedData: versionsById.get(hiding.id)?.data,
  }));
}

/**
 * Rejects with `confirmation_required` if the owner still has a memory that the member has deleted or
 * made private. Once the membership has ended, that change can no longer be sent.
 */
export async function assertPrivacyChangesSent(context, child) {
  const { id } = child;
  if (!isChildActionAllowed(child, 'child.leave')) return;
  if (!(await hasUnconfirmedHidings(context.database, id))) return;
  throw new AppError('confirmation_required', `childId ${id} has unsent privacy changes`, {
    reason: 'unsentPrivacyChanges',
  });
}

/** Reverts each hiding that the server refused, so its record is shown as shared again. */
export function discardRefusedHidings(context, childId) {
  return runInTransaction(context, async (transactionContext) => {
    const localRecords = await loadRefusedHidings(transactionContext, childId);
    await storeLocalRecords(transactionContext, localRecords.map(revertChange));
    const { accessStatus } = await getChild(transactionContext, childId);
    if (accessStatus === 'removed') await deleteOtherAuthorsRecords(transactionContext, childId);
  });
}

/** True if the membership fields of `child` allow a hiding that the server has refused. */
export async function canRetryRefusedHiding(context, child) {
  const userId = await getUserId(context);
  return (await loadRefusedHidings(context, child.id)).some(({ type, baseVersion }) => {
    // Without `baseVersion`, the cause was a removal, and `child` is now active again.
    if (!baseVersion) return true;
    const sharedRow = { ...baseVersion.data, authorId: baseVersion.authorId };
    return isRecordWritable(child, { type, row: sharedRow }, userId);
  });
}

async function loadRefusedHidings(context, childId) {
  const hidings = await listUnconfirmedHidings(context, childId);
  const refusedHidings = hidings.filter(({ hidingState }) => hidingState === 'refused');
  return loadLocalRecords(context, refusedHidings);
}
