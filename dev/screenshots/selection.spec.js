import { addRemoteChild, createDemoFamily, signIn } from '../../test/browser/support/accounts.js';
import { test } from '../../test/browser/support/fixtures.js';
import { getExactButton } from '../../test/browser/support/locators.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { captureScreen } from './captureScreen.js';

test('a recording, and the actions on a selection', async ({ page, t, language }) => {
  const { owner } = await createDemoFamily(language);
  await addRemoteChild(owner, 'Leo');
  await openPreview(page, { path: '/sign-in?intent=sync' });
  await signIn(page, t, owner);

  await page.getByRole('radio', { name: t('timeline.filters.voice') }).click();
  await page.getByLabel(t('media.playbackPosition')).first().click();
  await getExactButton(page, t('media.pauseRecording')).waitFor();
  await captureScreen(page, 'recording-seek');

  await page.getByRole('radio', { name: t('timeline.filters.photos') }).click();
  await page.getByRole('checkbox').first().click();
  await getExactButton(page, t('selection.move.label')).waitFor();
  await captureScreen(page, 'selection-bar');

  await getExactButton(page, t('selection.changeDate.label')).click();
  await captureScreen(page, 'selection-date');
  await getExactButton(page, t('common.close')).click();
  await getExactButton(page, t('selection.move.label')).click();
  await captureScreen(page, 'selection-move');
});
