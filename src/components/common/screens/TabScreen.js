import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import Screen from './Screen.js';

/** A tab's scrolling page under a large title. */
export default function TabScreen({ title, refreshControl, children }) {
  return (
    <Screen>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xxl },
});
