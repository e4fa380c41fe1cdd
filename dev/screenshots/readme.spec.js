import { createDemoFamily, signIn } from '../../test/browser/support/accounts.js';
import { test } from '../../test/browser/support/fixtures.js';
import { getButton, openTab } from '../../test/browser/support/locators.js';
import { getDemoMediaPath, openPreview, pickFiles } from '../../test/browser/support/preview.js';
import { captureScreen } from './captureScreen.js';

// One step waits for the whole demo journal to sync.
test.use({ actionTimeout: 90_000 });

test('the five screens of docs/screenshots.png', async ({ page, t, language }) => {
  const { owner } = await createDemoFamily(language);
  await openPreview(page, { path: '/sign-in?intent=sync' });
  await signIn(page, t, owner);

  await getButton(page, t('onThisDay.title')).locator('img').last().waitFor();
  await openTab(page, t('tabs.family'));
  await page.getByText('Birgitta').last().waitFor();
  await captureScreen(page, 'readme-5-family');

  await openTab(page, t('tabs.collections'));
  await getButton(page, t('lifetimeMap.title')).click();
  await page.getByRole('slider').last().waitFor();
  await captureScreen(page, 'readme-3-lifetime-map');
  await getButton(page, t('common.back')).click();

  await openTab(page, t('tabs.timeline'));
  await captureScreen(page, 'readme-1-timeline');
  await getButton(page, t('timeline.addMemory')).click();
  await pickFiles(getButton(page, t('composer.chooseFromLibrary')), getDemoMediaPath('snow.jpg'));
  await page.getByText(t('composer.suggestedTitleHint')).waitFor();
  await getButton(page, t('composer.takePhoto')).waitFor();
  await captureScreen(page, 'readme-2-composer');

  await openPreview(page, { path: '/yearbook' });
  await getButton(page, t('yearbook.create')).click();
  await page.getByRole('radio', { name: t('yearbook.book.ordinals.1') }).click();
  await getButton(page, t('yearbook.create')).click();
  await getButton(page, t('yearbook.editCover')).waitFor();
  await captureScreen(page, 'readme-4-yearbook');
});
