import { getLocalDate } from '@minnebo/domain/calendarDate.js';
import { createDemoFamily, signIn } from '../../../test/browser/support/accounts.js';
import { API_URL } from '../../../test/browser/support/environment.js';
import { test } from '../../../test/browser/support/fixtures.js';
import { getButton, getExactButton, openTab } from '../../../test/browser/support/locators.js';
import { openPreview } from '../../../test/browser/support/preview.js';
import { buildMemory, buildRecap } from '../../../test/support/server/serverFixtures.js';
import { createAccountClient } from '../../server/devClient.js';
import { captureText } from '../captureScreen.js';

const TEXTS = {
  en: { title: 'Pancakes with Jonas', story: 'The week when you learned to jump with both feet.' },
  sv: { title: 'Pannkakor med Jonas', story: 'Veckan då du lärde dig att hoppa jämfota.' },
};

test.use({ actionTimeout: 60_000 });

/** Adds the contributor's memory and the second owner's unsent recap. Returns the child's ID. */
async function addRecords(emails, { title, story }) {
  const callAsContributor = await createAccountClient(API_URL, emails.contributor);
  const callAsSecondOwner = await createAccountClient(API_URL, emails.secondOwner);
  const [{ id: childId }] = (await callAsContributor('GET', '/sync/status')).children;
  const memory = buildMemory(childId, { title, body: '', date: getLocalDate(new Date()) });
  const recap = buildRecap(childId, { story, isStoryEdited: true, sentAt: null });
  await callAsContributor('POST', '/sync/push', { json: { childId, changes: [memory] } });
  await callAsSecondOwner('POST', '/sync/private/push', { json: { changes: [recap] } });
  return childId;
}

async function changeSecondOwner(emails, childId, method, json) {
  const callApi = await createAccountClient(API_URL, emails.owner);
  const { members } = await callApi('GET', `/members?childId=${childId}`);
  const { id } = members.find(({ email }) => email === emails.secondOwner);
  await callApi(method, `/members/${id}`, { json });
}

test('an owner who is demoted and removed', async ({ page, t, language }) => {
  const emails = await createDemoFamily(language);
  const childId = await addRecords(emails, TEXTS[language]);
  await page.route(`${API_URL}/media/urls`, (route) => route.abort());
  await openPreview(page, { path: '/sign-in?intent=sync' });
  await signIn(page, t, emails.secondOwner);
  await page.getByText(TEXTS[language].title).waitFor();

  await openTab(page, t('tabs.settings'));
  await page.getByRole('switch', { name: t('sync.title'), exact: true }).click();
  await captureText(page, t('missingFiles.offerTitle'), 'download-offer');
  await getButton(page, t('missingFiles.skip')).click();
  await openTab(page, t('tabs.timeline'));
  await captureText(page, t('family.syncDisabled'), 'sync-off');
  await page.unrouteAll();

  await changeSecondOwner(emails, childId, 'PATCH', { role: 'contributor' });
  await getButton(page, TEXTS[language].title).click();
  await getExactButton(page, t('common.delete')).click();
  await captureText(page, t('authorLoss.delete.title'), 'author-warning');
  await getButton(page, t('authorLoss.delete.confirm')).click();
  await captureText(page, t('hiding.acknowledge'), 'hiding-refused');
  await getButton(page, t('hiding.acknowledge')).click();

  await changeSecondOwner(emails, childId, 'DELETE');
  await getButton(page, t('family.enableSync')).click();
  await captureText(page, t('ownTexts.open'), 'owner-removed');
  await getButton(page, t('ownTexts.open')).click();
  await captureText(page, TEXTS[language].story, 'own-texts');
});
