import { AppError } from './errors.js';
import { MAX_NAME_LENGTH } from './records/fields.js';
import { validatePastDate, validateRequiredText, validateTextLength } from './validation.js';

/**
 * `earliestMemory` is `{ date, isDeleted }`, or null when the child has no memories. A birth date
 * equal to `savedBirthDate` is accepted, because `today` moves back when the user travels west.
 */
export function validateChild({ name, birthDate }, { today, earliestMemory, savedBirthDate }) {
  validateRequiredText('name', name);
  validateTextLength('name', name, MAX_NAME_LENGTH);
  if (savedBirthDate && birthDate === savedBirthDate) return;
  validatePastDate('birthDate', birthDate, today);
  if (earliestMemory && birthDate > earliestMemory.date) {
    const { date, isDeleted } = earliestMemory;
    throw new AppError(
      'birth_date_after_memory',
      `birthDate ${birthDate} is after earliestMemory.date ${date}`,
      { field: 'birthDate', date, ...(isDeleted && { reason: 'deleted' }) },
    );
  }
}
