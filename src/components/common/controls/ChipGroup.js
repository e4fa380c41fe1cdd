import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../utils/theme.js';
import Chip from './Chip.js';

/**
 * A single choice among `options`, each `{ value, label, icon }`. The chips wrap, or with
 * `isScrollable` form one row that scrolls out over the page gutter.
 */
export default function ChipGroup({ label, options, value, isScrollable = false, onChange }) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, !isScrollable && styles.flexWrap]}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  flexWrap: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { paddingHorizontal: SPACING.lg },
});
