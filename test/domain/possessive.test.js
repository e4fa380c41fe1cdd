import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPossessive } from '@minnebo/domain/i18n/possessive.js';

for (const [name, language, expected] of [
  ['Mira', 'en', 'Mira’s'],
  ['Elias', 'en', 'Elias’s'],
  ['Mira', 'sv', 'Miras'],
  ['Elias', 'sv', 'Elias'],
  ['MAX', 'sv', 'MAX'],
  ['Inez', 'sv', 'Inez'],
]) {
  test(`returns ${expected} for ${name} in language ${language}`, () => {
    assert.equal(formatPossessive(name, language), expected);
  });
}
