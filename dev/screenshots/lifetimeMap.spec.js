import { getLocalDate } from '@minnebo/domain/calendarDate.js';
import { test } from '../../test/browser/support/fixtures.js';
import { getButton, openTab } from '../../test/browser/support/locators.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { captureScreen } from './captureScreen.js';

async function openLifetimeMap(page, t) {
  await getButton(page, t('lifetimeMap.title')).click();
  await page.getByRole('slider').waitFor();
}

test('Collections and the Lifetime Map', async ({ page, t }) => {
  await openPreview(page, { path: '/collections', demo: true });
  await page.getByText(t('milestones.recordedCount', { count: 5 })).waitFor();
  await page.getByText(t('lifetimeMap.cardSubtitle', { count: 0 })).waitFor({ state: 'hidden' });
  await captureScreen(page, 'collections');
  await openLifetimeMap(page, t);
  await captureScreen(page, 'lifetime-map');
  const slider = page.getByRole('slider');
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width - 2, y: height / 2 } });
  await captureScreen(page, 'lifetime-map-future');
});

test('the Lifetime Map of a newborn', async ({ page, t }) => {
  await openPreview(page);
  await page.getByLabel(t('child.name')).fill('Elias');
  await getButton(page, t('child.birthDate')).click();
  await page.getByText(t('common.useDate', { date: getLocalDate(new Date()) })).click();
  await getButton(page, t('onboarding.start')).click();
  await openTab(page, t('tabs.collections'));
  await openLifetimeMap(page, t);
  await captureScreen(page, 'lifetime-map-newborn');
});
