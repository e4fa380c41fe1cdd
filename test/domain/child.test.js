import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validateChild } from '@minnebo/domain/child.js';

const CHILD = { name: 'Mira', birthDate: '2024-02-29' };
const BOUNDS = { today: '2025-09-03', earliestMemory: null };

for (const [description, overrides] of [
  ['a name of 40 characters', { name: 'å'.repeat(40) }],
  ['a birthDate of today', { birthDate: '2025-09-03' }],
]) {
  test(`accepts ${description}`, () => {
    assert.doesNotThrow(() => validateChild({ ...CHILD, ...overrides }, BOUNDS));
  });
}

for (const [description, overrides, code] of [
  ['an empty name', { name: '' }, 'name_required'],
  ['a name of 41 characters', { name: 'å'.repeat(41) }, 'text_too_long'],
  ['a nonexistent birthDate', { birthDate: '2025-02-31' }, 'date_invalid'],
  ['a birthDate of tomorrow', { birthDate: '2025-09-04' }, 'date_in_future'],
]) {
  test(`rejects ${description}`, () => {
    assert.throws(() => validateChild({ ...CHILD, ...overrides }, BOUNDS), { code });
  });
}

test('accepts a birthDate equal to earliestMemory.date', () => {
  assert.doesNotThrow(() =>
    validateChild(CHILD, { ...BOUNDS, earliestMemory: { date: '2024-02-29' } }),
  );
});

test('rejects a birthDate after earliestMemory.date', () => {
  assert.throws(() => validateChild(CHILD, { ...BOUNDS, earliestMemory: { date: '2024-02-28' } }), {
    code: 'birth_date_after_memory',
    details: { field: 'birthDate', date: '2024-02-28' },
  });
});

test('accepts an unchanged birthDate after earliestMemory.date', () => {
  const bounds = {
    ...BOUNDS,
    earliestMemory: { date: '2024-02-28' },
    savedBirthDate: '2024-02-29',
  };

  assert.doesNotThrow(() => validateChild(CHILD, bounds));
});
