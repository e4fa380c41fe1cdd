import { selectUnconfirmedHidings } from '../../database/outbox.js';
import { runInTransaction } from '../journal.js';
import { loadLocalRecords, storeLocalRecords } from './localRecords.js';
import { revertToBase } from './reconcile.js';

/** Returns `{ id, type, hidingState }` for each of the child's records that the family can still see. */
export async function listUnconfirmedHidings({ database }, childId) {
  return (await selectUnconfirmedHidings(database)).filter((hiding) => hiding.childId === childId);
}

/** Shows the records as shared again that the user may no longer hide. */
export function discardRefusedHidings(context, childId) {
  return runInTransaction(context, async (transactionContext) => {
    const hidings = await listUnconfirmedHidings(transactionContext, childId);
    const refusedHidings = hidings.filter(({ hidingState }) => hidingState === 'refused');
    const localRecords = await loadLocalRecords(transactionContext, refusedHidings);
    await storeLocalRecords(transactionContext, localRecords.map(revertToBase));
  });
}
