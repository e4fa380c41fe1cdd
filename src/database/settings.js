import { defineTable, selectById } from './common/table.js';

const settingTable = defineTable({
  name: 'settings',
  fields: ['id', 'value'],
  jsonFields: ['value'],
});

/** Returns null for a key that was never written. */
export async function selectSetting(database, key) {
  const row = await selectById(database, settingTable, key);
  return row?.value ?? null;
}

export function upsertSettings(transaction, valuesByKey) {
  const rows = Object.entries(valuesByKey).map(([id, value]) => ({ id, value }));
  return settingTable.upsertRows(transaction, rows);
}
