import { createEmail, signIn } from '../../test/browser/support/accounts.js';
import { API_URL } from '../../test/browser/support/environment.js';
import { test } from '../../test/browser/support/fixtures.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { fetchLatestCode } from '../server/devClient.js';
import { captureScreen, captureText } from './captureScreen.js';

function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

async function openAccount(page, t, email) {
  await openPreview(page, { path: '/account' });
  await pressButton(page, t('signIn.title'));
  await signIn(page, t, email);
}

test('devices', async ({ browser, page, t }) => {
  const email = createEmail('elin');
  const lostPhone = await browser.newPage();
  await openAccount(lostPhone, t, email);
  await openAccount(page, t, email);
  await captureText(page, t('devices.rowHint'), 'account-rows');

  await pressButton(page, t('devices.title'));
  await captureText(page, t('devices.lostTitle'), 'devices');
  await pressButton(page, 'Browser preview');
  await captureText(page, t('devices.signOutMessage'), 'devices-sign-out');
  await pressButton(page, t('account.signOut'));
  await page.getByText(t('devices.signedOut', { name: 'Browser preview' })).waitFor();

  await pressButton(lostPhone, t('devices.title'));
  await lostPhone.getByText(t('signIn.expiredMessage')).waitFor();
  await lostPhone.close();
});

test('change of address', async ({ page, t }) => {
  const emails = [createEmail('elin'), createEmail('elin.berg')];
  await openAccount(page, t, emails[0]);

  await pressButton(page, t('emailChange.title'));
  await page.getByRole('textbox', { name: t('emailChange.email') }).fill(emails[1]);
  await captureScreen(page, 'change-email');
  await pressButton(page, t('emailChange.sendCodes'));
  await page.getByText(t('emailChange.codesHeading')).waitFor();
  for (const email of emails) {
    const codeField = page.getByRole('textbox', { name: t('emailChange.code', { email }) });
    await codeField.fill(await fetchLatestCode(API_URL, email));
  }
  await captureScreen(page, 'change-email-codes');
  await pressButton(page, t('emailChange.submit'));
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
