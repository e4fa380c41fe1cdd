import { downloadExport } from '../../test/browser/support/backup.js';
import { test } from '../../test/browser/support/fixtures.js';
import { getButton } from '../../test/browser/support/locators.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { captureElement, captureScreen } from './captureScreen.js';

/** Runs in the page. */
async function corruptStoredVideos() {
  const cache = await caches.open('device-files');
  for (const request of await cache.keys()) {
    if (request.url.endsWith('.mp4')) await cache.put(request, new Response('Not a video'));
  }
}

test('a stored video that cannot be cleaned', async ({ page, t }) => {
  await openPreview(page, { plan: 'premium', demo: true });
  await page.evaluate(corruptStoredVideos);
  // An export checks each video again.
  await openPreview(page, { path: '/export', plan: 'premium' });
  await downloadExport(page, t, 'json');

  await openPreview(page, { plan: 'premium' });
  const showButton = getButton(page, t('videoLocation.showMemory'));
  await showButton.waitFor();
  await captureScreen(page, 'video-location-banner');
  await showButton.click();
  await captureElement(page.getByText(t('videoLocation.notice')), 'video-location-notice');
});
