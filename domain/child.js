import { AppError } from './errors.js';
import { MAX_NAME_LENGTH } from './records/fields.js';
import { validatePastDate, validateRequiredText, validateTextLength } from './validation.js';

/** `earliestMemoryDate` is null when the child has no memories. */
export function validateChild({ name, birthDate }, { today, earliestMemoryDate }) {
  validateRequiredText('name', name);
  validateTextLength('name', name, MAX_NAME_LENGTH);
  validatePastDate('birthDate', birthDate, today);
  if (earliestMemoryDate && birthDate > earliestMemoryDate) {
    throw new AppError(
      'birth_date_after_memory',
      `birthDate ${birthDate} is after earliestMemoryDate ${earliestMemoryDate}`,
      { field: 'birthDate', date: earliestMemoryDate },
    );
  }
}
