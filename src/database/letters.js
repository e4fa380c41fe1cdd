import { defineTable } from './table.js';

export const letterTable = defineTable({
  name: 'letters',
  fields: ['id', 'childId', 'unlockDate', 'createdAt', 'wrappedKey', 'ciphertext'],
});

export const letterDraftTable = defineTable({
  name: 'letter_drafts',
  fields: ['id', 'childId', 'wrappedKey', 'ciphertext'],
});

export const releasedKeyTable = defineTable({ name: 'released_letter_keys', fields: ['id'] });

export function selectLetters(database, childId) {
  return letterTable.selectRows(database, 'WHERE child_id = ? ORDER BY unlock_date, id', [childId]);
}

/** Newest first. */
export function selectLetterDrafts(database, childId) {
  return letterDraftTable.selectRows(database, 'WHERE child_id = ? ORDER BY id DESC', [childId]);
}

/** Skips a letter that a restore or a pull has brought back. */
export function selectReleasedKeys(database) {
  return releasedKeyTable.selectRows(database, 'WHERE id NOT IN (SELECT id FROM letters)');
}

/** `id` is a letter or a draft. An update cannot bring back a row that was deleted meanwhile. */
export async function updateWrappedKey(transaction, id, wrappedKey) {
  for (const tableName of ['letters', 'letter_drafts']) {
    const sql = `UPDATE ${tableName} SET wrapped_key = ? WHERE id = ?`;
    await transaction.runStatement(sql, [wrappedKey, id]);
  }
}
