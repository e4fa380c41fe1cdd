import { createDemoFamily, signIn } from './support/accounts.js';
import { expect, test } from './support/fixtures.js';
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

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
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
    await getButton(elin, 'Jonas, Contributor').click();
    await elin.getByRole('radio', { name: 'Owner' }).click();
    await expect(elin.getByRole('alertdialog')).toContainText(emails.contributor);
    await getButton(elin, 'Make owner').click();
    await getButton(elin, 'Jonas, Owner').waitFor();
    await jonas.reload();
    await expect(getButton(jonas, /Invite family/)).toBeVisible();
  });

  await test.step('she hands the child over, and can then leave', async () => {
    await getButton(elin, 'Jonas, Owner').click();
    await getButton(elin, 'Make primary owner').click();
    await getButton(elin, 'Hand over').click();
    await expect(getButton(elin, 'Leave Mira’s journal')).toBeVisible();
  });

  await test.step('the new primary owner demotes the third owner', async () => {
    await jonas.reload();
    await getButton(jonas, 'Oskar, Owner').click();
    await jonas.getByRole('radio', { name: 'Viewer' }).click();
    await getButton(jonas, 'Change role').click();
    await getButton(jonas, 'Oskar, Viewer').waitFor();
    await oskar.reload();
    await expect(getButton(oskar, 'Oskar (you), Viewer')).toBeVisible();
    await expect(getButton(oskar, /Invite family/)).toBeHidden();
  });

  await test.step('he signs out his lost phone from a new one', async () => {
    const newPhone = await openFamilyTab(browser, t, emails.contributor);
    await getButton(newPhone, 'Jonas (you), Primary owner').click();
    await getButton(newPhone, /^Devices/).click();
    await getButton(newPhone, /^Browser preview/).click();
    await getButton(newPhone.getByRole('alertdialog'), 'Sign out').click();
    await newPhone.getByText(t('devices.signedOut', { name: 'Browser preview' })).waitFor();
    await newPhone.context().close();
    await jonas.reload();
    await expect(jonas.getByRole('textbox', { name: t('signIn.email') })).toBeVisible();
  });

  await Promise.all([elin, oskar, jonas].map((page) => page.context().close()));
});
