import { randomUUID } from 'node:crypto';
import { i18n } from '../../server/src/i18n/index.js';
import { buildDigestMessage } from '../../server/src/mail/digestMessage.js';
import { renderUnsubscribePage } from '../../server/src/pages/publicPages.js';
import { createEmail } from '../../test/browser/support/accounts.js';
import {
  createDemoInvite,
  fillLatestCode,
  submitEmail,
} from '../../test/browser/support/familyPage.js';
import { test } from '../../test/browser/support/fixtures.js';
import { buildRecap } from '../../test/support/server/serverFixtures.js';
import { captureScreen } from './captureScreen.js';

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };
const COMMENTS = {
  en: 'How she has grown! Hugs from us both.',
  sv: 'Vad stor hon har blivit! Kram från oss.',
};
const STORIES = {
  en: 'A month of puddles, swings and new words.',
  sv: 'En månad med vattenpölar, gungor och nya ord.',
};

test('the pages of the server', async ({ page, language, viewport }) => {
  const t = i18n.getFixedT(language);
  const clickButton = (key) =>
    page
      .getByRole('button', { name: t(key) })
      .first()
      .click();
  const clickLink = (key) =>
    page
      .getByRole('link', { name: t(key), exact: true })
      .first()
      .click();
  async function capturePage(name) {
    await captureScreen(page, `page-${name}`);
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await captureScreen(page, `page-desktop-${name}`);
    await page.setViewportSize(viewport);
  }

  const { callApi, childId, invite } = await createDemoInvite(language);
  await sendRecap(callApi, childId, STORIES[language]);
  const email = createEmail('farmor');
  await page.goto(invite.inviteUrl);
  await capturePage('invite');
  await clickLink('invitePage.continue');
  await capturePage('address');
  await submitEmail(page, t, email);
  await clickButton('signIn.submit');
  await capturePage('code');
  await fillLatestCode(page, t, email);
  await clickButton('signIn.submit');
  await page.getByRole('link', { name: 'Minnebo' }).click();
  await capturePage('no-journal');
  await page.goBack();
  await page.getByLabel(t('account.displayName')).fill('Farmor');
  await capturePage('join');
  await clickButton('join.submit');
  await capturePage('memories');
  for (const tagName of ['video', 'audio', 'blockquote']) {
    await page.locator(tagName).first().scrollIntoViewIfNeeded();
    await capturePage(tagName);
  }

  await clickButton('reactions.add');
  await clickLink('comments.write');
  await page.getByLabel(t('comments.write')).fill(COMMENTS[language]);
  await clickButton('comments.send');
  await capturePage('comment');
  for (const section of ['recaps', 'email']) {
    await clickLink(`familyPage.sections.${section}`);
    await capturePage(section);
  }

  await page.goto(new URL(`/family/${childId}?since=0`, page.url()).href);
  await capturePage('new');
  await page.goto(new URL(`/family/${childId}/memories/${randomUUID()}`, page.url()).href);
  await capturePage('error');

  await callApi('DELETE', `/members/${invite.id}`);
  await page.reload();
  await capturePage('removed');
  await clickLink('settings.privacy');
  await capturePage('privacy');
  await clickLink('accountDeletion.title');
  await capturePage('deletion');
  await submitEmail(page, t, email);
  await fillLatestCode(page, t, email);
  await page.getByRole('textbox').last().fill(t('deleteAllData.confirmationWord'));
  await capturePage('deletion-code');
  await clickButton('deletion.submit');
  await capturePage('deleted');

  // The dev server sends its first digest after a day, so these are rendered here.
  const view = { t, language, basePath: '/', path: '' };
  await page.setContent(renderUnsubscribePage(view, { isSubscribed: true }));
  await capturePage('unsubscribe');
  await page.setContent(renderUnsubscribePage(view, { isSubscribed: false }));
  await capturePage('unsubscribed');
  const counts = { memory: 5, comment: 2 };
  await page.goto('about:blank');
  await page.setContent(
    buildDigestMessage({ language, frequency: 'weekly', childName: 'Mira', counts }).html,
  );
  await capturePage('digest');
});

async function sendRecap(callApi, childId, story) {
  const { sharedRecords } = await callApi('GET', `/sync/newest?childId=${childId}`);
  const memoryIds = sharedRecords.map(({ id }) => id);
  const period = { period: 'month', start: '2026-01-01', end: '2026-01-31' };
  const changes = [buildRecap(childId, { ...period, story, memoryIds })];
  await callApi('POST', '/sync/push', { json: { childId, changes } });
}
