import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import ChildAvatar from '../children/ChildAvatar.js';
import AppText from '../common/AppText.js';
import { MAX_FONT_SCALE } from './geometry.js';

const AVATAR_SIZE = 40;

/** The birth. Its avatar touches the start of the first year's track. */
export default function TrackStart({ child }) {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.start}>
      <ChildAvatar child={child} size={AVATAR_SIZE} />
      <View style={styles.text}>
        <AppText variant="overline" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('lifetimeMap.born')}
        </AppText>
        <AppText variant="small" weight="semiBold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('format.shortDate', { date: child.birthDate })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  start: {
    marginTop: SPACING.xxl,
    marginBottom: -AVATAR_SIZE / 2,
    marginLeft: '50%',
    flexDirection: 'row',
    // Large text grows upwards, away from the first year's label.
    alignItems: 'flex-end',
    gap: SPACING.sm,
  },
  text: { flex: 1, minHeight: AVATAR_SIZE, justifyContent: 'center' },
});
