import { openJournal } from '../../src/services/common/journal.js';
import { createFakeAdapters } from '../fakes/index.js';
import { createFakeReactAdapters } from '../fakes/reactAdapters.js';
import { registerCleanup } from './cleanup.js';
import { addChild } from './fixtures.js';
import { DEFAULT_NOW } from './time.js';

/**
 * Returns a phone with an open journal, which is deleted after the test. `server` is the result of
 * `startApiServer`, and the other options are those of `createFakeAdapters`.
 */
export async function createDevice({ server, ...options } = {}) {
  const now = server?.clock.getNow() ?? DEFAULT_NOW;
  const { disk, dispose, ...fakes } = createFakeAdapters({ now, apiUrl: server?.url, ...options });
  const { camera, ...reactFakes } = createFakeReactAdapters(disk);
  const adapters = { ...fakes, ...reactFakes };
  const terminationListeners = [];

  function terminateApp() {
    for (const listener of terminationListeners.splice(0)) listener();
    adapters.sqlite.terminateConnections();
  }

  registerCleanup(() => {
    terminateApp();
    dispose();
  });

  const device = {
    adapters,
    camera,
    disk,
    context: await openJournal(adapters),
    addTerminationListener: (listener) => terminationListeners.push(listener),
    /** Terminates the app without warning, and opens a new `context` on the same files. */
    async restartApp() {
      terminateApp();
      // openJournal keeps one context per adapters object.
      device.adapters = { ...device.adapters };
      device.context = await openJournal(device.adapters);
    },
  };
  return device;
}

/** Returns a `device`, by default with Premium, and its one `child`. */
export async function createDeviceWithChild(options) {
  const device = await createDevice({ plan: 'premium', ...options });
  return { device, child: await addChild(device) };
}
