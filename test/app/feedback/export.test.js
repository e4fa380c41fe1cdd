import { runInTransaction } from '../../../src/services/common/journal.js';
import { deleteComment } from '../../../src/services/feedback.js';
import { assignNewIds } from '../../../src/services/sync/recovery/newIds.js';
import { createDeviceWithChild } from '../../support/device.js';
import {
  exportArchive,
  HTML_OPTIONS,
  readExportedFiles,
  readExportedText,
  restoreArchive,
  restoreOnNewPhone,
} from '../../support/features/backup.js';
import {
  addReaction,
  COMMENT_BODY,
  expectNothingQueued,
  limitPullPagesToOneRecord,
  listCommentBodies,
  purgeMemory,
  startCommentScenario,
  writeComment,
} from '../../support/features/feedback.js';
import { addMemory } from '../../support/fixtures.js';
import { signInDevice, syncDevices } from '../../support/sync.js';
import {
  addOwnerPhone,
  editMemory,
  findMemory,
  listRows,
  OWNER_EMAIL,
} from '../../support/syncScenario.js';

async function readManifest(device) {
  return JSON.parse((await readExportedFiles(device))['memories.json']);
}

test('a JSON export has formatVersion 2', async () => {
  const { device } = await createDeviceWithChild();

  expect((await readManifest(device)).formatVersion).toBe(2);
});

test('a restore brings back comments and reactions with their authors', async () => {
  const { owner, memory } = await startCommentScenario();
  await addReaction(owner, memory);

  const phone = await restoreOnNewPhone(await exportArchive(owner));

  expect(await listRows(phone, 'comment')).toMatchObject([
    { body: COMMENT_BODY, authorName: 'Mormor', isOwn: false },
  ]);
  expect(await findMemory(phone, memory)).toMatchObject({ reactionCount: 2, hasOwnReaction: true });
});

test('a restored phone does not give the family a comment that was deleted since the export', async () => {
  const { server, owner, member, comment } = await startCommentScenario();
  const phone = await restoreOnNewPhone(await exportArchive(owner), { server });
  await deleteComment(member.context, comment.id);
  await signInDevice(phone, server, OWNER_EMAIL);

  await syncDevices(member, phone, member);

  expect(await listCommentBodies(member)).toEqual([]);
  await expectNothingQueued(phone);
});

test.each([
  ['one page', () => {}],
  ['separate pages', limitPullPagesToOneRecord],
])(
  'a restored memory keeps its feedback when the purge is pulled in %s',
  async (description, configurePull) => {
    const { server, owner, member, memory, comment } = await startCommentScenario();
    const archiveUri = await exportArchive(owner);
    await purgeMemory(owner, memory);
    await restoreArchive(owner, archiveUri);
    configurePull(owner);

    await syncDevices(owner, member);

    const phone = await addOwnerPhone(server);
    expect(await listRows(phone, 'memory')).toMatchObject([
      { isPrivate: true, commentCount: 1, reactionCount: 1 },
    ]);
    expect(await listRows(phone, 'comment')).toMatchObject([{ authorId: comment.authorId }]);
    expect(await listCommentBodies(member)).toEqual([]);
    await expectNothingQueued(owner);
  },
);

test('a restore adds no duplicate to a journal whose IDs have been replaced', async () => {
  const { device, child } = await createDeviceWithChild();
  const memory = await addMemory(device, child);
  await writeComment(device, memory);
  await addReaction(device, memory);
  const archiveUri = await exportArchive(device);
  await runInTransaction(device.context, (context) => assignNewIds(context, child.id));

  await restoreArchive(device, archiveUri);

  const [{ id: memoryId }] = await listRows(device, 'memory');
  expect(await listRows(device, 'comment')).toMatchObject([{ memoryId }]);
  expect(await listRows(device, 'reaction')).toMatchObject([{ memoryId }]);
});

test("a contributor's export holds nothing about another author's memory", async () => {
  const { member, child } = await startCommentScenario();
  await addMemory(member, child);

  expect(await readManifest(member)).toMatchObject({ comments: [], reactions: [] });
});

test('an HTML export shows who reacted, and a comment as text', async () => {
  const { owner } = await startCommentScenario('<script>alert(1)</script> {{name}}');

  const text = await readExportedText(owner, HTML_OPTIONS);

  expect(text).toContain('&lt;script&gt;alert(1)&lt;/script&gt; {{name}}');
  expect(text).not.toContain('<script>');
  expect(text).toContain('♥ Mormor');
});

test('an HTML export names the user first among those who reacted', async () => {
  const { owner, memory } = await startCommentScenario();
  owner.adapters.clock.advanceTime(1000);
  await addReaction(owner, memory);

  expect(await readExportedText(owner, HTML_OPTIONS)).toMatch(/♥ \S+ and Mormor/);
});

test.each(['json', 'html'])(
  'a %s export without private memories omits their comments',
  async (format) => {
    const { owner, memory } = await startCommentScenario();
    await editMemory(owner, memory, { isPrivate: true });

    expect(await readExportedText(owner, { format, includesPrivate: false })).not.toContain(
      COMMENT_BODY,
    );
  },
);
