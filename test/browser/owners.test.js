import { createDemoFamily, signIn } from './support/accounts.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getExactButton } from './support/locators.js';
import { openPreview } from './support/preview.js';

/** A new browser context is another device. */
async function openFamilyTab(browser, t, email) {
  const page = await (await browser.newContext()).newPage();
  await openPreview(page, { path: '/sign-in?intent=sync' });
  await signIn(page, t, email);
  await page.getByLabel('Family', { exact: true }).click();
  await page.getByText('Primary owner').waitFor();
  return page;
}

test('promotes, transfers and signs out a device across browser contexts', async ({
  browser,
  t,
}) => {
  test.slow();
  const emails = await createDemoFamily('en');
  const elin = await openFamilyTab(browser, t, emails.owner);
  const oskar = await openFamilyTab(browser, t, emails.secondOwner);
  const jonas = await openFamilyTab(browser, t, emails.contributor);

  await test.step('the primary owner promotes the contributor', async () => {
    await getExactButton(elin, 'Jonas, Contributor').click();
    await elin.getByRole('radio', { name: 'Owner' }).click();
    await expect(elin.getByRole('alertdialog')).toContainText(emails.contributor);
    await getExactButton(elin, 'Make owner').click();
    await getExactButton(elin, 'Jonas, Owner').waitFor();
    await jonas.reload();
    await expect(getButton(jonas, 'Invite family')).toBeVisible();
  });

  await test.step('she hands the child over, and can then leave', async () => {
    await getExactButton(elin, 'Jonas, Owner').click();
    await getExactButton(elin, 'Make primary owner').click();
    await getExactButton(elin, 'Hand over').click();
    await expect(getExactButton(elin, 'Leave Mira’s journal')).toBeVisible();
  });

  await test.step('the new primary owner demotes the third owner', async () => {
    await jonas.reload();
    await getExactButton(jonas, 'Oskar, Owner').click();
    await jonas.getByRole('radio', { name: 'Viewer' }).click();
    await getExactButton(jonas, 'Change role').click();
    await getExactButton(jonas, 'Oskar, Viewer').waitFor();
    await oskar.reload();
    await expect(getExactButton(oskar, 'Oskar (you), Viewer')).toBeVisible();
    await expect(getButton(oskar, 'Invite family')).toBeHidden();
  });

  await test.step('he signs out his lost phone from a new one', async () => {
    const newPhone = await openFamilyTab(browser, t, emails.contributor);
    await getExactButton(newPhone, 'Jonas (you), Primary owner').click();
    await getExactButton(newPhone, /^Devices/).click();
    await getExactButton(newPhone, /^Browser preview/).click();
    await getExactButton(newPhone.getByRole('alertdialog'), 'Sign out').click();
    await newPhone.getByText(t('devices.signedOut', { name: 'Browser preview' })).waitFor();
    await newPhone.context().close();
    await jonas.reload();
    await expect(jonas.getByRole('textbox', { name: t('signIn.email') })).toBeVisible();
  });

  await Promise.all([elin, oskar, jonas].map((page) => page.context().close()));
});
