import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import AppPressable from '../common/controls/AppPressable.js';
import MediaBadge from '../media/MediaBadge.js';
import SelectionMark from '../selection/SelectionMark.js';
import { MATCH_ICONS } from './MatchLegend.js';
import PickedThumbnail from './PickedThumbnail.js';

export default function PhotoCheckbox({ photo: { asset, date, status, match }, onChangeStatus }) {
  const { t } = useTranslation();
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
      {match && <MediaBadge isCompact icon={MATCH_ICONS[match]} style={styles.matchBadge} />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  skipped: { opacity: 0.35 },
  matchBadge: { position: 'absolute', top: SPACING.xs, left: SPACING.xs },
});
