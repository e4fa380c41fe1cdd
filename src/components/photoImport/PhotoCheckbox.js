import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppPressable from '../common/AppPressable.js';
import Icon from '../common/Icon.js';
import PickedThumbnail from './PickedThumbnail.js';

export default function PhotoCheckbox({ photo: { asset, date, status }, onChangeStatus }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isSelected = status === 'selected';
  const markColors = {
    backgroundColor: isSelected ? palette.accent : palette.scrim,
    borderColor: palette.onStrong,
  };

  return (
    <AppPressable
      role="checkbox"
      label={[t('photoImport.photoLabel', { date }), asset.fileName].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onChangeStatus(isSelected ? 'skipped' : 'selected')}
    >
      <PickedThumbnail asset={asset} style={!isSelected && styles.skipped} />
      <View style={[styles.mark, markColors]}>
        {isSelected && <Icon name="checkmark" size={14} color="onAccent" />}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  skipped: { opacity: 0.35 },
  mark: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: CORNER_RADII.pill,
  },
});
