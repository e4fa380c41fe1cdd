import { getAccount } from '../../../src/services/common/session.js';
import { getFamily } from '../../../src/services/family/members.js';
import { openLetterDraft } from '../../../src/services/letters/drafts.js';
import { getRecoveryCode, isRecoveryCodeConfirmed } from '../../../src/services/letters/keys.js';
import { getEntitlement } from '../../../src/services/premium/plans.js';
import { getLatestReport } from '../../../src/services/reports.js';
import { getLanguage } from '../../../src/services/settings.js';
import { EXPECTED, sortById } from '../../support/releasedFixtures.js';
import {
  LETTERS,
  MEMBER_CONTENT_BEFORE_SYNC,
  OWNER_CONTENT_BEFORE_SYNC,
} from './expectedContent.js';
import {
  readDraftMemory,
  readFamilyContent,
  readOwnerContent,
  readUnlockedLetters,
} from './readers.js';
import { openReleasedDevice, startReleasedServer } from './scenario.js';

const { accounts, drafts, reports } = EXPECTED;
const childId = EXPECTED.child.id;

describe("the owner's device of release 1.0.0", () => {
  let owner;

  beforeEach(async () => {
    owner = await openReleasedDevice('owner-device');
  });

  test('has every record and file without a server', async () => {
    expect(await readOwnerContent(owner)).toMatchObject(OWNER_CONTENT_BEFORE_SYNC);
  });

  test('decrypts every letter', async () => {
    expect(await readUnlockedLetters(owner)).toMatchObject(LETTERS);
  });

  test.each([
    ['a new memory', { childId }, drafts.owner],
    ['an edit', { memoryId: drafts.ownerEdit.id }, drafts.ownerEdit],
  ])('reopens the draft of %s', async (_, target, expectedMemory) => {
    expect(await readDraftMemory(owner, target)).toMatchObject(expectedMemory);
  });

  test('reopens the letter draft', async () => {
    expect(await openLetterDraft(owner.context, childId)).toMatchObject(drafts.letter);
  });

  test('keeps the confirmed recovery code', async () => {
    expect(await getRecoveryCode(owner.context)).toBe(EXPECTED.recoveryCode);
    expect(await isRecoveryCodeConfirmed(owner.context)).toBe(true);
  });

  test('stays signed in with Premium', async () => {
    expect(await getAccount(owner.context)).toMatchObject(accounts.owner);
    expect(await getEntitlement(owner.context)).toMatchObject(EXPECTED.entitlement);
  });

  test('lists the members and the pending invite', async () => {
    const { members, invites } = await getFamily(owner.context, childId);

    expect(sortById(members)).toMatchObject(sortById(EXPECTED.members));
    expect(invites).toMatchObject([EXPECTED.invite]);
  });
});

describe("the member's device of release 1.0.0", () => {
  let member;

  beforeEach(async () => {
    // The server supplies the originals of the owner's memories.
    member = await openReleasedDevice('member-device', await startReleasedServer());
  });

  test('has every record and file before it syncs', async () => {
    expect(await readFamilyContent(member)).toMatchObject(MEMBER_CONTENT_BEFORE_SYNC);
  });

  test('reopens the draft', async () => {
    expect(await readDraftMemory(member, { childId })).toMatchObject(drafts.member);
  });

  test('stays signed in', async () => {
    expect(await getAccount(member.context)).toMatchObject(accounts.member);
  });

  test('keeps the chosen language', async () => {
    expect(await getLanguage(member.context)).toBe('sv');
  });

  test.each(Object.entries(reports))('keeps the %s report', async (_, report) => {
    expect(await getLatestReport(member.context, report.memoryId)).toMatchObject(report);
  });
});
