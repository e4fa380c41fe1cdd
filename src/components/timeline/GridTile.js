import { filterVisualMedia } from '@minnebo/domain/media/media.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHidingState } from '../../hooks/family/useHidings.js';
import { useMemorySelection } from '../../hooks/selection/useSelection.js';
import { formatDuration, getMemoryLabel, getPrivateBadge } from '../../utils/formatters.js';
import { getHidingBadge } from '../../utils/syncFormatters.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppPressable from '../common/controls/AppPressable.js';
import MediaBadge from '../media/MediaBadge.js';
import SquareThumbnail from '../media/SquareThumbnail.js';
import SelectionMark from '../selection/SelectionMark.js';
import { GRID_COLUMN_COUNT } from './timelineRows.js';

function GridTile({ memory, item, isSelectable, onPress }) {
  const { t } = useTranslation();
  const hidingState = useHidingState(memory);
  const { isSelecting, isSelected, pressableProps } = useMemorySelection(memory.id, isSelectable);
  const items = filterVisualMedia(memory.media);
  const privacyBadge = hidingState
    ? getHidingBadge(t, hidingState)
    : memory.isPrivate && getPrivateBadge(t);
  const labelParts = [
    getMemoryLabel(t, memory),
    t('format.shortDate', { date: memory.date }),
    t(`memory.kinds.${item.type}`),
    items.length > 1 &&
      t('browsing.tilePosition', { number: items.indexOf(item) + 1, total: items.length }),
    privacyBadge && privacyBadge.label,
  ];

  return (
    <AppPressable
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress({ memory, item })}
      style={styles.tile}
      {...pressableProps}
    >
      <SquareThumbnail item={item} style={isSelected && styles.selected} />
      <View style={styles.badges}>
        {privacyBadge && <MediaBadge isCompact icon={privacyBadge.icon} />}
        {item.type === 'video' && (
          <MediaBadge isCompact icon="play" text={formatDuration(item.durationSec)} />
        )}
      </View>
      {isSelecting && <SelectionMark isSelected={isSelected} inset={6} />}
    </AppPressable>
  );
}

export default memo(GridTile);

const styles = StyleSheet.create({
  tile: { width: `${100 / GRID_COLUMN_COUNT}%`, padding: 1 },
  // A transform does not change the layout size, so the image is not decoded again.
  selected: { borderRadius: CORNER_RADII.input, transform: [{ scale: 0.86 }] },
  badges: { position: 'absolute', bottom: 6, left: 6, flexDirection: 'row', gap: SPACING.xs },
});
