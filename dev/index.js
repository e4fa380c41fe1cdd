import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import AppRoot from '../src/AppRoot.js';
import { createDevAdapters } from './adapters.js';

const adaptersPromise = createDevAdapters();

function App() {
  return <AppRoot adapters={use(adaptersPromise)} />;
}

function DevRoot() {
  return (
    <Suspense>
      <App />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
