import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import DialogHost from '../src/components/common/overlays/DialogHost.js';
import SnackbarHost from '../src/components/common/overlays/SnackbarHost.js';
import PremiumSheet from '../src/components/premium/PremiumSheet.js';
import BackgroundTasks from '../src/components/root/BackgroundTasks.js';
import { useActiveColorScheme, usePalette } from '../src/hooks/common/usePalette.js';

// A screen that a link opens has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  const palette = usePalette();
  const colorScheme = useActiveColorScheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  // The navigators' own background shows behind a screen during a transition.
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: palette.background } };
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }} />
      <SnackbarHost />
      <DialogHost />
      <PremiumSheet />
      <BackgroundTasks />
    </ThemeProvider>
  );
}
