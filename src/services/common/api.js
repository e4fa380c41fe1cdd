import { AppError } from '@minnebo/domain/errors.js';
import { awaitWithSignal, createTimeoutSignal, throwIfAborted } from '../../utils/cancellation.js';
import { expireSession, getToken } from './session.js';

/** For a body of up to 4 MiB, which takes this long at 14 kB/s. */
export const TRANSFER_TIMEOUT_MS = 300_000;
/**
 * An OkHttp client on Android runs 5 requests per host and queues the rest, so this leaves one for
 * a request that the user waits for. Uploads and downloads use separate clients.
 */
export const CONCURRENT_TRANSFER_COUNT = 4;

const DEFAULT_TIMEOUT_MS = 30_000;
const HTTP_NO_CONTENT = 204;
const HTTP_REQUEST_TIMEOUT = 408;
const HTTP_INSUFFICIENT_STORAGE = 507;
// A proxy answers with its own page, which has no error code.
const DEFAULT_CODES_BY_STATUS = { 413: 'payload_too_large', 500: 'internal_error' };

/**
 * Returns the response's JSON, or null for a 204. `request` is `{ method, path, query, body, bytes,
 * headers, timeoutMs, signal }`, where `body` is sent as JSON and `bytes` as they are. Unless
 * `isPublic`, the call needs a session. Rejects with the server's error code, or with `offline`,
 * `server_unreachable`, `server_not_configured` or `cancelled`.
 */
export async function sendApiRequest(context, { isPublic = false, ...request }) {
  assertServerConfigured(context);
  const token = await getToken(context);
  try {
    if (!token && !isPublic) throw new AppError('unauthenticated', 'no session token is stored');
    const { status, json } = await fetchJson(context, request, token);
    if (status >= 400) throw createResponseError(status, json?.error);
    return json;
  } catch (error) {
    if (error.code === 'unauthenticated') await expireSession(context, token);
    throw error;
  }
}

export function assertServerConfigured({ network }) {
  if (!network.apiUrl) throw new AppError('server_not_configured', 'apiUrl is not set');
}

/** Describes a request that got no usable response. */
export function createConnectionError({ network }, cause) {
  return new AppError(network.isOnline() ? 'server_unreachable' : 'offline', cause.message);
}

async function fetchJson(context, request, token) {
  const { network } = context;
  const { method = 'GET', body, bytes, headers, signal, timeoutMs = DEFAULT_TIMEOUT_MS } = request;
  throwIfAborted(signal);
  if (!network.isOnline()) throw new AppError('offline', 'device has no network connection');

  const timeout = createTimeoutSignal(signal, timeoutMs);
  try {
    const response = await network.sendRequest(buildUrl(network.apiUrl, request), {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: body ? JSON.stringify(body) : bytes,
      signal: timeout.signal,
    });
    // Aborting a request does not always settle the reading of its compressed body.
    throwIfAborted(timeout.signal);
    const json = await awaitWithSignal(readJson(response), timeout.signal);
    return { status: response.status, json };
  } catch (error) {
    // A body that is not JSON comes from a proxy or a captive portal, so it also ends here.
    throwIfAborted(signal);
    throw createConnectionError(context, error);
  } finally {
    timeout.releaseSignal();
  }
}

async function readJson(response) {
  if (response.status === HTTP_NO_CONTENT) return null;
  try {
    return JSON.parse(await response.text());
  } catch (error) {
    if (response.status in DEFAULT_CODES_BY_STATUS) return null;
    throw error;
  }
}

function buildUrl(apiUrl, { path, query = {} }) {
  const search = new URLSearchParams(query).toString();
  return `${apiUrl}${path}${search && `?${search}`}`;
}

function createResponseError(status, error) {
  const defaultCode = DEFAULT_CODES_BY_STATUS[status] ?? 'server_unreachable';
  const { code = defaultCode, message = `status is ${status}`, ...details } = error ?? {};
  if (status === HTTP_REQUEST_TIMEOUT) return new AppError('server_unreachable', message);
  if (status === HTTP_INSUFFICIENT_STORAGE) return new AppError('server_storage_full', message);
  if (details.retryAfterMs) details.retryAfterMinutes = Math.ceil(details.retryAfterMs / 60_000);
  return new AppError(code, message, details);
}
