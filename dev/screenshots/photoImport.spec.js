import { readFileSync } from 'node:fs';
import { addDays, getLocalDate } from '@minnebo/domain/calendarDate.js';
import { test } from '../../test/browser/support/fixtures.js';
import { getButton, getExactButton } from '../../test/browser/support/locators.js';
import { getDemoMediaPath, openPreview, pickFiles } from '../../test/browser/support/preview.js';
import { captureScreen, captureText } from './captureScreen.js';

const DATE = addDays(getLocalDate(new Date()), -120);

/** The appended byte makes the photo differ from the demo journal's copy. */
function createFile(demoName, name, mimeType = 'image/jpeg') {
  const buffer = Buffer.concat([readFileSync(getDemoMediaPath(demoName)), Buffer.alloc(1)]);
  return { name, mimeType, buffer };
}

test('photo import', async ({ page, t }) => {
  await openPreview(page, { path: '/photo-import', plan: 'premium', demo: true });
  await captureScreen(page, 'photo-import');

  await pickFiles(getButton(page, t('photoImport.choose')), [
    ...['beach', 'ducks', 'forest', 'puddle', 'ducks'].map((demoName, index) =>
      createFile(`${demoName}.jpg`, `${DATE} (${index}).jpg`),
    ),
    createFile('bath.jpg', `${addDays(DATE, 3)}.jpg`),
    createFile('swing.mp4', `${DATE}.mp4`, 'video/mp4'),
    createFile('snow.jpg', 'IMG_4821.jpg'),
    createFile('pram.jpg', '2001-01-01.jpg'),
  ]);
  await captureText(page, t('photoImport.noCaptureDate'), 'photo-import-undated');

  await getButton(page, t('photoImport.setAllDates')).click();
  await getButton(page, `${t('memory.date')}, ${t('common.chooseDate')}`).click();
  await page.getByTestId('date-picker').fill(addDays(DATE, 3));
  await captureScreen(page, 'photo-import-date');
  await getExactButton(page, t('common.done')).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'photo-import-grouped');
  await page.getByRole('switch', { name: t('photoImport.groupDays') }).click();
  await captureScreen(page, 'photo-import-review');

  const items = t('photoImport.typeCounts.photo', { count: 6 });
  await getButton(page, t('photoImport.submit', { count: 6, items })).click();
  await captureText(page, t('photoImport.doneTitle'), 'photo-import-result');
});
