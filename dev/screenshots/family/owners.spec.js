import {
  addRemoteChild,
  createDemoFamily,
  signIn,
} from '../../../test/browser/support/accounts.js';
import { test } from '../../../test/browser/support/fixtures.js';
import { getButton, openTab } from '../../../test/browser/support/locators.js';
import { openPreview } from '../../../test/browser/support/preview.js';
import { captureElement } from '../captureScreen.js';

test.use({ actionTimeout: 60_000 });

test('promotion, sibling members and transfer', async ({ page, t, language }) => {
  const { owner } = await createDemoFamily(language);
  await addRemoteChild(owner, 'Elias');
  await openPreview(page, { path: '/sign-in?intent=sync' });
  await signIn(page, t, owner);

  await openTab(page, t('tabs.family'));
  await getButton(page, 'Oskar').click();
  await captureElement(getButton(page, t('owners.makePrimary')), 'owners-sheet');
  await getButton(page, t('common.close')).click();
  await getButton(page, 'Jonas').click();
  await page.getByRole('radio', { name: t('family.roles.owner') }).click();
  await captureElement(getButton(page, t('owners.promotion.confirm')), 'owners-promotion');
  await getButton(page, t('common.cancel')).click();

  await getButton(page, /^Mira,/).click();
  await page.getByText('Elias').last().click();
  await page.getByText(t('family.emptyTitle')).waitFor();
  await getButton(page, t('invite.title')).click();
  await captureElement(getButton(page, t('siblingMembers.title')), 'owners-sibling-offer');
  await getButton(page, t('siblingMembers.title')).click();
  await page.getByRole('switch', { name: 'Oskar' }).click();
  await captureElement(getButton(page, t('siblingMembers.submit')), 'owners-sibling-form');
  await page.getByRole('radio', { name: t('invite.earlierOptions.shared') }).click();
  await getButton(page, t('siblingMembers.submit')).click();

  await openTab(page, t('tabs.settings'));
  await captureElement(getButton(page, 'Mira'), 'owners-premium');
  await getButton(page, 'Mira').click();
  await getButton(page, t('child.deleteJournal', { name: 'Mira' })).click();
  await captureElement(getButton(page, 'Oskar'), 'owners-offer');
  await getButton(page, 'Oskar').click();
  await captureElement(getButton(page, t('common.cancel')), 'owners-transfer');
  await getButton(page.getByRole('alertdialog'), t('owners.transfer.confirm')).click();
  await captureElement(getButton(page, t('owners.openFamily')), 'owners-transferred');
  await getButton(page, t('owners.openFamily')).click();
  await captureElement(getButton(page, t('family.leave', { name: 'Mira' })), 'owners-family');
});
