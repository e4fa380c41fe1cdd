import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import DialogHost from '../src/components/common/DialogHost.js';
import SnackbarHost from '../src/components/common/SnackbarHost.js';
import PremiumSheet from '../src/components/premium/PremiumSheet.js';
import BackgroundTasks from '../src/components/root/BackgroundTasks.js';
import { useActiveColorScheme, usePalette } from '../src/hooks/usePalette.js';

// A screen that a link opens has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();
  useEffect(() => SplashScreen.hide(), []);

  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          contentStyle: { backgroundColor: palette.background },
        }}
      />
      <SnackbarHost />
      <DialogHost />
      <PremiumSheet />
      <BackgroundTasks />
    </>
  );
}
