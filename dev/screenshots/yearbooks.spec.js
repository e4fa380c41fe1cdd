import { expect, test } from '../../test/browser/support/fixtures.js';
import { openPreview, receiveSharedFile } from '../../test/browser/support/preview.js';
import { captureScreen } from './captureScreen.js';

test('yearbooks', async ({ page, t }) => {
  const getButton = (key, values) => page.getByRole('button', { name: t(key, values) }).last();

  async function captureWhenVisible(locator, name) {
    await expect(locator).toBeVisible();
    await captureScreen(page, `yearbook-${name}`);
  }

  await openPreview(page, { path: '/yearbook', plan: 'premium', demo: true });
  await captureWhenVisible(page.getByText(t('yearbook.emptyTitle')), 'list-empty');

  await getButton('yearbook.create').click();
  await page.getByRole('radio', { name: t('yearbook.book.ordinals.1') }).click();
  await captureScreen(page, 'yearbook-form');

  await getButton('yearbook.create').click();
  await captureWhenVisible(getButton('yearbook.editCover'), 'detail');
  await getButton('yearbook.saveToDirectory').scrollIntoViewIfNeeded();
  await captureScreen(page, 'yearbook-pdf-options');

  await getButton('yearbook.previewPages').click();
  await captureWhenVisible(page.getByText(t('yearbook.previewHint')), 'preview');
  await page.getByRole('radio', { name: t('yearbook.shop.title') }).click();
  await captureScreen(page, 'yearbook-preview-shop');
  await getButton('common.back').click();

  await getButton('yearbook.shop.title').click();
  await captureWhenVisible(getButton('yearbook.shop.exports.shopPages'), 'shop-pages');
  await page.getByRole('radio', { name: t('yearbook.shop.steps.shopCover') }).click();
  await page.getByLabel(t('yearbook.shop.spineWidth')).fill('10');
  await page.getByLabel(t('yearbook.shop.height')).fill('222');
  await page.getByLabel(t('yearbook.shop.width')).fill('448');
  await page.getByRole('radio', { name: t('yearbook.shop.steps.shopCover') }).click();
  await captureScreen(page, 'yearbook-shop-cover');
  await page.getByLabel(t('yearbook.shop.width')).fill('222');
  await getButton('yearbook.shop.exports.shopCover').click();
  await captureWhenVisible(page.getByRole('alert'), 'shop-cover-error');
  await getButton('common.back').click();

  await getButton('yearbook.editCover').click();
  await captureWhenVisible(getButton('yearbook.choosePhoto'), 'cover');
  await getButton('yearbook.choosePhoto').click();
  await captureWhenVisible(getButton('common.done'), 'photo-picker');
  await getButton('common.done').click();
  await getButton('common.save').click();

  await page
    .getByRole('button', { name: /, [2-6] (photos|foton)/ })
    .first()
    .click();
  await captureWhenVisible(getButton('yearbook.choosePhotos'), 'chapter');
  await getButton('yearbook.addFromJournal').click();
  await captureWhenVisible(getButton('common.done'), 'excerpt-picker');
  await getButton('common.done').click();
  await getButton('common.save').click();

  await Promise.all([
    receiveSharedFile(getButton('yearbook.exportPdf')),
    captureWhenVisible(page.getByText(t('yearbook.exporting')), 'export'),
  ]);

  await getButton('common.back').click();
  await getButton('yearbook.create').click();
  await page.getByRole('radio', { name: t('yearbook.book.ordinals.2') }).click();
  await getButton('yearbook.create').click();

  // The demo's private note is in this chapter.
  await getButton('yearbook.book.chapter', { month: 6 }).click();
  await getButton('yearbook.addFromJournal').click();
  await getButton('memory.private').click();
  await getButton('common.done').click();
  await page.getByText(t('yearbook.privateText')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'yearbook-private-text');
  await getButton('common.save').click();
  await getButton('yearbook.exportPdf').click();
  await captureWhenVisible(getButton('yearbook.includeAndExport'), 'private-export');

  // The preview keeps its files in Cache Storage, so this loses every photo.
  await page.evaluate(() => caches.delete('device-files'));
  await getButton('yearbook.includeAndExport').click();
  await captureWhenVisible(
    page.getByRole('button', { name: t('common.ok'), exact: true }),
    'missing-photo',
  );
  await getButton('common.ok').click();

  await getButton('common.back').click();
  await captureWhenVisible(getButton('yearbook.create'), 'list');
});
