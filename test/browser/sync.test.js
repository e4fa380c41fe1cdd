import { createEmail, signIn } from './support/accounts.js';
import { expect, test } from './support/fixtures.js';
import { openPreview } from './support/preview.js';

const UPLOAD_TIMEOUT_MS = 90_000;

test('a second browser signs in and shows the journal with its media', async ({
  browser,
  page,
  t,
}) => {
  const email = createEmail('elin');
  await openPreview(page, { path: '/settings', demo: true });
  await page.getByRole('switch', { name: 'Sync' }).click();
  await signIn(page, t, email);
  await expect(page.getByText(/^Last synced/)).toBeVisible({ timeout: UPLOAD_TIMEOUT_MS });

  const secondPage = await browser.newPage();
  await openPreview(secondPage);
  await secondPage.getByRole('button', { name: 'I already have a journal' }).click();
  await signIn(secondPage, t, email);

  const thumbnail = secondPage
    .getByRole('button', { name: 'The tallest tower yet' })
    .locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 1200);
  await secondPage.close();
});
