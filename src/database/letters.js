import { defineTable } from './common/table.js';

export const letterTable = defineTable({
  name: 'letters',
  fields: [
    'id',
    'childId',
    'unlockDate',
    'createdAt',
    'readAt',
    'wrappedKey',
    'otherWrappedKeys',
    'ciphertext',
  ],
  jsonFields: ['otherWrappedKeys'],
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

/** Skips an ID whose letter `restoreBackup` or a pull has inserted again. */
export function selectReleasedKeys(database) {
  return releasedKeyTable.selectRows(database, 'WHERE id NOT IN (SELECT id FROM letters)');
}

// Unlike an upsert, these updates cannot bring back a row that was deleted meanwhile.

export function updateDraftWrappedKey(transaction, id, wrappedKey) {
  const sql = 'UPDATE letter_drafts SET wrapped_key = ? WHERE id = ?';
  return transaction.runStatement(sql, [wrappedKey, id]);
}

export function updateLetterWrappedKeys(transaction, id, [wrappedKey, ...otherWrappedKeys]) {
  const sql = 'UPDATE letters SET wrapped_key = ?, other_wrapped_keys = ? WHERE id = ?';
  return transaction.runStatement(sql, [wrappedKey, JSON.stringify(otherWrappedKeys), id]);
}
