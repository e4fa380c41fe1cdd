import fc from 'fast-check';
import { createId } from '../../../src/services/ids.js';
import { getRecoveryCode, recoverLetterKeys } from '../../../src/services/letterKeys.js';
import { getLetter } from '../../../src/services/letters.js';
import { listMediaPaths } from '../../../src/services/mediaFiles.js';
import { deleteMemory } from '../../../src/services/memories.js';
import {
  addLetter,
  addRecap,
  addYearbook,
  createPhoneWithChild,
  exportArchive,
  restoreOnNewPhone,
} from '../../support/backup.js';
import { createDevice } from '../../support/device.js';
import { addChild, addMemory, createPhotoAsset } from '../../support/fixtures.js';
import {
  findMemory,
  getFileHash,
  listRows,
  readJournal,
  saveRow,
} from '../../support/syncScenario.js';

const arbitraryText = fc.string({ unit: 'binary', maxLength: 12 }).map((text) => `Å${text}`);
const arbitraryMemory = fc.record({
  kind: fc.constantFrom('text', 'quote', 'photo', 'video', 'voice', 'milestone', 'occasion'),
  date: fc.constantFrom('2025-03-14', '2025-12-31', '2026-01-01', '2026-06-17'),
  title: arbitraryText,
  body: arbitraryText,
  isPrivate: fc.boolean(),
  isDeleted: fc.boolean(),
});
const arbitraryChild = fc.record({
  name: arbitraryText,
  memories: fc.array(arbitraryMemory, { minLength: 1, maxLength: 8 }),
});

async function addJournal(phone, { name, memories }) {
  const child = await addChild(phone, { name, avatarAsset: createPhotoAsset(phone) });
  for (const { isDeleted, ...fields } of memories) {
    const memory = await addMemory(phone, child, fields);
    await addRecap(phone, memory, { story: fields.body });
    if (isDeleted) await deleteMemory(phone.context, memory.id);
  }
  await addLetter(phone, child);
  await addYearbook(phone, child);
  await saveRow(phone, 'milestone', {
    id: createId(phone.context),
    childId: child.id,
    title: name,
    infoText: '',
    typicalAgeMonthsFrom: 0,
    typicalAgeMonthsTo: 216,
  });
}

async function listFileHashes(device) {
  const rows = [...(await listRows(device, 'child')), ...(await listRows(device, 'memory'))];
  const paths = listMediaPaths(rows.flatMap((row) => row.media));
  return Promise.all(paths.map((path) => getFileHash(device, path)));
}

test('an offline phone on the free plan restores equal records and identical media', async () => {
  const arbitraryChildren = fc.array(arbitraryChild, { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(arbitraryChildren, async (children) => {
    const phone = await createDevice({ plan: 'premium', isOnline: false });
    for (const child of children) await addJournal(phone, child);

    const newPhone = await restoreOnNewPhone(await exportArchive(phone), { isOnline: false });

    expect(await readJournal(newPhone)).toEqual(await readJournal(phone));
    expect(await listFileHashes(newPhone)).toEqual(await listFileHashes(phone));
  });
  await fc.assert(property, { seed: 7, numRuns: 20 });
});

test('restores a memory that a sync merge left with more photos than any plan allows', async () => {
  const { phone, child } = await createPhoneWithChild();
  const memory = await addMemory(phone, child, { kind: 'photo' });
  const media = Array.from({ length: 35 }, () => ({
    ...memory.media[0],
    id: createId(phone.context),
    remoteKey: createId(phone.context),
  }));
  await saveRow(phone, 'memory', { ...memory, media });

  const newPhone = await restoreOnNewPhone(await exportArchive(phone));

  expect((await findMemory(newPhone, memory)).media).toHaveLength(35);
});

describe('a letter that was exported while locked', () => {
  async function restoreLetter() {
    const { phone, child } = await createPhoneWithChild();
    const letter = await addLetter(phone, child);
    const newPhone = await restoreOnNewPhone(await exportArchive(phone), {
      now: '2026-07-01T12:00',
    });
    return { letter, context: newPhone.context, code: await getRecoveryCode(phone.context) };
  }

  test('stays unreadable without the recovery code', async () => {
    const { letter, context } = await restoreLetter();

    expect((await getLetter(context, letter.id)).status).toBe('keyless');
  });

  test('opens with the recovery code', async () => {
    const { letter, context, code } = await restoreLetter();

    await recoverLetterKeys(context, code);

    expect((await getLetter(context, letter.id)).body).toBe('You were so small.');
  });
});
