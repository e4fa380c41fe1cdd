import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

/** Runs outside Jest's sandbox, where Node's `fetch` and ES modules work, and passes both in. */
export default class AppEnvironment extends ReactNativeEnvironment {
  #timers = [];

  constructor(config, context) {
    super(config, context);
    this.global.nodeRuntime = { fetch, importServerModules };
    // Cache and retry timers last minutes, and would keep the process running after the last test.
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.#timers.push(timer);
      return timer;
    };
  }

  async teardown() {
    this.#timers.forEach(clearTimeout);
    await super.teardown();
  }
}

async function importServerModules() {
  return {
    ...(await import('../server.js')),
    ...(await import('../../fakes/receiptVerifiers.js')),
  };
}
