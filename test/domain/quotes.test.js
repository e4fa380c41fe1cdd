import assert from 'node:assert/strict';
import { test } from 'node:test';
import { quotesMemory, quotesRemovedText } from '@minnebo/domain/quotes.js';

const HOSPITAL = { title: 'Hospital', body: 'The fever lasted all night. We were scared.' };
const SHORT_QUOTE = { title: '', body: 'Poo!' };
const LONG_SENTENCE = { title: '', body: `We ${'walked and '.repeat(40)}came home.` };

for (const [description, text, memory, expected] of [
  ['a sentence in another case and spacing', 'Oh, the  FEVER lasted all night!', HOSPITAL, true],
  ['a short title as a subheading', 'Hospital · June 17', HOSPITAL, true],
  ['a short title in quotation marks', 'We saved ”Hospital”.', HOSPITAL, true],
  ['a short quote in quotation marks', 'Mira said “Poo!”', SHORT_QUOTE, true],
  ['a title without its full stop', 'We saved “Bath”.', { title: 'Bath.', body: '' }, true],
  ['a shortened sentence', `${LONG_SENTENCE.body.slice(0, 100)}…`, LONG_SENTENCE, true],
  ['a short sentence', 'We were scared of the geese.', HOSPITAL, false],
  ['a short title as a word', 'We drove past the hospital.', HOSPITAL, false],
  ['a memory without text', 'A quiet week · ""', { title: '', body: '' }, false],
]) {
  test(`quotesMemory is ${expected} for ${description}`, () => {
    assert.equal(quotesMemory(text, memory), expected);
  });
}

const STORY = 'From the journal: “The fever lasted all night. We were scared.”';

for (const [description, changes, expected] of [
  ['a removed word', { body: 'The fever lasted. We were scared.' }, true],
  ['a removed short sentence', { body: 'The fever lasted all night.' }, true],
  ['an added word', { body: 'The high fever lasted all night. We were scared.' }, false],
  ['other case and punctuation', { body: 'the fever lasted all night, we were scared!' }, false],
  ['a removed title that is not quoted', { title: '' }, false],
]) {
  test(`quotesRemovedText is ${expected} for ${description}`, () => {
    assert.equal(quotesRemovedText(STORY, HOSPITAL, { ...HOSPITAL, ...changes }), expected);
  });
}

test('quotesRemovedText is true for a word that is removed at the end of a long sentence', () => {
  const memory = { title: '', body: LONG_SENTENCE.body.replace(' home', '') };

  assert.equal(quotesRemovedText(LONG_SENTENCE.body, LONG_SENTENCE, memory), true);
});
