import { deleteComment, getFeedback } from '../../../src/services/feedback.js';
import { deleteMemory } from '../../../src/services/memories.js';
import { purgeDeletedMemories } from '../../../src/services/recentlyDeleted.js';
import { createDeviceWithChild } from '../../support/device.js';
import {
  addReaction,
  COMMENT_BODY,
  removeReaction,
  startCommentScenario,
  startFeedbackScenario,
  writeComment,
} from '../../support/features/feedback.js';
import { listTimelineTitles } from '../../support/features/timeline.js';
import { addMemory } from '../../support/fixtures.js';
import { dumpDatabase } from '../../support/storage.js';
import { syncDevices } from '../../support/sync.js';
import { findMemory, listRows } from '../../support/syncScenario.js';

const FAVORITES_QUERY = { filter: 'favorites' };

describe('without an account', () => {
  let device;
  let child;
  let memory;

  beforeEach(async () => {
    ({ device, child } = await createDeviceWithChild());
    memory = await addMemory(device, child, { title: 'First snow' });
  });

  test.each([
    ['padding and CRLF', '  So\r\nsweet \n', 'So\nsweet'],
    ['1,000 emoji', '😀'.repeat(1000), '😀'.repeat(1000)],
  ])('saves a comment with %s', async (description, typedBody, expectedBody) => {
    await writeComment(device, memory, typedBody);

    expect((await getFeedback(device.context, memory.id)).comments).toMatchObject([
      { body: expectedBody },
    ]);
  });

  test.each([
    ['body_required', ' \n '],
    ['text_too_long', 'a'.repeat(1001)],
  ])('rejects a comment with %s', async (code, body) => {
    await expect(writeComment(device, memory, body)).rejects.toMatchObject({ code });
  });

  test('a repeated reaction is stored once', async () => {
    await addReaction(device, memory);

    await addReaction(device, memory);

    expect(await listRows(device, 'reaction')).toHaveLength(1);
  });

  test('the favorites filter lists only the memories that have a reaction now', async () => {
    const otherMemory = await addMemory(device, child);
    await addReaction(device, memory);
    await addReaction(device, otherMemory);

    await removeReaction(device, otherMemory);

    expect(await listTimelineTitles(device, child, FAVORITES_QUERY)).toEqual(['First snow']);
  });

  test('purging a memory deletes its attachments', async () => {
    await writeComment(device, memory);
    await addReaction(device, memory);
    await deleteMemory(device.context, memory.id);

    await purgeDeletedMemories(device.context, [memory.id]);

    expect(await dumpDatabase(device)).not.toContain(COMMENT_BODY);
    expect(await listRows(device, 'reaction')).toEqual([]);
  });
});

test("another member's reaction is counted, but makes no favorite", async () => {
  const { owner, member, child, memory } = await startCommentScenario();

  expect(await findMemory(owner, memory)).toMatchObject({
    reactionCount: 1,
    commentCount: 1,
    hasOwnReaction: false,
  });
  expect(await listTimelineTitles(owner, child, FAVORITES_QUERY)).toEqual([]);
  expect(await listTimelineTitles(member, child, FAVORITES_QUERY)).toEqual(['First snow']);
});

test('a viewer can neither comment nor react', async () => {
  const { member, memory } = await startFeedbackScenario('viewer');

  await expect(writeComment(member, memory)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(addReaction(member, memory)).rejects.toMatchObject({ code: 'forbidden' });
});

test("a contributor cannot delete the owner's comment", async () => {
  const { owner, member, memory } = await startFeedbackScenario();
  const { id } = await writeComment(owner, memory);
  await syncDevices(owner, member);

  await expect(deleteComment(member.context, id)).rejects.toMatchObject({ code: 'forbidden' });
});
