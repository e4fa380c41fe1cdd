import { expect, test } from '../../test/browser/support/fixtures.js';
import { getDemoMediaPath, openPreview, pickFiles } from '../../test/browser/support/preview.js';
import { captureScreen, captureText } from './captureScreen.js';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

test('onboarding and children', async ({ page, t }) => {
  await openPreview(page);
  await captureScreen(page, 'onboarding');
  await getButton(page, t('onboarding.start')).click();
  await captureText(page, t('errors.name_required'), 'onboarding-error');

  await pickFiles(getButton(page, t('child.addPhoto')), getDemoMediaPath('avatar.jpg'));
  await page.getByLabel(t('child.name')).fill('Elias');
  await page.getByRole('button', { name: t('child.birthDate') }).click();
  await page.getByTestId('date-picker').fill('2025-03-14');
  await getButton(page, t('onboarding.start')).click();
  await getButton(page, t('child.switchLabel', { name: 'Elias' })).click();
  await captureScreen(page, 'child-switcher');
  await getButton(page, t('common.close')).click();

  await page.getByRole('tab', { name: t('tabs.settings') }).click();
  await captureScreen(page, 'settings');
  await page.getByRole('button', { name: t('settings.theme') }).click();
  await captureScreen(page, 'settings-theme');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('about.title')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
  await getButton(page, t('about.title')).click();
  await captureScreen(page, 'about');
  await getButton(page, t('common.back')).click();

  await page.getByRole('button', { name: t('child.bornOn', { date: '2025-03-14' }) }).click();
  await captureScreen(page, 'child-form');
  await getButton(page, t('child.deleteJournal', { name: 'Elias' })).click();
  await captureScreen(page, 'child-delete');
});

test('composer and memory detail', async ({ page, t }) => {
  const selectKind = (kind) =>
    page.getByRole('radio', { name: t(`memory.kinds.${kind}`), exact: true }).click();
  await openPreview(page, { plan: 'premium', demo: true });
  await getButton(page, t('timeline.addMemory')).click();
  await getButton(page, t('composer.takePhoto')).waitFor();
  await captureScreen(page, 'composer-empty');
  await selectKind('quote');
  await getButton(page, t('common.save')).click();
  await captureText(page, t('errors.body_required'), 'composer-quote-error');

  await selectKind('photo');
  await pickFiles(getButton(page, t('composer.chooseFromLibrary')), getDemoMediaPath('snow.jpg'));
  await captureText(page, t('composer.suggestedTitleHint'), 'composer-photo');
  await selectKind('text');
  await captureScreen(page, 'composer-change-kind');
  await getButton(page, t('common.cancel')).click();

  await selectKind('occasion');
  await getButton(page, t('composer.recordVoice')).click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await captureScreen(page, 'composer-voice-recorder');
  await getButton(page, t('recorder.stop')).click();
  await getButton(page, t('composer.recordVideo')).click();
  await getButton(page, t('recorder.start')).click();
  await expect(page.getByRole('timer')).not.toContainText('0:00');
  await captureScreen(page, 'composer-video-recorder');
  await getButton(page, t('recorder.stop')).click();
  await getButton(page, t('composer.remove_video')).waitFor();
  await captureScreen(page, 'composer-occasion');

  const title = await page.getByLabel(t('composer.title')).inputValue();
  await page.getByLabel(t('composer.body')).fill(t('timeline.emptyMessage', { name: 'Mira' }));
  await getButton(page, t('common.save')).click();
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await captureScreen(page, 'memory-occasion');
  await getButton(page, t('media.open_photo', { number: 1, total: 2 })).click();
  await captureScreen(page, 'memory-viewer');
  await getButton(page, t('common.close')).click();
  await getButton(page, t('common.delete')).click();
  await getButton(page, t('common.undo')).waitFor();
  await captureScreen(page, 'memory-deleted');

  await page.getByRole('radio', { name: t('timeline.filters.quotes') }).click();
  await page
    .getByText(/^[“”].*”$/)
    .first()
    .click();
  await getButton(page, t('common.edit')).waitFor();
  await captureScreen(page, 'memory-quote');
  await openPreview(page, { path: '/memory/unknown' });
  await captureText(page, t('errors.not_found_memory'), 'memory-not-found');
});
