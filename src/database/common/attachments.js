import { buildAuthorNameSql } from '../family/members.js';
import { defineTable, IN_LIST, selectByIds } from './table.js';

/**
 * `defineTable` for the records that are attached to a memory. A write also reports the memory as
 * changed, because its row counts them.
 */
export function defineAttachmentTable({ name, fields = [], computedFields }) {
  const table = defineTable({
    name,
    fields: ['id', 'childId', 'memoryId', 'authorId', 'createdAt', ...fields],
    booleanFields: ['isOwn'],
    computedFields: {
      ...computedFields,
      authorName: buildAuthorNameSql(name),
      isOwn: buildIsOwnSql(name),
    },
  });

  return {
    ...table,
    /** Returns the oldest row first. */
    selectRowsOfParents: (database, parentIds) =>
      table.selectRows(database, `WHERE memory_id ${IN_LIST} ORDER BY created_at, id`, [
        JSON.stringify(parentIds),
      ]),
    async upsertRows(transaction, rows) {
      markParentsChanged(transaction, rows);
      await table.upsertRows(transaction, rows);
    },
    async deleteRows(transaction, ids) {
      markParentsChanged(transaction, await selectByIds(transaction, table, ids));
      await table.deleteRows(transaction, ids);
    },
  };
}

/** Returns `isAuthoredBy` as SQL, for the user and a row of `tableName`. */
function buildIsOwnSql(tableName) {
  const accountId = "(SELECT value ->> '$' FROM settings WHERE id = 'journalAccountId')";
  return `${tableName}.author_id IN ('local', ${accountId})`;
}

function markParentsChanged(transaction, rows) {
  const memoryIds = rows.map((row) => row.memoryId);
  transaction.markChanged('memories', memoryIds);
}
