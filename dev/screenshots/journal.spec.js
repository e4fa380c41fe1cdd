import { expect, test } from '../../test/browser/support/fixtures.js';
import { getButton, getExactButton, openTab } from '../../test/browser/support/locators.js';
import { getDemoMediaPath, openPreview, pickFiles } from '../../test/browser/support/preview.js';
import { captureElement, captureScreen, captureText } from './captureScreen.js';

test('onboarding and children', async ({ page, t }) => {
  await openPreview(page);
  await captureScreen(page, 'onboarding');
  await getExactButton(page, t('onboarding.start')).click();
  await captureText(page, t('errors.name_required'), 'onboarding-error');

  await pickFiles(getExactButton(page, t('child.addPhoto')), getDemoMediaPath('avatar.jpg'));
  await page.getByLabel(t('child.name')).fill('Elias');
  await getButton(page, t('child.birthDate')).click();
  await page.getByTestId('date-picker').fill('2025-03-14');
  await getExactButton(page, t('onboarding.start')).click();
  await getExactButton(page, t('child.switchLabel', { name: 'Elias' })).click();
  await captureScreen(page, 'child-switcher');
  await getExactButton(page, t('common.close')).click();

  await openTab(page, t('tabs.settings'));
  await captureScreen(page, 'settings');
  await getButton(page, t('settings.theme')).click();
  await captureScreen(page, 'settings-theme');
  await getExactButton(page, t('common.close')).click();
  await captureElement(getExactButton(page, t('about.title')), 'settings-end');
  await getExactButton(page, t('about.title')).click();
  await captureScreen(page, 'about');
  await getExactButton(page, t('common.back')).click();

  await getButton(page, t('child.bornOn', { date: '2025-03-14' })).click();
  await captureScreen(page, 'child-form');
  await getExactButton(page, t('child.deleteJournal', { name: 'Elias' })).click();
  await captureScreen(page, 'child-delete');
});

test('composer and memory detail', async ({ page, t }) => {
  const selectKind = (kind) =>
    page.getByRole('radio', { name: t(`memory.kinds.${kind}`), exact: true }).click();
  await openPreview(page, { plan: 'premium', demo: true });
  await getExactButton(page, t('timeline.addMemory')).click();
  await getExactButton(page, t('composer.takePhoto')).waitFor();
  await captureScreen(page, 'composer-empty');
  await selectKind('quote');
  await getExactButton(page, t('common.save')).click();
  await captureText(page, t('errors.body_required'), 'composer-quote-error');

  await selectKind('photo');
  await pickFiles(
    getExactButton(page, t('composer.chooseFromLibrary')),
    getDemoMediaPath('snow.jpg'),
  );
  await captureText(page, t('composer.suggestedTitleHint'), 'composer-photo');
  await selectKind('text');
  await captureScreen(page, 'composer-change-kind');
  await getExactButton(page, t('common.cancel')).click();

  await selectKind('occasion');
  await getExactButton(page, t('composer.recordVoice')).click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await captureScreen(page, 'composer-voice-recorder');
  await getExactButton(page, t('recorder.stop')).click();
  await getExactButton(page, t('composer.recordVideo')).click();
  await getExactButton(page, t('recorder.start')).click();
  await expect(page.getByRole('timer')).not.toContainText('0:00');
  await captureScreen(page, 'composer-video-recorder');
  await getExactButton(page, t('recorder.stop')).click();
  await getExactButton(page, t('composer.remove_video')).waitFor();
  await captureScreen(page, 'composer-occasion');

  const title = await page.getByLabel(t('composer.title')).inputValue();
  await page.getByLabel(t('composer.body')).fill(t('timeline.emptyMessage', { name: 'Mira' }));
  await getExactButton(page, t('common.save')).click();
  await getButton(page, title).click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'memory-occasion');
  await getExactButton(page, t('media.open_photo', { number: 1, total: 2 })).click();
  await captureScreen(page, 'memory-viewer');
  await getExactButton(page, t('common.close')).click();
  await getExactButton(page, t('common.delete')).click();
  await getExactButton(page, t('common.undo')).waitFor();
  await captureScreen(page, 'memory-deleted');

  await page.getByRole('radio', { name: t('timeline.filters.quotes') }).click();
  await page
    .getByText(/^[“”].*”$/)
    .first()
    .click();
  await getExactButton(page, t('common.edit')).waitFor();
  await captureScreen(page, 'memory-quote');
  await openPreview(page, { path: '/memory/unknown' });
  await captureText(page, t('errors.not_found_memory'), 'memory-not-found');
});
