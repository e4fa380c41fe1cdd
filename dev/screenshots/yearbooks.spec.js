import { test } from '../../test/browser/support/fixtures.js';
import { getButton, getExactButton } from '../../test/browser/support/locators.js';
import { openPreview, receiveSharedFile } from '../../test/browser/support/preview.js';
import { captureElement, captureScreen } from './captureScreen.js';

test('yearbooks', async ({ page, t }) => {
  await openPreview(page, { path: '/yearbook', plan: 'premium', demo: true });
  await captureElement(page.getByText(t('yearbook.emptyTitle')), 'yearbook-list-empty');

  await getButton(page, t('yearbook.create')).click();
  await page.getByRole('radio', { name: t('yearbook.book.ordinals.1') }).click();
  await captureScreen(page, 'yearbook-form');

  await getButton(page, t('yearbook.create')).click();
  await captureElement(getButton(page, t('yearbook.editCover')), 'yearbook-detail');
  await captureElement(getButton(page, t('yearbook.saveToDirectory')), 'yearbook-pdf-options');

  await getButton(page, t('yearbook.previewPages')).click();
  await captureElement(page.getByText(t('yearbook.previewHint')), 'yearbook-preview');
  await page.getByRole('radio', { name: t('yearbook.shop.title') }).click();
  await captureScreen(page, 'yearbook-preview-shop');
  await getButton(page, t('common.back')).click();

  await getButton(page, t('yearbook.shop.title')).click();
  await captureElement(
    getButton(page, t('yearbook.shop.exports.shopPages')),
    'yearbook-shop-pages',
  );
  await page.getByRole('radio', { name: t('yearbook.shop.steps.shopCover') }).click();
  await page.getByLabel(t('yearbook.shop.spineWidth')).fill('10');
  await page.getByLabel(t('yearbook.shop.height')).fill('222');
  await page.getByLabel(t('yearbook.shop.width')).fill('448');
  await page.getByRole('radio', { name: t('yearbook.shop.steps.shopCover') }).click();
  await captureScreen(page, 'yearbook-shop-cover');
  await page.getByLabel(t('yearbook.shop.width')).fill('222');
  await getButton(page, t('yearbook.shop.exports.shopCover')).click();
  await captureElement(page.getByRole('alert'), 'yearbook-shop-cover-error');
  await getButton(page, t('common.back')).click();

  await getButton(page, t('yearbook.editCover')).click();
  await captureElement(getButton(page, t('yearbook.choosePhoto')), 'yearbook-cover');
  await getButton(page, t('yearbook.choosePhoto')).click();
  await captureElement(getButton(page, t('common.done')), 'yearbook-photo-picker');
  await getButton(page, t('common.done')).click();
  await getButton(page, t('common.save')).click();

  await page
    .getByRole('button', { name: /, [2-6] (photos|foton)/ })
    .first()
    .click();
  await captureElement(getButton(page, t('yearbook.choosePhotos')), 'yearbook-chapter');
  await getButton(page, t('yearbook.addFromJournal')).click();
  await captureElement(getButton(page, t('common.done')), 'yearbook-excerpt-picker');
  await getButton(page, t('common.done')).click();
  await getButton(page, t('common.save')).click();

  await Promise.all([
    receiveSharedFile(getButton(page, t('yearbook.exportPdf'))),
    captureElement(page.getByText(t('yearbook.exporting')), 'yearbook-export'),
  ]);

  await getButton(page, t('common.back')).click();
  await getButton(page, t('yearbook.create')).click();
  await page.getByRole('radio', { name: t('yearbook.book.ordinals.2') }).click();
  await getButton(page, t('yearbook.create')).click();

  // The demo's private note is in this chapter.
  await getButton(page, t('yearbook.book.chapter', { month: 6 })).click();
  await getButton(page, t('yearbook.addFromJournal')).click();
  await getButton(page, t('memory.private')).click();
  await getButton(page, t('common.done')).click();
  await captureElement(page.getByText(t('yearbook.privateText')), 'yearbook-private-text');
  await getButton(page, t('common.save')).click();
  await getButton(page, t('yearbook.exportPdf')).click();
  await captureElement(getButton(page, t('yearbook.includeAndExport')), 'yearbook-private-export');

  // The preview keeps its files in Cache Storage, so this loses every photo.
  await page.evaluate(() => caches.delete('device-files'));
  await getButton(page, t('yearbook.includeAndExport')).click();
  await captureElement(getExactButton(page, t('common.ok')), 'yearbook-missing-photo');
  await getButton(page, t('common.ok')).click();

  await getButton(page, t('common.back')).click();
  await captureElement(getButton(page, t('yearbook.create')), 'yearbook-list');
});
