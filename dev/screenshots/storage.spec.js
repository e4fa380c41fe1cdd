import { createEmail, signIn } from '../../test/browser/support/accounts.js';
import { test } from '../../test/browser/support/fixtures.js';
import { getButton, openTab } from '../../test/browser/support/locators.js';
import { openPreview, receiveSharedFile } from '../../test/browser/support/preview.js';
import { captureElement, captureScreen, captureText } from './captureScreen.js';

/** The preview takes its free space from the browser's quota. */
function setAvailableBytes(page, byteCount) {
  return page.evaluate((quota) => {
    navigator.storage.estimate = async () => ({ quota, usage: 0 });
  }, byteCount);
}

test('storage', async ({ page, t }) => {
  // In a browser, NetInfo reports saveData as isConnectionExpensive.
  await page.addInitScript(() =>
    Object.defineProperty(navigator.connection, 'saveData', { value: true }),
  );
  await openPreview(page, { path: '/settings', plan: 'premium', demo: true });
  await setAvailableBytes(page, 1.6e9);
  await page.getByRole('switch', { name: t('sync.title') }).click();
  await signIn(page, t, createEmail('elin'));
  await captureText(page, t('metered.waiting'), 'metered-settings');
  await openTab(page, t('tabs.timeline'));
  await getButton(page, t('metered.uploadNow')).waitFor();
  await captureScreen(page, 'metered-banner');
  await captureElement(getButton(page, t('metered.uploadNow')), 'metered-card');

  await openTab(page, t('tabs.settings'));
  await getButton(page, t('storage.title')).click();
  await captureText(page, t('storage.originalsHint'), 'storage');
  await getButton(page, t('storage.freeUp')).click();
  await captureText(page, t('storage.removeTitle'), 'storage-confirmation');
  await getButton(page, t('storage.remove')).click();
  await getButton(page, t('storage.download')).waitFor();
  await captureText(page, t('metered.waitForWifiHint'), 'storage-freed');

  await getButton(page, t('common.back')).click();
  await setAvailableBytes(page, 21.9e6);
  await getButton(page, t('export.title')).click();
  await captureText(page, t('export.downloadHint'), 'export-parts');
  await receiveSharedFile(getButton(page, t('export.submit')));
  await captureText(page, t('export.nextPartHint'), 'export-part-ready');
});
