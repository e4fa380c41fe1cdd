import { test } from '../../test/browser/support/fixtures.js';
import { getExactButton } from '../../test/browser/support/locators.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { captureElement, captureScreen } from './captureScreen.js';

test('milestones', async ({ page, t }) => {
  const selectFilter = (filter) =>
    page.getByRole('radio', { name: t(`milestones.filters.${filter}`) }).click();
  await openPreview(page, { path: '/milestone', plan: 'premium', demo: true });
  await captureElement(
    page.getByText(t('standardMilestones.runs.title'), { exact: true }),
    'milestones-suggested',
  );
  await selectFilter('recorded');
  await captureScreen(page, 'milestones-recorded');

  await getExactButton(page, t('milestones.add')).click();
  await page
    .getByRole('textbox', { name: t('milestones.titleLabel') })
    .fill(t('milestones.titlePlaceholder'));
  await page.getByRole('textbox', { name: t('milestones.ageFrom'), exact: true }).fill('3');
  const ageToInput = page.getByRole('textbox', { name: t('milestones.ageTo'), exact: true });
  await ageToInput.fill('2');
  await getExactButton(page, t('common.save')).click();
  await captureElement(page.getByRole('alert'), 'milestone-form');

  await ageToInput.fill('6');
  await getExactButton(page, t('common.save')).click();
  await captureElement(
    page.getByRole('heading', { name: t('milestones.sections.custom'), exact: true }),
    'milestones-all',
  );
});
