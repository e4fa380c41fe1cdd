import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { AppError } from '@minnebo/domain/errors.js';
import { authenticateToken } from '../services/account/tokens.js';
import { MINUTE_MS } from '../utils/time.js';
import { createConcurrencyLimit } from './concurrencyLimit.js';
import { SESSION_COOKIE } from './pageSession.js';

function getBearerToken(request) {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/**
 * Sets `request.accountId` and `request.deviceId`, and applies the rate limits before a body is read.
 * A route needs a token unless its config has `isPublic`. Routes with `hasStrictLimit` share 1% of
 * the limit per address. A route with `isPage` takes only the session cookie, and any other only a
 * bearer token.
 */
export async function addRequestGuard(server) {
  const { context } = server;
  const { rateLimitPerMinute, maxConcurrentRequests } = context.config;

  await server.register(rateLimit, { global: false, timeWindow: MINUTE_MS });
  const checkGeneralLimit = server.createRateLimit({
    max: rateLimitPerMinute,
    keyGenerator: getClientKey,
  });
  const checkStrictLimit = server.createRateLimit({
    max: Math.ceil(rateLimitPerMinute / 100),
    keyGenerator: getAddressKey,
  });
  const enforceConcurrencyLimit = createConcurrencyLimit(maxConcurrentRequests);

  server.decorateRequest('accountId', null);
  server.decorateRequest('deviceId', null);
  server.addHook('preParsing', async (request, reply) => {
    const { isPage, isPublic, hasStrictLimit } = request.routeOptions.config;
    const token = isPage ? request.cookies[SESSION_COOKIE] : getBearerToken(request);
    const tokenKind = isPage ? 'browser' : 'app';
    if (token) Object.assign(request, authenticateToken(context, token, tokenKind));

    enforceConcurrencyLimit(getClientKey(request), request, reply);
    await enforceRateLimit(checkGeneralLimit, request);
    if (hasStrictLimit) await enforceRateLimit(checkStrictLimit, request);
    if (!request.accountId && !isPublic && !request.is404) {
      throw new AppError('unauthenticated', 'Authorization holds no valid bearer token');
    }
  });
}

function getClientKey(request) {
  return request.accountId ?? getAddressKey(request);
}

function getAddressKey(request) {
  return normalizeIP(request.ip);
}

async function enforceRateLimit(checkLimit, request) {
  const { isExceeded, max, ttl } = await checkLimit(request);
  if (!isExceeded) return;
  throw new AppError('rate_limited', `request count exceeds ${max} per minute`, {
    retryAfterMs: ttl,
  });
}
