import { addDays, getLocalDate } from '@minnebo/domain/calendarDate.js';
import { MAX_PUSH_CHANGE_COUNT } from '@minnebo/domain/requestSchemas.js';
import { expect } from '@playwright/test';
import { createDemoFamily, signIn } from '../../test/browser/support/accounts.js';
import { API_URL } from '../../test/browser/support/environment.js';
import { test } from '../../test/browser/support/fixtures.js';
import { getButton } from '../../test/browser/support/locators.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { buildMemory } from '../../test/support/server/serverFixtures.js';
import { buildDemoJournal } from '../demo/journal.js';
import { createAccountClient } from '../server/devClient.js';
import { captureScreen } from './captureScreen.js';

// One step waits for the whole demo journal to sync.
test.use({ actionTimeout: 90_000 });

/** Makes the journal longer than one page of a pull. */
async function addEarlierMemories(email) {
  const callApi = await createAccountClient(API_URL, email);
  const [{ id: childId }] = (await callApi('GET', '/children')).children;
  const date = addDays(getLocalDate(new Date()), -500);
  for (let pushCount = 0; pushCount < 3; pushCount += 1) {
    const changes = Array.from({ length: MAX_PUSH_CHANGE_COUNT }, () =>
      buildMemory(childId, { date }),
    );
    await callApi('POST', '/sync/push', { json: { childId, changes } });
  }
}

test('first pull and streaming', async ({ page, t, language }) => {
  const { memories } = buildDemoJournal({ today: getLocalDate(new Date()), language });
  const { title } = memories.findLast((memory) => memory.kind === 'video');
  const { owner, viewer } = await createDemoFamily(language);
  await addEarlierMemories(owner);
  // Only the first page is answered.
  await page.route(/\/sync\/pull\?.*since=[1-9]/, () => {});
  await openPreview(page, { path: '/sign-in?intent=sync' });
  await signIn(page, t, viewer);
  await page.getByRole('progressbar', { name: /[1-9]/ }).waitFor();
  await captureScreen(page, 'first-pull');

  await getButton(page, t('timeline.search')).click();
  await page.getByRole('searchbox').fill(title);
  await getButton(page, title).click();
  await captureScreen(page, 'stream-detail');
  await page.route('**/media/urls', (route) => route.abort());
  await getButton(page, t('media.open_video', { number: 1, total: 1 })).click();
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen(page, 'stream-failed');
  await page.unroute('**/media/urls');
  await getButton(page, t('common.retry')).click();
  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
  await captureScreen(page, 'stream');
});
