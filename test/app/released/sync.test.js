import { getLatestReport, sendQueuedReports } from '../../../src/services/reports.js';
import { listYearbookRecords } from '../../../src/services/yearbooks/yearbooks.js';
import { addYearbook } from '../../support/features/yearbooks.js';
import { EXPECTED, RELEASED_NOW } from '../../support/releasedFixtures.js';
import { createSyncedDevice, syncDevice, syncDevices } from '../../support/sync.js';
import { LETTERS, MEMBER_CONTENT_AFTER_SYNC, OWNER_CONTENT_AFTER_SYNC } from './expectedContent.js';
import {
  readDraftMemory,
  readFamilyContent,
  readOwnerContent,
  readUnlockedLetters,
} from './readers.js';
import { openReleasedDevice, startReleasedServer } from './scenario.js';

const { accounts, child, drafts, reports } = EXPECTED;

describe('after the devices and the server of release 1.0.0 sync', () => {
  let server;
  let owner;
  let member;

  beforeEach(async () => {
    server = await startReleasedServer();
    owner = await openReleasedDevice('owner-device', server);
    member = await openReleasedDevice('member-device', server);
    await syncDevices(owner, member, owner);
  });

  test("the owner has both devices' changes", async () => {
    expect(await readOwnerContent(owner)).toMatchObject(OWNER_CONTENT_AFTER_SYNC);
  });

  test("the member has both devices' changes, without the hidden memories", async () => {
    expect(await readFamilyContent(member)).toMatchObject(MEMBER_CONTENT_AFTER_SYNC);
  });

  test('no memory is pending or rejected', async () => {
    for (const device of [owner, member]) {
      const { memories } = await readFamilyContent(device);

      expect(memories.filter(({ syncState }) => syncState !== 'synced')).toEqual([]);
    }
  });

  test('the drafts keep their text and photos', async () => {
    expect(await readDraftMemory(owner, { childId: child.id })).toMatchObject(drafts.owner);
    expect(await readDraftMemory(member, { childId: child.id })).toMatchObject(drafts.member);
  });

  test("the owner's new device pulls every record and file", async () => {
    const newDevice = await createSyncedDevice(server, accounts.owner.email);

    expect(await readOwnerContent(newDevice)).toMatchObject(OWNER_CONTENT_AFTER_SYNC);
  });

  test("the owner's new device decrypts every letter", async () => {
    const newDevice = await createSyncedDevice(server, accounts.owner.email);

    expect(await readUnlockedLetters(newDevice)).toMatchObject(LETTERS);
  });

  test("the member's new device pulls every record and file", async () => {
    const newDevice = await createSyncedDevice(server, accounts.member.email);

    expect(await readFamilyContent(newDevice)).toMatchObject(MEMBER_CONTENT_AFTER_SYNC);
  });

  test('the cleared yearbook syncs when it is created again', async () => {
    const { yearType, year } = EXPECTED.clearedYearbook;
    await addYearbook(owner, child, { yearType, year });
    await syncDevice(owner);

    const newDevice = await createSyncedDevice(server, accounts.owner.email);

    expect(await listYearbookRecords(newDevice.context, child.id)).toContainEqual(
      expect.objectContaining({ yearType, year }),
    );
  });

  test('the server accepts the queued report', async () => {
    await sendQueuedReports(member.context);

    expect(await getLatestReport(member.context, reports.queued.memoryId)).toMatchObject({
      ...reports.queued,
      sentAt: RELEASED_NOW,
    });
  });
});
