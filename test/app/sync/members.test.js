import { selectDraft } from '../../../src/database/drafts.js';
import { updateDisplayName } from '../../../src/services/account/account.js';
import { openDraft, saveDraft } from '../../../src/services/composer/drafts.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { downloadOriginal } from '../../../src/services/sync/files/originals.js';
import { addMemory } from '../../support/fixtures.js';
import { countMediaFiles, dumpDatabase, getFileHash } from '../../support/storage.js';
import { addMember, joinFamily, syncDevice, syncDevices } from '../../support/sync.js';
import {
  changeRole,
  editMemory,
  expectNoFurtherChange,
  findMemory,
  listRows,
  listTitles,
  removeMember,
  startOwnerScenario,
  switchAccount,
} from '../../support/syncScenario.js';

let server;
let owner;
let contributor;
let child;
let ownerMemory;
let contributedMemory;

beforeEach(async () => {
  ({ server, phone: owner, child } = await startOwnerScenario());
  ownerMemory = await addMemory(owner, child, { kind: 'photo', title: 'By the owner' });
  contributor = await joinFamily({ server, owner, child, role: 'contributor' });
  contributedMemory = await addMemory(contributor, child, { title: 'Contributed' });
  await syncDevices(contributor, owner);
});

test('a family device downloads an original only when it is opened', async () => {
  const [item] = (await findMemory(contributor, ownerMemory)).media;
  expect(item).toMatchObject({ localPath: null, thumbnailPath: expect.any(String) });

  const localPath = await downloadOriginal(contributor.context, item);

  expect(await getFileHash(contributor, localPath)).toBe(ownerMemory.media[0].checksum);
});

test('an original cannot be downloaded once its memory is private', async () => {
  const [item] = (await findMemory(contributor, ownerMemory)).media;
  await editMemory(owner, ownerMemory, { isPrivate: true });
  await syncDevice(owner);

  await expect(downloadOriginal(contributor.context, item)).rejects.toMatchObject({
    code: 'not_found',
  });
});

test.each([
  ['private', () => editMemory(owner, ownerMemory, { isPrivate: true })],
  ['deleted', () => deleteMemory(owner.context, ownerMemory.id)],
])('a family device keeps nothing of a memory that is now %s', async (state, hideMemory) => {
  await hideMemory();

  await syncDevices(owner, contributor);

  expect(await dumpDatabase(contributor)).not.toContain('By the owner');
  expect(await countMediaFiles(contributor)).toBe(0);
  await expectNoFurtherChange(owner, contributor);
});

test('a pull fetches the name of an unknown author', async () => {
  await updateDisplayName(contributor.context, 'Jonas');

  const viewer = await joinFamily({ server, owner, child, role: 'viewer' });

  expect(await findMemory(viewer, contributedMemory)).toMatchObject({ authorName: 'Jonas' });
});

test('the owner does not get a private memory of a contributor', async () => {
  await editMemory(contributor, contributedMemory, { isPrivate: true });

  await syncDevices(contributor, owner);

  expect(await listTitles(owner)).toEqual(['By the owner']);
  await expectNoFurtherChange(owner, contributor);
});

describe('a contributor who has become a viewer', () => {
  test('keeps an edit as a private copy, and the memory reverts', async () => {
    await editMemory(contributor, contributedMemory, { title: 'Edited' });
    await changeRole(owner, contributor, 'viewer');

    await syncDevice(contributor);

    expect(await listRows(contributor, 'memory')).toMatchObject([
      { title: 'By the owner' },
      { title: 'Contributed', syncState: 'synced' },
      { title: 'Edited', isPrivate: true, isConflictCopy: true, syncState: 'synced' },
    ]);
    await expectNoFurtherChange(owner, contributor);
  });

  test('keeps a new photo memory as a private copy', async () => {
    await addMemory(contributor, child, { kind: 'photo', title: 'New' });
    await changeRole(owner, contributor, 'viewer');

    await syncDevice(contributor);

    expect((await listRows(contributor, 'memory')).slice(2)).toMatchObject([
      { title: 'New', isPrivate: true, media: [{ localPath: expect.any(String) }] },
    ]);
    await expectNoFurtherChange(owner, contributor);
  });
});

describe('a removed member', () => {
  beforeEach(() => removeMember(owner, contributor));

  test('keeps nothing of the memories of others', async () => {
    await syncDevice(contributor);

    expect(await listRows(contributor, 'child')).toMatchObject([{ accessStatus: 'removed' }]);
    expect(await dumpDatabase(contributor)).not.toContain('By the owner');
    expect(await countMediaFiles(contributor)).toBe(0);
    await expectNoFurtherChange(owner, contributor);
  });

  test('keeps their own memories, unsent ones included', async () => {
    await addMemory(contributor, child, { title: 'Unsent' });

    await syncDevice(contributor);

    expect(await listTitles(contributor)).toEqual(['Contributed', 'Unsent']);
    await expectNoFurtherChange(owner, contributor);
  });

  test('keeps the draft of their own memory', async () => {
    const draft = await openDraft(contributor.context, { memoryId: contributedMemory.id });
    await saveDraft(contributor.context, draft);

    await syncDevice(contributor);

    expect(await selectDraft(contributor.context.database, draft.id)).toEqual(draft);
  });

  test('gets the history and sends the unsent memories after rejoining', async () => {
    await addMemory(contributor, child, { title: 'Unsent' });
    await syncDevice(contributor);

    await addMember({ owner, member: contributor, child, role: 'contributor' });
    await syncDevice(owner);

    expect(await listTitles(contributor)).toEqual(['By the owner', 'Contributed', 'Unsent']);
    expect(await listTitles(owner)).toEqual(['By the owner', 'Contributed', 'Unsent']);
    await expectNoFurtherChange(owner, contributor);
  });
});

test('a member deletes nothing when the server is empty', async () => {
  await server.resetServer();

  await switchAccount(contributor, server, 'contributor@example.test');

  expect(await listTitles(contributor)).toEqual(['By the owner', 'Contributed']);
  await expectNoFurtherChange(contributor);
});
