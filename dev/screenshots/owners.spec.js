import { addRemoteChild, createDemoFamily, signIn } from '../../test/browser/support/accounts.js';
import { test } from '../../test/browser/support/fixtures.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { captureElement } from './captureScreen.js';

test.use({ actionTimeout: 60_000 });

test('promotion, sibling members and transfer', async ({ page, t, language }) => {
  const getButton = (name) => page.getByRole('button', { name }).last();
  const clickButton = (name) => getButton(name).click();
  const openTab = (key) => page.getByLabel(t(`tabs.${key}`), { exact: true }).click();
  const { owner } = await createDemoFamily(language);
  await addRemoteChild(owner, 'Elias');
  await openPreview(page, { path: '/sign-in?intent=sync' });
  await signIn(page, t, owner);

  await openTab('family');
  await clickButton('Oskar');
  await captureElement(getButton(t('owners.makePrimary')), 'owners-sheet');
  await clickButton(t('common.close'));
  await clickButton('Jonas');
  await page.getByRole('radio', { name: t('family.roles.owner') }).click();
  await captureElement(getButton(t('owners.promotion.confirm')), 'owners-promotion');
  await clickButton(t('common.cancel'));

  await clickButton(/^Mira,/);
  await page.getByText('Elias').last().click();
  await page.getByText(t('family.emptyTitle')).waitFor();
  await clickButton(t('invite.title'));
  await captureElement(getButton(t('siblingMembers.title')), 'owners-sibling-offer');
  await clickButton(t('siblingMembers.title'));
  await page.getByRole('switch', { name: 'Oskar' }).click();
  await captureElement(getButton(t('siblingMembers.submit')), 'owners-sibling-form');
  await page.getByRole('radio', { name: t('invite.earlierOptions.shared') }).click();
  await clickButton(t('siblingMembers.submit'));

  await openTab('settings');
  await captureElement(getButton('Mira'), 'owners-premium');
  await clickButton('Mira');
  await clickButton(t('child.deleteJournal', { name: 'Mira' }));
  await captureElement(getButton('Oskar'), 'owners-offer');
  await clickButton('Oskar');
  await captureElement(getButton(t('common.cancel')), 'owners-transfer');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: t('owners.transfer.confirm') })
    .click();
  await captureElement(getButton(t('owners.openFamily')), 'owners-transferred');
  await clickButton(t('owners.openFamily'));
  await captureElement(getButton(t('family.leave', { name: 'Mira' })), 'owners-family');
});
