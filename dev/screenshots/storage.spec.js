import { createEmail, signIn } from '../../test/browser/support/accounts.js';
import { test } from '../../test/browser/support/fixtures.js';
import { openPreview, receiveSharedFile } from '../../test/browser/support/preview.js';
import { captureScreen, captureText } from './captureScreen.js';

/** The preview takes its free space from the browser's quota. */
function setAvailableBytes(page, byteCount) {
  return page.evaluate((quota) => {
    navigator.storage.estimate = async () => ({ quota, usage: 0 });
  }, byteCount);
}

test('storage', async ({ page, t }) => {
  const getButton = (key) => page.getByRole('button', { name: t(key) }).last();
  const openTab = (key) => page.getByRole('tab', { name: t(key) }).click();

  // In a browser, NetInfo reports saveData as isConnectionExpensive.
  await page.addInitScript(() =>
    Object.defineProperty(navigator.connection, 'saveData', { value: true }),
  );
  await openPreview(page, { path: '/settings', plan: 'premium', demo: true });
  await setAvailableBytes(page, 1.6e9);
  await page.getByRole('switch', { name: t('sync.title') }).click();
  await signIn(page, t, createEmail('elin'));
  await captureText(page, t('metered.waiting'), 'metered-settings');
  await openTab('tabs.timeline');
  await getButton('metered.uploadNow').waitFor();
  await captureScreen(page, 'metered-banner');
  await getButton('metered.uploadNow').scrollIntoViewIfNeeded();
  await captureScreen(page, 'metered-card');

  await openTab('tabs.settings');
  await getButton('storage.title').click();
  await captureText(page, t('storage.originalsHint'), 'storage');
  await getButton('storage.freeUp').click();
  await captureText(page, t('storage.removeTitle'), 'storage-confirmation');
  await getButton('storage.remove').click();
  await getButton('storage.download').waitFor();
  await captureText(page, t('metered.waitForWifiHint'), 'storage-freed');

  await getButton('common.back').click();
  await setAvailableBytes(page, 21.9e6);
  await getButton('export.title').click();
  await captureText(page, t('export.downloadHint'), 'export-parts');
  await receiveSharedFile(getButton('export.submit'));
  await captureText(page, t('export.nextPartHint'), 'export-part-ready');
});
