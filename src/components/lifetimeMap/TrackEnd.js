import { ADULT_AGE_YEARS, getBirthday } from '@minnebo/domain/age.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { useToday } from '../../hooks/common/useToday.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import IconBadge from '../common/IconBadge.js';

const BADGE_SIZE = 40;

/** The 18th birthday. Its badge covers the end of the last year's track. */
export default function TrackEnd({ child }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const date = getBirthday(child.birthDate, ADULT_AGE_YEARS);
  const isAdult = useToday() >= date;

  return (
    <View accessible style={styles.end}>
      <View style={[styles.badge, { backgroundColor: palette.background }]}>
        <IconBadge icon={isAdult ? 'infinite' : 'flag'} size={BADGE_SIZE} />
      </View>
      <AppText variant="heading" align="center">
        {isAdult ? t('lifetimeMap.continues') : t('lifetimeMap.adulthood', { name: child.name })}
      </AppText>
      {!isAdult && (
        <AppText variant="small" color="textMuted">
          {t('format.date', { date })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  end: {
    alignItems: 'center',
    marginTop: -BADGE_SIZE / 2,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
  badge: { marginBottom: SPACING.md, borderRadius: CORNER_RADII.pill },
});
