import { test } from '../../../test/browser/support/fixtures.js';
import { getButton, openTab } from '../../../test/browser/support/locators.js';
import { openPreview } from '../../../test/browser/support/preview.js';
import { captureScreen, captureText } from '../captureScreen.js';

test('Timeline, search, On This Day and a year of life', async ({ page, t }) => {
  await openPreview(page, { plan: 'premium', demo: true });
  await getButton(page, t('backup.dismissReminder')).click();
  const onThisDayCard = getButton(page, t('onThisDay.title'));
  await onThisDayCard.waitFor();
  await captureScreen(page, 'timeline');

  await getButton(page, t('timeline.search')).click();
  await page.getByRole('searchbox').fill('mids');
  await getButton(page, /^Mids/).waitFor();
  await captureScreen(page, 'search');
  await page.getByRole('radio', { name: t('timeline.filters.voice') }).click();
  await captureText(page, t('timeline.noMatchTitle'), 'search-empty');
  await getButton(page, t('common.cancel')).click();

  await onThisDayCard.click();
  await page.getByRole('heading', { name: t('onThisDay.yearsAgo', { count: 1 }) }).waitFor();
  await captureScreen(page, 'on-this-day');

  await getButton(page, t('common.back')).click();
  await openTab(page, t('tabs.collections'));
  await getButton(page, t('lifetimeMap.title')).click();
  const yearName = t('lifetimeMap.age', { count: 0 });
  await getButton(page, `${yearName},`).click();
  await page
    .getByRole('button', { name: `, ${t('format.months', { count: 11 })}` })
    .first()
    .waitFor();
  await captureScreen(page, 'timeline-year');
});

test('On This Day on the free plan', async ({ page, t }) => {
  await openPreview(page, { demo: true });
  await getButton(page, t('backup.dismissReminder')).click();
  await getButton(page, t('onThisDay.dismissOffer')).waitFor();
  await captureScreen(page, 'on-this-day-offer');

  await openPreview(page, { path: '/on-this-day' });
  await captureText(page, t('onThisDay.lockedTitle'), 'on-this-day-locked');
});
