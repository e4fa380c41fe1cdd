import { RECORD_SCHEMAS } from '@minnebo/domain/recordSchemas.js';
import { enqueueChanges, outboxTable } from '../../database/outbox.js';
import { RECORD_TABLES, saveRecords } from '../../database/records.js';
import { baseTable, tombstoneTable } from '../../database/syncState.js';
import { selectByIds } from '../../database/table.js';
import { groupByKey, indexById, listIds } from '../../utils/collections.js';
import { getUserId } from '../access.js';
import { createConflictCopy } from '../conflictCopy.js';

/**
 * Returns `{ type, id, row, base, entry, tombstone }` for each `{ type, id }`, in order. `base` is the
 * server's last known version, and `entry` the outbox entry. Each is undefined if it does not exist.
 */
export async function loadLocalRecords({ database }, references) {
  const ids = listIds(references);
  const basesById = indexById(await selectByIds(database, baseTable, ids));
  const entriesById = indexById(await selectByIds(database, outboxTable, ids));
  const tombstonesById = indexById(await selectByIds(database, tombstoneTable, ids));
  const rows = [];
  for (const [type, group] of groupByKey(references, getType)) {
    rows.push(...(await selectByIds(database, RECORD_TABLES[type], listIds(group))));
  }
  const rowsById = indexById(rows);
  return references.map(({ type, id }) => ({
    type,
    id,
    row: rowsById.get(id),
    base: basesById.get(id),
    entry: entriesById.get(id),
    tombstone: tombstonesById.get(id),
  }));
}

/**
 * Writes each update, `{ type, id, row, base, isPending, conflictingRow }`, in the context's
 * transaction. A null `row` or `base` is deleted, and `conflictingRow` becomes a conflict copy.
 */
export async function storeLocalRecords(context, updates) {
  const { database } = context;
  await replaceRows(database, baseTable, updates, 'base');
  for (const [type, group] of groupByKey(updates, getType)) {
    await replaceRows(database, RECORD_TABLES[type], group, 'row');
    const pendingRows = group
      .filter((update) => update.isPending)
      .map(({ row, base }) => row ?? base);
    await enqueueChanges(database, type, pendingRows);
  }
  await outboxTable.deleteRows(database, listIds(updates.filter((update) => !update.isPending)));

  const userId = await getUserId(context);
  const conflictCopies = updates
    .filter((update) => update.conflictingRow)
    .map((update) => createConflictCopy(context, update.conflictingRow, userId));
  if (conflictCopies.length > 0) await saveRecords(database, 'memory', conflictCopies);
}

/** Returns the synced fields of `row`, or undefined if the server would reject them. */
export function extractRecordData(type, row) {
  return RECORD_SCHEMAS[type].safeParse({ ...row, updatedAt: row.updatedAt ?? undefined }).data;
}

async function replaceRows(database, table, updates, field) {
  await table.upsertRows(database, updates.map((update) => update[field]).filter(Boolean));
  await table.deleteRows(database, listIds(updates.filter((update) => !update[field])));
}

function getType(record) {
  return record.type;
}
