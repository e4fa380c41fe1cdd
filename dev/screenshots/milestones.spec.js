import { test } from '../../test/browser/support/fixtures.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { captureScreen } from './captureScreen.js';

test('milestones', async ({ page, t }) => {
  const clickButton = (name) => page.getByRole('button', { name, exact: true }).click();
  const selectFilter = (filter) =>
    page.getByRole('radio', { name: t(`milestones.filters.${filter}`) }).click();
  await openPreview(page, { path: '/milestone', plan: 'premium', demo: true });
  await page.getByText(t('standardMilestones.runs.title'), { exact: true }).waitFor();
  await captureScreen(page, 'milestones-suggested');
  await selectFilter('recorded');
  await captureScreen(page, 'milestones-recorded');

  await clickButton(t('milestones.add'));
  await page
    .getByRole('textbox', { name: t('milestones.titleLabel') })
    .fill(t('milestones.titlePlaceholder'));
  await page.getByRole('textbox', { name: t('milestones.ageFrom'), exact: true }).fill('3');
  const ageToInput = page.getByRole('textbox', { name: t('milestones.ageTo'), exact: true });
  await ageToInput.fill('2');
  await clickButton(t('common.save'));
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'milestone-form');

  await ageToInput.fill('6');
  await clickButton(t('common.save'));
  await page.getByRole('heading', { name: t('milestones.sections.custom'), exact: true }).waitFor();
  await captureScreen(page, 'milestones-all');
});
