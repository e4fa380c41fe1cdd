import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useHasLargeText } from '../../hooks/common/useHasLargeText.js';
import { usePalette } from '../../hooks/common/usePalette.js';
import { CORNER_RADII, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import { formatWritingAge } from './formatWritingAge.js';
import Seal from './Seal.js';

const ENVELOPE_HEIGHT = 132;

/** An unlocked letter's text, drawn as paper above an open envelope. */
export default function LetterPaper({ child, title, body, writtenDate }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const colors = { backgroundColor: palette.surface, borderColor: palette.outlineSubtle };

  return (
    <View>
      <View style={[styles.paper, colors, hasLargeText && styles.narrowMargins]}>
        <AppText variant="small" color="textMuted" align="right">
          {t('format.date', { date: writtenDate })}
        </AppText>
        <AppText selectable role="heading" variant="heading" color="accent">
          {title}
        </AppText>
        <AppText selectable style={!hasLargeText && styles.body}>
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
        <Seal icon="heart" color="gradientEnd" size={44} />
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
  narrowMargins: { marginHorizontal: 0, paddingHorizontal: SPACING.lg },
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
});
