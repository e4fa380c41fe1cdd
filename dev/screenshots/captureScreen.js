import path from 'node:path';
import { expect, test } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const MAX_CAPTURE_COUNT = 8;
const CAPTURE_INTERVAL_MS = 150;

/** Writes `screenshots/<project>/<name>.png` when the images have loaded and the screen is still. */
export async function captureScreen(page, name) {
  const filePath = path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`);
  await expect.poll(() => page.evaluate(areVisibleImagesLoaded)).toBe(true);

  // A viewfinder or a spinner is never still, so the last capture is kept in any case.
  let previousImage = null;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const image = await page.screenshot({ path: filePath });
    if (previousImage?.equals(image)) return;
    previousImage = image;
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
  }
}

/** `captureScreen`, once `locator` is on the page and scrolled into view. */
export async function captureElement(locator, name) {
  await locator.scrollIntoViewIfNeeded();
  await captureScreen(locator.page(), name);
}

export function captureText(page, text, name) {
  return captureElement(page.getByText(text).filter({ visible: true }).last(), name);
}

function areVisibleImagesLoaded() {
  return [...document.images].every((image) => {
    const { top, bottom, left, right } = image.getBoundingClientRect();
    return image.complete || bottom <= 0 || right <= 0 || top >= innerHeight || left >= innerWidth;
  });
}
