import { expect, test } from './support/fixtures.js';
import { openPreview } from './support/preview.js';

async function dragSliderToEnd(page) {
  await openPreview(page, { path: '/lifetime-map', demo: true });
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 2, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', 'Age 17');
}

test('dragging the slider scrolls the Lifetime Map', async ({ page }) => {
  await dragSliderToEnd(page);

  await expect(page.getByText('Mira turns 18')).toBeInViewport();
});

test('the slider follows a scroll after a drag', async ({ page }) => {
  await dragSliderToEnd(page);

  await page.getByRole('heading', { name: /childhood/ }).scrollIntoViewIfNeeded();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', 'First year');
});

for (const [reducedMotion, expectedCount] of [
  ['no-preference', 1],
  ['reduce', 0],
]) {
  test(`today has ${expectedCount} pulse with reducedMotion ${reducedMotion}`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion });

    await openPreview(page, { path: '/lifetime-map', demo: true });

    await page.getByRole('slider').waitFor();
    await expect(page.getByTestId('today-pulse')).toHaveCount(expectedCount);
  });
}
