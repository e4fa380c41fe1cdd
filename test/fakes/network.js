import pLimit from 'p-limit';
import { createDeferred } from './deferred.js';
import { addListener } from './listeners.js';

// The default of OkHttp's Dispatcher. A device contacts one host.
const MAX_REQUESTS_PER_HOST = 5;

/**
 * Real HTTP. A `pattern` selects requests: a prefix of `METHOD /path`, such as `PUT /media`, or a
 * predicate of the request. The empty string selects all. `times` is how many it applies to.
 */
export function createFakeNetwork({ apiUrl, isOnline: isInitiallyOnline }) {
  const onlineListeners = new Set();
  const meteredListeners = new Set();
  const requests = [];
  let interceptors = [];
  let isOnline = isInitiallyOnline;
  let isMetered = false;

  async function executeRequest(url, options) {
    const request = { method: 'GET', ...options, url, path: new URL(url).pathname };
    // Binary bodies are not recorded, so that a large upload does not stay in memory.
    const body = typeof request.body === 'string' ? request.body : null;
    requests.push({ method: request.method, path: request.path, url, body });
    if (!isOnline) throw createNetworkError();

    const forwardRequest = () => fetch(url, options);
    const interceptor = interceptors.findLast(
      ({ pattern, remainingCount }) => remainingCount > 0 && matchesPattern(request, pattern),
    );
    if (!interceptor) return forwardRequest();
    interceptor.remainingCount -= 1;
    return interceptor.handleRequest(request, forwardRequest);
  }

  /** `handleRequest(request, forwardRequest)` returns the response. The newest interceptor wins. */
  function interceptRequests(pattern, handleRequest, { times = Infinity } = {}) {
    interceptors.push({ pattern, handleRequest, remainingCount: times });
  }

  return {
    apiUrl,
    sendRequest: createHttpClient(executeRequest),
    isOnline: () => isOnline,
    addOnlineListener: (listener) => addListener(onlineListeners, listener),
    isMetered: () => isMetered,
    addMeteredListener: (listener) => addListener(meteredListeners, listener),

    // expo-file-system has its own OkHttp client, so downloads have their own queue.
    sendDownloadRequest: createHttpClient(executeRequest),
    requests,
    setOnline(value) {
      isOnline = value;
      for (const listener of onlineListeners) listener(value);
    },
    setMetered(value) {
      isMetered = value;
      for (const listener of meteredListeners) listener(value);
    },
    interceptRequests,
    clearInterceptors() {
      interceptors = [];
    },
    /** Answers with `status` and `code`, or without a status fails to connect. */
    failRequests(pattern, { status, code = 'internal_error', times } = {}) {
      const failRequest = () => {
        if (!status) throw createNetworkError();
        return Response.json({ error: { code, message: 'Injected failure' } }, { status });
      };
      interceptRequests(pattern, failRequest, { times });
    },
    /** The server handles the request, and the device sees a network error. */
    dropResponses(pattern, { times } = {}) {
      const dropResponse = async (request, forwardRequest) => {
        await (await forwardRequest()).arrayBuffer();
        throw createNetworkError();
      };
      interceptRequests(pattern, dropResponse, { times });
    },
    /** Delays one response until `releaseResponse()` is called or the request is aborted. */
    holdResponse(pattern) {
      const arrival = createDeferred();
      const release = createDeferred();
      const delayResponse = async ({ signal }, forwardRequest) => {
        const response = await forwardRequest();
        signal?.addEventListener('abort', release.resolve);
        arrival.resolve();
        await release.promise;
        signal?.throwIfAborted();
        return response;
      };
      interceptRequests(pattern, delayResponse, { times: 1 });
      return { waitUntilHeld: () => arrival.promise, releaseResponse: release.resolve };
    },
  };
}

/** Returns a `fetch` that queues requests as OkHttp does. Aborting a queued one rejects at once. */
function createHttpClient(executeRequest) {
  const enqueueRequest = pLimit(MAX_REQUESTS_PER_HOST);
  return (url, options = {}) =>
    new Promise((resolve, reject) => {
      const { signal } = options;
      const rejectAborted = () => reject(signal.reason);
      signal?.addEventListener('abort', rejectAborted);
      enqueueRequest(() => {
        signal?.removeEventListener('abort', rejectAborted);
        signal?.throwIfAborted();
        return executeRequest(url, options);
      }).then(resolve, reject);
    });
}

function matchesPattern(request, pattern) {
  if (typeof pattern === 'function') return pattern(request);
  return `${request.method} ${request.path}`.startsWith(pattern);
}

function createNetworkError() {
  return new Error('fetch failed: The network connection was lost.');
}
