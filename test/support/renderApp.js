import { configure, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import AppProviders from '../../src/AppProviders.js';
import { resetAppState } from './appState.js';
import { resetStores } from './stores.js';

// React Native loads each component at its first render, which is slow on a cold Babel cache.
const STARTUP_TIMEOUT_MS = 90_000;

configure({ asyncUtilTimeout: 15_000 });

// The routes are loaded at import, where their transform time counts toward no timeout.
const routeContext = getMockContext('./app');
for (const routePath of routeContext.keys()) routeContext(routePath);

let unmountCurrentApp = null;

/**
 * Starts the app on `device` through the real routes, and waits for its first control. The router
 * is a singleton, so this unmounts the app of any other device.
 */
export async function renderApp(device, { initialUrl = '/' } = {}) {
  unmountCurrentApp?.();
  resetStores();
  resetAppState();
  // Real I/O settles at any time, so updates cannot all be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  // expo-router's renderRouter forces fake timers, under which findBy times out before I/O settles.
  const { unmount } = render(
    <AppProviders adapters={device.adapters}>
      <ExpoRoot context={routeContext} location={initialUrl} />
    </AppProviders>,
  );
  unmountCurrentApp = unmount;
  device.addTerminationListener(unmount);
  await screen.findAllByRole('button', {}, { timeout: STARTUP_TIMEOUT_MS });
}
