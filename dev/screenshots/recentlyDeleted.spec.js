import { getLocalDate } from '@minnebo/domain/calendarDate.js';
import { test } from '../../test/browser/support/fixtures.js';
import { getButton, getExactButton, openTab } from '../../test/browser/support/locators.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { buildDemoJournal } from '../demo/journal.js';
import { captureScreen, captureText } from './captureScreen.js';

test('Recently deleted', async ({ page, t, language }) => {
  await openPreview(page, { plan: 'premium', demo: true });
  const { memories } = buildDemoJournal({ today: getLocalDate(new Date()), language });
  await getButton(page, t('timeline.search')).click();
  for (const kind of ['quote', 'photo']) {
    const { title } = memories.findLast((memory) => memory.kind === kind);
    await page.getByRole('searchbox').fill(title);
    await getButton(page, title).click();
    await getExactButton(page, t('common.delete')).click();
  }

  await openTab(page, t('tabs.settings'));
  await getButton(page, t('settings.recentlyDeleted')).click();
  await page.getByText(t('memory.deleted')).waitFor({ state: 'hidden' });
  const purgeButton = getButton(page, t('recentlyDeleted.purgeAll'));
  await purgeButton.waitFor();
  await captureScreen(page, 'recently-deleted');
  await purgeButton.click();
  await captureScreen(page, 'recently-deleted-confirmation');
  await getButton(page, t('deletion.submit')).click();
  await captureText(page, t('recentlyDeleted.emptyTitle'), 'recently-deleted-empty');
});
