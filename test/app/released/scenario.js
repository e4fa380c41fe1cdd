import { fileURLToPath } from 'node:url';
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

/** Starts the current app on a copy of `owner-device` or `member-device`. `server` is optional. */
export async function openReleasedDevice(fixtureName, server) {
  const device = await createDevice({ now: RELEASED_NOW, server });
  const { files, secureStore, sqlite } = device.adapters;
  sqlite.terminateConnections();
  copyFixture(`${fixtureName}/minnebo.db`, sqlite.getDatabasePath('minnebo.db'));
  copyFixture(`${fixtureName}/media`, fileURLToPath(files.getDocumentUri('media')));
  for (const [key, value] of Object.entries(readFixtureJson(`${fixtureName}/secure-store.json`))) {
    await secureStore.setValue(key, value);
  }
  await device.restartApp();
  return device;
}
