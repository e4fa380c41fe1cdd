import { isLetterLocked } from '@minnebo/domain/letters/letter.js';
import { createId } from '../common/ids.js';
import { getToday } from '../common/time.js';
import { getLetterKey, storeLetterKey } from './keys.js';

/** Returns the `id`, `wrappedKey` and `ciphertext` of a new letter or draft with its own key. */
export async function createEncryptedRow(context, content) {
  const id = createId(context);
  const wrappedKey = await storeLetterKey(context, id, await context.crypto.generateKey());
  return replaceContent(context, { id, wrappedKey }, content);
}

/** Returns `row` with `content` as its ciphertext. */
export async function replaceContent(context, row, content) {
  const key = await getLetterKey(context, row);
  return { ...row, ciphertext: await context.crypto.encryptText(JSON.stringify(content), key) };
}

/** Returns null if this device lacks the key of `row`. */
export async function decryptContent(context, row) {
  const key = await getLetterKey(context, row);
  return key && JSON.parse(await context.crypto.decryptText(row.ciphertext, key));
}

/** Returns `{ title, body }`, or null while the letter is locked or this device lacks its key. */
export async function readLetterContent(context, letter) {
  return isLetterLocked(letter, getToday(context)) ? null : decryptContent(context, letter);
}
