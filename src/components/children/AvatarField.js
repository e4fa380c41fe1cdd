import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import AppPressable from '../common/controls/AppPressable.js';
import IconButton from '../common/controls/IconButton.js';
import Icon from '../common/Icon.js';

const AVATAR_SIZE = 64;

export default function AvatarField({ uri, onPick, onRemove }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const label = t(uri ? 'child.changePhoto' : 'child.addPhoto');

  return (
    <View style={styles.row}>
      <AppPressable label={label} onPress={onPick} style={[styles.row, styles.fill]}>
        {uri ? (
          <Avatar name="" uri={uri} size={AVATAR_SIZE} />
        ) : (
          <View
            style={[
              styles.placeholder,
              { borderColor: palette.outline, backgroundColor: palette.surface },
            ]}
          >
            <Icon name="camera-outline" size={24} color="accent" />
          </View>
        )}
        <View style={styles.fill}>
          <AppText weight="semiBold" color="accent">
            {label}
          </AppText>
          {!uri && (
            <AppText variant="small" color="textMuted">
              {t('child.photoIsOptional')}
            </AppText>
          )}
        </View>
      </AppPressable>
      {uri && <IconButton icon="trash-outline" label={t('child.removePhoto')} onPress={onRemove} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  fill: { flex: 1 },
  placeholder: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: CORNER_RADII.pill,
  },
});
