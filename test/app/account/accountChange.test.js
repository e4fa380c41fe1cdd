import { screen } from '@testing-library/react-native';
import { deleteAllData } from '../../../src/services/account/deleteAllData.js';
import { getLastBackup } from '../../../src/services/backup/backupStatus.js';
import { getChild } from '../../../src/services/common/access.js';
import { getFamily } from '../../../src/services/family/members.js';
import { enableSync } from '../../../src/services/sync/index.js';
import { refreshMembers } from '../../../src/services/sync/pull/members.js';
import { HTML_OPTIONS, readExportedText } from '../../support/features/backup.js';
import { MEMBER_EMAIL, startContributionScenario } from '../../support/features/family.js';
import { renderApp } from '../../support/renderApp.js';
import { completeSignIn } from '../../support/signIn.js';
import {
  createSyncedDevice,
  signInDevice,
  signInWithCode,
  syncDevice,
} from '../../support/sync.js';
import {
  addOwnerPhone,
  findMemory,
  listTitles,
  OTHER_EMAIL,
  OWNER_EMAIL,
} from '../../support/syncScenario.js';

let server;
let owner;
let member;
let child;
let memory;

beforeEach(async () => {
  ({ server, owner, member, child, memory } = await startContributionScenario());
});

async function deleteAccountElsewhere(email) {
  const { context } = await createSyncedDevice(server, email);
  await deleteAllData(context, { confirmationText: 'DELETE' });
}

describe('signing in after the account was deleted on another phone', () => {
  beforeEach(() => deleteAccountElsewhere(OWNER_EMAIL));

  test('leaves the journal without a backup', async () => {
    await signInWithCode(owner, server, OWNER_EMAIL);
    await syncDevice(owner);

    expect(await getLastBackup(owner.context)).toBeNull();
  });

  test('leaves the child unshared and without members', async () => {
    await signInWithCode(owner, server, OWNER_EMAIL);

    expect(await getFamily(owner.context, child.id)).toEqual({ members: [], invites: [] });
    expect((await getChild(owner.context, child.id)).sharedCloud).toBe(false);
  });

  test("keeps the authors' names", async () => {
    await signInWithCode(owner, server, OWNER_EMAIL);

    expect((await findMemory(owner, memory)).authorName).toBe('Mormor');
  });

  test('lets sync upload the journal again', async () => {
    await signInDevice(owner, server, OWNER_EMAIL);
    await syncDevice(owner);

    expect(await listTitles(await addOwnerPhone(server))).toEqual(['At the lake']);
  });

  test('says that the journal is only on this phone', async () => {
    await renderApp(owner, { initialUrl: '/sign-in' });

    await completeSignIn(server, OWNER_EMAIL);

    expect(
      await screen.findByRole('heading', { name: 'The journal is only on this phone' }),
    ).toBeOnTheScreen();
  });
});

test("signing in after a member's account was deleted ends the access", async () => {
  await deleteAccountElsewhere(MEMBER_EMAIL);

  await signInWithCode(member, server, MEMBER_EMAIL);

  expect((await getChild(member.context, child.id)).accessStatus).toBe('removed');
});

test('an empty phone downloads the journal after a sign-in with a wrong address', async () => {
  const phone = await createSyncedDevice(server, OTHER_EMAIL);

  await signInDevice(phone, server, OWNER_EMAIL);
  await syncDevice(phone);

  expect(await listTitles(phone)).toEqual(['At the lake']);
});

test('a journal whose account still exists needs a confirmation for another account', async () => {
  await signInWithCode(owner, server, OTHER_EMAIL);

  await expect(enableSync(owner.context)).rejects.toMatchObject({
    code: 'confirmation_required',
  });
});

describe('the memory of a contributor who has deleted their account', () => {
  beforeEach(async () => {
    await deleteAccountElsewhere(MEMBER_EMAIL);
    await refreshMembers(owner.context, child.id);
  });

  test('is by a former member on the Timeline', async () => {
    await renderApp(owner);

    expect(await screen.findByText('By a former member')).toBeOnTheScreen();
  });

  test('is by a former member in an HTML export', async () => {
    expect((await readExportedText(owner, HTML_OPTIONS)).includes('By a former member')).toBe(true);
  });
});
