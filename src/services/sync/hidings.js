import { selectUnconfirmedHidings } from '../../database/sync/outbox.js';
import { getChild, getUserId, isRecordWritable } from '../common/access.js';
import { runInTransaction } from '../common/journal.js';
import { loadLocalRecords, storeLocalRecords } from './localRecords.js';
import { revertToBase } from './reconcile.js';
import { deleteOtherAuthorsRecords } from './removal.js';

/** Returns `{ id, type, hidingState }` for each of the child's records that the family can still see. */
export async function listUnconfirmedHidings({ database }, childId) {
  return (await selectUnconfirmedHidings(database)).filter((hiding) => hiding.childId === childId);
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
