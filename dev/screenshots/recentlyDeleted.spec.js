import { getLocalDate } from '@minnebo/domain/calendarDate.js';
import { test } from '../../test/browser/support/fixtures.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { buildDemoJournal } from '../demo/journal.js';
import { captureScreen } from './captureScreen.js';

test('Recently deleted', async ({ page, t, language }) => {
  await openPreview(page, { plan: 'premium', demo: true });
  const { memories } = buildDemoJournal({ today: getLocalDate(new Date()), language });
  await page.getByRole('button', { name: t('timeline.search') }).click();
  for (const kind of ['quote', 'photo']) {
    const { title } = memories.findLast((memory) => memory.kind === kind);
    await page.getByRole('searchbox').fill(title);
    await page.getByRole('button', { name: title }).click();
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
