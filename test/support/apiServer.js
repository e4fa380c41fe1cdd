import { createFakeClock } from '../fakes/clock.js';
import { registerCleanup } from './cleanup.js';
import { DEFAULT_NOW } from './time.js';

/**
 * Starts the real server for one Jest test, with the fake store's receipt verifier. Returns the
 * result of `startTestServer`, plus the server's fake `clock`.
 */
export async function startApiServer({ now = DEFAULT_NOW, ...options } = {}) {
  const { startTestServer, createFakeReceiptVerifiers } =
    await globalThis.nodeRuntime.importServerModules();
  const clock = createFakeClock(now);
  const server = await startTestServer({
    receiptVerifiers: createFakeReceiptVerifiers(),
    getNow: clock.getNow,
    ...options,
  });
  registerCleanup(server.stopServer);
  return { ...server, clock };
}
