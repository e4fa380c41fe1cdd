import { selectChildren } from '../../database/children.js';
import { selectByIds } from '../../database/common/table.js';
import { selectUnconfirmedHidings } from '../../database/sync/outbox.js';
import { baseTable } from '../../database/sync/syncState.js';
import { indexById, listIds } from '../../utils/collections.js';

/**
 * Returns `{ id, type, childId, hidingState, sharedData }` for each record of a shared child that is
 * hidden only on this device. `sharedData` is the family's version, which outlives a purge.
 */
export async function listSharedChildHidings({ database }) {
  const childrenById = indexById(await selectChildren(database));
  const hidings = (await selectUnconfirmedHidings(database)).filter(
    ({ childId }) => childrenById.get(childId)?.sharedCloud,
  );
  const basesById = indexById(await selectByIds(database, baseTable, listIds(hidings)));
  return hidings.map((hiding) => ({ ...hiding, sharedData: basesById.get(hiding.id)?.data }));
}
