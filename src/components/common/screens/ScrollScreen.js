import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../../utils/theme.js';
import Screen from './Screen.js';

/** A scrolling page of cards outside the tabs. `footer` is an optional `FooterBar`. */
export default function ScrollScreen({ footer, children, ...screenProps }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = SPACING.lg + (footer ? 0 : insets.bottom);

  return (
    <Screen {...screenProps}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
