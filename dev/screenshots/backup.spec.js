import { readFileSync, writeFileSync } from 'node:fs';
import { downloadExport, unzipWebsite } from '../../test/browser/support/backup.js';
import { test } from '../../test/browser/support/fixtures.js';
import { getButton, getExactButton, openTab } from '../../test/browser/support/locators.js';
import { openPreview, pickFiles, receiveSharedFile } from '../../test/browser/support/preview.js';
import { captureElement, captureScreen, captureText } from './captureScreen.js';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

test('export and restore', async ({ browser, page, t }) => {
  await openPreview(page, { plan: 'premium', demo: true });
  await captureText(page, t('backup.reminderTitle'), 'backup-reminder');
  await openTab(page, t('tabs.settings'));
  await captureText(page, t('backup.noBackup'), 'backup-settings');
  await getButton(page, t('export.title')).click();
  await captureText(page, t('export.sizeHint'), 'export');
  await page.getByRole('radio', { name: t('export.format_html') }).click();
  await captureText(page, t('export.sizeHint'), 'export-html');
  const archivePath = await downloadExport(page, t, 'json');
  await captureScreen(page, 'export-ready');
  await receiveSharedFile(getExactButton(page, t('export.saveToDirectory')));
  await captureScreen(page, 'export-saved');

  const newPage = await browser.newPage();
  await openPreview(newPage);
  await getExactButton(newPage, t('onboarding.restore')).click();
  await captureScreen(newPage, 'restore');
  await pickFiles(getExactButton(newPage, t('restore.chooseFile')), [import.meta.filename]);
  await getExactButton(newPage, t('common.ok')).waitFor();
  await captureScreen(newPage, 'restore-rejected');
  await getExactButton(newPage, t('common.ok')).click();
  await pickFiles(getExactButton(newPage, t('restore.chooseFile')), [
    damageFirstVideo(archivePath),
  ]);
  await getExactButton(newPage, t('restore.submit')).waitFor();
  await captureScreen(newPage, 'restore-preview');
  await getExactButton(newPage, t('restore.submit')).click();
  await captureText(newPage, t('restore.done'), 'restore-done');
  await openPreview(newPage, { path: '/export' });
  await captureText(newPage, t('export.sizeHint'), 'export-missing-media');
  await newPage.close();
});

test('HTML export', async ({ page, t }) => {
  await openPreview(page, { path: '/export', plan: 'premium', demo: true });
  const indexUrl = await unzipWebsite(await downloadExport(page, t, 'html'));

  const viewports = { phone: page.viewportSize(), desktop: DESKTOP_VIEWPORT };
  for (const [name, viewport] of Object.entries(viewports)) {
    await page.setViewportSize(viewport);
    await page.goto(indexUrl);
    await captureScreen(page, `html-${name}-index`);
    await captureElement(page.getByRole('link').last(), `html-${name}-tiles`);
    await page.getByRole('link').nth(2).click();
    await captureScreen(page, `html-${name}-year`);
    await captureElement(page.locator('.occasion').first(), `html-${name}-occasion`);
    await page
      .getByRole('link', { name: t('htmlExport.collections.recaps') })
      .first()
      .click();
    await captureScreen(page, `html-${name}-recaps`);
  }
});

/** Makes the manifest name a video that the archive lacks. The preview's zip is not compressed. */
function damageFirstVideo(archivePath) {
  const bytes = readFileSync(archivePath, 'latin1');
  writeFileSync(archivePath, bytes.replace('.mp4"', '.mov"'), 'latin1');
  return archivePath;
}
