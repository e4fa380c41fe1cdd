import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CONTROL_SIZES, CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Icon from '../common/Icon.js';
import { formatWritingAge } from './formatWritingAge.js';

const ENVELOPE_HEIGHT = 132;

/** An unlocked letter: a sheet of paper that stands in its opened envelope. */
export default function LetterSheet({ child, title, body, writtenDate }) {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View>
      <View
        style={[
          styles.paper,
          { backgroundColor: palette.surface, borderColor: palette.outlineSubtle },
        ]}
      >
        <AppText variant="small" color="textMuted" align="right">
          {t('format.date', { date: writtenDate })}
        </AppText>
        <AppText selectable role="heading" variant="heading" color="accent">
          {title}
        </AppText>
        <AppText selectable style={styles.body}>
          {body}
        </AppText>
        <AppText variant="small" color="textMuted" align="right">
          {formatWritingAge(t, child, writtenDate)}
        </AppText>
      </View>
      <View aria-hidden style={styles.envelope}>
        <Svg
          viewBox="0 0 300 100"
          preserveAspectRatio="none"
          width="100%"
          height="100%"
          style={StyleSheet.absoluteFill}
        >
          <Path d="M0 0 150 50 300 0V100H0Z" fill={palette.gradientEnd} />
          <Path d="M0 100 150 50 300 100Z" fill={palette.onStrongFaint} />
        </Svg>
        <View style={[styles.seal, { backgroundColor: palette.highlight }]}>
          <Icon name="heart" size={22} color="gradientEnd" />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    gap: SPACING.lg,
    marginHorizontal: SPACING.sm,
    padding: SPACING.xl,
    paddingBottom: ENVELOPE_HEIGHT / 2 + SPACING.lg,
    borderWidth: StyleSheet.hairlineWidth,
  },
  body: { lineHeight: 28 },
  envelope: {
    height: ENVELOPE_HEIGHT,
    marginTop: -ENVELOPE_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomLeftRadius: CORNER_RADII.card,
    borderBottomRightRadius: CORNER_RADII.card,
    overflow: 'hidden',
  },
  seal: {
    width: CONTROL_SIZES.minimum,
    height: CONTROL_SIZES.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADII.pill,
  },
});
