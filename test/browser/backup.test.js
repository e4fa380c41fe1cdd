import { downloadExport } from './support/backup.js';
import { expect, test } from './support/fixtures.js';
import { openPreview, pickFiles } from './support/preview.js';

test('a backup restores the journal with its photos on a new phone', async ({
  browser,
  page,
  t,
}) => {
  await openPreview(page, { path: '/export', demo: true });
  const archivePath = await downloadExport(page, t, 'json');
  const newPage = await browser.newPage();
  await openPreview(newPage);

  await newPage.getByRole('button', { name: 'Restore from a backup' }).click();
  await pickFiles(newPage.getByRole('button', { name: 'Choose backup file' }), [archivePath]);
  await newPage.getByRole('button', { name: 'Restore', exact: true }).click();
  await newPage.getByRole('button', { name: 'Go to the Timeline' }).click();

  await expect(newPage.getByText('Mira', { exact: true })).toBeVisible();
  await expect(newPage.locator('img:visible').first()).not.toHaveJSProperty('naturalWidth', 0);
  await newPage.close();
});
