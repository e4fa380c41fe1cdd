import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createPageClient, listCardTitles, signInOnPage } from '../../support/server/pageClient.js';
import { buildComment, buildRecap } from '../../support/server/serverFixtures.js';
import { sendRequest } from '../../support/server/serverRequests.js';
import { setFrequency, startDigestServer } from '../support/digests.js';

const { server, createSubscriber, listMessages, advanceDays } = await startDigestServer();

/** Returns the family, and the first digest with the paths of its two links. */
async function receiveDigest() {
  const family = await createSubscriber();
  await family.owner.createPhotoMemory(family.childId);
  const [message] = await advanceDays(1, family.member);
  const [pagePath, unsubscribePath] = listLinkPaths(message);
  return { ...family, message, pagePath, unsubscribePath };
}

function listLinkPaths({ text }) {
  return text.match(/http\S+/g).map((url) => url.replace(server.url, ''));
}

async function fetchFrequency({ member, childId }) {
  return (await member.fetchBody('GET', `/children/${childId}/digest`)).frequency;
}

describe('the message', () => {
  for (const [language, expectedStart] of [
    ['en', /^New in Mira’s journal\n\n1 new memory\n/],
    ['sv', /^Nytt i Miras dagbok\n\n1 nytt minne\n/],
  ]) {
    test(`names the child in the member's language ${language}`, async () => {
      const { member, addMemory } = await createSubscriber();
      await member.fetchBody('PATCH', '/account', { language });
      await addMemory();

      const [{ text }] = await advanceDays(1, member);

      assert.match(text, expectedStart);
    });
  }

  test('holds no text or photo from the journal', async () => {
    const { subject, text, html, attachments } = (await receiveDigest()).message;

    assert.doesNotMatch(subject + text + html, /First snow|She tasted it|<img/);
    assert.deepEqual(attachments, []);
  });

  test('has a link that creates no session', async () => {
    const { pagePath } = await receiveDigest();

    const page = await createPageClient(server).openPage(pagePath);

    assert.match(page.path, /^\/family\/sign-in\?/);
  });

  test('has a link to what it counts, a backdated memory included', async () => {
    const { owner, childId, member, addMemory } = await createSubscriber();
    await addMemory({ title: 'Seen' });
    const commentedMemory = await addMemory({ title: 'Commented' });
    await advanceDays(1, member);
    await addMemory({ title: 'Backdated', date: '2025-03-14' });
    await owner.applyChange(childId, buildComment(commentedMemory));
    await owner.applyChange(childId, buildRecap(childId));
    const [message] = await advanceDays(1, member);
    const browser = await signInOnPage(server, member);

    const page = await browser.openPage(listLinkPaths(message)[0]);

    assert.deepEqual(listCardTitles(page), [
      'Commented',
      'Backdated',
      'Dec 29, 2025 – Jan 4, 2026',
    ]);
  });
});

test('the recap email links to the recap on the family page', async () => {
  const { owner, childId, member } = await createSubscriber('none');
  const recap = await owner.applyChange(childId, buildRecap(childId));

  await owner.fetchBody('POST', `/recaps/${recap.id}/email`, { childId });

  const [{ text, html }] = listMessages(member);
  const expectedUrl = `${server.url}/family/${childId}/recaps#${recap.id}`;
  assert.ok(text.includes(expectedUrl));
  assert.ok(html.includes(`href="${expectedUrl}"`));
});

describe('unsubscribing', () => {
  test('is offered in the headers of RFC 8058', async () => {
    const { message, unsubscribePath } = await receiveDigest();

    const listHeaders = message.headerLines.filter(({ key }) => key.startsWith('list-'));

    assert.deepEqual(
      listHeaders.map(({ line }) => line),
      [
        `List-Unsubscribe: <${server.url}${unsubscribePath}>`,
        'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
      ],
    );
  });

  for (const FormBody of [URLSearchParams, FormData]) {
    test(`takes a one-click POST of ${FormBody.name} without a session or an origin`, async () => {
      const digest = await receiveDigest();
      const body = new FormBody();
      body.set('List-Unsubscribe', 'One-Click');

      const { status } = await sendRequest(server.url + digest.unsubscribePath, {
        method: 'POST',
        body,
      });

      assert.equal(status, 200);
      assert.equal(await fetchFrequency(digest), 'none');
    });
  }

  test('stops the emails', async () => {
    const { member, addMemory, unsubscribePath } = await receiveDigest();
    await addMemory();

    await createPageClient(server).postForm(unsubscribePath);

    assert.deepEqual(await advanceDays(1, member), []);
  });

  test("is not done by a mail scanner's GET", async () => {
    const digest = await receiveDigest();

    const { body } = await createPageClient(server).openPage(digest.unsubscribePath);

    assert.match(body, /Stop these emails\?/);
    assert.equal(await fetchFrequency(digest), 'daily');
  });

  test('works from an email that predates a change of frequency', async () => {
    const digest = await receiveDigest();
    await setFrequency(digest.member, digest.childId, 'weekly');

    await createPageClient(server).postForm(digest.unsubscribePath);

    assert.equal(await fetchFrequency(digest), 'none');
  });

  test('answers 404 to an unknown token', async () => {
    const { status } = await createPageClient(server).postForm('/unsubscribe/unknown');

    assert.equal(status, 404);
  });
});
