import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import ChildAvatar from '../children/ChildAvatar.js';
import AppText from '../common/AppText.js';
import { MAX_FONT_SCALE } from './geometry.js';

const HEIGHT = 88;

/** The birth. Its avatar touches the start of the first year's track. */
export default function TrackStart({ child }) {
  const { t } = useTranslation();

  return (
    <View accessible style={styles.start}>
      <ChildAvatar child={child} size={40} />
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
    height: HEIGHT,
    marginTop: SPACING.sm,
    marginBottom: -HEIGHT / 2,
    marginLeft: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  text: { flex: 1 },
});
