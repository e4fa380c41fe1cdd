import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { getMemoryLabel } from '../../utils/formatters.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppPressable from '../common/controls/AppPressable.js';
import Icon from '../common/Icon.js';
import MediaThumbnail from '../media/MediaThumbnail.js';
import PickerModal from './PickerModal.js';

const COLUMN_COUNT = 3;

/** A grid of `photos`, each with `role` radio or checkbox. `isFull` disables the unselected ones. */
export default function PhotoPicker({
  role,
  photos,
  selectedIds,
  isFull = false,
  onPressPhoto,
  ...modalProps
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const badgeStyle = [styles.badge, { backgroundColor: palette.surface }];

  function renderPhoto({ item: photo }) {
    const { memory } = photo;
    const isSelected = selectedIds.includes(photo.id);
    const labelParts = [
      getMemoryLabel(t, memory),
      t('format.date', { date: memory.date }),
      memory.isPrivate && t('memory.private'),
    ];
    return (
      <AppPressable
        role={role}
        label={labelParts.filter(Boolean).join(', ')}
        aria-checked={isSelected}
        disabled={isFull && !isSelected}
        onPress={() => onPressPhoto(photo)}
        style={styles.cell}
      >
        <MediaThumbnail
          item={photo}
          style={[styles.photo, isSelected && { borderWidth: 3, borderColor: palette.accent }]}
        />
        {isSelected && (
          <View style={[badgeStyle, styles.checkmark]}>
            <Icon name="checkmark-circle" size={26} color="accent" />
          </View>
        )}
        {memory.isPrivate && (
          <View style={[badgeStyle, styles.lock]}>
            <Icon name="lock-closed" size={16} color="accent" />
          </View>
        )}
      </AppPressable>
    );
  }

  return (
    <PickerModal data={photos} numColumns={COLUMN_COUNT} renderItem={renderPhoto} {...modalProps} />
  );
}

const styles = StyleSheet.create({
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: SPACING.xs },
  photo: { aspectRatio: 1, borderRadius: CORNER_RADII.input },
  badge: {
    position: 'absolute',
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.pill,
  },
  checkmark: { top: SPACING.md, right: SPACING.md },
  lock: { bottom: SPACING.md, left: SPACING.md },
});
