import { AppError } from '@minnebo/domain/errors.js';
import { selectChildren } from '../../database/children.js';
import { selectByIds } from '../../database/common/table.js';
import { hasUnconfirmedHidings, selectUnconfirmedHidings } from '../../database/sync/outbox.js';
import { baseVersionTable } from '../../database/sync/syncState.js';
import { indexById, listIds } from '../../utils/collections.js';
import { getChild, getUserId, isChildActionAllowed, isRecordWritable } from '../common/access.js';
import { runInTransaction } from '../common/journal.js';
import { loadLocalRecords, storeLocalRecords } from './localRecords.js';
import { revertToBase } from './reconcile.js';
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
  const basesById = indexById(await selectByIds(database, baseVersionTable, listIds(hidings)));
  return hidings.map((hiding) => ({ ...hiding, sharedData: basesById.get(hiding.id)?.data }));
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

/** Shows the records as shared again that the user may no longer hide. */
export function discardRefusedHidings(context, childId) {
  return runInTransaction(context, async (transactionContext) => {
    const localRecords = await loadRefusedHidings(transactionContext, childId);
    await storeLocalRecords(transactionContext, localRecords.map(revertToBase));
    const { accessStatus } = await getChild(transactionContext, childId);
    if (accessStatus === 'removed') await deleteOtherAuthorsRecords(transactionContext, childId);
  });
}

/** True if the membership fields of `child` allow a hiding that the server has refused. */
export async function canRetryRefusedHiding(context, child) {
  const userId = await getUserId(context);
  return (await loadRefusedHidings(context, child.id)).some(({ type, base }) => {
    // Only a removed member's change is refused without a base.
    if (!base) return true;
    const row = { ...base.data, authorId: base.authorId };
    return isRecordWritable(child, { type, row }, userId);
  });
}

async function loadRefusedHidings(context, childId) {
  const hidings = await listUnconfirmedHidings(context, childId);
  return loadLocalRecords(
    context,
    hidings.filter(({ hidingState }) => hidingState === 'refused'),
  );
}
