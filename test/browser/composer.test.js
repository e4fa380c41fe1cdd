import { addDays, getLocalDate } from '@minnebo/domain/calendarDate.js';
import { openSharedComposer, pickPhotoTakenOn } from './support/composer.js';
import { expect, test } from './support/fixtures.js';
import { openPreview } from './support/preview.js';

// The summary bar's rounded corners clip a fraction of a pixel.
const WHOLE = { ratio: 0.99 };

function getPastDate(dayCount) {
  return addDays(getLocalDate(new Date()), -dayCount);
}

test.describe('at 320 by 568', () => {
  test.use({ viewport: { width: 320, height: 568 }, locale: 'sv-SE' });

  test('shows the child, date, visibility and date warning with Save', async ({
    page,
    t,
    language,
  }) => {
    await openSharedComposer(page, t, language);

    await pickPhotoTakenOn(page, t, '2011-01-13');

    for (const locator of [
      page.getByLabel(`${t('composer.child')}, Mira`),
      page.getByRole('button', { name: `${t('memory.date')}, ` }),
      page.getByRole('switch', { name: t('memory.private') }),
      page.getByText(t('composer.captureBeforeBirth', { date: '2011-01-13', name: 'Mira' })),
      page.getByRole('button', { name: t('common.save'), exact: true }),
    ]) {
      await expect(locator).toBeInViewport(WHOLE);
    }
  });
});

test.describe('at 390 by 844', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test.beforeEach(async ({ page, t }) => {
    await openPreview(page, { demo: true });
    await page.getByRole('button', { name: t('timeline.addMemory'), exact: true }).click();
  });

  test('shows the story field below a picked photo', async ({ page, t }) => {
    await pickPhotoTakenOn(page, t, getPastDate(1));

    await expect(page.getByRole('radiogroup', { name: t('composer.kindLabel') })).toBeInViewport();
    await expect(page.getByLabel(t('composer.body'), { exact: true })).toBeInViewport(WHOLE);
  });

  for (const dayCount of [0, 200, 800]) {
    test(`shows the card of a photo from ${dayCount} days ago after Save`, async ({ page, t }) => {
      const date = getPastDate(dayCount);
      await pickPhotoTakenOn(page, t, date);

      await page.getByRole('button', { name: t('common.save'), exact: true }).click();

      const card = page.getByRole('button', { name: t('memory.fallbackTitle', { date }) });
      await expect(card).toBeInViewport(WHOLE);
    });
  }
});
