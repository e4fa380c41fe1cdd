import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppPressable from '../common/AppPressable.js';
import AppText from '../common/AppText.js';
import IconBadge from '../common/IconBadge.js';

/** The dashed area with one button per way to add an item of `types`. */
export default function MediaSourceButtons({ types, isCompact, draftMedia }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const sources = [
    types.some((type) => type !== 'audio') && {
      icon: 'images-outline',
      label: t('composer.chooseFromLibrary'),
      onPress: draftMedia.pickFromLibrary,
    },
    types.includes('photo') && {
      icon: 'camera-outline',
      label: t('composer.takePhoto'),
      onPress: draftMedia.capturePhoto,
    },
    types.includes('video') && {
      icon: 'videocam-outline',
      label: t('composer.recordVideo'),
      onPress: () => draftMedia.openRecorder('video'),
    },
    types.includes('audio') && {
      icon: 'mic-outline',
      label: t('composer.recordVoice'),
      onPress: () => draftMedia.openRecorder('audio'),
    },
  ].filter(Boolean);

  return (
    <View style={[styles.area, { borderColor: palette.outline, backgroundColor: palette.surface }]}>
      {sources.map(({ icon, label, onPress }) => (
        <AppPressable
          key={icon}
          label={label}
          onPress={onPress}
          style={[styles.button, !isCompact && styles.tallButton]}
        >
          <IconBadge icon={icon} size={isCompact ? 32 : 48} isSquare />
          <AppText variant="small" weight="semiBold" align="center">
            {label}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: CORNER_RADII.tile,
  },
  button: {
    flexGrow: 1,
    flexBasis: '45%',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  tallButton: { paddingVertical: SPACING.xl },
});
