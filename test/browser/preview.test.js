import { signIn } from './support/accounts.js';
import { expect, test } from './support/fixtures.js';
import { getDemoMediaPath, openPreview, pickFiles } from './support/preview.js';

async function startJournal(page, plan) {
  await openPreview(page, { plan });
  await page.getByLabel('Child’s name').fill('Mira');
  await page.getByRole('button', { name: 'Birth date' }).click();
  await page.getByTestId('date-picker').fill('2025-03-14');
  await page.getByRole('button', { name: 'Start the journal' }).click();
  await page.getByText('Save your first moment').waitFor();
}

async function openComposer(page, kindLabel) {
  await startJournal(page, 'free');
  await page.getByRole('button', { name: 'Add memory' }).first().click();
  await page.getByText(kindLabel, { exact: true }).last().click();
}

async function saveLibraryFile(page, fileName, title) {
  const libraryButton = page.getByRole('button', { name: 'Choose from library' });
  await pickFiles(libraryButton, [getDemoMediaPath(fileName)]);
  await page.getByRole('button', { name: 'Remove' }).waitFor();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: title }).waitFor();
}

test('shows a picked photo after a reload', async ({ page }) => {
  await openComposer(page, 'Photo');
  await saveLibraryFile(page, 'snow.jpg', 'First snow');

  await page.reload();

  const thumbnail = page.getByRole('button', { name: 'First snow' }).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 1200);
});

test('plays a picked video after a reload', async ({ page }) => {
  await openComposer(page, 'Video');
  await saveLibraryFile(page, 'swing.mp4', 'On the swing');

  await page.reload();
  await page.getByRole('button', { name: 'On the swing' }).click();
  await page.getByRole('button', { name: 'Play video 1 of 1' }).click();

  await expect(page.locator('video')).toHaveJSProperty('ended', true);
});

test('decrypts a letter after a reload', async ({ page }) => {
  await startJournal(page, 'premium');
  await openPreview(page, { path: '/letter', plan: 'premium' });
  await page.getByRole('button', { name: 'Write a letter' }).click();
  await page.getByLabel('Your letter').fill('Dear Mira, on to Åre ⛷️');
  await page.getByRole('radio', { name: '18th birthday' }).click();
  await page.getByRole('button', { name: 'Lock letter' }).click();
  await page.getByRole('button', { name: 'Lock it' }).click();
  await page.getByRole('button', { name: 'I have saved the code' }).click();
  await page.getByRole('button', { name: 'Write a letter' }).waitFor();
  await page.clock.setSystemTime('2043-03-15T12:00:00Z');

  await page.reload();
  await page.getByRole('button', { name: 'Letter to Mira' }).click();

  await expect(page.getByText('Dear Mira, on to Åre ⛷️')).toBeVisible();
});

test('plays a recorded video', async ({ page }) => {
  await openComposer(page, 'Video');
  await page.getByRole('button', { name: 'Record video' }).click();
  await page.getByRole('button', { name: 'Start recording' }).click();
  await page.getByText(/0:0[2-9]/).waitFor();

  await page.getByRole('button', { name: 'Stop recording' }).click();
  await page.getByRole('button', { name: 'Play video 1 of 1' }).click();

  await expect(page.locator('video')).toHaveJSProperty('ended', true);
});

test('loads the demo journal', async ({ page }) => {
  await openPreview(page, { demo: true });

  await expect(page.getByText('The tallest tower yet')).toBeVisible();
});

test('shows the demo journal with its media to a test login', async ({ page, t }) => {
  await openPreview(page);
  await page.getByRole('button', { name: 'I already have a journal' }).click();

  await signIn(page, t, 'viewer@example.test');

  const thumbnail = page.getByRole('button', { name: 'The tallest tower yet' }).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 1200);
});
