import { AppError } from '@minnebo/domain/errors.js';
import { HOUR_MS, MINUTE_MS } from '../utils/time.js';
import { closeWithError } from './errorHandler.js';

const BASE_TIMEOUT_MS = MINUTE_MS;
const TIMEOUT_MS_PER_BYTE = 1;
const MAX_TIMEOUT_MS = HOUR_MS;
const CHECK_INTERVAL_MS = 1000;

/**
 * Bounds the time to receive a body. Each received byte extends the timeout, because a fixed one
 * that lets an upload pass on a poor link would also let a stalled body stay for that long.
 */
export function addReceiveTimeout(server) {
  const startsByMessage = new Map();
  const timerId = setInterval(closeOverdueRequests, CHECK_INTERVAL_MS).unref();

  function closeOverdueRequests() {
    for (const [message, { socket, startMs, startBytes }] of startsByMessage) {
      const timeoutMs = calculateTimeout(socket.bytesRead - startBytes);
      if (message.complete || socket.destroyed) {
        startsByMessage.delete(message);
      } else if (performance.now() - startMs >= timeoutMs) {
        const error = new AppError('request_timeout', `body is incomplete after ${timeoutMs} ms`);
        closeWithError(socket, error);
      }
    }
  }

  server.addHook('onRequest', ({ raw: message, socket }, _reply, done) => {
    const { headers } = message;
    if (!headers['content-length'] && !headers['transfer-encoding']) return done();
    startsByMessage.set(message, {
      socket,
      startMs: performance.now(),
      startBytes: socket.bytesRead,
    });
    message.once('end', () => startsByMessage.delete(message));
    return done();
  });
  server.addHook('onClose', async () => clearInterval(timerId));
}

function calculateTimeout(receivedBytes) {
  return Math.min(BASE_TIMEOUT_MS + receivedBytes * TIMEOUT_MS_PER_BYTE, MAX_TIMEOUT_MS);
}
