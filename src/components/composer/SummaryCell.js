import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/common/useHasLargeText.js';
import { usePalette } from '../../hooks/common/usePalette.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import AppPressable from '../common/controls/AppPressable.js';
import Icon from '../common/Icon.js';

const COLORS = {
  readOnly: { background: 'surface', caption: 'textMuted', value: 'text' },
  pressable: { background: 'surface', caption: 'textMuted', value: 'accent' },
  highlighted: { background: 'accent', caption: 'onAccent', value: 'onAccent' },
};

/** One value of `SummaryBar`. With `onPress` it is a control, and takes `AppPressable` props. */
export default function SummaryCell({
  icon,
  caption,
  value,
  label = `${caption}, ${value}`,
  isHighlighted = false,
  style,
  onPress,
  ...pressableProps
}) {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const defaultColors = onPress ? COLORS.pressable : COLORS.readOnly;
  const colors = isHighlighted ? COLORS.highlighted : defaultColors;
  const cellStyle = [styles.cell, { backgroundColor: palette[colors.background] }, style];

  const content = (
    <>
      <View style={styles.captionRow}>
        <Icon name={icon} size={hasLargeText ? 16 : 12} color={colors.caption} />
        {!hasLargeText && (
          <AppText variant="caption" color={colors.caption} maxSize="compact">
            {caption}
          </AppText>
        )}
      </View>
      <AppText
        variant="small"
        weight="semiBold"
        color={colors.value}
        maxSize="compact"
        align="center"
        numberOfLines={1}
      >
        {value}
      </AppText>
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} style={cellStyle}>
        {content}
      </View>
    );
  }
  return (
    <AppPressable label={label} style={cellStyle} onPress={onPress} {...pressableProps}>
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, justifyContent: 'center', padding: 6 },
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
});
