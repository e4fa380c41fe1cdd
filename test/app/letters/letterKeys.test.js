import { letterTable } from '../../../src/database/letters.js';
import { deleteChild } from '../../../src/services/children/childDeletion.js';
import { openLetterDraft, saveLetterDraft } from '../../../src/services/letters/drafts.js';
import {
  countKeylessLetters,
  deleteAllLetterKeys,
  deleteReleasedLetterKeys,
  getRecoveryCode,
  recoverLetterKeys,
  rewrapLetterKeys,
} from '../../../src/services/letters/keys.js';
import { deleteLetter, getLetter } from '../../../src/services/letters/letters.js';
import { createDevice, createDeviceWithChild } from '../../support/device.js';
import {
  addLetter,
  clearSecureStore,
  createDeviceWithLetter,
  UNLOCK_TIME,
} from '../../support/features/letters.js';
import { addChild } from '../../support/fixtures.js';

const WRONG_CODE = '0000-1111-2222-3333-4444-5555';

const listEntryNames = (device) => [...device.adapters.secureStore.values.keys()];
const selectLetterRows = (device) => letterTable.selectRows(device.context.database);

function insertLetterRows(device, rows) {
  return device.context.database.runTransaction((transaction) =>
    letterTable.upsertRows(transaction, rows),
  );
}

describe('the recovery code', () => {
  test('is null without letters', async () => {
    const device = await createDevice();

    expect(await getRecoveryCode(device.context)).toBeNull();
  });

  test('opens a letter on a phone with an empty secure store', async () => {
    const { device, letter, code } = await createDeviceWithLetter();
    clearSecureStore(device);
    device.adapters.clock.setNow(UNLOCK_TIME);
    expect((await getLetter(device.context, letter.id)).status).toBe('keyless');

    await recoverLetterKeys(device.context, code);

    expect((await getLetter(device.context, letter.id)).body).toBe(
      'You fell asleep in the blueberries.',
    );
  });

  test('does not open a letter before unlockDate', async () => {
    const { device, letter, code } = await createDeviceWithLetter();
    clearSecureStore(device);

    await recoverLetterKeys(device.context, code);

    expect(await getLetter(device.context, letter.id)).not.toHaveProperty('body');
  });

  test('opens a draft', async () => {
    const { device, child, code } = await createDeviceWithLetter();
    await saveLetterDraft(device.context, { childId: child.id, title: '', body: 'Dear Mira' });
    clearSecureStore(device);

    await recoverLetterKeys(device.context, code);

    expect((await openLetterDraft(device.context, child.id)).body).toBe('Dear Mira');
  });

  test('becomes the code of a phone that has none', async () => {
    const { device, code } = await createDeviceWithLetter();
    clearSecureStore(device);
    expect(await getRecoveryCode(device.context)).toBeNull();

    await recoverLetterKeys(device.context, code);

    expect(await getRecoveryCode(device.context)).toBe(code);
  });

  test('changes nothing when it is wrong', async () => {
    const { device } = await createDeviceWithLetter();
    clearSecureStore(device);
    const expectedRows = await selectLetterRows(device);

    await expect(recoverLetterKeys(device.context, WRONG_CODE)).rejects.toMatchObject({
      code: 'recovery_code_rejected',
    });

    expect(await selectLetterRows(device)).toEqual(expectedRows);
    expect(listEntryNames(device)).toEqual([]);
  });

  test('is created once for concurrent first letters', async () => {
    const { device, child } = await createDeviceWithChild();
    await Promise.all([addLetter(device, child), addLetter(device, child)]);
    const code = device.adapters.secureStore.values.get('letterRecoveryCode');
    clearSecureStore(device);

    expect((await recoverLetterKeys(device.context, code)).letterCount).toBe(2);
  });
});

describe('letters under two codes', () => {
  async function createDeviceWithTwoCodes() {
    const { device, child, code: oldCode } = await createDeviceWithLetter();
    const oldRows = await selectLetterRows(device);
    clearSecureStore(device);
    await addLetter(device, child);
    return { device, oldRows, oldCode, newCode: await getRecoveryCode(device.context) };
  }

  test('the phone keeps its own code', async () => {
    const { device, oldCode, newCode } = await createDeviceWithTwoCodes();

    const result = await recoverLetterKeys(device.context, oldCode);

    expect(result).toEqual({ letterCount: 1, isCurrentCode: false });
    expect(await getRecoveryCode(device.context)).toBe(newCode);
  });

  test('the new code opens both once the old code was entered', async () => {
    const { device, oldCode, newCode } = await createDeviceWithTwoCodes();
    await recoverLetterKeys(device.context, oldCode);
    clearSecureStore(device);

    expect((await recoverLetterKeys(device.context, newCode)).letterCount).toBe(2);
  });

  test('each code opens its own letter on a third phone', async () => {
    const { device, oldCode, newCode } = await createDeviceWithTwoCodes();
    clearSecureStore(device);

    await recoverLetterKeys(device.context, newCode);
    expect(await countKeylessLetters(device.context)).toBe(1);
    await recoverLetterKeys(device.context, oldCode);

    expect(await countKeylessLetters(device.context)).toBe(0);
  });

  test('rewrapLetterKeys makes the current code open a row from an older backup', async () => {
    const { device, oldRows, oldCode, newCode } = await createDeviceWithTwoCodes();
    await recoverLetterKeys(device.context, oldCode);
    await insertLetterRows(device, oldRows);

    await rewrapLetterKeys(device.context);

    clearSecureStore(device);
    expect((await recoverLetterKeys(device.context, newCode)).letterCount).toBe(2);
  });
});

describe('key deletion', () => {
  test('deleteLetter deletes the key', async () => {
    const { device, letter } = await createDeviceWithLetter();

    await deleteLetter(device.context, letter.id);

    expect(listEntryNames(device)).toEqual(['letterRecoveryCode']);
  });

  test('a deleted letter that is restored on the same phone needs no typed code', async () => {
    const { device, letter } = await createDeviceWithLetter();
    const rows = await selectLetterRows(device);
    await deleteLetter(device.context, letter.id);

    await insertLetterRows(device, rows);

    expect(await countKeylessLetters(device.context)).toBe(0);
  });

  test('deleteReleasedLetterKeys deletes only the keys of a deleted child', async () => {
    const { device, child } = await createDeviceWithLetter();
    const siblingLetter = await addLetter(device, await addChild(device, { name: 'Elias' }));
    await deleteChild(device.context, { id: child.id, confirmationText: 'Mira' });

    await deleteReleasedLetterKeys(device.context);

    expect(listEntryNames(device)).toEqual(['letterRecoveryCode', `letterKey.${siblingLetter.id}`]);
  });

  test('deleteAllLetterKeys empties the secure store', async () => {
    const { device, child } = await createDeviceWithLetter();
    const sibling = await addChild(device, { name: 'Elias' });
    await addLetter(device, sibling);
    await saveLetterDraft(device.context, { childId: sibling.id, title: '', body: 'Dear Elias' });
    await deleteChild(device.context, { id: child.id, confirmationText: 'Mira' });

    await deleteAllLetterKeys(device.context);

    expect(listEntryNames(device)).toEqual([]);
  });
});
