// Renders the PNG files in assets/ from assets/source/. Run it after changing an SVG or a colour.
import { readFileSync, writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { findChromiumPath } from '../test/browser/support/environment.js';

const ASSET_DIRECTORY = new URL('../assets/', import.meta.url);
const SIZE = 1024;
// Android's launcher masks show only the middle 72 of an adaptive icon's 108 units.
const ADAPTIVE_SCALE = 72 / 108;

const PLUM_COLORS = '--egg: #fff; --front-twig: #f3d9e7; --back-twig: #d79bbb';
const MONOCHROME_COLORS = '--egg: #fff; --front-twig: #fff; --back-twig: #fff';
const LIGHT_COLORS = '--egg: #975479; --front-twig: #4a2540; --back-twig: #c47ea3';
const DARK_COLORS = '--egg: #f0f1f2; --front-twig: #c47ea3; --back-twig: #975479';

function createLayer(fileName, style = '') {
  const svg = readFileSync(new URL(`source/${fileName}`, ASSET_DIRECTORY), 'utf8');
  return `<div style="position: fixed; inset: 0; ${style}">${svg}</div>`;
}

const IMAGES = {
  'icon.png': createLayer('background.svg') + createLayer('nest.svg', PLUM_COLORS),
  'adaptive-icon-foreground.png': createLayer(
    'nest.svg',
    `${PLUM_COLORS}; scale: ${ADAPTIVE_SCALE}`,
  ),
  'adaptive-icon-monochrome.png': createLayer(
    'nest.svg',
    `${MONOCHROME_COLORS}; scale: ${ADAPTIVE_SCALE}`,
  ),
  'notification-icon.png': createLayer('nest.svg', `${MONOCHROME_COLORS}; scale: 1.3`),
  'splash-light.png': createLayer('nest.svg', LIGHT_COLORS),
  'splash-dark.png': createLayer('nest.svg', DARK_COLORS),
};

const browser = await chromium.launch({ executablePath: findChromiumPath() });
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const [fileName, html] of Object.entries(IMAGES)) {
  await page.setContent(html);
  writeFileSync(
    new URL(fileName, ASSET_DIRECTORY),
    await page.screenshot({ omitBackground: true }),
  );
}
await browser.close();
