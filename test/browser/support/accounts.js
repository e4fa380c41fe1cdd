import { randomBytes, randomUUID } from 'node:crypto';
import { createAccountClient, fetchLatestCode } from '../../../dev/server/devClient.js';
import { seedDemoFamily } from '../../../dev/server/seedDemoFamily.js';
import { buildChild } from '../../support/server/serverFixtures.js';
import { API_URL } from './environment.js';

/** Returns an unused address. Tests share one server, which sends an address 10 codes an hour. */
export function createEmail(name) {
  return `${name}.${randomBytes(3).toString('hex')}@example.test`;
}

/** Creates four accounts that share a demo journal, and returns their addresses by role. */
export async function createDemoFamily(language) {
  const emails = {
    owner: createEmail('elin'),
    secondOwner: createEmail('oskar'),
    contributor: createEmail('jonas'),
    viewer: createEmail('birgitta'),
  };
  await seedDemoFamily({ apiUrl: API_URL, emails, language });
  return emails;
}

/** Gives the account another child on the server. */
export async function addRemoteChild(email, name) {
  const callApi = await createAccountClient(API_URL, email);
  const childId = randomUUID();
  const changes = [buildChild(childId, { name, createdAt: new Date() })];
  await callApi('POST', '/sync/push', { json: { childId, changes } });
}

/** Clicks `control`, which requests a sign-in code for `email`, and returns that code. */
export async function requestSignInCode(control, email) {
  await Promise.all([control.page().waitForResponse('**/auth/request'), control.click()]);
  return fetchLatestCode(API_URL, email);
}

/** Signs in on the open sign-in screen, and waits until the app has left it. */
export async function signIn(page, t, email) {
  await page.getByRole('textbox', { name: t('signIn.email') }).fill(email);
  const code = await requestSignInCode(
    page.getByRole('button', { name: t('signIn.sendCode') }),
    email,
  );
  const codeField = page.getByRole('textbox', { name: t('signIn.code'), exact: true });
  await codeField.fill(code);
  await codeField.waitFor({ state: 'hidden' });
}
