import { getLocalDate } from '@minnebo/domain/calendarDate.js';
import { createDemoFamily, signIn } from '../../../test/browser/support/accounts.js';
import { test } from '../../../test/browser/support/fixtures.js';
import { getButton, getExactButton, openTab } from '../../../test/browser/support/locators.js';
import { openPreview } from '../../../test/browser/support/preview.js';
import { buildDemoJournal } from '../../demo/journal.js';
import { captureElement } from '../captureScreen.js';

// One step waits for the whole demo journal to sync.
test.use({ actionTimeout: 90_000 });

test('unconfirmed hiding and deleted child', async ({ page, t, language }) => {
  const { owner } = await createDemoFamily(language);
  await openPreview(page, { path: '/sign-in?intent=sync' });
  await signIn(page, t, owner);
  const { memories } = buildDemoJournal({ today: getLocalDate(new Date()), language });
  const { title } = memories.findLast((memory) => memory.kind === 'quote');
  await getButton(page, t('timeline.search')).click();
  await page.getByRole('searchbox').fill(title);
  await getButton(page, title).click();
  await page.route(/\/push$/, (route) => route.abort());
  await getButton(page, t('common.edit')).click();
  await page
    .getByRole('switch', { name: t('memory.private') })
    .first()
    .click();
  await getButton(page, t('common.save')).click();
  await captureElement(page.getByText(t('hiding.explanations.pending')), 'hiding-detail');
  await getExactButton(page, t('common.delete')).click();
  await captureElement(page.getByText(t('hiding.deleted')), 'hiding-timeline');

  await openTab(page, t('tabs.settings'));
  await getButton(page, t('settings.recentlyDeleted')).click();
  await captureElement(getButton(page, t('recentlyDeleted.purge')), 'hiding-recently-deleted');
  await getButton(page, t('common.back')).click();

  await getButton(page, owner).click();
  await getButton(page, t('account.signOut')).click();
  await captureElement(page.getByText(t('account.signOutTitle')), 'hiding-sign-out');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('common.back')).click();

  await getButton(page, /^Mira/).click();
  await getButton(page, t('child.deleteJournal', { name: 'Mira' })).click();
  await captureElement(getButton(page, t('childDeletion.submit')), 'child-deletion');
  await page.getByRole('textbox').fill('Mira');
  await getButton(page, t('childDeletion.submit')).click();
  await page.getByText(t('onboarding.title')).waitFor();
  await getButton(page, t('settings.recentlyDeleted')).click();
  await captureElement(
    page.getByText(t('deletedChildren.title', { name: 'Mira' })),
    'child-deleted',
  );
});
