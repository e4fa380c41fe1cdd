import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { letterTable } from '../../../src/database/letters.js';
import {
  discardLetterDraft,
  openLetterDraft,
  saveLetterDraft,
} from '../../../src/services/letters/drafts.js';
import { getLetter, listLetters } from '../../../src/services/letters/letters.js';
import { getTimelinePage } from '../../../src/services/timeline.js';
import { createDevice, createDeviceWithChild } from '../../support/device.js';
import { addLetter, createDeviceWithLetter, UNLOCK_TIME } from '../../support/features/letters.js';
import { setMembership } from '../../support/features/membership.js';
import { addChild } from '../../support/fixtures.js';
import { readDatabaseFiles } from '../../support/storage.js';

const DRAFT = {
  title: 'For your birthday',
  body: 'You fell asleep in the blueberries.',
  unlockDate: null,
};

async function createDeviceWithDraft() {
  const { device, child } = await createDeviceWithChild();
  await saveLetterDraft(device.context, { childId: child.id, ...DRAFT });
  return { device, child };
}

describe('a locked letter', () => {
  test('is listed without its title and body until the last second before unlockDate', async () => {
    const { device, child, letter } = await createDeviceWithLetter();
    device.adapters.clock.setNow('2026-06-17T23:59:59');

    expect(await listLetters(device.context, child.id)).toEqual([
      {
        id: letter.id,
        childId: child.id,
        unlockDate: '2026-06-18',
        createdAt: expect.any(String),
        hasKey: true,
        readAt: null,
        status: 'locked',
      },
    ]);
  });

  test('opens at local midnight on unlockDate', async () => {
    const { device, letter } = await createDeviceWithLetter({ body: 'Älskade du 💛\n\nKram' });
    device.adapters.clock.setNow('2026-06-18T00:00:00');

    expect(await getLetter(device.context, letter.id)).toMatchObject({
      status: 'open',
      title: 'For your birthday',
      body: 'Älskade du 💛\n\nKram',
    });
  });

  test('opens after Premium has lapsed', async () => {
    const { device, letter } = await createDeviceWithLetter();
    device.adapters.billing.setPlan('lapsed');
    device.adapters.clock.setNow(UNLOCK_TIME);

    expect((await getLetter(device.context, letter.id)).status).toBe('open');
  });

  test('leaves its text, key and recovery code in no database file', async () => {
    const { device, child } = await createDeviceWithDraft();
    await addLetter(device, child);

    const fileContent = readDatabaseFiles(device);

    const secrets = [
      'For your birthday',
      'blueberries',
      ...device.adapters.secureStore.values.values(),
    ];
    expect(fileContent.includes('2026-06-18')).toBe(true);
    expect(secrets.filter((secret) => fileContent.includes(secret))).toEqual([]);
  });

  test('is not a search result', async () => {
    const { device, child } = await createDeviceWithLetter();

    const page = await getTimelinePage(device.context, {
      childId: child.id,
      searchText: 'blueberries',
    });

    expect(page.memories).toEqual([]);
  });

  test('fits the record schema at the maximum length', async () => {
    const { device } = await createDeviceWithLetter({
      title: '\u0001'.repeat(80),
      body: '\u0001'.repeat(8000),
    });

    const [row] = await letterTable.selectRows(device.context.database);

    expect(RECORD_TYPES.letter.schema.safeParse(row).success).toBe(true);
  });
});

describe('lockLetter', () => {
  test.each([
    ['a blank body', { body: ' \n ' }, 'body_required'],
    ['a body of 8,001 characters', { body: 'a'.repeat(8001) }, 'text_too_long'],
    ['a title of 81 characters', { title: 'a'.repeat(81) }, 'text_too_long'],
    ['a missing unlockDate', { unlockDate: null }, 'unlockDate_required'],
    ['a nonexistent unlockDate', { unlockDate: '2027-02-30' }, 'date_invalid'],
    ['an unlockDate of today', { unlockDate: '2026-06-17' }, 'unlock_date_passed'],
  ])('rejects %s', async (description, fields, code) => {
    const { device, child } = await createDeviceWithChild();

    await expect(addLetter(device, child, fields)).rejects.toMatchObject({ code });
  });

  test.each(['free', 'lapsed'])('requires Premium on the %s plan', async (plan) => {
    const device = await createDevice({ plan });

    await expect(addLetter(device, await addChild(device))).rejects.toMatchObject({
      code: 'premium_required',
    });
  });

  test('deletes the draft', async () => {
    const { device, child } = await createDeviceWithDraft();

    await addLetter(device, child);

    expect((await openLetterDraft(device.context, child.id)).body).toBe('');
  });

  test('keeps the draft when the disk is full', async () => {
    const { device, child } = await createDeviceWithDraft();
    device.adapters.sqlite.setDiskFull(true);

    await expect(addLetter(device, child)).rejects.toThrow('disk is full');

    expect(await openLetterDraft(device.context, child.id)).toMatchObject(DRAFT);
  });
});

describe('a draft', () => {
  test('belongs to one child', async () => {
    const { device } = await createDeviceWithDraft();
    const sibling = await addChild(device, { name: 'Elias' });

    expect((await openLetterDraft(device.context, sibling.id)).body).toBe('');
  });

  test('loses its key when it is discarded', async () => {
    const { device, child } = await createDeviceWithDraft();

    await discardLetterDraft(device.context, { childId: child.id });

    expect([...device.adapters.secureStore.values.keys()]).toEqual(['letterRecoveryCode']);
  });
});

test('a damaged ciphertext does not hide the other letters', async () => {
  const { device, child } = await createDeviceWithLetter();
  const { database } = device.context;
  const [row] = await letterTable.selectRows(database);
  await database.runTransaction((transaction) =>
    letterTable.upsertRows(transaction, [{ ...row, ciphertext: row.ciphertext.slice(4) }]),
  );
  await addLetter(device, child);
  device.adapters.clock.setNow(UNLOCK_TIME);

  const letters = await listLetters(device.context, child.id);

  expect(letters.map(({ status }) => status)).toEqual(['damaged', 'open']);
});

test('a contributor cannot lock a letter', async () => {
  const { device, child } = await createDeviceWithLetter();
  await setMembership(device, child, { role: 'contributor' });

  await expect(addLetter(device, child)).rejects.toMatchObject({ code: 'forbidden' });
});
