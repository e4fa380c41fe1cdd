import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  createPageClient,
  findErrorText,
  findLinkPath,
  signInOnPage,
} from '../../support/server/pageClient.js';
import { startServerForTest } from '../../support/server/server.js';
import {
  createEmail,
  createOwner,
  getOutcome,
  signInClient,
} from '../../support/server/serverClient.js';
import { sendRequest } from '../../support/server/serverRequests.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

const SIGN_IN_PATH = '/family/sign-in?next=family';

/** Follows a new invite's link in a new browser, up to the join form. */
async function openJoinForm() {
  const { owner, childId } = await createOwner(server);
  const invite = await owner.createInvite(childId, 'contributor');
  const browser = createPageClient(server);
  const email = createEmail();
  const invitePage = await browser.openPage(`/invites/${invite.inviteCode}`);
  const emailPage = await browser.openPage(findLinkPath(invitePage, 'Continue in the browser'));
  const codePage = await browser.postForm(emailPage.path, { email: ` ${email.toUpperCase()} ` });
  const { path } = await browser.postForm(codePage.path, { code: server.getLatestCode(email) });
  const submitForm = (fields) =>
    browser.postForm(path, { displayName: ' Mormor ', frequency: 'daily', ...fields });
  return { owner, childId, invite, email, browser, submitForm };
}

describe('joining in the browser', () => {
  test('creates an active membership', async () => {
    const { owner, childId, email, submitForm } = await openJoinForm();

    await submitForm();

    const { displayName, role, status, userId } = (await owner.listMembers(childId))[1];
    assert.deepEqual([displayName, role, status], ['Mormor', 'contributor', 'active']);
    assert.equal((await server.signIn(email)).account.id, userId);
  });

  test('saves the digest frequency', async () => {
    const { childId, email, submitForm } = await openJoinForm();

    await submitForm({ frequency: 'daily' });

    const member = await signInClient(server, email);
    assert.deepEqual(await member.fetchBody('GET', `/children/${childId}/digest`), {
      frequency: 'daily',
    });
  });

  test('makes the invite link lead to the journal', async () => {
    const { childId, invite, browser, submitForm } = await openJoinForm();
    await submitForm();

    const { path } = await browser.openPage(`/family/join/${invite.inviteCode}`);

    assert.equal(path, `/family/${childId}`);
  });

  test('leaves the invite unused without a name', async () => {
    const { owner, childId, submitForm } = await openJoinForm();

    const page = await submitForm({ displayName: ' ' });

    assert.equal(findErrorText(page), 'Enter your name.');
    assert.equal((await owner.listMembers(childId))[1].status, 'invited');
  });

  test('explains a cancelled invite', async () => {
    const { owner, invite, submitForm } = await openJoinForm();
    await owner.fetchBody('DELETE', `/members/${invite.id}`);

    assert.match(findErrorText(await submitForm()), /already been used or was cancelled/);
  });
});

describe('signing in', () => {
  test('shows an invalid address again with its error', async () => {
    const page = await createPageClient(server).postForm(SIGN_IN_PATH, { email: 'mormor@' });

    assert.match(findErrorText(page), /^Enter a full email address/);
    assert.match(page.body, /value="mormor@"/);
  });

  for (const [code, attemptCount, expectedError] of [
    ['1234', 6, /^Enter all 8 digits/],
    ['0000 0000', 1, /^Code not accepted/],
    ['00000000', 5, /a new code in 15 min/],
  ]) {
    test(`explains attempt ${attemptCount} with the code ${code}`, async () => {
      const browser = createPageClient(server);
      let page = await browser.postForm(SIGN_IN_PATH, { email: createEmail() });

      for (let index = 0; index < attemptCount; index += 1) {
        page = await browser.postForm(page.path, { code });
      }

      assert.match(findErrorText(page), expectedError);
    });
  }

  test('confirms that a new code was sent', async () => {
    const form = { email: createEmail(), isResent: true };

    const { body } = await createPageClient(server).postForm(SIGN_IN_PATH, form);

    assert.match(body, /A new code is on its way/);
  });

  test('shows an error when the code could not be sent', async () => {
    const email = createEmail();
    server.inbox.rejectedRecipients.add(email);

    const page = await createPageClient(server).postForm(SIGN_IN_PATH, { email });

    assert.match(findErrorText(page), /^We could not send the email/);
  });

  test('returns only to a page of the server', async () => {
    const browser = await signInOnPage(server, { email: createEmail() });

    const { headers } = await browser.sendPageRequest('/family/sign-in?next=/other.example.test');

    assert.equal(headers.get('Location'), '/family');
  });

  test("gives a new account the browser's language", async () => {
    const browser = await signInOnPage(server, { email: createEmail() }, { language: 'sv' });

    assert.match((await browser.openPage('/family')).body, /Ingen dagbok här än/);
  });

  test("keeps an existing account's language", async () => {
    const browser = await signInOnPage(server, await signInClient(server), { language: 'sv' });

    assert.match((await browser.openPage('/family')).body, /No journal here yet/);
  });
});

describe('the session', () => {
  for (const [publicUrl, expectedAttributes] of [
    ['http://minnebo.example.test', 'Path=/; HttpOnly; SameSite=Lax'],
    ['https://minnebo.example.test', 'Path=/; HttpOnly; Secure; SameSite=Lax'],
    ['https://example.test/minnebo', 'Path=/minnebo/; HttpOnly; Secure; SameSite=Lax'],
  ]) {
    test(`is a cookie with ${expectedAttributes} at ${publicUrl}`, async (testContext) => {
      const proxiedServer = await startServerForTest(testContext, { PUBLIC_URL: publicUrl });
      const { sendPageRequest } = createPageClient(proxiedServer);
      const email = createEmail();
      const headers = { Origin: new URL(publicUrl).origin };
      await sendPageRequest(SIGN_IN_PATH, { form: { email }, headers });
      const form = { code: proxiedServer.getLatestCode(email) };

      const response = await sendPageRequest(`/family/sign-in/code?email=${email}`, {
        form,
        headers,
      });

      assert.equal(/Path=.*/.exec(response.headers.get('Set-Cookie'))[0], expectedAttributes);
    });
  }

  for (const [name, getRequestOptions] of [
    ['a cookie', (token) => ({ headers: { Cookie: `minnebo_session=${token}` } })],
    ['a bearer token', (token) => ({ token })],
  ]) {
    test(`is not accepted by the API as ${name}`, async () => {
      const { cookies } = await signInOnPage(server, { email: createEmail() });
      const options = getRequestOptions(cookies.get('minnebo_session'));

      const response = await sendRequest(`${server.url}/sync/private/pull`, options);

      assert.equal(getOutcome(response), '401 unauthenticated');
    });
  }

  test("cannot be the app's token", async () => {
    const browser = createPageClient(server);
    browser.cookies.set('minnebo_session', (await signInClient(server)).token);

    assert.equal((await browser.openPage('/family')).path, SIGN_IN_PATH);
  });

  test('is a device that the app can sign out', async () => {
    const client = await signInClient(server);
    const browser = await signInOnPage(server, client);
    const [, device] = (await client.fetchBody('GET', '/account/devices')).devices;

    await client.fetchBody('DELETE', `/account/devices/${device.id}`);

    assert.equal(device.name, 'Web browser');
    assert.equal((await browser.openPage('/family')).path, SIGN_IN_PATH);
  });

  test('ends on the server with Sign out', async () => {
    const browser = await signInOnPage(server, { email: createEmail() });
    const token = browser.cookies.get('minnebo_session');

    await browser.postForm('/family/sign-out');

    browser.cookies.set('minnebo_session', token);
    assert.equal((await browser.openPage('/family')).path, SIGN_IN_PATH);
  });

  for (const origin of ['https://other.example.test', 'null', '']) {
    test(`survives a Sign out form from the origin "${origin}"`, async () => {
      const browser = await signInOnPage(server, { email: createEmail() });

      const { status } = await browser.openPage('/family/sign-out', {
        form: {},
        headers: { Origin: origin },
      });

      assert.equal(status, 403);
      assert.equal((await browser.openPage('/family')).path, '/family');
    });
  }
});
