import { openSharedComposer, pickPhotoTakenOn } from '../../test/browser/support/composer.js';
import { test } from '../../test/browser/support/fixtures.js';
import { captureScreen } from './captureScreen.js';

test('summary bar and drafts', async ({ page, t, language }) => {
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  await openSharedComposer(page, t, language);
  await getButton(t('composer.takePhoto')).waitFor();
  await captureScreen(page, 'composer-shared');
  await pickPhotoTakenOn(page, t, '2011-01-13');
  await page.getByRole('switch', { name: t('memory.private') }).click();
  await captureScreen(page, 'composer-date-warning');

  await getButton(t('common.back')).click();
  await getButton(t('timeline.addMemory')).click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'composer-resumed');
  await getButton(t('composer.startNew')).click();
  await getButton(t('composer.otherDrafts', { count: 1 })).waitFor();
  await page.getByRole('radio', { name: t('memory.kinds.occasion') }).click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'composer-other-drafts');
  await getButton(t('composer.otherDrafts', { count: 1 })).click();
  await captureScreen(page, 'composer-drafts-sheet');
});
