import { ADULT_AGE_YEARS, getAgeInMonths, getBirthday } from '@minnebo/domain/age.js';
import { splitDate } from '@minnebo/domain/calendarDate.js';
import { clamp } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/common/usePalette.js';
import { useToday } from '../../hooks/common/useToday.js';
import { formatDetailedAge } from '../../utils/formatDetailedAge.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import { THEMES } from '../../utils/yearbookThemes.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';

const FRAMES = [
  { icon: 'image', theme: 'plum', rotate: '-5deg' },
  { icon: 'chatbubble-ellipses', theme: 'sea', rotate: '4deg' },
  { icon: 'footsteps', theme: 'forest', rotate: '-3deg' },
  { icon: 'mic', theme: 'clay', rotate: '5deg' },
  { icon: 'videocam', theme: 'sea', rotate: '-4deg' },
];

/** The kinds of memories above a track from birth to 18, filled up to today. `birthDate` can be null. */
export default function TimelineMiniature({ birthDate }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const today = useToday();
  const ageInMonths = birthDate ? getAgeInMonths(birthDate, today) : 0;
  const percentage = clamp((100 * ageInMonths) / (12 * ADULT_AGE_YEARS), 2, 100);

  return (
    <View style={styles.miniature}>
      <View style={styles.row}>
        {FRAMES.map(({ icon, theme, rotate }) => {
          const colors = { backgroundColor: THEMES[theme].leaf, borderColor: palette.onStrong };
          return (
            <View key={icon} style={[styles.frame, colors, { transform: [{ rotate }] }]}>
              <Icon name={icon} color="onStrong" />
            </View>
          );
        })}
      </View>
      <View style={[styles.track, { backgroundColor: palette.onStrongFaint }]}>
        <View
          style={[styles.track, { width: `${percentage}%`, backgroundColor: palette.highlight }]}
        />
      </View>
      <View style={[styles.row, styles.labels]}>
        {listLabels(t, birthDate, today).map((label) => (
          <AppText key={label} variant="caption" weight="semiBold" color="onStrongMuted">
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function listLabels(t, birthDate, today) {
  if (!birthDate) return [t('child.track.birth'), t('child.track.adulthood')];
  return [
    formatDetailedAge(t, birthDate, today),
    t('child.track.adulthoodYear', splitDate(getBirthday(birthDate, ADULT_AGE_YEARS))),
  ];
}

const styles = StyleSheet.create({
  miniature: { gap: SPACING.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  frame: {
    width: '17%',
    maxWidth: 56,
    aspectRatio: 0.88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderWidth: 3,
    borderBottomWidth: 11,
    borderRadius: 3,
  },
  track: { height: 6, borderRadius: CORNER_RADII.pill },
  labels: { flexWrap: 'wrap', columnGap: SPACING.md },
});
