import { getLocalDate } from '@minnebo/domain/calendarDate.js';
import { addRemoteChild, createDemoFamily, signIn } from '../../test/browser/support/accounts.js';
import { downloadExport, unzipWebsite } from '../../test/browser/support/backup.js';
import { API_URL } from '../../test/browser/support/environment.js';
import { test } from '../../test/browser/support/fixtures.js';
import { getButton } from '../../test/browser/support/locators.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { buildComment, buildMemory } from '../../test/support/server/serverFixtures.js';
import { buildDemoJournal } from '../demo/journal.js';
import { createAccountClient } from '../server/devClient.js';
import { captureElement, captureScreen, captureText } from './captureScreen.js';

const NEWS_TEXTS = {
  en: { comment: 'Save the blocks for my visit!', title: 'At the library', body: 'Seven books.' },
  sv: {
    comment: 'Spara klossarna tills jag kommer!',
    title: 'På biblioteket',
    body: 'Sju böcker.',
  },
};

// One step waits for the whole demo journal to sync.
test.use({ actionTimeout: 90_000 });

async function pushNews(email, { comment, title, body }) {
  const callApi = await createAccountClient(API_URL, email);
  const [{ id: childId }] = (await callApi('GET', '/sync/status')).children;
  const [memory] = (await callApi('GET', `/sync/newest?childId=${childId}`)).sharedRecords;
  const changes = [
    buildComment(memory, { body: comment, createdAt: new Date() }),
    buildMemory(childId, { title, body, date: memory.data.date }),
  ];
  await callApi('POST', '/sync/push', { json: { childId, changes } });
}

test('hearts, comments and news', async ({ page, t, language }) => {
  const { owner, contributor } = await createDemoFamily(language);
  await openPreview(page, { path: '/sign-in?intent=sync' });
  await signIn(page, t, owner);
  const { memories } = buildDemoJournal({ today: getLocalDate(new Date()), language });
  await getButton(page, memories.at(-1).title).click();
  await getButton(page, t('comments.authorTitle', { name: 'Oskar' })).waitFor();
  await captureElement(getButton(page, t('comments.write')), 'feedback-detail');
  await getButton(page, t('comments.write')).click();
  await getButton(page, t('comments.send')).waitFor();
  await captureScreen(page, 'feedback-comments');
  await getButton(page, t('common.back')).click();

  await pushNews(contributor, NEWS_TEXTS[language]);
  await addRemoteChild(owner, 'Elias');
  // A write starts a sync.
  await getButton(page, t('reactions.remove')).click();
  await getButton(page, t('common.back')).click();
  const pill = getButton(page, t('news.count', { count: 2 }));
  await pill.waitFor();
  await captureElement(getButton(page, t('comments.count', { count: 4 })), 'feedback-timeline');

  await getButton(page, t('child.switchLabel', { name: 'Mira' })).click();
  await page.getByRole('radio', { name: 'Elias' }).click();
  await getButton(page, t('news.otherChild')).click();
  await captureScreen(page, 'news-switcher');
  await page.getByRole('radio', { name: 'Mira' }).click();
  await pill.click();
  await captureText(page, NEWS_TEXTS[language].comment, 'news');
});

test('the demo journal has favorites and comments', async ({ page, t, language }) => {
  await openPreview(page, { plan: 'premium', demo: true });
  await page.getByRole('radio', { name: t('timeline.filters.favorites') }).click();
  await captureScreen(page, 'feedback-favorites');
  await getButton(page, t('comments.count', { count: 3 })).click();
  await captureScreen(page, 'feedback-unshared');
  await getButton(page, t('comments.authorTitle', { name: 'Jonas' })).click();
  await captureScreen(page, 'feedback-menu');

  await openPreview(page, { path: '/export', plan: 'premium' });
  await page.goto(await unzipWebsite(await downloadExport(page, t, 'html')));
  const { memories } = buildDemoJournal({ today: getLocalDate(new Date()), language });
  await page
    .getByRole('link', { name: memories.at(-1).date.slice(0, 4) })
    .last()
    .click();
  await captureElement(page.locator('.comment').last(), 'feedback-html');
});
