import { listIds } from '../../utils/collections.js';
import { RECORD_TABLES } from '../common/records.js';
import { IN_LIST } from '../common/table.js';

/** Makes `accountId` the owner of the owned children, and the author in place of `previousIds`. */
export async function replaceAccountId(transaction, previousIds, accountId) {
  for (const { name, fields } of Object.values(RECORD_TABLES)) {
    if (!fields.includes('authorId')) continue;
    const rows = await transaction.getRows(
      `UPDATE ${name} SET author_id = ? WHERE author_id ${IN_LIST} RETURNING id`,
      [accountId, JSON.stringify(previousIds)],
    );
    transaction.markChanged(name, listIds(rows));
  }
  const children = await transaction.getRows(
    'UPDATE children SET owner_id = ? WHERE is_primary RETURNING id',
    [accountId],
  );
  transaction.markChanged('children', listIds(children));
}
