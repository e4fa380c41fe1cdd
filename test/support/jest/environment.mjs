import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

/** Runs outside Jest's sandbox, where Node's `fetch` and ES modules work, and passes both in. */
export default class AppEnvironment extends ReactNativeEnvironment {
  #timers = [];
  #isTornDown = false;

  constructor(config, context) {
    super(config, context);
    this.global.nodeRuntime = { fetch, importServerModules };
    // Cache and retry timers last minutes, and would keep the process running after the last test.
    this.global.setTimeout = (...parameters) => this.#trackTimer(setTimeout(...parameters));
    this.global.setInterval = (...parameters) => this.#trackTimer(setInterval(...parameters));
  }

  #trackTimer(timer) {
    // A request that is in flight when the last test ends can start a timer after teardown.
    if (this.#isTornDown) clearTimeout(timer);
    else this.#timers.push(timer);
    return timer;
  }

  async teardown() {
    this.#isTornDown = true;
    this.#timers.forEach(clearTimeout);
    await super.teardown();
  }
}

async function importServerModules() {
  return {
    ...(await import('../server/server.js')),
    ...(await import('../../fakes/receiptVerifiers.js')),
  };
}
