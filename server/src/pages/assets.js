import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { FONT_WEIGHTS, renderColorVariables, renderFontFace } from '@minnebo/domain/css.js';
import { PALETTES } from '@minnebo/domain/palettes.js';

const require = createRequire(import.meta.url);
const FONT_NAMES = { regular: '400Regular', semiBold: '600SemiBold', bold: '700Bold' };

const fonts = Object.keys(FONT_WEIGHTS).map((variant) => {
  const name = FONT_NAMES[variant];
  const content = readModuleFile(`@expo-google-fonts/work-sans/${name}/WorkSans_${name}.ttf`);
  return { variant, ...createAsset('ttf', 'font/ttf', content) };
});

export const STYLESHEET = createAsset(
  'css',
  'text/css; charset=utf-8',
  [
    ...fonts.map(({ variant, fileName }) => renderFontFace(variant, fileName)),
    renderColorVariables(PALETTES.light),
    `@media (prefers-color-scheme: dark) { ${renderColorVariables(PALETTES.dark)} }`,
    readModuleFile('./base.css'),
    readModuleFile('./journal.css'),
  ].join('\n'),
);

export const ASSETS = [STYLESHEET, ...fonts];

/** `fileName` is the hash of `content`, so a browser can cache the file for ever. */
function createAsset(extension, contentType, content) {
  return { fileName: `${hash('sha256', content).slice(0, 16)}.${extension}`, contentType, content };
}

function readModuleFile(specifier) {
  return readFileSync(require.resolve(specifier));
}
