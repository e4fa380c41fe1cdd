import dayjs from 'dayjs';
import { test } from '../../test/browser/support/fixtures.js';
import { getButton, getExactButton } from '../../test/browser/support/locators.js';
import { openPreview } from '../../test/browser/support/preview.js';
import { captureElement, captureScreen } from './captureScreen.js';

const LETTER_TEXTS = {
  en: {
    title: 'When you were two and a half',
    body: 'Dear Mira,\n\nToday you wore your boots on the wrong feet and would not hear of changing them. You stopped at every puddle on the way home.\n\nI hope that you still take your time.',
  },
  sv: {
    title: 'När du var två och ett halvt',
    body: 'Kära Mira,\n\nI dag hade du stövlarna på fel fot och vägrade byta. Du stannade vid varenda pöl på vägen hem.\n\nJag hoppas att du fortfarande tar dig tid.',
  },
};

test('letters', async ({ page, t, language }) => {
  async function fillForm(shortcutKey) {
    await getExactButton(page, t('letters.write')).click();
    await page
      .getByLabel(t('letters.titleLabel'), { exact: true })
      .fill(LETTER_TEXTS[language].title);
    await page.getByLabel(t('letters.bodyLabel')).fill(LETTER_TEXTS[language].body);
    await page.getByRole('radio', { name: t(shortcutKey) }).click();
  }

  await openPreview(page, { path: '/letter', plan: 'premium', demo: true });
  await captureElement(getExactButton(page, t('letters.write')), 'letters-empty');
  await fillForm('letters.adultBirthday');
  await captureScreen(page, 'letter-form');
  await getExactButton(page, t('letters.lock')).click();
  await captureElement(getExactButton(page, t('letters.lockConfirm')), 'letter-confirmation');
  await getExactButton(page, t('letters.lockConfirm')).click();
  await captureElement(getExactButton(page, t('recoveryCode.confirm')), 'letter-recovery-code');
  await getExactButton(page, t('recoveryCode.confirm')).click();

  await getButton(page, `${t('letters.locked')} ·`).click();
  await captureElement(getExactButton(page, t('common.delete')), 'letter-locked');
  await getExactButton(page, t('common.back')).click();
  await fillForm('letters.nextBirthday');
  await getExactButton(page, t('letters.lock')).click();
  await getExactButton(page, t('letters.lockConfirm')).click();
  await getExactButton(page, t('letters.write')).waitFor();

  await page.clock.setSystemTime(dayjs().add(7, 'month').toDate());
  await openPreview(page, { path: '/', plan: 'premium' });
  await captureElement(page.getByText(t('letters.announcementOverline')), 'letter-unread');
  await page.getByText(t('tabs.collections')).click();
  await captureElement(
    page.getByText(t('letters.unreadCount', { count: 1 })),
    'letter-unread-tile',
  );
  await openPreview(page, { path: '/letter', plan: 'premium' });
  const openLetterRow = getButton(page, LETTER_TEXTS[language].title);
  await captureElement(openLetterRow, 'letters');
  await openLetterRow.click();
  await captureElement(getExactButton(page, t('letters.share')), 'letter-open');

  // The preview's secure store is localStorage, so this is a phone transfer.
  await page.evaluate(() => localStorage.clear());
  await openPreview(page, { path: '/letter', plan: 'premium' });
  await captureElement(getExactButton(page, t('recoveryCode.enter')), 'letters-keyless');
  await getExactButton(page, t('recoveryCode.enter')).click();
  await page.getByRole('textbox').fill('7K2M-9QXD');
  await getExactButton(page, t('recoveryCode.submit')).click();
  await captureElement(page.getByRole('alert'), 'letter-recover');
});

test('unreadable letter draft', async ({ page, t }) => {
  await openPreview(page, { path: '/letter', plan: 'premium', demo: true });
  await getExactButton(page, t('letters.write')).click();
  await page.getByLabel(t('letters.bodyLabel')).fill('Mira');
  await page.goBack();
  await page.getByText(t('letters.draftWaiting')).waitFor();

  await page.evaluate(damageLetterKeys);
  await openPreview(page, { path: '/letter', plan: 'premium' });
  await getExactButton(page, t('letters.continueDraft')).click();
  await captureElement(getExactButton(page, t('letters.startOver')), 'letter-draft-unreadable');
});

function damageLetterKeys() {
  const names = Object.keys(localStorage).filter((name) => /letter/i.test(name));
  for (const name of names) localStorage.setItem(name, 'damaged');
}
