import { createDemoFamily, createEmail, signIn } from '../../../test/browser/support/accounts.js';
import { test } from '../../../test/browser/support/fixtures.js';
import { getButton } from '../../../test/browser/support/locators.js';
import { openPreview } from '../../../test/browser/support/preview.js';
import { captureScreen, captureText } from '../captureScreen.js';

// One step waits for the whole demo journal to sync.
test.use({ actionTimeout: 90_000 });

test('first invite', async ({ page, t }) => {
  await openPreview(page, { path: '/family', demo: true });
  await captureText(page, t('family.emptyMessage'), 'family-not-shared');
  await getButton(page, t('invite.title')).click();
  await captureText(page, t('invite.signInTitle'), 'invite-signed-out');
  await getButton(page, t('signIn.title')).click();
  await signIn(page, t, createEmail('elin'));
  await page.getByRole('radio', { name: t('invite.earlierOptions.shared') }).click();
  await captureScreen(page, 'invite-form');
  await page.getByRole('textbox', { name: t('account.displayName') }).fill('Elin');
  await getButton(page, t('invite.syncAndSubmit')).click();
  await captureText(page, t('invite.readyTitle'), 'invite-ready');
  await getButton(page, t('common.done')).click();
  await captureText(page, t('family.roles.owner'), 'family-pending-invite');
  await getButton(page, t('family.roles.viewer')).click();
  await captureText(page, t('invite.cancel'), 'family-invite-sheet');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('invite.title')).click();
  await captureText(page, t('premium.restore'), 'premium-member-limit');
});

test('members, privacy and deletion', async ({ page, t, language }) => {
  const { owner } = await createDemoFamily(language);
  await openPreview(page, { path: '/sign-in?intent=sync' });
  await signIn(page, t, owner);
  await page.getByLabel(t('tabs.family'), { exact: true }).click();
  await captureText(page, 'Birgitta', 'family-members');
  await getButton(page, 'Birgitta').click();
  await captureText(page, t('family.remove'), 'family-member-sheet');
  await getButton(page, t('common.close')).click();
  await page.getByLabel(t('tabs.settings'), { exact: true }).click();
  await getButton(page, t('settings.privacy')).click();
  await captureText(page, t('privacy.device.title'), 'privacy');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('settings.deleteAllData')).click();
  await captureText(page, t('deleteAllData.subscription'), 'delete-all-data');
  await page.getByRole('textbox').fill(t('deleteAllData.confirmationWord'));
  await getButton(page, t('deletion.submit')).click();
  await captureText(page, t('onboarding.title'), 'delete-all-data-done');
});

test('report, leave and join', async ({ page, t, language }) => {
  const { contributor } = await createDemoFamily(language);
  await openPreview(page, { path: '/sign-in?intent=sync' });
  await signIn(page, t, contributor);
  await getButton(page, t('timeline.addMemory')).click();
  await page.getByRole('radio', { name: t('memory.kinds.text') }).click();
  await page.getByRole('textbox', { name: t('composer.body') }).fill('Skansen');
  await getButton(page, t('common.save')).click();
  await getButton(page, 'Skansen').click();
  await getButton(page, t('browsing.moreActions')).click();
  await getButton(page, t('memory.report')).click();
  await captureText(page, t('report.disclosureTitle'), 'report');

  await openPreview(page, { path: '/family' });
  await captureText(page, 'Birgitta', 'family-as-member');
  await getButton(page, t('family.leave', { name: 'Mira' })).click();
  await getButton(page.getByRole('alertdialog'), t('family.leaveConfirm')).click();
  await captureText(page, t('accessRemoved.export'), 'access-removed');
  await getButton(page, t('ownMemories.open')).click();
  await captureText(page, t('ownMemories.explanation'), 'own-memories');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('family.join')).click();
  await page.getByRole('textbox', { name: t('invite.code') }).fill('7K2M-9XQ4');
  await getButton(page, t('join.submit')).click();
  await captureText(page, t('errors.invalid_invite_unknown'), 'join');
});
