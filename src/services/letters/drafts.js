import { AppError } from '@minnebo/domain/errors.js';
import { letterDraftTable, selectLetterDrafts } from '../../database/letters.js';
import { authorizeChild } from '../common/access.js';
import { createEncryptedRow, decryptContent, replaceContent } from './content.js';
import { deleteReleasedLetterKeys, getLetterKey } from './keys.js';

const EMPTY_DRAFT = { title: '', body: '', unlockDate: null };

export function hasLetterText({ title, body }) {
  return `${title}${body}`.trim() !== '';
}

/** Returns the child's `{ childId, title, body, unlockDate }`, which is empty without a draft. */
export async function openLetterDraft(context, childId) {
  await authorizeChild(context, childId, 'letter.write');
  const row = await findDraftRow(context, childId);
  return { childId, ...(row ? await decryptDraft(context, row) : EMPTY_DRAFT) };
}

/** Calls for one child must not overlap, or an older text could be stored last. */
export async function saveLetterDraft(context, { childId, ...content }) {
  const storedRow = await findDraftRow(context, childId);
  const row = storedRow
    ? await replaceContent(context, storedRow, content)
    : await createEncryptedRow(context, content);
  await context.database.runTransaction((transaction) =>
    letterDraftTable.upsertRows(transaction, [{ ...row, childId }]),
  );
}

export async function discardLetterDraft(context, { childId }) {
  await deleteLetterDraftRow(context, childId);
  await deleteReleasedLetterKeys(context);
}

export async function deleteLetterDraftRow(context, childId) {
  const row = await findDraftRow(context, childId);
  if (!row) return;
  await context.database.runTransaction((transaction) =>
    letterDraftTable.deleteRows(transaction, [row.id]),
  );
}

async function decryptDraft(context, row) {
  try {
    return await decryptContent(context, row);
  } catch (error) {
    context.logger.logError(error);
    throw new AppError('draft_unreadable', `letter draft ${row.id} cannot be decrypted`);
  }
}

/** Skips a draft whose key is missing, as after a phone transfer, so that it is not overwritten. */
async function findDraftRow(context, childId) {
  for (const row of await selectLetterDrafts(context.database, childId)) {
    if (!(await isKeyMissing(context, row))) return row;
  }
  return null;
}

/** A key that the secure store fails to read is not missing, so its draft can be discarded. */
async function isKeyMissing(context, row) {
  try {
    return (await getLetterKey(context, row)) === null;
  } catch {
    return false;
  }
}
