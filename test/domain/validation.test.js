import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  validateCalendarDate,
  validatePastDate,
  validateRequiredText,
  validateTextLength,
} from '@minnebo/domain/validation.js';

test('validateRequiredText reports the empty field', () => {
  assert.throws(() => validateRequiredText('title', ''), {
    code: 'title_required',
    details: { field: 'title' },
  });
});

test('validateTextLength accepts a text of maxLength', () => {
  assert.doesNotThrow(() => validateTextLength('title', 'snö', 3));
});

test('validateTextLength reports the length and maxLength', () => {
  assert.throws(() => validateTextLength('title', 'snow', 3), {
    code: 'text_too_long',
    details: { field: 'title', length: 4, maxLength: 3 },
  });
});

test('validateCalendarDate reports a missing date', () => {
  assert.throws(() => validateCalendarDate('unlockDate', null), {
    code: 'date_invalid',
    details: { field: 'unlockDate' },
  });
});

test('validatePastDate accepts today', () => {
  assert.doesNotThrow(() => validatePastDate('date', '2025-09-03', '2025-09-03'));
});

test('validatePastDate reports a date after today', () => {
  assert.throws(() => validatePastDate('date', '2025-09-04', '2025-09-03'), {
    code: 'date_in_future',
    details: { field: 'date', date: '2025-09-04' },
  });
});
