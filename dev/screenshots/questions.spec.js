import { test } from '../../test/browser/support/fixtures.js';
import { getButton, getExactButton } from '../../test/browser/support/locators.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { captureElement, captureScreen } from './captureScreen.js';

const DAY_MS = 24 * 60 * 60 * 1000;

test('search, questions and reminders', async ({ page, t }) => {
  async function answerInterviewQuestion(answer) {
    await getButton(page, t('questionTexts.interview.food')).click();
    await page.getByRole('textbox', { name: t('composer.body_quote') }).fill(answer);
    await captureScreen(page, 'question-composer');
    await getExactButton(page, t('common.save')).click();
    await getButton(page, answer).waitFor();
  }

  async function openAfterDays(dayCount, path) {
    await page.clock.setSystemTime(Date.now() + dayCount * DAY_MS);
    await openPreview(page, { path });
  }

  await openPreview(page, { plan: 'premium', demo: true });
  await getExactButton(page, t('timeline.search')).click();
  await page.getByRole('searchbox').fill(t('standardMilestones.firstSteps.title').split(' ')[0]);
  await captureScreen(page, 'search-passages');

  await openPreview(page, { path: '/reminders' });
  await page.getByRole('switch', { name: t('reminders.question.name') }).click();
  await captureElement(page.getByText(t('reminders.time'), { exact: true }), 'reminders');

  await openPreview(page, { path: '/question' });
  await captureElement(getButton(page, t('questions.swap')), 'weekly-question');

  await openAfterDays(190, '/interview');
  await answerInterviewQuestion('Ketchup');
  await openAfterDays(190 + 365, '/interview');
  await answerInterviewQuestion('Tacos');
  await captureScreen(page, 'interview');
});
