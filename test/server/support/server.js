import { after } from 'node:test';
import { createFakeClock } from '../../fakes/clock.js';
import { startTestServer } from '../../support/server/server.js';

/** Starts a server for all tests of the calling file. With `now`, its `clock` is fixed there. */
export async function startServerForFile({ now, ...options } = {}) {
  const clock = createFakeClock(now);
  const server = await startTestServer({ getNow: clock.getNow, ...options });
  after(server.stopServer);
  return { ...server, clock };
}
