import { createEmail, requestSignInCode, signIn } from '../../../test/browser/support/accounts.js';
import { test } from '../../../test/browser/support/fixtures.js';
import { getButton, openTab } from '../../../test/browser/support/locators.js';
import { openPreview } from '../../../test/browser/support/preview.js';
import { captureScreen, captureText } from '../captureScreen.js';

function answerWithError(page, urlPattern, status, code) {
  const response = {
    status,
    json: { error: { code } },
    headers: { 'Access-Control-Allow-Origin': '*' },
  };
  return page.route(urlPattern, (route) => route.fulfill(response));
}

test('account', async ({ page, t }) => {
  const email = createEmail('elin');
  const syncSwitch = page.getByRole('switch', { name: t('sync.title') });
  const codeField = page.getByRole('textbox', { name: t('signIn.code'), exact: true });

  await openPreview(page, { path: '/settings', demo: true });
  await captureText(page, t('sync.disabledHint'), 'sync-off');
  await syncSwitch.click();
  await page.getByRole('textbox', { name: t('signIn.email') }).fill(email);
  await captureScreen(page, 'sign-in-email');

  const code = await requestSignInCode(getButton(page, t('signIn.sendCode')), email);
  await codeField.fill('12345678');
  await captureText(page, t('errors.invalid_code'), 'sign-in-code');

  await answerWithError(page, '**/media/*?childId=*', 413, 'quota_exceeded');
  await codeField.fill(code);
  await openTab(page, t('tabs.timeline'));
  await captureText(page, t('sync.reasons.quota_exceeded'), 'sync-banner');

  await page.unrouteAll();
  await getButton(page, t('common.retry')).click();
  await openTab(page, t('tabs.settings'));
  await captureText(page, t('sync.upToDate'), 'sync-on');

  await getButton(page, email).click();
  await captureText(page, t('account.displayNameHint'), 'account');
  await getButton(page, t('account.signOut')).click();
  await captureText(page, t('account.signOutTitle'), 'account-sign-out');
  await getButton(page, t('account.signOut')).click();
  await captureText(page, t('account.signedOutTitle'), 'account-signed-out');

  await getButton(page, t('signIn.title')).click();
  await signIn(page, t, createEmail('jonas'));
  await page.getByText(t('account.displayNameHint')).waitFor();
  await getButton(page, t('common.back')).click();
  await syncSwitch.click();
  await captureText(page, t('sync.otherAccountTitle'), 'sync-other-account');

  await answerWithError(page, '**/sync/status', 401, 'unauthenticated');
  await getButton(page, t('sync.otherAccountConfirm')).click();
  await captureText(page, t('signIn.expiredMessage'), 'sign-in-expired');
  await getButton(page, t('common.back')).click();
  await openTab(page, t('tabs.timeline'));
  await captureText(page, t('sync.signedOut'), 'sync-paused');
});
