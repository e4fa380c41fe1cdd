import { AppError } from '@minnebo/domain/errors.js';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** Returns the parsed `input`, or throws an AppError whose message names the invalid fields. */
export function parseInput(schema, input, errorCode = 'invalid_request') {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  throw new AppError(errorCode, issues.map(formatIssue).join('; '));
}

function formatIssue({ path, message }) {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}
