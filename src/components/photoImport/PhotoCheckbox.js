import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppPressable from '../common/controls/AppPressable.js';
import Icon from '../common/Icon.js';
import SelectionMark from '../selection/SelectionMark.js';
import { MATCH_ICONS } from './MatchLegend.js';
import PickedThumbnail from './PickedThumbnail.js';

export default function PhotoCheckbox({ photo: { asset, date, status, match }, onChangeStatus }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isSelected = status === 'selected';
  const labelParts = [
    t(`photoImport.typeLabels.${asset.type}`, { date }),
    asset.fileName,
    match && t(`photoImport.matches.${match}`, { count: 1 }),
  ];

  return (
    <AppPressable
      role="checkbox"
      label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onChangeStatus(isSelected ? 'skipped' : 'selected')}
    >
      <PickedThumbnail asset={asset} style={!isSelected && styles.skipped} />
      <SelectionMark isSelected={isSelected} inset={SPACING.xs} />
      {match && (
        <View style={[styles.matchMark, { backgroundColor: palette.scrim }]}>
          <Icon name={MATCH_ICONS[match]} size={14} color="onStrong" />
        </View>
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  skipped: { opacity: 0.35 },
  matchMark: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.xs,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.pill,
  },
});
