import { createDemoFamily, signIn } from '../../test/browser/support/accounts.js';
import { test } from '../../test/browser/support/fixtures.js';
import { getButton, getExactButton } from '../../test/browser/support/locators.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { captureElement, captureScreen } from './captureScreen.js';

// The owner's first sync pulls the journal and downloads its files.
const FIRST_SYNC_TIMEOUT_MS = 90_000;

async function openSecondYear(page, t) {
  await page.getByRole('radio', { name: t('recaps.filters.year'), exact: true }).click();
  await page.getByText(t('recaps.titles.ageYear', { name: 'Mira', count: 1 })).click();
  await getExactButton(page, t('recaps.editStory')).waitFor();
}

test('recaps on the free plan', async ({ page, t }) => {
  await openPreview(page, { path: '/recap', demo: true });
  await captureElement(page.getByText(t('recaps.seePremium')), 'recaps-free');
});

test('recaps without family', async ({ page, t }) => {
  await openPreview(page, { path: '/recap', plan: 'premium', demo: true });
  await page
    .getByText(`${t('recaps.periods.month')} ·`)
    .first()
    .waitFor();
  await captureScreen(page, 'recaps');
  await openSecondYear(page, t);
  await captureScreen(page, 'recap');

  await getExactButton(page, t('recaps.slideshow.start')).click();
  await getExactButton(page, t('recaps.slideshow.pause')).click();
  await captureScreen(page, 'recap-slide-story');
  while ((await page.getByRole('dialog').locator('img').count()) === 0) {
    await getExactButton(page, t('recaps.slideshow.next')).click();
  }
  await captureScreen(page, 'recap-slide-photo');
  await getExactButton(page, t('common.close')).click();

  await getExactButton(page, t('recaps.editStory')).click();
  const storyField = page.getByRole('textbox');
  await storyField.fill(`${await storyField.inputValue()} ♥`);
  await captureScreen(page, 'recap-form');
  await getExactButton(page, t('common.save')).click();

  await page
    .getByRole('button', { name: t('format.months', { count: 12 }) })
    .first()
    .click();
  await getExactButton(page, t('common.delete')).click();
  await captureElement(getExactButton(page, t('recaps.update')), 'recap-hidden-memory');
  await getExactButton(page, t('recaps.update')).click();
  await getExactButton(page, t('recaps.regenerate')).hover();
  await captureScreen(page, 'recap-regenerate');
  await getExactButton(page, t('recaps.regenerate')).click();
  await page.getByText(t('recaps.regenerated')).waitFor();
  await getExactButton(page, t('recaps.sendToFamily')).click();
  await getExactButton(page, t('invite.title')).hover();
  await captureScreen(page, 'recap-invite');

  const id = new URL(page.url()).pathname.split('/').at(-1);
  await openPreview(page, { path: `/recap/form?id=${id}&intent=sentence`, plan: 'premium' });
  await captureElement(page.getByRole('textbox'), 'recap-sentence');
});

test('a slideshow with a video', async ({ page, t, language }) => {
  const videoTitle = { en: 'Higher!', sv: 'Högre!' }[language];
  await openPreview(page, { path: '/recap', plan: 'premium', demo: true });
  await page.getByText(videoTitle).filter({ visible: true }).first().click();
  await captureElement(getExactButton(page, t('recaps.slideshow.start')), 'recap-recent');
  await getExactButton(page, t('recaps.slideshow.start')).click();
  await getExactButton(page, t('recaps.slideshow.pause')).click();
  const slideshow = page.getByRole('dialog');
  while ((await slideshow.getByText(videoTitle, { exact: true }).count()) === 0) {
    await getExactButton(page, t('recaps.slideshow.next')).click();
  }
  await captureElement(slideshow.locator('video'), 'recap-slide-video');
});

function refuseNextEmail(page) {
  const missedRecipients = [{ displayName: 'Birgitta', email: 'birgitta@example.test' }];
  const json = { error: { code: 'service_unavailable', recipientCount: 1, missedRecipients } };
  return page.route('**/email', (route) => route.fulfill({ status: 503, json }), { times: 1 });
}

test('sending a recap', async ({ page, t, language }) => {
  page.setDefaultTimeout(FIRST_SYNC_TIMEOUT_MS);
  const { owner } = await createDemoFamily(language);
  await openPreview(page, { path: '/sign-in?intent=sync', plan: 'premium' });
  await signIn(page, t, owner);
  await page.getByText(t('tabs.collections')).click();
  await getButton(page, t('recaps.title')).click();
  await openSecondYear(page, t);

  await getExactButton(page, t('recaps.sendToFamily')).click();
  await page.getByRole('switch', { name: t('recaps.emailSwitch') }).click();
  await captureScreen(page, 'recap-send');
  await refuseNextEmail(page);
  await getExactButton(page, t('recaps.send')).click();
  await captureElement(page.getByText(t('errors.recap_email_missed')), 'recap-email-missed');
  await getExactButton(page, t('recaps.send')).click();
  await captureElement(page.getByText(t('recaps.emailed', { count: 3 })), 'recap-sent');
});
