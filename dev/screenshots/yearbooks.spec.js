import { test } from '../../test/browser/support/fixtures.js';
import { openPreview, receiveSharedFile } from '../../test/browser/support/preview.js';
import { captureElement, captureScreen } from './captureScreen.js';

test('yearbooks', async ({ page, t }) => {
  const getButton = (key, values) => page.getByRole('button', { name: t(key, values) }).last();

  await openPreview(page, { path: '/yearbook', plan: 'premium', demo: true });
  await captureElement(page.getByText(t('yearbook.emptyTitle')), 'yearbook-list-empty');

  await getButton('yearbook.create').click();
  await page.getByRole('radio', { name: t('yearbook.book.ordinals.1') }).click();
  await captureScreen(page, 'yearbook-form');

  await getButton('yearbook.create').click();
  await captureElement(getButton('yearbook.editCover'), 'yearbook-detail');
  await captureElement(getButton('yearbook.saveToDirectory'), 'yearbook-pdf-options');

  await getButton('yearbook.previewPages').click();
  await captureElement(page.getByText(t('yearbook.previewHint')), 'yearbook-preview');
  await page.getByRole('radio', { name: t('yearbook.shop.title') }).click();
  await captureScreen(page, 'yearbook-preview-shop');
  await getButton('common.back').click();

  await getButton('yearbook.shop.title').click();
  await captureElement(getButton('yearbook.shop.exports.shopPages'), 'yearbook-shop-pages');
  await page.getByRole('radio', { name: t('yearbook.shop.steps.shopCover') }).click();
  await page.getByLabel(t('yearbook.shop.spineWidth')).fill('10');
  await page.getByLabel(t('yearbook.shop.height')).fill('222');
  await page.getByLabel(t('yearbook.shop.width')).fill('448');
  await page.getByRole('radio', { name: t('yearbook.shop.steps.shopCover') }).click();
  await captureScreen(page, 'yearbook-shop-cover');
  await page.getByLabel(t('yearbook.shop.width')).fill('222');
  await getButton('yearbook.shop.exports.shopCover').click();
  await captureElement(page.getByRole('alert'), 'yearbook-shop-cover-error');
  await getButton('common.back').click();

  await getButton('yearbook.editCover').click();
  await captureElement(getButton('yearbook.choosePhoto'), 'yearbook-cover');
  await getButton('yearbook.choosePhoto').click();
  await captureElement(getButton('common.done'), 'yearbook-photo-picker');
  await getButton('common.done').click();
  await getButton('common.save').click();

  await page
    .getByRole('button', { name: /, [2-6] (photos|foton)/ })
    .first()
    .click();
  await captureElement(getButton('yearbook.choosePhotos'), 'yearbook-chapter');
  await getButton('yearbook.addFromJournal').click();
  await captureElement(getButton('common.done'), 'yearbook-excerpt-picker');
  await getButton('common.done').click();
  await getButton('common.save').click();

  await Promise.all([
    receiveSharedFile(getButton('yearbook.exportPdf')),
    captureElement(page.getByText(t('yearbook.exporting')), 'yearbook-export'),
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
  await captureElement(page.getByText(t('yearbook.privateText')), 'yearbook-private-text');
  await getButton('common.save').click();
  await getButton('yearbook.exportPdf').click();
  await captureElement(getButton('yearbook.includeAndExport'), 'yearbook-private-export');

  // The preview keeps its files in Cache Storage, so this loses every photo.
  await page.evaluate(() => caches.delete('device-files'));
  await getButton('yearbook.includeAndExport').click();
  await captureElement(
    page.getByRole('button', { name: t('common.ok'), exact: true }),
    'yearbook-missing-photo',
  );
  await getButton('common.ok').click();

  await getButton('common.back').click();
  await captureElement(getButton('yearbook.create'), 'yearbook-list');
});
