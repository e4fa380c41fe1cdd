import { getDemoMediaPath } from '../../../dev/demo/mediaPath.js';

export { getDemoMediaPath };

const STARTUP_TIMEOUT_MS = 90_000;

/**
 * Opens the app at `path` and waits for its first screen. The language and theme follow the
 * browser's `locale` and `colorScheme`. `demo` is a boolean or `large`.
 */
export async function openPreview(page, { path = '/', plan = 'free', demo = false } = {}) {
  const query = new URLSearchParams({ plan, demo: demo === 'large' ? demo : Number(demo) });
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${query}`);
  await page.locator('#root').getByRole('button').first().waitFor({ timeout: STARTUP_TIMEOUT_MS });
}

/** Clicks `control`, and answers the picker that it opens with `filePaths`. */
export async function pickFiles(control, filePaths) {
  const [chooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.click(),
  ]);
  await chooser.setFiles(filePaths);
}

/** Clicks `control`, and returns the Playwright download of the file that the app shares. */
export async function receiveSharedFile(control) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return download;
}

export function readSharedText(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}
