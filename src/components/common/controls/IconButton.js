import { StyleSheet } from 'react-native';
import { usePalette } from '../../../hooks/common/usePalette.js';
import { CONTROL_SIZES, CORNER_RADII } from '../../../utils/theme.js';
import Icon from '../Icon.js';
import AppPressable from './AppPressable.js';

const VARIANT_COLORS = {
  plain: { content: 'accent' },
  surface: { background: 'surface', border: 'divider', content: 'text' },
  primary: { background: 'surfaceStrong', border: 'surfaceStrongBorder', content: 'onStrong' },
  accent: { background: 'accent', content: 'onAccent' },
  danger: { background: 'surface', border: 'danger', content: 'danger' },
  overlay: { background: 'scrim', content: 'onStrong' },
};

/** A round button. `size` names one of `CONTROL_SIZES`, and `label` is its accessible name. */
export default function IconButton({
  icon,
  variant = 'surface',
  size = 'minimum',
  style,
  onPress,
  ...props
}) {
  const palette = usePalette();
  const { background, border, content } = VARIANT_COLORS[variant];
  const diameter = CONTROL_SIZES[size];

  return (
    <AppPressable
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: diameter, height: diameter, backgroundColor: palette[background] },
        border && { borderColor: palette[border], borderWidth: 1 },
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={size === 'floating' ? 30 : 22} color={content} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADII.pill },
});
