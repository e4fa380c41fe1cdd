import { readFileSync, writeFileSync } from 'node:fs';
import { downloadExport, unzipWebsite } from '../../test/browser/support/backup.js';
import { test } from '../../test/browser/support/fixtures.js';
import { openPreview, pickFiles, receiveSharedFile } from '../../test/browser/support/preview.js';
import { captureScreen, captureText } from './captureScreen.js';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test('export and restore', async ({ browser, page, t }) => {
  await openPreview(page, { plan: 'premium', demo: true });
  await captureText(page, t('backup.reminderTitle'), 'backup-reminder');
  await page.getByRole('tab', { name: t('tabs.settings') }).click();
  await captureText(page, t('backup.noBackup'), 'backup-settings');
  await page.getByRole('button', { name: t('export.title') }).click();
  await page.getByText(t('export.sizeHint')).waitFor();
  await captureScreen(page, 'export');
  await page.getByRole('radio', { name: t('export.format_html') }).click();
  await page.getByText(t('export.sizeHint')).waitFor();
  await captureScreen(page, 'export-html');
  const archivePath = await downloadExport(page, t, 'json');
  await captureScreen(page, 'export-ready');
  await receiveSharedFile(getButton(page, t('export.saveToDirectory')));
  await captureScreen(page, 'export-saved');

  const newPage = await browser.newPage();
  await openPreview(newPage);
  await getButton(newPage, t('onboarding.restore')).click();
  await captureScreen(newPage, 'restore');
  await pickFiles(getButton(newPage, t('restore.chooseFile')), [import.meta.filename]);
  await getButton(newPage, t('common.ok')).waitFor();
  await captureScreen(newPage, 'restore-rejected');
  await getButton(newPage, t('common.ok')).click();
  await pickFiles(getButton(newPage, t('restore.chooseFile')), [damageFirstVideo(archivePath)]);
  await getButton(newPage, t('restore.submit')).waitFor();
  await captureScreen(newPage, 'restore-preview');
  await getButton(newPage, t('restore.submit')).click();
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
    await page.getByRole('link').last().scrollIntoViewIfNeeded();
    await captureScreen(page, `html-${name}-tiles`);
    await page.getByRole('link').nth(2).click();
    await captureScreen(page, `html-${name}-year`);
    await page.locator('.occasion').first().scrollIntoViewIfNeeded();
    await captureScreen(page, `html-${name}-occasion`);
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
