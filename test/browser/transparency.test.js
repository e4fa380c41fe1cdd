import jpeg from 'jpeg-js';
import { buildPng } from '../fakes/media/rasterImages.js';
import { expect, test } from './support/fixtures.js';
import { openPreview, pickFiles } from './support/preview.js';

async function readImageBytes(image) {
  const response = await fetch(image.src);
  return [...new Uint8Array(await response.arrayBuffer())];
}

test('stores a dark drawing with a transparent background on white', async ({ page }) => {
  const buffer = buildPng({
    width: 2501,
    height: 3000,
    topRgba: [10, 30, 90, 255],
    bottomRgba: [0, 0, 0, 0],
  });
  await openPreview(page, { demo: true });
  await page.getByRole('button', { name: 'Add memory' }).click();

  await pickFiles(page.getByRole('button', { name: 'Choose from library' }), [
    { name: 'drawing.png', mimeType: 'image/png', buffer },
  ]);

  const thumbnail = page.getByRole('button', { name: 'Open photo 1 of 1' }).locator('img');
  const bytes = Buffer.from(await thumbnail.evaluate(readImageBytes));
  const { data } = jpeg.decode(bytes, { formatAsRGBA: false });
  const firstAndLastPixel = [...data.subarray(0, 3), ...data.subarray(-3)];
  expect(firstAndLastPixel).toEqual(
    [10, 30, 90, 255, 255, 255].map((value) => expect.closeTo(value, -1)),
  );
});
