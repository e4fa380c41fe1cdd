import { registerRootComponent } from 'expo';
import { createDeviceAdapters } from './src/adapters/index.js';
import AppRoot from './src/AppRoot.js';

const adapters = createDeviceAdapters();

function App() {
  return <AppRoot adapters={adapters} />;
}

registerRootComponent(App);
