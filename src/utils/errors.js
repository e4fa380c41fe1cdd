import { AppError } from '@minnebo/domain/errors.js';

// The native modules have no common code for a full disk. These are the texts of Android, SQLite
// and iOS, which translates its own into Swedish (utrymme is space).
const DISK_FULL_PATTERN = /ENOSPC|no space left|disk is full|enough space|out of space|utrymme/i;

/** Returns an `AppError` code for any error. */
export function getErrorCode(error) {
  if (error instanceof AppError) return error.code;
  return DISK_FULL_PATTERN.test(error.message) ? 'disk_full' : 'unexpected';
}

/** Translates `errors.<code>_<details.reason>`, else `errors.<code>`. */
export function getErrorMessage(t, error) {
  return t([`errors.${getErrorCode(error)}`, 'errors.unexpected'], {
    replace: error.details,
    context: error.details?.reason,
  });
}

/** An `AppError` is not logged, because the user's message already names its cause. */
export function logUnexpectedError({ logger }, error) {
  if (!(error instanceof AppError)) logger.logError(error);
}

/** Starts `service(context)` without awaiting it, and logs an unexpected failure. */
export function runInBackground(context, service) {
  service(context).catch((error) => logUnexpectedError(context, error));
}
