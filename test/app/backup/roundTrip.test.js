import fc from 'fast-check';
import { createId } from '../../../src/services/common/ids.js';
import { getRecoveryCode, recoverLetterKeys } from '../../../src/services/letters/keys.js';
import { getLetter } from '../../../src/services/letters/letters.js';
import { listMediaPaths } from '../../../src/services/media/files.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { createDevice, createDeviceWithChild } from '../../support/device.js';
import { addRecap, exportArchive, restoreOnNewPhone } from '../../support/features/backup.js';
import { addLetter, UNLOCK_TIME } from '../../support/features/letters.js';
import { addCustomMilestone } from '../../support/features/milestones.js';
import { addYearbook } from '../../support/features/yearbooks.js';
import { addChild, addMemory, createPhotoAsset } from '../../support/fixtures.js';
import { getFileHash } from '../../support/storage.js';
import { findMemory, listRows, readJournal, saveRow } from '../../support/syncScenario.js';

const textArbitrary = fc.string({ unit: 'binary', maxLength: 12 }).map((text) => `Å${text}`);
const memoryArbitrary = fc.record({
  kind: fc.constantFrom('text', 'quote', 'photo', 'video', 'voice', 'milestone', 'occasion'),
  date: fc.constantFrom('2025-03-14', '2025-12-31', '2026-01-01', '2026-06-17'),
  title: textArbitrary,
  body: textArbitrary,
  isPrivate: fc.boolean(),
  isDeleted: fc.boolean(),
});
const childArbitrary = fc.record({
  name: textArbitrary,
  memories: fc.array(memoryArbitrary, { minLength: 1, maxLength: 8 }),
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
  await addCustomMilestone(phone, child, { title: name });
}

async function listFileHashes(device) {
  const rows = [...(await listRows(device, 'child')), ...(await listRows(device, 'memory'))];
  const paths = listMediaPaths(rows.flatMap((row) => row.media));
  return Promise.all(paths.map((path) => getFileHash(device, path)));
}

test('an offline phone on the free plan restores equal records and identical media', async () => {
  const childrenArbitrary = fc.array(childArbitrary, { minLength: 1, maxLength: 3 });
  const property = fc.asyncProperty(childrenArbitrary, async (children) => {
    const phone = await createDevice({ plan: 'premium', isOnline: false });
    for (const child of children) await addJournal(phone, child);

    const newPhone = await restoreOnNewPhone(await exportArchive(phone), { isOnline: false });

    expect(await readJournal(newPhone)).toEqual(await readJournal(phone));
    expect(await listFileHashes(newPhone)).toEqual(await listFileHashes(phone));
  });
  await fc.assert(property, { seed: 7, numRuns: 20 });
});

test('restores a memory that a sync merge left with more photos than any plan allows', async () => {
  const { device: phone, child } = await createDeviceWithChild();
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
    const { device: phone, child } = await createDeviceWithChild();
    const letter = await addLetter(phone, child);
    const newPhone = await restoreOnNewPhone(await exportArchive(phone), { now: UNLOCK_TIME });
    return { letter, context: newPhone.context, code: await getRecoveryCode(phone.context) };
  }

  test('stays unreadable without the recovery code', async () => {
    const { letter, context } = await restoreLetter();

    expect((await getLetter(context, letter.id)).status).toBe('keyless');
  });

  test('opens with the recovery code', async () => {
    const { letter, context, code } = await restoreLetter();

    await recoverLetterKeys(context, code);

    expect((await getLetter(context, letter.id)).body).toBe('You fell asleep in the blueberries.');
  });
});
