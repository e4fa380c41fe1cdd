import { formatCode } from '@minnebo/domain/crockfordCode.js';
import { AppError } from '@minnebo/domain/errors.js';
import { parseRecoveryCode } from '@minnebo/domain/letters/recoveryCode.js';
import { saveRecords } from '../../database/common/records.js';
import { selectByIds } from '../../database/common/table.js';
import {
  letterDraftTable,
  letterTable,
  releasedKeyTable,
  selectReleasedKeys,
  updateDraftWrappedKey,
  updateLetterWrappedKeys,
} from '../../database/letters.js';
import { listIds } from '../../utils/collections.js';
import {
  addRecoveryCodes,
  deleteRecoveryCodes,
  ensureRecoveryCode,
  listRecoveryCodes,
} from './recoveryCodes.js';

// Names of entries in the secure store.
const CODE_CONFIRMATION_ENTRY = 'letterRecoveryCodeConfirmed';
const getKeyEntry = (letterId) => `letterKey.${letterId}`;

/** Returns the key of a letter or draft row, or null if this device lacks it. Runs no query. */
export async function getLetterKey(context, row) {
  const storedKey = await context.secureStore.getValue(getKeyEntry(row.id));
  if (storedKey) return storedKey;
  for (const code of await listRecoveryCodes(context)) {
    const key = await unwrapKey(context, row, code);
    if (key) return key;
  }
  return null;
}

/** Puts `key` in the secure store, and returns the row's `wrappedKey`. Runs no query. */
export async function storeLetterKey(context, letterId, key) {
  await context.secureStore.setValue(getKeyEntry(letterId), key);
  return wrapKey(context, key, await ensureRecoveryCode(context));
}

export async function countKeylessLetters(context) {
  return (await listLetterKeys(context)).filter((key) => key === null).length;
}

/** Returns the formatted current code, or null if this device has no letter's key. */
export async function getRecoveryCode(context) {
  const [code] = await listRecoveryCodes(context);
  return code && (await listLetterKeys(context)).some(Boolean) ? formatCode(code) : null;
}

/** Wraps every known letter key under every known recovery code, so each code opens all letters. */
export async function rewrapLetterKeys(context) {
  for (const letter of await letterTable.selectRows(context.database)) {
    const key = await getLetterKey(context, letter);
    if (!key) continue;
    await ensureRecoveryCode(context);
    await addMissingWrappedKeys(context, letter, key);
  }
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
  const isCurrentCode = (await addRecoveryCodes(context, [code])) === code;
  if (isCurrentCode) await confirmRecoveryCode(context);
  for (const row of rows) await storeRecoveredKey(context, row);
  await rewrapLetterKeys(context);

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

/** Deletes every key and recovery code. Call it while the tables still hold the IDs. */
export async function deleteAllLetterKeys(context) {
  const { database, secureStore } = context;
  const rows = [
    ...(await selectEncryptedRows(database)),
    ...(await releasedKeyTable.selectRows(database)),
  ];
  const entries = [...listIds(rows).map(getKeyEntry), CODE_CONFIRMATION_ENTRY];
  for (const entry of entries) await secureStore.deleteValue(entry);
  await deleteRecoveryCodes(context);
}

async function listLetterKeys(context) {
  const letters = await letterTable.selectRows(context.database);
  return Promise.all(letters.map((letter) => getLetterKey(context, letter)));
}

async function wrapKey({ crypto }, key, code) {
  return crypto.encryptText(key, await crypto.deriveKey(code));
}

/** Returns null unless the key of `row` is wrapped under `code`. */
async function unwrapKey({ crypto }, row, code) {
  const wrappingKey = await crypto.deriveKey(code);
  for (const wrappedKey of listWrappedKeys(row)) {
    const key = await crypto.decryptText(wrappedKey, wrappingKey).catch(() => null);
    if (key) return key;
  }
  return null;
}

function listWrappedKeys({ wrappedKey, otherWrappedKeys }) {
  return [wrappedKey, ...(otherWrappedKeys ?? [])].filter(Boolean);
}

/** Keeps the existing wrapped keys of `letter`, whose codes may be unknown to this device. */
async function addMissingWrappedKeys(context, letter, key) {
  const addedKeys = [];
  for (const code of await listRecoveryCodes(context)) {
    if (!(await unwrapKey(context, letter, code))) {
      addedKeys.push(await wrapKey(context, key, code));
    }
  }
  if (addedKeys.length === 0) return;
  await context.database.runTransaction((transaction) =>
    updateLetterWrappedKeys(transaction, letter.id, [...addedKeys, ...listWrappedKeys(letter)]),
  );
}

/** A draft has one wrapped key, which is under the current code. */
async function storeRecoveredKey(context, { id, key }) {
  const wrappedKey = await storeLetterKey(context, id, key);
  await context.database.runTransaction((transaction) =>
    updateDraftWrappedKey(transaction, id, wrappedKey),
  );
}

/** Returns `{ id, key }` for each letter or draft whose missing key `code` unwraps. */
async function listRecoverableRows(context, code) {
  const recoverableRows = [];
  for (const row of await selectEncryptedRows(context.database)) {
    if (await getLetterKey(context, row)) continue;
    const key = await unwrapKey(context, row, code);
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
