import { AppError } from '@minnebo/domain/errors.js';
import { isLetterLocked, validateLetter } from '@minnebo/domain/letters/letter.js';
import { normalizeLine, normalizeParagraphs } from '@minnebo/domain/text.js';
import { purgeRecords, saveRecords } from '../../database/common/records.js';
import { selectById } from '../../database/common/table.js';
import { letterTable, selectLetters } from '../../database/letters.js';
import { authorizeChild } from '../common/access.js';
import { runInTransaction } from '../common/journal.js';
import { getTimestamp, getToday } from '../common/time.js';
import { assertChildHasFeature } from '../premium/plans.js';
import { createEncryptedRow, readLetterContent } from './content.js';
import { deleteLetterDraftRow } from './drafts.js';
import { deleteReleasedLetterKeys, getLetterKey, isRecoveryCodeConfirmed } from './keys.js';

// A described letter is `{ id, childId, unlockDate, createdAt, readAt, hasKey, status }`. `status`
// is locked, keyless, damaged or open, and only an open letter has `title` and `body`. A device holds only
// its user's letters, so only writing one needs a role.

/** Returns the child's described letters in the order of their unlock dates. */
export async function listLetters(context, childId) {
  const letters = await selectLetters(context.database, childId);
  return Promise.all(letters.map((letter) => describeLetter(context, letter)));
}

export async function getLetter(context, id) {
  return describeLetter(context, await getLetterRow(context, id));
}

/** Returns the normalized draft, or throws if it cannot be locked. */
export async function validateLetterDraft(context, { childId, title, body, unlockDate }) {
  const child = await authorizeChild(context, childId, 'letter.write');
  await assertChildHasFeature(context, child, 'letters');
  const fields = { title: normalizeLine(title), body: normalizeParagraphs(body), unlockDate };
  validateLetter(fields, getToday(context));
  return { childId, ...fields };
}

/** Replaces the child's draft with a locked letter. Returns `{ id, isCodeConfirmed }`. */
export async function lockLetter(context, draft) {
  const { childId, unlockDate, title, body } = await validateLetterDraft(context, draft);
  const row = await createEncryptedRow(context, { title, body });
  const isCodeConfirmed = await isRecoveryCodeConfirmed(context);
  await runInTransaction(context, async (transactionContext) => {
    await deleteLetterDraftRow(transactionContext, childId);
    await saveRecords(transactionContext.database, 'letter', [
      { ...row, childId, unlockDate, createdAt: getTimestamp(context) },
    ]);
  });
  await deleteReleasedLetterKeys(context);
  return { id: row.id, isCodeConfirmed };
}

/** Sets `readAt`, which syncs and hides the Timeline's notice of an unlocked letter. */
export function markLetterRead(context, id) {
  return context.database.runTransaction(async (transaction) => {
    const letter = await selectById(transaction, letterTable, id);
    if (!letter || letter.readAt) return;
    await saveRecords(transaction, 'letter', [{ ...letter, readAt: getTimestamp(context) }]);
  });
}

export async function deleteLetter(context, id) {
  const letter = await getLetterRow(context, id);
  await context.database.runTransaction((transaction) =>
    purgeRecords(transaction, 'letter', [letter]),
  );
  await deleteReleasedLetterKeys(context);
}

async function getLetterRow(context, id) {
  const letter = await selectById(context.database, letterTable, id);
  if (!letter) throw new AppError('not_found', `letterId ${id} does not exist`);
  return letter;
}

async function describeLetter(context, letter) {
  const { id, childId, unlockDate, createdAt, readAt } = letter;
  const hasKey = (await getLetterKey(context, letter)) !== null;
  const metadata = { id, childId, unlockDate, createdAt, readAt, hasKey };
  if (isLetterLocked(letter, getToday(context))) return { ...metadata, status: 'locked' };
  if (!hasKey) return { ...metadata, status: 'keyless' };
  // One ciphertext that fails authentication must not hide the other letters.
  const content = await readLetterContent(context, letter).catch(() => null);
  return { ...content, ...metadata, status: content ? 'open' : 'damaged' };
}
