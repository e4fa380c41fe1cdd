import { Platform } from 'react-native';
import { createDeviceAdapters } from '../src/adapters/index.js';
import { defineBackgroundSync } from '../src/services/sync/background.js';
import { createFakeBilling } from '../test/fakes/billing.js';
import { loadDemoJournal } from './demo/loadDemoJournal.js';

export async function createDevAdapters() {
  const adapters = createDeviceAdapters();
  const options = {
    plan: process.env.EXPO_PUBLIC_PLAN ?? 'free',
    demo: process.env.EXPO_PUBLIC_DEMO,
  };

  if (Platform.OS === 'web') {
    const { createBrowserAdapters, readUrlOptions } = await import('./browser/index.js');
    Object.assign(options, readUrlOptions());
    Object.assign(adapters, await createBrowserAdapters(adapters));
  }

  adapters.billing = createFakeBilling({ plan: options.plan, clock: adapters.clock });
  defineBackgroundSync(adapters);
  const isLarge = options.demo === 'large';
  if (options.demo === '1' || isLarge) await loadDemoJournal(adapters, { isLarge });
  return adapters;
}
