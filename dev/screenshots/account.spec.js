import { createEmail, requestSignInCode, signIn } from '../../test/browser/support/accounts.js';
import { test } from '../../test/browser/support/fixtures.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { captureScreen, captureText } from './captureScreen.js';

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
  const getButton = (key) => page.getByRole('button', { name: t(key) }).last();
  const openTab = (key) => page.getByRole('tab', { name: t(key) }).click();
  const syncSwitch = page.getByRole('switch', { name: t('sync.title') });
  const codeField = page.getByRole('textbox', { name: t('signIn.code'), exact: true });

  await openPreview(page, { path: '/settings', demo: true });
  await captureText(page, t('sync.disabledHint'), 'sync-off');
  await syncSwitch.click();
  await page.getByRole('textbox', { name: t('signIn.email') }).fill(email);
  await captureScreen(page, 'sign-in-email');

  const code = await requestSignInCode(getButton('signIn.sendCode'), email);
  await codeField.fill('12345678');
  await captureText(page, t('errors.invalid_code'), 'sign-in-code');

  await answerWithError(page, '**/media/*?childId=*', 413, 'quota_exceeded');
  await codeField.fill(code);
  await openTab('tabs.timeline');
  await captureText(page, t('sync.reasons.quota_exceeded'), 'sync-banner');

  await page.unrouteAll();
  await getButton('common.retry').click();
  await openTab('tabs.settings');
  await captureText(page, t('sync.upToDate'), 'sync-on');

  await page.getByRole('button', { name: email }).click();
  await captureText(page, t('account.displayNameHint'), 'account');
  await getButton('account.signOut').click();
  await captureText(page, t('account.signOutTitle'), 'account-sign-out');
  await getButton('account.signOut').click();
  await captureText(page, t('account.signedOutTitle'), 'account-signed-out');

  await getButton('signIn.title').click();
  await signIn(page, t, createEmail('jonas'));
  await page.getByText(t('account.displayNameHint')).waitFor();
  await getButton('common.back').click();
  await syncSwitch.click();
  await captureText(page, t('sync.otherAccountTitle'), 'sync-other-account');

  await answerWithError(page, '**/sync/status', 401, 'unauthenticated');
  await getButton('sync.otherAccountConfirm').click();
  await captureText(page, t('signIn.expiredMessage'), 'sign-in-expired');
  await getButton('common.back').click();
  await openTab('tabs.timeline');
  await captureText(page, t('sync.signedOut'), 'sync-paused');
});
