import { fileURLToPath } from 'node:url';
import Database from 'better-sqlite3';
import { startApiServer } from '../../support/apiServer.js';
import { createDevice } from '../../support/device.js';
import {
  copyFixture,
  loadReleasedServerData,
  readFixtureJson,
  RELEASED_NOW,
} from '../../support/releasedFixtures.js';

export async function startReleasedServer() {
  const server = await startApiServer({ now: RELEASED_NOW });
  await loadReleasedServerData(server);
  return server;
}

/**
 * Starts the current app on a copy of `owner-device` or `member-device`. `server` is optional, and
 * `setupSql` runs on the released schema.
 */
export async function openReleasedDevice(fixtureName, server, setupSql = '') {
  const device = await createDevice({ now: RELEASED_NOW, server });
  const { files, secureStore, sqlite } = device.adapters;
  sqlite.terminateConnections();
  copyFixture(`${fixtureName}/minnebo.db`, sqlite.getDatabasePath('minnebo.db'));
  new Database(sqlite.getDatabasePath('minnebo.db')).exec(setupSql).close();
  copyFixture(`${fixtureName}/media`, fileURLToPath(files.getDocumentUri('media')));
  for (const [key, value] of Object.entries(readFixtureJson(`${fixtureName}/secure-store.json`))) {
    await secureStore.setValue(key, value);
  }
  await device.restartApp();
  return device;
}
