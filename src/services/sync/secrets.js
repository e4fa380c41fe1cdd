import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { RECORD_TABLES } from '../../database/common/records.js';
import { selectById } from '../../database/common/table.js';
import { cursorTable, PRIVATE_PARTITION_ID } from '../../database/sync/syncState.js';
import { countKeylessLetters, getLetterKey, storeLetterKey } from '../letters/keys.js';

// The value of a type's `secretField` is kept in the secure store, and never in a table.

export async function addSecret(context, change) {
  const { secretField } = RECORD_TYPES[change.type];
  if (!secretField || !change.data) return change;
  const localRow = await selectById(context.database, RECORD_TABLES[change.type], change.id);
  const secret = await getLetterKey(context, localRow ?? change);
  return { ...change, data: { ...change.data, [secretField]: secret } };
}

export function omitSecret(record) {
  const { secretField } = RECORD_TYPES[record.type];
  return secretField ? { ...record, data: { ...record.data, [secretField]: undefined } } : record;
}

/** Stores the pulled `record`'s secret, or queues `update` if only this device has the secret. */
export async function storeSecret(context, record, update) {
  const { secretField } = RECORD_TYPES[record.type];
  if (!secretField || !update.localRow) return update;
  if (record.data[secretField]) {
    const wrappedKey = await storeLetterKey(context, record.id, record.data[secretField]);
    return { ...update, localRow: { ...update.localRow, wrappedKey } };
  }
  const hasSecret = (await getLetterKey(context, update.localRow)) !== null;
  return { ...update, isPending: update.isPending || hasSecret };
}

export async function copySecrets(context, type, localRows, mapId) {
  if (!RECORD_TYPES[type].secretField) return;
  for (const localRow of localRows) {
    const secret = await getLetterKey(context, localRow);
    if (secret) await storeLetterKey(context, mapId(localRow.id), secret);
  }
}

/** Rewinds the private cursor if a letter lacks its key: a system backup omits the secure store. */
export async function requestMissingLetterKeys(context) {
  if ((await countKeylessLetters(context)) === 0) return;
  await cursorTable.deleteRows(context.database, [PRIVATE_PARTITION_ID]);
}
