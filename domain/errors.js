/**
 * An expected failure. `code` selects the translated text that the user sees, `message` is for
 * developers, and `details` holds the values of that text. `details.field` names the invalid input.
 */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}
