import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  defineOptionalField,
  keepOmittedFields,
  titleSchema,
} from '@minnebo/domain/records/fields.js';

for (const [description, value, storedValue, expected] of [
  ['keeps an omitted field', { a: 2 }, { a: 1, b: 1 }, { a: 2, b: 1 }],
  ['applies a null', { a: null }, { a: { b: 1 } }, { a: null }],
  ['returns a value without a stored one', { a: 1 }, undefined, { a: 1 }],
  ['replaces a list of strings', { ids: ['b'] }, { ids: ['a', 'b'] }, { ids: ['b'] }],
  [
    'matches items by id, and keeps no removed item',
    { media: [{ id: 'b' }, { id: 'c' }] },
    {
      media: [
        { id: 'a', caption: 'A' },
        { id: 'b', caption: 'B' },
      ],
    },
    { media: [{ id: 'b', caption: 'B' }, { id: 'c' }] },
  ],
  [
    'matches items without an id by index',
    { chapters: [{ text: 'New' }] },
    { chapters: [{ text: 'Old', layout: 'grid' }] },
    { chapters: [{ text: 'New', layout: 'grid' }] },
  ],
]) {
  test(`keepOmittedFields ${description}`, () => {
    assert.deepEqual(keepOmittedFields(value, storedValue), expected);
  });
}

for (const [value, expected] of [
  [null, undefined],
  ['', ''],
]) {
  test(`an optional field parses ${JSON.stringify(value)} as ${JSON.stringify(expected)}`, () => {
    assert.equal(defineOptionalField(titleSchema).parse(value), expected);
  });
}
