import { ActivityIndicator, StyleSheet } from 'react-native';
import { useHasLargeText } from '../../../hooks/common/useHasLargeText.js';
import { usePalette } from '../../../hooks/common/usePalette.js';
import { CONTROL_SIZES, CORNER_RADII, SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import AppPressable from './AppPressable.js';

const VARIANT_COLORS = {
  primary: { background: 'surfaceStrong', border: 'surfaceStrongBorder', content: 'onStrong' },
  secondary: { background: 'surface', border: 'outlineSubtle', content: 'text' },
  danger: { background: 'danger', border: 'danger', content: 'onAccent' },
  text: { content: 'accent' },
};

export default function Button({
  label,
  accessibleLabel = label,
  icon,
  variant = 'primary',
  isCompact = variant === 'text',
  isLoading = false,
  disabled = false,
  style,
  onPress,
}) {
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const { background, border, content } = VARIANT_COLORS[variant];

  return (
    <AppPressable
      label={accessibleLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isCompact && styles.regular,
        background && {
          backgroundColor: palette[background],
          borderColor: palette[border],
          borderWidth: 1,
        },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[content]} />}
      {icon && !isLoading && !hasLargeText && <Icon name={icon} color={content} />}
      <AppText
        variant={isCompact ? 'small' : 'body'}
        weight="semiBold"
        color={content}
        maxSize="control"
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: CORNER_RADII.pill,
  },
  regular: { minHeight: CONTROL_SIZES.regular, paddingHorizontal: SPACING.xl },
  label: { flexShrink: 1 },
});
