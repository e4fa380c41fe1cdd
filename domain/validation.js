import { isCalendarDate } from './calendarDate.js';
import { AppError } from './errors.js';
import { countCodePoints, normalizeSearchText } from './text.js';

export function validateRequiredText(field, text) {
  if (text.length > 0) return;
  throw new AppError(`${field}_required`, `${field} is empty`, { field });
}

export function validateTextLength(field, text, maxLength) {
  const length = countCodePoints(text);
  if (length <= maxLength) return;
  throw new AppError('text_too_long', `${field} length ${length} exceeds maxLength ${maxLength}`, {
    field,
    length,
    maxLength,
  });
}

export function validateCalendarDate(field, date) {
  if (isCalendarDate(date)) return;
  throw new AppError('date_invalid', `${field} ${date} is not a YYYY-MM-DD date`, { field });
}

export function validatePastDate(field, date, today) {
  validateCalendarDate(field, date);
  if (date <= today) return;
  throw new AppError('date_in_future', `${field} ${date} is after today ${today}`, { field, date });
}

/** Ignores case and surrounding spaces. */
export function validateConfirmationText(confirmationText, expectedText) {
  if (normalizeSearchText(confirmationText) === normalizeSearchText(expectedText)) return;
  throw new AppError('confirmation_mismatch', 'confirmationText differs from expectedText', {
    field: 'confirmationText',
    expectedText,
  });
}
