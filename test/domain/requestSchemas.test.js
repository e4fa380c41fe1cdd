import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  accountUpdateSchema,
  codeVerificationSchema,
  emailSchema,
  entitlementRequestSchema,
  joinRequestSchema,
  memberUpdateSchema,
  privatePullSchema,
  privatePushSchema,
} from '@minnebo/domain/requestSchemas.js';

function buildPush(changeCount) {
  return { changes: Array.from({ length: changeCount }, (_, index) => ({ changeId: `${index}` })) };
}

describe('normalization', () => {
  for (const [title, schema, input, expected] of [
    ['trims and lowercases an email', emailSchema, ' Anna@Example.TEST ', 'anna@example.test'],
    [
      'removes the spaces of a sign-in code',
      codeVerificationSchema.shape.code,
      '1234 5678\n',
      '12345678',
    ],
    ['uppercases an invite code', joinRequestSchema, { code: 'abcd2345' }, { code: 'ABCD2345' }],
    [
      'removes the separators of an invite code',
      joinRequestSchema,
      { code: ' AB-CD–23 45' },
      { code: 'ABCD2345' },
    ],
    [
      'reads O as 0, and I and L as 1',
      joinRequestSchema,
      { code: 'OoIiLl23' },
      { code: '00111123' },
    ],
    [
      'collapses the spaces of a displayName',
      accountUpdateSchema,
      { displayName: ' Mormor  Åsa ' },
      { displayName: 'Mormor Åsa' },
    ],
    ['converts since from a query string', privatePullSchema, { since: '42' }, { since: 42 }],
    ['defaults since to 0', privatePullSchema, {}, { since: 0 }],
  ]) {
    test(title, () => {
      assert.deepEqual(schema.parse(input), expected);
    });
  }
});

describe('validation', () => {
  test('accepts a push of 200 changes', () => {
    assert.equal(privatePushSchema.safeParse(buildPush(200)).success, true);
  });

  for (const [description, schema, input] of [
    ['an email without a domain', emailSchema, 'anna@'],
    ['two email addresses', emailSchema, 'anna@example.test,erik@example.test'],
    ['a blank displayName', accountUpdateSchema, { displayName: '  ' }],
    ['a store without a receipt', entitlementRequestSchema, { store: 'apple' }],
    ['an unknown role', memberUpdateSchema, { role: 'admin' }],
    ['a negative since', privatePullSchema, { since: '-1' }],
    ['a push of 201 changes', privatePushSchema, buildPush(201)],
  ]) {
    test(`rejects ${description}`, () => {
      assert.equal(schema.safeParse(input).success, false);
    });
  }
});
