import { getUserId } from '../../../src/services/common/access.js';
import { recoverLetterKeys } from '../../../src/services/letters/keys.js';
import { getMemory } from '../../../src/services/memories.js';
import { createDevice } from '../../support/device.js';
import { restoreArchive } from '../../support/features/backup.js';
import { EXPECTED, readFixture, RELEASED_NOW } from '../../support/releasedFixtures.js';
import { LETTERS, OWNER_CONTENT_BEFORE_SYNC } from './expectedContent.js';
import { readOwnerContent, readUnlockedLetters } from './readers.js';

const { accounts, recoveryCode, syncedMemories } = EXPECTED;

describe('a new device that restores the JSON export of release 1.0.0', () => {
  let device;

  beforeEach(async () => {
    device = await createDevice({ now: RELEASED_NOW });
    await restoreArchive(device, device.disk.writeTemporaryFile('zip', readFixture('export.zip')));
  });

  test('has every record and file', async () => {
    // A restore assigns the exporting account's memories to the device's user.
    const userId = await getUserId(device.context);
    const memories = OWNER_CONTENT_BEFORE_SYNC.memories.map((memory) =>
      memory.authorId === accounts.owner.id ? { ...memory, authorId: userId } : memory,
    );

    expect(await readOwnerContent(device)).toMatchObject({
      ...OWNER_CONTENT_BEFORE_SYNC,
      memories,
    });
  });

  test("names the author of the contributor's memory", async () => {
    const memory = await getMemory(device.context, syncedMemories.contribution.id);

    expect(memory.authorName).toBe('Mormor');
  });

  test('decrypts every letter with the recovery code', async () => {
    await recoverLetterKeys(device.context, recoveryCode);

    expect(await readUnlockedLetters(device)).toMatchObject(LETTERS);
  });
});
