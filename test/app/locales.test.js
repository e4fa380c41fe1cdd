import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { i18n } from '../../src/i18n/index.js';

/** Returns `[key, text]` for every translation, with dotted keys. */
function listTranslations(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listTranslations(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  const translations = listTranslations(i18n.getResourceBundle(language, 'translation'));
  return Object.fromEntries(
    translations.map(([key, text]) => [key, new Set(text.match(/(?<={{)\w+/g))]),
  );
}

function listLiteralKeysInSource() {
  const filePaths = ['app', 'src'].flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
  );
  return filePaths
    .filter((filePath) => filePath.endsWith('.js'))
    .flatMap((filePath) => readFileSync(filePath, 'utf8').match(/(?<=\bt\(\s*')[\w.]+/g) ?? []);
}

test('Swedish has the same keys and placeholders as English', () => {
  expect(getPlaceholdersByKey('sv')).toEqual(getPlaceholdersByKey('en'));
});

test('every literal key in the source has a translation', () => {
  const keys = Object.keys(getPlaceholdersByKey('en'));
  // A suffix selects a plural form or a context.
  const isTranslated = (usedKey) =>
    keys.some((key) => key === usedKey || key.startsWith(`${usedKey}_`));

  expect(listLiteralKeysInSource().filter((usedKey) => !isTranslated(usedKey))).toEqual([]);
});
