import { createEmail, signIn } from '../../../test/browser/support/accounts.js';
import { API_URL } from '../../../test/browser/support/environment.js';
import { test } from '../../../test/browser/support/fixtures.js';
import { getButton } from '../../../test/browser/support/locators.js';
import { openPreview } from '../../../test/browser/support/preview.js';
import { fetchLatestCode } from '../../server/devClient.js';
import { captureScreen, captureText } from '../captureScreen.js';

async function openAccount(page, t, email) {
  await openPreview(page, { path: '/account' });
  await getButton(page, t('signIn.title')).click();
  await signIn(page, t, email);
}

test('devices', async ({ browser, page, t }) => {
  const email = createEmail('elin');
  const lostPhone = await browser.newPage();
  await openAccount(lostPhone, t, email);
  await openAccount(page, t, email);
  await captureText(page, t('devices.rowHint'), 'account-rows');

  await getButton(page, t('devices.title')).click();
  await captureText(page, t('devices.lostTitle'), 'devices');
  await getButton(page, 'Browser preview').click();
  await captureText(page, t('devices.signOutMessage'), 'devices-sign-out');
  await getButton(page, t('account.signOut')).click();
  await page.getByText(t('devices.signedOut', { name: 'Browser preview' })).waitFor();

  await getButton(lostPhone, t('devices.title')).click();
  await lostPhone.getByText(t('signIn.expiredMessage')).waitFor();
  await lostPhone.close();
});

test('change of address', async ({ page, t }) => {
  const emails = [createEmail('elin'), createEmail('elin.berg')];
  await openAccount(page, t, emails[0]);

  await getButton(page, t('emailChange.title')).click();
  await page.getByRole('textbox', { name: t('emailChange.email') }).fill(emails[1]);
  await captureScreen(page, 'change-email');
  await getButton(page, t('emailChange.sendCodes')).click();
  await page.getByText(t('emailChange.codesHeading')).waitFor();
  for (const email of emails) {
    const codeField = page.getByRole('textbox', { name: t('emailChange.code', { email }) });
    await codeField.fill(await fetchLatestCode(API_URL, email));
  }
  await captureScreen(page, 'change-email-codes');
  await getButton(page, t('emailChange.submit')).click();
  await page.getByText(t('emailChange.changed')).waitFor();
});

test('app lock', async ({ page, t }) => {
  await openPreview(page, { path: '/settings', demo: true });

  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('switch', { name: t('appLock.title') }).click();
  await page.getByRole('switch', { name: t('appLock.title'), checked: true }).waitFor();
  await captureScreen(page, 'app-lock-setting');

  await page.reload();
  await captureText(page, t('appLock.lockedTitle'), 'app-lock');
});
