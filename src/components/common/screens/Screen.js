import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../../hooks/common/usePalette.js';
import NavigationBar from './NavigationBar.js';

/** The page, clear of the status bar. With a `title`, even an empty one, it has a back button. */
export default function Screen({ title, headerAction, children }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: palette.background }]}>
      {title !== undefined && <NavigationBar title={title} action={headerAction} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
