import { createDemoFamily, createEmail, signIn } from '../../test/browser/support/accounts.js';
import { test } from '../../test/browser/support/fixtures.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { captureScreen, captureText } from './captureScreen.js';

// One step waits for the whole demo journal to sync.
test.use({ actionTimeout: 90_000 });

function clickButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

test('first invite', async ({ page, t }) => {
  await openPreview(page, { path: '/family', demo: true });
  await captureText(page, t('family.emptyMessage'), 'family-not-shared');
  await clickButton(page, t('invite.title'));
  await captureText(page, t('invite.signInTitle'), 'invite-signed-out');
  await clickButton(page, t('signIn.title'));
  await signIn(page, t, createEmail('elin'));
  await page.getByRole('radio', { name: t('invite.earlierOptions.shared') }).click();
  await captureScreen(page, 'invite-form');
  await page.getByRole('textbox', { name: t('account.displayName') }).fill('Elin');
  await clickButton(page, t('invite.syncAndSubmit'));
  await captureText(page, t('invite.readyTitle'), 'invite-ready');
  await clickButton(page, t('common.done'));
  await captureText(page, t('family.roles.owner'), 'family-pending-invite');
  await clickButton(page, t('family.roles.viewer'));
  await captureText(page, t('invite.cancel'), 'family-invite-sheet');
  await clickButton(page, t('common.close'));
  await clickButton(page, t('invite.title'));
  await captureText(page, t('premium.restore'), 'premium-member-limit');
});

test('members, privacy and deletion', async ({ page, t, language }) => {
  const { owner } = await createDemoFamily(language);
  await openPreview(page, { path: '/sign-in?intent=sync' });
  await signIn(page, t, owner);
  await page.getByLabel(t('tabs.family'), { exact: true }).click();
  await captureText(page, 'Birgitta', 'family-members');
  await clickButton(page, 'Birgitta');
  await captureText(page, t('family.remove'), 'family-member-sheet');
  await clickButton(page, t('common.close'));
  await page.getByLabel(t('tabs.settings'), { exact: true }).click();
  await clickButton(page, t('settings.privacy'));
  await captureText(page, t('privacy.device.title'), 'privacy');
  await clickButton(page, t('common.back'));
  await clickButton(page, t('settings.deleteAllData'));
  await captureText(page, t('deleteAllData.subscription'), 'delete-all-data');
  await page.getByRole('textbox').fill(t('deleteAllData.confirmationWord'));
  await clickButton(page, t('deletion.submit'));
  await captureText(page, t('onboarding.title'), 'delete-all-data-done');
});

test('report, leave and join', async ({ page, t, language }) => {
  const { contributor } = await createDemoFamily(language);
  await openPreview(page, { path: '/sign-in?intent=sync' });
  await signIn(page, t, contributor);
  await clickButton(page, t('timeline.addMemory'));
  await page.getByRole('radio', { name: t('memory.kinds.text') }).click();
  await page.getByRole('textbox', { name: t('composer.body') }).fill('Skansen');
  await clickButton(page, t('common.save'));
  await clickButton(page, 'Skansen');
  await clickButton(page, t('browsing.moreActions'));
  await clickButton(page, t('memory.report'));
  await captureText(page, t('report.disclosureTitle'), 'report');

  await openPreview(page, { path: '/family' });
  await captureText(page, 'Birgitta', 'family-as-member');
  await clickButton(page, t('family.leave', { name: 'Mira' }));
  await clickButton(page.getByRole('alertdialog'), t('family.leaveConfirm'));
  await captureText(page, t('accessRemoved.export'), 'access-removed');
  await clickButton(page, t('ownMemories.open'));
  await captureText(page, t('ownMemories.explanation'), 'own-memories');
  await clickButton(page, t('common.back'));
  await clickButton(page, t('family.join'));
  await page.getByRole('textbox', { name: t('invite.code') }).fill('7K2M-9XQ4');
  await clickButton(page, t('join.submit'));
  await captureText(page, t('errors.invalid_invite_unknown'), 'join');
});
