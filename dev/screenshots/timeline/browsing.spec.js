import { addMonths, getLocalDate } from '@minnebo/domain/calendarDate.js';
import { expect, test } from '../../../test/browser/support/fixtures.js';
import { getButton, getExactButton } from '../../../test/browser/support/locators.js';
import { openPreview } from '../../../test/browser/support/preview.js';
import { captureScreen } from '../captureScreen.js';

const LONG_PRESS_MS = 900;
const TARGET_DATE = addMonths(getLocalDate(new Date()), -24);

async function openMonthPicker(page, t) {
  await page
    .getByRole('button', { name: t('browsing.chooseMonth', { month: '' }) })
    .first()
    .click();
  await page.getByRole('radio', { name: TARGET_DATE.slice(0, 4) }).click();
}

/** Resolves when the newer month has loaded above the target month, which must not move. */
async function chooseTargetMonth(page, t) {
  const getHeading = (date) => page.getByRole('heading', { name: t('format.month', { date }) });
  const monthName = t('browsing.monthName', { date: TARGET_DATE });
  await getButton(page, new RegExp(`^${monthName}, `)).click();
  await getHeading(addMonths(TARGET_DATE, 1)).waitFor();
  await expect(getHeading(TARGET_DATE)).toBeInViewport();
}

/** The tiles or cards whose title holds a date in the target month. */
function getTargetMemories(page, t, role = 'button') {
  const month = t('format.month', { date: TARGET_DATE });
  return page.getByRole(role, { name: new RegExp(`\\d ${month}`, 'i') });
}

function scrollToNextPage(viewer) {
  const isPager = (element) => getComputedStyle(element).overflowX === 'auto';
  [...viewer.querySelectorAll('div')].find(isPager).scrollBy(innerWidth, 0);
}

test('the grid of 2,000 photos', async ({ page, t }) => {
  await openPreview(page, { plan: 'premium', demo: 'large' });
  await getButton(page, t('backup.dismissReminder')).click();
  await page.getByRole('radio', { name: t('timeline.filters.photos') }).click();
  await captureScreen(page, 'browsing-grid');

  await openMonthPicker(page, t);
  await captureScreen(page, 'browsing-months');
  await chooseTargetMonth(page, t);
  await captureScreen(page, 'browsing-jump');

  await getTargetMemories(page, t).first().click({ delay: LONG_PRESS_MS });
  const unchecked = page.getByRole('checkbox', { checked: false });
  await getTargetMemories(page, t, 'checkbox').and(unchecked).first().click();
  await page.getByText(t('selection.count', { count: 2 })).waitFor();
  await captureScreen(page, 'browsing-selection');
  await getButton(page, t('selection.clear')).click();

  await getTargetMemories(page, t).first().click();
  await getButton(page, t('common.close')).waitFor();
  const caption = page.getByRole('dialog').getByRole('button', { name: /\d{4}/ });
  const firstCaptionText = await caption.textContent();
  await expect(async () => {
    await page.getByRole('dialog').evaluate(scrollToNextPage);
    expect(await caption.textContent()).not.toBe(firstCaptionText);
  }).toPass({ intervals: [500], timeout: 10_000 });
  await captureScreen(page, 'browsing-viewer');
  await getButton(page, t('common.close')).click();

  const laterMonth = t('format.month', { date: addMonths(TARGET_DATE, 3) });
  await getTargetMemories(page, t).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    expect(await page.getByRole('heading', { name: laterMonth }).count()).toBe(1);
  }).toPass({ intervals: [200] });
  await captureScreen(page, 'browsing-newer');
});

test('a deletion after a jump', async ({ page, t }) => {
  await openPreview(page, { plan: 'premium', demo: 'large' });
  await openMonthPicker(page, t);
  await chooseTargetMonth(page, t);
  await captureScreen(page, 'browsing-cards');
  await expect(
    page.getByText(t('format.month', { date: TARGET_DATE }), { exact: true }),
  ).toBeInViewport();

  await getTargetMemories(page, t).first().click();
  await getExactButton(page, t('browsing.moreActions')).waitFor();
  await captureScreen(page, 'browsing-detail');
  await getButton(page, t('common.delete')).click();
  await getButton(page, t('common.undo')).waitFor();
  await captureScreen(page, 'browsing-deleted');
});
