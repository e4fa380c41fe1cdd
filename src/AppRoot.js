import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import AppProviders from './AppProviders.js';

const routes = require.context('../app');

// The root layout hides the splash screen when the journal is open.
SplashScreen.preventAutoHideAsync();

export default function AppRoot({ adapters }) {
  return (
    <AppProviders adapters={adapters}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
