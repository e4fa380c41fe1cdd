import { listIds } from '../utils/collections.js';
import { IS_SHARED } from './memories.js';
import { recapTable } from './recaps.js';
import { IN_LIST } from './table.js';

/** Makes `accountId` the owner of the owned children, and the author in place of `previousIds`. */
export async function replaceAccountId(transaction, previousIds, accountId) {
  const memories = await transaction.getRows(
    `UPDATE memories SET author_id = ? WHERE author_id ${IN_LIST} RETURNING id`,
    [accountId, JSON.stringify(previousIds)],
  );
  const children = await transaction.getRows(
    "UPDATE children SET owner_id = ? WHERE role = 'owner' RETURNING id",
    [accountId],
  );
  transaction.markChanged('memories', listIds(memories));
  transaction.markChanged('children', listIds(children));
}

/** Returns the sent recaps that a queued change would leave listing a memory that is not shared. */
export function selectRecapsToWithdraw(database) {
  return recapTable.selectRows(
    database,
    `WHERE sent_at IS NOT NULL AND child_id IN (SELECT id FROM children WHERE role = 'owner')
       AND EXISTS (
         SELECT 1 FROM json_each(memory_ids) AS listed
         WHERE EXISTS (SELECT 1 FROM outbox WHERE outbox.id IN (recaps.id, listed.value))
           AND NOT EXISTS (
             SELECT 1 FROM memories
             WHERE memories.id = listed.value AND ${IS_SHARED}
           )
       )`,
  );
}
