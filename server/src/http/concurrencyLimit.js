import { AppError } from '@minnebo/domain/errors.js';

const RETRY_DELAY_MS = 1000;

/** Returns a function that counts a request under `key` until its response ends, or refuses it. */
export function createConcurrencyLimit(maxCount) {
  const countsByKey = new Map();
  const releasesBySocket = new WeakMap();

  function addToCount(key, difference) {
    const count = (countsByKey.get(key) ?? 0) + difference;
    if (count === 0) countsByKey.delete(key);
    else countsByKey.set(key, count);
  }

  /** A pipelined response never emits `close` once its connection has closed. */
  function getSocketReleases(socket) {
    if (!releasesBySocket.has(socket)) {
      const releases = new Set();
      releasesBySocket.set(socket, releases);
      socket.once('close', () => releases.forEach((releaseRequest) => releaseRequest()));
    }
    return releasesBySocket.get(socket);
  }

  return function enforceConcurrencyLimit(key, { socket }, reply) {
    if (countsByKey.get(key) >= maxCount) {
      throw new AppError('rate_limited', `concurrent request count exceeds ${maxCount}`, {
        retryAfterMs: RETRY_DELAY_MS,
      });
    }
    // Its `close` event can have passed, and the request would then count for ever.
    if (socket.destroyed) return;

    const releases = getSocketReleases(socket);
    function releaseRequest() {
      if (releases.delete(releaseRequest)) addToCount(key, -1);
    }
    addToCount(key, 1);
    releases.add(releaseRequest);
    reply.raw.once('close', releaseRequest);
  };
}
