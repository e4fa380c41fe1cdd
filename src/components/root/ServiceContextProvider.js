import Ionicons from '@expo/vector-icons/Ionicons';
import { WorkSans_400Regular } from '@expo-google-fonts/work-sans/400Regular';
import { WorkSans_600SemiBold } from '@expo-google-fonts/work-sans/600SemiBold';
import { WorkSans_700Bold } from '@expo-google-fonts/work-sans/700Bold';
import { useFonts } from 'expo-font';
import { ServiceContext } from '../../hooks/common/useServiceContext.js';
import { useJournalStartup } from '../../hooks/useJournalStartup.js';
import FailureScreen from './FailureScreen.js';

const FONT_SOURCES = {
  ...Ionicons.font,
  WorkSans_400Regular,
  WorkSans_600SemiBold,
  WorkSans_700Bold,
};

/** Renders `children` once the fonts are loaded and the database is open. */
export default function ServiceContextProvider({ adapters, children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { context, error, retryStartup } = useJournalStartup(adapters);

  if (!areFontsLoaded && !fontError) return null;
  if (error) {
    return <FailureScreen titleKey="common.startupFailed" error={error} onRetry={retryStartup} />;
  }
  return context ? <ServiceContext value={context}>{children}</ServiceContext> : null;
}
