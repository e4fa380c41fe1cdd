import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import ChildSwitcher from '../children/ChildSwitcher.js';

export default function TimelineHeader({ child }) {
  return (
    <View style={styles.header}>
      <ChildSwitcher child={child} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
