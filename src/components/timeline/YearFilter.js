import { getBirthday } from '@minnebo/domain/age.js';
import { getAgeYearRange } from '@minnebo/domain/recaps/recapPeriod.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { updateTimelineQuery, useTimelineQueryStore } from '../../store/timelineQuery.js';
import { CORNER_RADII, getTint, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import AppPressable from '../common/controls/AppPressable.js';
import Icon from '../common/Icon.js';

/** Names the year of life that the Timeline is limited to. A tap removes the limit. */
export default function YearFilter({ child: { birthDate } }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { ageInYears } = useTimelineQueryStore();
  if (ageInYears === null) return null;

  const range = getAgeYearRange(birthDate, getBirthday(birthDate, ageInYears));
  const yearName = t('lifetimeMap.age', { count: ageInYears });
  return (
    <AppPressable
      label={t('timeline.clearYear', { yearName })}
      onPress={() => updateTimelineQuery({ ageInYears: null })}
      style={[styles.pill, { backgroundColor: getTint(palette.accent) }]}
    >
      <View style={styles.text}>
        <AppText variant="small" maxSize="compact" weight="bold">
          {yearName}
        </AppText>
        <AppText variant="small" maxSize="compact">
          {t('timeline.yearRange', range)}
        </AppText>
      </View>
      <Icon name="close-circle" color="accent" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: CORNER_RADII.pill,
  },
  text: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
