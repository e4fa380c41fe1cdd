import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { normalizeLine, normalizeParagraphs, normalizeSearchText } from '@minnebo/domain/text.js';
import fc from 'fast-check';
import { assertProperty } from './properties.js';

const CASES_BY_FUNCTION = new Map([
  [
    normalizeLine,
    [
      ['trims and collapses white space', ' Anna\u00a0 \tMaria\n', 'Anna Maria'],
      ['composes accents', 'A\u030asa', 'Åsa'],
      ['removes NUL characters', 'An\0na', 'Anna'],
      ['keeps joined emoji', '👨‍👩‍👧', '👨‍👩‍👧'],
    ],
  ],
  [
    normalizeParagraphs,
    [
      ['converts line breaks to LF', 'a\r\nb\rc', 'a\nb\nc'],
      ['trims only the ends', '\n a\n\n  b \n', 'a\n\n  b'],
      ['composes accents', 'sno\u0308', 'snö'],
      ['removes NUL characters', 'First\0 snow', 'First snow'],
    ],
  ],
  [
    normalizeSearchText,
    [
      ['folds case and white space', ' FIRST\n Snow', 'first snow'],
      ['keeps å, ä and ö', 'ÅÄO\u0308', 'åäö'],
      ['removes accents', 'Zoë Jürgen João İzmir Nguyễn', 'zoe jurgen joao izmir nguyen'],
      ['folds letters that have no decomposition', 'Søren Łukasz Straße', 'soren lukasz strasse'],
      ['keeps emoji and other scripts', '👨‍👩‍👧 ❤️ 한글 がき', '👨‍👩‍👧 ❤️ 한글 がき'],
      ['straightens curly quotes', '“Mira’s”', '"mira\'s"'],
    ],
  ],
]);

for (const [normalizeText, cases] of CASES_BY_FUNCTION) {
  describe(normalizeText.name, () => {
    for (const [title, text, expected] of cases) {
      test(title, () => {
        assert.equal(normalizeText(text), expected);
      });
    }

    test('returns the same text for composed and decomposed input', () => {
      assertProperty(fc.string({ unit: 'grapheme' }), (text) => {
        assert.equal(normalizeText(text.normalize('NFD')), normalizeText(text.normalize('NFC')));
      });
    });
  });
}
