import { readFileSync } from 'node:fs';
import { getLocalDate } from '@minnebo/domain/calendarDate.js';
import { createDemoFamily, signIn } from '../../test/browser/support/accounts.js';
import { test } from '../../test/browser/support/fixtures.js';
import { getButton, getExactButton } from '../../test/browser/support/locators.js';
import { getDemoMediaPath, openPreview, pickFiles } from '../../test/browser/support/preview.js';
import { buildDemoJournal } from '../demo/journal.js';
import { captureScreen, captureText } from './captureScreen.js';

// One step waits for the whole demo journal to sync.
test.use({ actionTimeout: 90_000 });

test('siblings and merging', async ({ page, t, language }) => {
  const { child } = buildDemoJournal({ today: getLocalDate(new Date()), language });

  async function addChild(selectedName, name) {
    await getExactButton(page, t('child.switchLabel', { name: selectedName })).click();
    await getExactButton(page, t('child.add')).click();
    await page.getByLabel(t('child.name')).fill(name);
    await getButton(page, t('child.birthDate')).click();
    await page.getByTestId('date-picker').fill(child.birthDate);
    await getExactButton(page, t('common.save')).click();
    await getExactButton(page, t('child.switchLabel', { name })).waitFor();
  }

  const { owner } = await createDemoFamily(language);
  await openPreview(page, { path: '/sign-in?intent=sync' });
  await signIn(page, t, owner);
  await addChild('Mira', 'Leo');
  await getExactButton(page, t('timeline.addMemory')).click();
  await page.getByRole('radio', { name: t('memory.kinds.text'), exact: true }).click();
  await page.getByLabel(t('composer.body')).fill('Kanelbullar');
  await getExactButton(page, `${t('composer.child')}, Leo`).click();
  await page.getByRole('switch', { name: 'Mira' }).click();
  await captureScreen(page, 'siblings-sheet');
  await getExactButton(page, t('common.done')).click();
  await getExactButton(page, t('common.save')).click();
  await getButton(page, 'Kanelbullar').click();
  await captureScreen(page, 'siblings-detail');
  await getExactButton(page, t('common.edit')).click();
  await captureText(page, t('siblings.editChanges', { names: 'Mira' }), 'siblings-edit');
  await getExactButton(page, t('common.back')).click();
  await getButton(page, t('siblings.transferRow')).click();
  await page.getByRole('radio', { name: t('siblings.move.title') }).click();
  await captureScreen(page, 'siblings-move');
  await page.getByRole('radio', { name: t('siblings.visibility.shared') }).click();
  await getExactButton(page, t('siblings.move.submit')).click();

  await addChild('Leo', 'Mira');
  await getExactButton(page, t('merge.offerAction')).waitFor();
  await captureScreen(page, 'siblings-merge-offer');
  await getExactButton(page, t('merge.offerAction')).click();
  await captureScreen(page, 'siblings-merge');
  await page.getByRole('radio', { name: t('siblings.visibility.private_several') }).click();
  await getExactButton(page, t('merge.submit')).click();
  await page.getByText(t('merge.done')).waitFor();

  await openPreview(page, { path: '/photo-import' });
  const buffer = readFileSync(getDemoMediaPath('beach.jpg'));
  const file = { name: `${child.birthDate}.jpg`, mimeType: 'image/jpeg', buffer };
  await pickFiles(getExactButton(page, t('photoImport.choose')), [file]);
  await page.getByRole('switch', { name: 'Leo' }).click();
  await captureScreen(page, 'siblings-import');
});
