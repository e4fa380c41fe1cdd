import { AppError } from '../errors.js';
import { MAX_TITLE_LENGTH } from '../records/fields.js';
import { validateCalendarDate, validateRequiredText, validateTextLength } from '../validation.js';

// JSON needs up to 6 bytes per character, so the longest letter fits the record's ciphertext limit.
const MAX_LETTER_BODY_LENGTH = 8000;

export function isLetterLocked({ unlockDate }, today) {
  return today < unlockDate;
}

export function validateLetter({ title, body, unlockDate }, today) {
  validateTextLength('title', title, MAX_TITLE_LENGTH);
  validateRequiredText('body', body);
  validateTextLength('body', body, MAX_LETTER_BODY_LENGTH);
  validateRequiredText('unlockDate', unlockDate ?? '');
  validateCalendarDate('unlockDate', unlockDate);
  if (isLetterLocked({ unlockDate }, today)) return;
  throw new AppError('unlock_date_passed', `unlockDate ${unlockDate} is not after today ${today}`, {
    field: 'unlockDate',
  });
}

/** `status` is not a record field: the letters service derives it. */
export function isLetterUnread({ status, readAt }) {
  return status === 'open' && !readAt;
}
