import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import AppLockProvider from './components/appLock/AppLockProvider.js';
import PreferencesProvider from './components/root/PreferencesProvider.js';
import RenderErrorBoundary from './components/root/RenderErrorBoundary.js';
import ServiceContextProvider from './components/root/ServiceContextProvider.js';
import { createQueryClient } from './hooks/common/useLocalQuery.js';
import { i18n } from './i18n/index.js';

export default function AppProviders({ adapters, children }) {
  const [queryClient] = useState(() => createQueryClient(adapters));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <RenderErrorBoundary>
                <ServiceContextProvider adapters={adapters}>
                  <PreferencesProvider>
                    <AppLockProvider>{children}</AppLockProvider>
                  </PreferencesProvider>
                </ServiceContextProvider>
              </RenderErrorBoundary>
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
