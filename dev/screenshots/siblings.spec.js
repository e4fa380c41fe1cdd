import { readFileSync } from 'node:fs';
import { getLocalDate } from '@minnebo/domain/calendarDate.js';
import { createDemoFamily, signIn } from '../../test/browser/support/accounts.js';
import { test } from '../../test/browser/support/fixtures.js';
import { getDemoMediaPath, openPreview, pickFiles } from '../../test/browser/support/preview.js';
import { buildDemoJournal } from '../demo/journal.js';
import { captureScreen } from './captureScreen.js';

// One step waits for the whole demo journal to sync.
test.use({ actionTimeout: 90_000 });

test('siblings and merging', async ({ page, t, language }) => {
  const getButton = (name) => page.getByRole('button', { name, exact: true }).last();
  const { child } = buildDemoJournal({ today: getLocalDate(new Date()), language });

  async function addChild(selectedName, name) {
    await getButton(t('child.switchLabel', { name: selectedName })).click();
    await getButton(t('child.add')).click();
    await page.getByLabel(t('child.name')).fill(name);
    await page.getByRole('button', { name: t('child.birthDate') }).click();
    await page.getByTestId('date-picker').fill(child.birthDate);
    await getButton(t('common.save')).click();
    await getButton(t('child.switchLabel', { name })).waitFor();
  }

  const { owner } = await createDemoFamily(language);
  await openPreview(page, { path: '/sign-in?intent=sync' });
  await signIn(page, t, owner);
  await addChild('Mira', 'Leo');
  await getButton(t('timeline.addMemory')).click();
  await page.getByRole('radio', { name: t('memory.kinds.text'), exact: true }).click();
  await page.getByLabel(t('composer.body')).fill('Kanelbullar');
  await getButton(`${t('composer.child')}, Leo`).click();
  await page.getByRole('switch', { name: 'Mira' }).click();
  await captureScreen(page, 'siblings-sheet');
  await getButton(t('common.done')).click();
  await getButton(t('common.save')).click();
  await page.getByRole('button', { name: 'Kanelbullar' }).click();
  await captureScreen(page, 'siblings-detail');
  await getButton(t('common.edit')).click();
  await page.getByText(t('siblings.editChanges', { names: 'Mira' })).waitFor();
  await captureScreen(page, 'siblings-edit');
  await getButton(t('common.back')).click();
  await page.getByRole('button', { name: t('siblings.transferRow') }).click();
  await page.getByRole('radio', { name: t('siblings.move.title') }).click();
  await captureScreen(page, 'siblings-move');
  await page.getByRole('radio', { name: t('siblings.visibility.shared') }).click();
  await getButton(t('siblings.move.submit')).click();

  await addChild('Leo', 'Mira');
  await getButton(t('merge.offerAction')).waitFor();
  await captureScreen(page, 'siblings-merge-offer');
  await getButton(t('merge.offerAction')).click();
  await captureScreen(page, 'siblings-merge');
  await page.getByRole('radio', { name: t('siblings.visibility.private_several') }).click();
  await getButton(t('merge.submit')).click();
  await page.getByText(t('merge.done')).waitFor();

  await openPreview(page, { path: '/photo-import' });
  const buffer = readFileSync(getDemoMediaPath('beach.jpg'));
  const file = { name: `${child.birthDate}.jpg`, mimeType: 'image/jpeg', buffer };
  await pickFiles(getButton(t('photoImport.choose')), [file]);
  await page.getByRole('switch', { name: 'Leo' }).click();
  await captureScreen(page, 'siblings-import');
});
