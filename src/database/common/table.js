import { chunk } from 'es-toolkit/array';
import { listIds } from '../../utils/collections.js';

// Keeps a statement below SQLite's limit of 32,766 parameters.
const MAX_ROWS_PER_STATEMENT = 500;

/** Matches the values of one JSON array parameter, whatever its length: `id ${IN_LIST}`. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/**
 * Returns the row operations that every table shares. `fields` are camelCase, and their columns
 * snake_case. `writeOnlyFields` are stored but not selected. `computedFields` maps a read-only field
 * to its SQL expression.
 */
export function defineTable({
  name,
  fields,
  booleanFields = [],
  jsonFields = [],
  writeOnlyFields = [],
  computedFields = {},
}) {
  const selectList = [
    ...fields.map((field) => `${getColumnName(field)} AS "${field}"`),
    ...Object.entries(computedFields).map(([field, expression]) => `${expression} AS "${field}"`),
  ];
  const storedFields = [...fields, ...writeOnlyFields];
  const columns = storedFields.map(getColumnName);
  const rowPlaceholders = `(${columns.map(() => '?')})`;
  const assignments = columns.map((column) => `${column} = excluded.${column}`);

  function decodeRow(row) {
    for (const field of booleanFields) row[field] = row[field] === 1;
    for (const field of jsonFields) row[field] = JSON.parse(row[field]);
    return row;
  }

  function encodeRow(row) {
    return storedFields.map((field) => {
      const value = row[field] ?? null;
      if (booleanFields.includes(field)) return value ? 1 : 0;
      return value !== null && jsonFields.includes(field) ? JSON.stringify(value) : value;
    });
  }

  /** `clauses` is the SQL after the table name. */
  async function selectRows(database, clauses = '', parameters = []) {
    const sql = `SELECT ${selectList} FROM ${name} ${clauses}`;
    return (await database.getRows(sql, parameters)).map(decodeRow);
  }

  async function upsertRows(transaction, rows) {
    for (const batch of chunk(rows, MAX_ROWS_PER_STATEMENT)) {
      await transaction.runStatement(
        `INSERT INTO ${name} (${columns}) VALUES ${batch.map(() => rowPlaceholders)}
         ON CONFLICT DO UPDATE SET ${assignments}`,
        batch.flatMap(encodeRow),
      );
    }
    transaction.markChanged(name, listIds(rows));
  }

  async function deleteRows(transaction, ids) {
    await transaction.runStatement(`DELETE FROM ${name} WHERE id ${IN_LIST}`, [
      JSON.stringify(ids),
    ]);
    transaction.markChanged(name, ids);
  }

  return { name, fields, selectRows, upsertRows, deleteRows };
}

/** Returns the rows that exist, in no particular order. */
export function selectByIds(database, table, ids) {
  return table.selectRows(database, `WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
}

/** Returns the row, or null. */
export async function selectById(database, table, id) {
  const [row = null] = await table.selectRows(database, 'WHERE id = ?', [id]);
  return row;
}

function getColumnName(field) {
  return `"${field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}"`;
}
