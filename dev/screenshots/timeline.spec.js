import { test } from '../../test/browser/support/fixtures.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { captureScreen } from './captureScreen.js';

test('Timeline, search, On This Day and a year of life', async ({ page, t }) => {
  await openPreview(page, { plan: 'premium', demo: true });
  await page.getByRole('button', { name: t('backup.dismissReminder') }).click();
  const onThisDayCard = page.getByRole('button', { name: t('onThisDay.title') });
  await onThisDayCard.waitFor();
  await captureScreen(page, 'timeline');

  await page.getByRole('button', { name: t('timeline.search') }).click();
  await page.getByRole('searchbox').fill('mids');
  await page.getByRole('button', { name: /^Mids/ }).waitFor();
  await captureScreen(page, 'search');
  await page.getByRole('radio', { name: t('timeline.filters.voice') }).click();
  await page.getByText(t('timeline.noMatchTitle')).waitFor();
  await captureScreen(page, 'search-empty');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await onThisDayCard.click();
  await page.getByRole('heading', { name: t('onThisDay.yearsAgo', { count: 1 }) }).waitFor();
  await captureScreen(page, 'on-this-day');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('tab', { name: t('tabs.collections') }).click();
  await page.getByRole('button', { name: t('lifetimeMap.title') }).click();
  const yearName = t('lifetimeMap.age', { count: 0 });
  await page.getByRole('button', { name: `${yearName},` }).click();
  await page
    .getByRole('button', { name: `, ${t('format.months', { count: 11 })}` })
    .first()
    .waitFor();
  await captureScreen(page, 'timeline-year');
});

test('On This Day on the free plan', async ({ page, t }) => {
  await openPreview(page, { demo: true });
  await page.getByRole('button', { name: t('backup.dismissReminder') }).click();
  await page.getByRole('button', { name: t('onThisDay.dismissOffer') }).waitFor();
  await captureScreen(page, 'on-this-day-offer');

  await openPreview(page, { path: '/on-this-day' });
  await page.getByText(t('onThisDay.lockedTitle')).waitFor();
  await captureScreen(page, 'on-this-day-locked');
});
