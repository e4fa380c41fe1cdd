import { encodeCode, formatCode } from '@minnebo/domain/crockfordCode.js';
import { AppError } from '@minnebo/domain/errors.js';
import { parseRecoveryCode, RECOVERY_CODE_LENGTH } from '@minnebo/domain/recoveryCode.js';
import pLimit from 'p-limit';
import {
  letterDraftTable,
  letterTable,
  releasedKeyTable,
  selectReleasedKeys,
  updateWrappedKey,
} from '../../database/letters.js';
import { saveRecords } from '../../database/records.js';
import { selectByIds } from '../../database/table.js';
import { listIds } from '../../utils/collections.js';

// Names of entries in the secure store.
const CODE_ENTRY = 'letterRecoveryCode';
const CODE_CONFIRMATION_ENTRY = 'letterRecoveryCodeConfirmed';
const getKeyEntry = (letterId) => `letterKey.${letterId}`;

// Two concurrent first calls would each create a code, and one of the codes would be lost.
const enqueueCodeAccess = pLimit(1);

/** Returns the key of a letter or draft row, or null if this device lacks it. Runs no query. */
export async function getLetterKey(context, { id, wrappedKey }) {
  const key = await context.secureStore.getValue(getKeyEntry(id));
  return key ?? unwrapKey(context, wrappedKey, await context.secureStore.getValue(CODE_ENTRY));
}

/** Puts `key` in the secure store, and returns the row's `wrappedKey`. Runs no query. */
export async function storeLetterKey(context, letterId, key) {
  await context.secureStore.setValue(getKeyEntry(letterId), key);
  const code = await ensureRecoveryCode(context);
  return context.crypto.encryptText(key, await context.crypto.deriveKey(code));
}

export async function countKeylessLetters(context) {
  const letters = await letterTable.selectRows(context.database);
  const keys = await Promise.all(letters.map((letter) => getLetterKey(context, letter)));
  return keys.filter((key) => key === null).length;
}

/**
 * Returns the formatted code, or null if this device has no letter's key. A restored row can be
 * wrapped under an older code, so this first wraps every known key under the returned one.
 */
export async function getRecoveryCode(context) {
  let code = null;
  for (const letter of await letterTable.selectRows(context.database)) {
    const key = await getLetterKey(context, letter);
    if (!key) continue;
    code ??= await ensureRecoveryCode(context);
    if (!(await unwrapKey(context, letter.wrappedKey, code))) await rewrapKey(context, letter, key);
  }
  return code && formatCode(code);
}

/** True once the user has typed this device's code, or has confirmed saving it. */
export async function isRecoveryCodeConfirmed({ secureStore }) {
  return (await secureStore.getValue(CODE_CONFIRMATION_ENTRY)) !== null;
}

export function confirmRecoveryCode({ secureStore }) {
  return secureStore.setValue(CODE_CONFIRMATION_ENTRY, 'true');
}

/**
 * Stores the missing keys that `typedCode` unwraps, and returns `{ letterCount, isCurrentCode }`.
 * A device without a code adopts `typedCode`. Any other device keeps its own.
 */
export async function recoverLetterKeys(context, typedCode) {
  const code = parseRecoveryCode(typedCode);
  const rows = await listRecoverableRows(context, code);
  if (rows.length === 0) {
    throw new AppError('recovery_code_rejected', 'code unwraps no missing key', { field: 'code' });
  }
  const isCurrentCode = (await ensureRecoveryCode(context, code)) === code;
  if (isCurrentCode) await confirmRecoveryCode(context);
  for (const row of rows) await rewrapKey(context, row, row.key);

  // The server can hold these letters without a key, so they are pushed again.
  return context.database.runTransaction(async (transaction) => {
    const letters = await selectByIds(transaction, letterTable, listIds(rows));
    await saveRecords(transaction, 'letter', letters);
    return { letterCount: letters.length, isCurrentCode };
  });
}

/** Deletes the keys of letters and drafts that were deleted here, by sync or with their child. */
export async function deleteReleasedLetterKeys({ database, secureStore }) {
  const ids = listIds(await selectReleasedKeys(database));
  if (ids.length === 0) return;
  for (const id of ids) await secureStore.deleteValue(getKeyEntry(id));
  await database.runTransaction((transaction) => releasedKeyTable.deleteRows(transaction, ids));
}

/** Deletes every key and the recovery code. Call it while the tables still hold the IDs. */
export async function deleteAllLetterKeys({ database, secureStore }) {
  const rows = [
    ...(await selectEncryptedRows(database)),
    ...(await releasedKeyTable.selectRows(database)),
  ];
  const entries = [...listIds(rows).map(getKeyEntry), CODE_CONFIRMATION_ENTRY, CODE_ENTRY];
  for (const entry of entries) await secureStore.deleteValue(entry);
}

/** Returns the stored code. Without one, it stores `initialCode` or else a random code. */
function ensureRecoveryCode({ crypto, secureStore }, initialCode) {
  return enqueueCodeAccess(async () => {
    const storedCode = await secureStore.getValue(CODE_ENTRY);
    if (storedCode) return storedCode;
    const code = initialCode ?? encodeCode(crypto.getRandomBytes(RECOVERY_CODE_LENGTH));
    await secureStore.setValue(CODE_ENTRY, code);
    return code;
  });
}

/** Returns null unless `wrappedKey` was wrapped under `code`. */
async function unwrapKey({ crypto }, wrappedKey, code) {
  if (!wrappedKey || !code) return null;
  return crypto.decryptText(wrappedKey, await crypto.deriveKey(code)).catch(() => null);
}

async function rewrapKey(context, { id }, key) {
  const wrappedKey = await storeLetterKey(context, id, key);
  await context.database.runTransaction((transaction) =>
    updateWrappedKey(transaction, id, wrappedKey),
  );
}

/** Returns `{ id, key }` for each letter or draft whose missing key `code` unwraps. */
async function listRecoverableRows(context, code) {
  const recoverableRows = [];
  for (const row of await selectEncryptedRows(context.database)) {
    if (await getLetterKey(context, row)) continue;
    const key = await unwrapKey(context, row.wrappedKey, code);
    if (key) recoverableRows.push({ id: row.id, key });
  }
  return recoverableRows;
}

async function selectEncryptedRows(database) {
  return [
    ...(await letterTable.selectRows(database)),
    ...(await letterDraftTable.selectRows(database)),
  ];
}
