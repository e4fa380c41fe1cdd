import { test } from '../../test/browser/support/fixtures.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { captureScreen } from './captureScreen.js';

test('timeline', async ({ page, t }) => {
  await openPreview(page, { plan: 'premium', demo: true });
  await page
    .getByText(t('format.years', { count: 2 }))
    .first()
    .waitFor();
  await captureScreen(page, 'timeline');
});
