import assert from 'node:assert/strict';
import { test } from 'node:test';
import { AppError } from '@minnebo/domain/errors.js';

test('prints its class name and message', () => {
  assert.equal(String(new AppError('name_required', 'name is empty')), 'AppError: name is empty');
});

test('has empty details by default', () => {
  assert.deepEqual(new AppError('name_required', 'name is empty').details, {});
});
