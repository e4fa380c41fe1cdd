import { AppError } from '@minnebo/domain/errors.js';

const STATUS_BY_CODE = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_invite: 400,
  invalid_receipt: 400,
  unauthenticated: 401,
  plan_limit_exceeded: 402,
  access_removed: 403,
  forbidden: 403,
  not_found: 404,
  child_id_conflict: 409,
  offset_mismatch: 409,
  payload_too_large: 413,
  quota_exceeded: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  email_locked: 429,
  report_limit_exceeded: 429,
};
const CODE_BY_LIBRARY_STATUS = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL'];

export function handleError(error, request, reply) {
  const { statusCode, ...body } = describeError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  if (statusCode === 429) reply.header('Retry-After', Math.ceil(body.retryAfterMs / 1000));
  reply.errorCode = body.code;
  reply.code(statusCode).type('application/json').send({ error: body });
}

export function handleNotFound(request) {
  throw new AppError('not_found', `no ${request.method} route matches the path`);
}

/** A 5xx response has a fixed message. Its cause goes only to the log. */
function describeError(error) {
  const { code, message, details, statusCode } = error;
  if (error instanceof AppError && code in STATUS_BY_CODE) {
    return { ...details, statusCode: STATUS_BY_CODE[code], code, message };
  }
  // Fastify and @fastify/send mark a malformed request with a 4xx statusCode.
  if (statusCode >= 400 && statusCode < 500) {
    return { statusCode, code: CODE_BY_LIBRARY_STATUS[statusCode] ?? 'invalid_request', message };
  }
  if (code === 'service_unavailable') {
    return { statusCode: 503, code, message: 'the mail server or the store is unavailable' };
  }
  if (DISK_FULL_CODES.includes(code)) {
    return { statusCode: 507, code: 'internal_error', message: 'server storage is full' };
  }
  return { statusCode: 500, code: 'internal_error', message: 'internal server error' };
}
