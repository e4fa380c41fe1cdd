import { test } from '../../test/browser/support/fixtures.js';
import { getButton, getExactButton } from '../../test/browser/support/locators.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { captureElement, captureScreen } from './captureScreen.js';

test('terms and privacy, from the Premium sheet', async ({ page, t }) => {
  await openPreview(page, { path: '/settings', demo: true });
  await getButton(page, t('premium.yourPlan')).click();
  await captureScreen(page, 'policy-links');

  for (const name of ['terms', 'privacy']) {
    await getButton(page.getByRole('dialog'), t(`settings.${name}`)).click();
    await page.waitForURL(`**/${name}`);
    await captureScreen(page, `policy-${name}`);
    await captureElement(getButton(page, t('support.contact')), `policy-${name}-end`);
    await getExactButton(page, t('common.back')).click();
  }
});
