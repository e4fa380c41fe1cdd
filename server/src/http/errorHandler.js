import { maxHeaderSize, STATUS_CODES } from 'node:http';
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
  request_timeout: 408,
  child_id_conflict: 409,
  child_limit_exceeded: 409,
  email_in_use: 409,
  offset_mismatch: 409,
  file_conflict: 409,
  revision_mismatch: 409,
  payload_too_large: 413,
  quota_exceeded: 413,
  unsupported_media_type: 415,
  checksum_mismatch: 422,
  rate_limited: 429,
  email_locked: 429,
  report_limit_exceeded: 429,
};
const CODE_BY_LIBRARY_STATUS = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};
const ERROR_BY_PARSER_CODE = {
  ERR_HTTP_REQUEST_TIMEOUT: new AppError('request_timeout', 'headers were not received in time'),
  HPE_HEADER_OVERFLOW: {
    statusCode: 431,
    message: `URL and headers exceed ${maxHeaderSize} bytes`,
  },
};
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL', 'disk_reserve_reached'];

export function handleError(error, request, reply) {
  const body = setErrorStatus(error, request, reply);
  reply.type('application/json').send({ error: body });
}

/** Logs a failure of the server, and returns the fields of `error` that the client may see. */
export function setErrorStatus(error, request, reply) {
  const { statusCode, ...body } = describeError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  if (statusCode === 429) reply.header('Retry-After', Math.ceil(body.retryAfterMs / 1000));
  reply.errorCode = body.code;
  reply.code(statusCode);
  return body;
}

export function handleNotFound(request) {
  throw new AppError('not_found', `no ${request.method} route matches the path`);
}

/** Handles an error of Node's HTTP parser. */
export function handleClientError({ code, message }, socket) {
  closeWithError(socket, ERROR_BY_PARSER_CODE[code] ?? { statusCode: 400, message });
}

/** Answers a request that cannot be read to its end. */
export function closeWithError(socket, error) {
  const { statusCode, ...body } = describeError(error);
  const json = JSON.stringify({ error: body });
  const headerLines = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(json)}`,
  ];
  if (socket.writable) socket.write(`${headerLines.join('\r\n')}\r\n\r\n${json}`);
  socket.destroy();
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
    return {
      ...details?.responseFields,
      statusCode: 503,
      code,
      message: 'the mail server or the store is unavailable',
    };
  }
  if (DISK_FULL_CODES.includes(code)) {
    return { statusCode: 507, code: 'internal_error', message: 'server storage is full' };
  }
  return { statusCode: 500, code: 'internal_error', message: 'internal server error' };
}
