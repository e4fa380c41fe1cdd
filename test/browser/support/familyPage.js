import { createAccountClient, fetchLatestCode } from '../../../dev/server/devClient.js';
import { createDemoFamily } from './accounts.js';
import { API_URL } from './environment.js';

/** Returns a contributor's `invite` to a new demo journal, and `callApi` as its owner. */
export async function createDemoInvite(language) {
  const callApi = await createAccountClient(API_URL, (await createDemoFamily(language)).owner);
  const [{ id: childId }] = (await callApi('GET', '/children')).children;
  const invite = await callApi('POST', '/invites', { json: { childId, role: 'contributor' } });
  return { callApi, childId, invite };
}

/** Fills in the address on the open page, and asks for a code. */
export async function submitEmail(page, t, email) {
  await page.getByLabel(t('signIn.email')).fill(email);
  await page.getByRole('button', { name: t('signIn.sendCode') }).click();
  await page.waitForURL('**/code?*');
}

export async function fillLatestCode(page, t, email) {
  await page.getByLabel(t('signIn.code')).fill(await fetchLatestCode(API_URL, email));
}
