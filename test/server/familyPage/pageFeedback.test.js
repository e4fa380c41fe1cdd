import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import {
  findErrorText,
  getMemoryPagePath,
  postComment,
  postReaction,
  signInOnPage,
} from '../../support/server/pageClient.js';
import { addMember } from '../../support/server/serverClient.js';
import { buildComment, buildReaction } from '../../support/server/serverFixtures.js';
import { createFamilyWithMemory, hideMemory, pullAttachments } from '../support/attachments.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

async function signInContributor() {
  const family = await createFamilyWithMemory(server);
  const { owner, contributor, childId } = family;
  await contributor.fetchBody('PATCH', '/account', { displayName: 'Jonas' });
  const browser = await signInOnPage(server, contributor);
  return { ...family, browser, pullFeedback: () => pullAttachments(owner, childId) };
}

describe('a comment', () => {
  test('reaches the apps, with its author and normalized line breaks', async () => {
    const { browser, memory, contributor, pullFeedback } = await signInContributor();

    await postComment(browser, memory, ' Så fint!\r\nKram ');

    const [{ authorId, data }] = await pullFeedback();
    assert.deepEqual([authorId, data.body], [contributor.id, 'Så fint!\nKram']);
  });

  test('of <script> and {{name}} stays text', async () => {
    const { browser, memory } = await signInContributor();

    const { body } = await postComment(browser, memory, '<script>{{name}}');

    assert.ok(body.includes('>&lt;script&gt;{{name}}</p>'));
  });

  test('is saved once if its form is sent twice', async () => {
    const { browser, memory, pullFeedback } = await signInContributor();
    const formId = randomUUID();

    await postComment(browser, memory, 'Lovely', formId);
    const { status } = await postComment(browser, memory, 'Lovely', formId);

    assert.deepEqual([status, (await pullFeedback()).length], [200, 1]);
  });

  for (const [text, expectedError] of [
    [' ', 'Write a few words first.'],
    ['å'.repeat(1001), 'This is 1001 characters long. The limit is 1000.'],
  ]) {
    test(`of length ${text.length} returns in the form with an error`, async () => {
      const { browser, memory } = await signInContributor();

      const page = await postComment(browser, memory, text);

      assert.equal(findErrorText(page), expectedError);
      assert.ok(page.body.includes(`>${text}</textarea>`));
    });
  }

  test('is refused for a memory that was hidden while it was written', async () => {
    const { browser, owner, memory } = await signInContributor();
    await hideMemory(owner, memory);

    const { status, body } = await postComment(browser, memory, 'Lovely');

    assert.equal(status, 404);
    assert.match(body, /no longer shared with you/);
  });

  for (const [author, expectedCount] of [
    ['contributor', 0],
    ['owner', 1],
  ]) {
    test(`of the ${author} leaves ${expectedCount} after the contributor's deletion`, async () => {
      const family = await signInContributor();
      const { browser, childId, memory, pullFeedback } = family;
      const { id: commentId } = await family[author].applyChange(childId, buildComment(memory));

      await browser.postForm(`${getMemoryPagePath(memory)}/delete-comment`, { commentId });

      assert.equal((await pullFeedback()).length, expectedCount);
    });
  }

  test('that was written offline is listed by createdAt, as in the app', async () => {
    const { browser, owner, childId, memory } = await signInContributor();
    const later = buildComment(memory, { body: 'Later', createdAt: '2026-01-02T10:00:00.000Z' });
    const earlier = buildComment(memory, {
      body: 'Earlier',
      createdAt: '2026-01-01T10:00:00.000Z',
    });
    await owner.applyChange(childId, later);
    await owner.applyChange(childId, earlier);

    const { body } = await browser.openPage(getMemoryPagePath(memory));

    assert.match(body, />Earlier<.*>Later</s);
  });

  test('is in the list of memories if it is among the latest three', async () => {
    const { browser, owner, childId, memory } = await signInContributor();
    const comments = [1, 2, 3, 4].map((number) => buildComment(memory, { body: `No. ${number}` }));
    await owner.pushChanges(childId, comments);

    const { body } = await browser.openPage('/family');

    assert.deepEqual(body.match(/No\. \d|Show all \d comments/g), [
      'Show all 4 comments',
      'No. 2',
      'No. 3',
      'No. 4',
    ]);
  });
});

describe('a reaction', () => {
  test('counts once for an account', async () => {
    const { browser, memory, pullFeedback } = await signInContributor();

    await postReaction(browser, memory);
    const { body } = await postReaction(browser, memory);

    assert.match(body, /A heart from Jonas/);
    assert.equal((await pullFeedback()).length, 1);
  });

  test("is deleted without the other members' reactions", async () => {
    const { browser, owner, childId, memory, pullFeedback } = await signInContributor();
    await owner.applyChange(childId, buildReaction(memory));
    await postReaction(browser, memory);

    await postReaction(browser, memory, false);

    assert.deepEqual(
      (await pullFeedback()).map(({ authorId }) => authorId),
      [owner.id],
    );
  });
});

for (const [name, getPath] of [
  ['the list', () => '/family'],
  ["the memory's page", getMemoryPagePath],
]) {
  test(`a viewer sees reactions and comments on ${name}, without their controls`, async () => {
    const family = await signInContributor();
    await postReaction(family.browser, family.memory);
    await postComment(family.browser, family.memory, 'Lovely');
    const browser = await signInOnPage(server, await addMember(server, family, 'viewer'));

    const { body } = await browser.openPage(getPath(family.memory));

    assert.match(body, /A heart from Jonas.*Lovely/s);
    assert.doesNotMatch(body, /Give a heart|Write a comment|Delete comment/);
  });
}
