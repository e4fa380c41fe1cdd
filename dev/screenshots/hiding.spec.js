import { getLocalDate } from '@minnebo/domain/calendarDate.js';
import { createDemoFamily, signIn } from '../../test/browser/support/accounts.js';
import { test } from '../../test/browser/support/fixtures.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { buildDemoJournal } from '../demo/journal.js';
import { captureElement } from './captureScreen.js';

// One step waits for the whole demo journal to sync.
test.use({ actionTimeout: 90_000 });

test('unconfirmed hiding and deleted child', async ({ page, t, language }) => {
  const getButton = (name) => page.getByRole('button', { name }).last();
  const { owner } = await createDemoFamily(language);
  await openPreview(page, { path: '/sign-in?intent=sync' });
  await signIn(page, t, owner);
  const { memories } = buildDemoJournal({ today: getLocalDate(new Date()), language });
  const { title } = memories.findLast((memory) => memory.kind === 'quote');
  await getButton(t('timeline.search')).click();
  await page.getByRole('searchbox').fill(title);
  await getButton(title).click();
  await page.route(/\/push$/, (route) => route.abort());
  await getButton(t('common.edit')).click();
  await page
    .getByRole('switch', { name: t('memory.private') })
    .first()
    .click();
  await getButton(t('common.save')).click();
  await captureElement(page.getByText(t('hiding.explanations.pending')), 'hiding-detail');
  await page.getByRole('button', { name: t('common.delete'), exact: true }).click();
  await captureElement(page.getByText(t('hiding.deleted')), 'hiding-timeline');

  await page.getByRole('tab', { name: t('tabs.settings') }).click();
  await getButton(t('settings.recentlyDeleted')).click();
  await captureElement(getButton(t('recentlyDeleted.purge')), 'hiding-recently-deleted');
  await getButton(t('common.back')).click();

  await getButton(owner).click();
  await getButton(t('account.signOut')).click();
  await captureElement(page.getByText(t('account.signOutTitle')), 'hiding-sign-out');
  await getButton(t('common.cancel')).click();
  await getButton(t('common.back')).click();

  await getButton(/^Mira/).click();
  await getButton(t('child.deleteJournal', { name: 'Mira' })).click();
  await captureElement(getButton(t('childDeletion.submit')), 'child-deletion');
  await page.getByRole('textbox').fill('Mira');
  await getButton(t('childDeletion.submit')).click();
  await page.getByText(t('onboarding.title')).waitFor();
  await getButton(t('settings.recentlyDeleted')).click();
  await captureElement(
    page.getByText(t('deletedChildren.title', { name: 'Mira' })),
    'child-deleted',
  );
});
