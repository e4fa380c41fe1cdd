import { defineTable, selectById } from './common/table.js';
import { assertKeyDeclared, getDefaultValue } from './settingKeys.js';

const settingTable = defineTable({
  name: 'settings',
  fields: ['id', 'value'],
  jsonFields: ['value'],
});

export async function selectSetting(database, key) {
  assertKeyDeclared(key);
  const row = await selectById(database, settingTable, key);
  return row?.value ?? getDefaultValue(key);
}

export function upsertSettings(transaction, valuesByKey) {
  Object.keys(valuesByKey).forEach(assertKeyDeclared);
  const rows = Object.entries(valuesByKey).map(([id, value]) => ({ id, value }));
  return settingTable.upsertRows(transaction, rows);
}
