import { test } from '../../test/browser/support/fixtures.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { captureScreen } from './captureScreen.js';

test('Recently deleted', async ({ page, t }) => {
  await openPreview(page, { plan: 'premium', demo: true });
  for (const filter of ['quotes', 'photos']) {
    await page.getByRole('radio', { name: t(`timeline.filters.${filter}`) }).click();
    await page
      .getByText(` · ${t('format.years', { count: 2 })}`)
      .first()
      .click();
    await page.getByRole('button', { name: t('common.delete'), exact: true }).click();
  }

  await page.getByRole('tab', { name: t('tabs.settings') }).click();
  await page.getByRole('button', { name: t('settings.recentlyDeleted') }).click();
  await page.getByText(t('memory.deleted')).waitFor({ state: 'hidden' });
  const purgeButton = page.getByRole('button', { name: t('recentlyDeleted.purgeAll') });
  await purgeButton.waitFor();
  await captureScreen(page, 'recently-deleted');
  await purgeButton.click();
  await captureScreen(page, 'recently-deleted-confirmation');
  await page.getByRole('button', { name: t('deletion.submit') }).click();
  await page.getByText(t('recentlyDeleted.emptyTitle')).waitFor();
  await captureScreen(page, 'recently-deleted-empty');
});
