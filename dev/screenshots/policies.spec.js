import { test } from '../../test/browser/support/fixtures.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { captureScreen } from './captureScreen.js';

test('terms and privacy, from the Premium sheet', async ({ page, t }) => {
  await openPreview(page, { path: '/settings', demo: true });
  await page.getByRole('button', { name: t('premium.yourPlan') }).click();
  await captureScreen(page, 'policy-links');

  for (const name of ['terms', 'privacy']) {
    await page
      .getByRole('dialog')
      .getByRole('button', { name: t(`settings.${name}`) })
      .click();
    await page.waitForURL(`**/${name}`);
    await captureScreen(page, `policy-${name}`);
    await page.getByRole('button', { name: t('support.contact') }).scrollIntoViewIfNeeded();
    await captureScreen(page, `policy-${name}-end`);
    await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  }
});
