import { createDemoFamily, signIn } from '../../test/browser/support/accounts.js';
import { test } from '../../test/browser/support/fixtures.js';
import { getDemoMediaPath, openPreview, pickFiles } from '../../test/browser/support/preview.js';
import { captureScreen } from './captureScreen.js';

// One step waits for the whole demo journal to sync.
test.use({ actionTimeout: 90_000 });

test('the five screens of docs/screenshots.png', async ({ page, t, language }) => {
  const getButton = (key) => page.getByRole('button', { name: t(key) }).last();
  const openTab = (key) => page.getByRole('tab', { name: t(key) }).click();
  const { owner } = await createDemoFamily(language);
  await openPreview(page, { path: '/sign-in?intent=sync' });
  await signIn(page, t, owner);

  await getButton('onThisDay.title').locator('img').last().waitFor();
  await openTab('tabs.family');
  await page.getByText('Birgitta').last().waitFor();
  await captureScreen(page, 'readme-5-family');

  await openTab('tabs.collections');
  await getButton('lifetimeMap.title').click();
  await page.getByRole('slider').last().waitFor();
  await captureScreen(page, 'readme-3-lifetime-map');
  await getButton('common.back').click();

  await openTab('tabs.timeline');
  await captureScreen(page, 'readme-1-timeline');
  await getButton('timeline.addMemory').click();
  await pickFiles(getButton('composer.chooseFromLibrary'), getDemoMediaPath('snow.jpg'));
  await page.getByText(t('composer.suggestedTitleHint')).waitFor();
  await getButton('composer.takePhoto').waitFor();
  await captureScreen(page, 'readme-2-composer');

  await openPreview(page, { path: '/yearbook' });
  await getButton('yearbook.create').click();
  await page.getByRole('radio', { name: t('yearbook.book.ordinals.1') }).click();
  await getButton('yearbook.create').click();
  await getButton('yearbook.editCover').waitFor();
  await captureScreen(page, 'readme-4-yearbook');
});
