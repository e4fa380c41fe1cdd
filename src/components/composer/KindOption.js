import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette.js';
import { CORNER_RADII } from '../../utils/theme.js';
import AppPressable from '../common/AppPressable.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import { KIND_ICONS } from '../memory/kindIcons.js';

/** The icon is above the label, so that all kinds fit in one row at a width of 320 points. */
export default function KindOption({ kind, isSelected, onPress }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = t(`memory.kinds.${kind}`);
  const color = isSelected ? 'background' : 'text';

  return (
    <AppPressable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && { backgroundColor: palette.text }]}
    >
      <Icon name={KIND_ICONS[kind]} size={18} color={color} />
      <AppText variant="caption" weight="semiBold" color={color}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 7,
    borderRadius: CORNER_RADII.input,
  },
});
