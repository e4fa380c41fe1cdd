import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { i18n } from '../../../src/i18n/index.js';
import {
  createPageClient,
  findErrorText,
  findLinkPath,
  signInOnPage,
} from '../../support/server/pageClient.js';
import { startServerForTest } from '../../support/server/server.js';
import { createEmail, getOutcome, signInClient } from '../../support/server/serverClient.js';
import { startServerForFile } from '../support/server.js';

const server = await startServerForFile();

test('an unknown path below /family gets an error page that links to the journal', async () => {
  const page = await createPageClient(server).openPage('/family/sign-in/unknown');

  assert.equal(page.status, 404);
  assert.match(page.body, /href="family">Open the journal</);
});

describe('the invite page', () => {
  test('has no store links by default', async () => {
    const { body } = await createPageClient(server).openPage('/invites/ABCD2345');

    assert.doesNotMatch(body, /App Store|Google Play/);
  });

  test('has the configured store links', async (testContext) => {
    const configuredServer = await startServerForTest(testContext, {
      APP_STORE_URL: 'https://apple.example.test/app',
      GOOGLE_PLAY_URL: 'https://google.example.test/app',
    });

    const { body } = await createPageClient(configuredServer).openPage('/invites/ABCD2345');

    assert.ok(body.includes('href="https://apple.example.test/app">App Store<'));
    assert.ok(body.includes('href="https://google.example.test/app">Google Play<'));
  });

  test('shows markup in the code as text', async () => {
    const { body } = await createPageClient(server).openPage('/invites/%22%3E%3Cb%3E');

    assert.ok(body.includes('>&quot;&gt;&lt;b&gt;</p>'));
    assert.doesNotMatch(body, /<b>/);
  });
});

describe('every page', () => {
  test('allows no script and sends no referrer to other sites', async () => {
    const { headers } = await createPageClient(server).openPage('/privacy');

    assert.equal(headers.get('Referrer-Policy'), 'same-origin');
    assert.match(headers.get('Content-Security-Policy'), /^default-src 'none';(?!.*script-src)/);
  });

  test('gets its font from the server', async () => {
    const { openPage } = createPageClient(server);
    const [stylesheetPath] = /assets\/\w+\.css/.exec((await openPage('/privacy')).body);
    const [fontName] = /\w+\.ttf/.exec((await openPage(`/${stylesheetPath}`)).body);

    const { status, headers } = await openPage(`/assets/${fontName}`);

    assert.deepEqual([status, headers.get('Content-Type')], [200, 'font/ttf']);
  });

  for (const [visitor, createBrowser] of [
    ['a visitor', () => createPageClient(server)],
    ['a member', () => signInOnPage(server, { email: createEmail() })],
  ]) {
    test(`lets ${visitor} change the language`, async () => {
      const browser = await createBrowser();

      const page = await browser.postForm('/language', { language: 'sv', next: 'privacy' });

      assert.match(page.body, /<h1>Integritet<\/h1>/);
    });
  }

  test('links to the deletion page', async () => {
    const page = await createPageClient(server).openPage('/privacy');

    assert.equal(findLinkPath(page, 'Delete account'), '/delete-account');
  });
});

for (const language of ['en', 'sv']) {
  test(`/privacy has the app's privacy text in language ${language}`, async () => {
    const { body } = await createPageClient(server, { language }).openPage('/privacy');

    assert.ok(body.includes(i18n.t('privacy.deletion.text', { lng: language })));
  });
}

describe('/delete-account', () => {
  async function requestDeletion(email, options) {
    const browser = createPageClient(server, options);
    const { path } = await browser.postForm('/delete-account', { email });
    const validForm = { code: server.getLatestCode(email), confirmationText: 'DELETE' };
    return (fields) => browser.postForm(path, { ...validForm, ...fields });
  }

  async function fetchStatusOutcome(client) {
    return getOutcome(await client.callApi('GET', '/sync/status'));
  }

  for (const [language, confirmationText] of [
    ['en', 'DELETE'],
    ['sv', ' radera '],
  ]) {
    test(`deletes the account with the code and "${confirmationText}"`, async () => {
      const client = await signInClient(server);
      const submitForm = await requestDeletion(client.email, { language });

      await submitForm({ confirmationText });

      assert.equal(await fetchStatusOutcome(client), '401 unauthenticated');
    });
  }

  for (const [fields, expectedError] of [
    [{ code: '00000000' }, /^Code not accepted/],
    [{ confirmationText: 'yes' }, /^That does not match “DELETE”/],
  ]) {
    test(`keeps the account with ${JSON.stringify(fields)}`, async () => {
      const client = await signInClient(server);
      const submitForm = await requestDeletion(client.email);

      const page = await submitForm(fields);

      assert.match(findErrorText(page), expectedError);
      assert.equal(await fetchStatusOutcome(client), '200');
    });
  }

  test('accepts neither a session nor a sign-in code', async () => {
    const client = await signInClient(server);
    const { email } = client;
    const browser = await signInOnPage(server, client);
    await client.fetchBody('POST', '/auth/request', { email });
    const form = { code: server.getLatestCode(email), confirmationText: 'DELETE' };

    const page = await browser.postForm(`/delete-account/code?email=${email}`, form);

    assert.match(findErrorText(page), /^Code not accepted/);
  });

  test('reports that the address has no account', async () => {
    const submitForm = await requestDeletion(createEmail());

    assert.match((await submitForm()).body, /There is no account to delete/);
  });
});
