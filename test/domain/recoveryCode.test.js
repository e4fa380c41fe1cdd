import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeCode, formatCode } from '@minnebo/domain/crockfordCode.js';
import { parseRecoveryCode } from '@minnebo/domain/letters/recoveryCode.js';

const CODE = '01V1ABCDEFGHJKMNPQRSTWXY';

test('encodeCode maps the low five bits of each byte to a character', () => {
  assert.equal(encodeCode(Uint8Array.of(0, 10, 31, 32, 255)), '0AZ0Z');
});

test('formatCode writes groups of four', () => {
  assert.equal(formatCode(CODE), '01V1-ABCD-EFGH-JKMN-PQRS-TWXY');
});

for (const [description, typedCode] of [
  ['lower case', '01v1-abcd-efgh-jkmn-pqrs-twxy'],
  ['spaces and line breaks', ' 01V1 ABCD EFGH\nJKMN PQRS TWXY '],
  ['en dashes', '01V1–ABCD–EFGH–JKMN–PQRS–TWXY'],
  [
    'the saved English text',
    'Recovery code for my letters in Minnebo: 01V1-ABCD-EFGH-JKMN-PQRS-TWXY',
  ],
  [
    'the saved Swedish text, wrapped',
    'Återställningskod för mina brev i Minnebo: 01V1-ABCD-EFGH-\nJKMN-PQRS-TWXY.',
  ],
  ['look-alike characters', 'OIUl-ABCD-EFGH-JKMN-PQRS-TWXY'],
]) {
  test(`parseRecoveryCode accepts ${description}`, () => {
    assert.equal(parseRecoveryCode(typedCode), CODE);
  });
}

test('parseRecoveryCode reports the length of an incomplete code', () => {
  assert.throws(() => parseRecoveryCode('01V1-ABCD'), {
    code: 'recovery_code_length',
    details: { field: 'code', length: 8, expectedLength: 24 },
  });
});
