import { registerRootComponent } from 'expo';
import { createDeviceAdapters } from './src/adapters/index.js';
import AppRoot from './src/AppRoot.js';
import { defineBackgroundSync } from './src/services/sync/background.js';

const adapters = createDeviceAdapters();
defineBackgroundSync(adapters);

function App() {
  return <AppRoot adapters={adapters} />;
}

registerRootComponent(App);
