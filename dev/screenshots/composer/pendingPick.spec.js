import { test } from '../../../test/browser/support/fixtures.js';
import { getButton } from '../../../test/browser/support/locators.js';
import { openPreview } from '../../../test/browser/support/preview.js';
import { captureScreen } from '../captureScreen.js';

/** The pick stays pending, because the file chooser gets no answer. */
function startPick(page, name) {
  return Promise.all([page.waitForEvent('filechooser'), getButton(page, name).click()]);
}

test('pending avatar pick', async ({ page, t }) => {
  await openPreview(page);
  await startPick(page, t('child.addPhoto'));
  await captureScreen(page, 'pending-pick-avatar');
});

test('pending Composer pick', async ({ page, t }) => {
  await openPreview(page, { demo: true });
  await getButton(page, t('timeline.addMemory')).click();
  await startPick(page, t('composer.chooseFromLibrary'));
  await captureScreen(page, 'pending-pick-composer');
});
