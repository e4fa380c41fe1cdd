import { openSharedComposer, pickPhotoTakenOn } from '../../../test/browser/support/composer.js';
import { test } from '../../../test/browser/support/fixtures.js';
import { getExactButton } from '../../../test/browser/support/locators.js';
import { captureScreen } from '../captureScreen.js';

test('summary bar and drafts', async ({ page, t, language }) => {
  await openSharedComposer(page, t, language);
  await getExactButton(page, t('composer.takePhoto')).waitFor();
  await captureScreen(page, 'composer-shared');
  await pickPhotoTakenOn(page, t, '2011-01-13');
  await page.getByRole('switch', { name: t('memory.private') }).click();
  await captureScreen(page, 'composer-date-warning');

  await getExactButton(page, t('common.back')).click();
  await getExactButton(page, t('timeline.addMemory')).click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'composer-resumed');
  await getExactButton(page, t('composer.startNew')).click();
  await getExactButton(page, t('composer.otherDrafts', { count: 1 })).waitFor();
  await page.getByRole('radio', { name: t('memory.kinds.occasion') }).click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'composer-other-drafts');
  await getExactButton(page, t('composer.otherDrafts', { count: 1 })).click();
  await captureScreen(page, 'composer-drafts-sheet');
});
