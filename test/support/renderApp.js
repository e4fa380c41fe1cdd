import { configure, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import AppProviders from '../../src/AppProviders.js';
import { resetAppState } from './appState.js';
import { resetStores } from './stores.js';

configure({ asyncUtilTimeout: 15_000 });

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
      <ExpoRoot context={getMockContext('./app')} location={initialUrl} />
    </AppProviders>,
  );
  unmountCurrentApp = unmount;
  device.addTerminationListener(unmount);
  await screen.findAllByRole('button');
}
