import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { RECORD_TABLES } from '../../database/common/records.js';
import { selectById } from '../../database/common/table.js';
import { cursorTable, PRIVATE_PARTITION_ID } from '../../database/sync/syncState.js';
import { countKeylessLetters, getLetterKey, storeLetterKey } from '../letters/keys.js';

// A type's `secretField` goes between the secure store and the requests, so that no table holds it.

export async function addSecret(context, change) {
  const { secretField } = RECORD_TYPES[change.type];
  if (!secretField || !change.data) return change;
  const row = await selectById(context.database, RECORD_TABLES[change.type], change.id);
  const secret = await getLetterKey(context, row ?? change);
  return { ...change, data: { ...change.data, [secretField]: secret } };
}

export function omitSecret(record) {
  const { secretField } = RECORD_TYPES[record.type];
  return secretField ? { ...record, data: { ...record.data, [secretField]: undefined } } : record;
}

/** Stores the pulled `record`'s secret, or queues `update` if only this device has the secret. */
export async function storeSecret(context, record, update) {
  const { secretField } = RECORD_TYPES[record.type];
  if (!secretField || !update.row) return update;
  if (record.data[secretField]) {
    const wrappedKey = await storeLetterKey(context, record.id, record.data[secretField]);
    return { ...update, row: { ...update.row, wrappedKey } };
  }
  const hasSecret = (await getLetterKey(context, update.row)) !== null;
  return { ...update, isPending: update.isPending || hasSecret };
}

export async function copySecrets(context, type, rows, mapId) {
  if (!RECORD_TYPES[type].secretField) return;
  for (const row of rows) {
    const secret = await getLetterKey(context, row);
    if (secret) await storeLetterKey(context, mapId(row.id), secret);
  }
}

/** A phone transfer copies the cursors but not the secure store, so the keys are pulled again. */
export async function requestMissingLetterKeys(context) {
  if ((await countKeylessLetters(context)) === 0) return;
  await cursorTable.deleteRows(context.database, [PRIVATE_PARTITION_ID]);
}
