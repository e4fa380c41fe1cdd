import { chunk } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/common/useHasLargeText.js';
import { usePalette } from '../../hooks/common/usePalette.js';
import { useRecoveryState, useShareText } from '../../hooks/letters/useLetters.js';
import { CORNER_RADII, getTint, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import Button from '../common/controls/Button.js';
import MissingKeyNotice from './MissingKeyNotice.js';

/** The code, and a warning about letters that it does not open. Renders nothing without letters. */
export default function RecoveryCodeCard() {
  const { t } = useTranslation();
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  const { code, keylessLetterCount } = useRecoveryState().data ?? {};
  const shareMutation = useShareText();

  return (
    <>
      {code && (
        <Card isPadded>
          <AppText role="heading" variant="small" weight="bold">
            {t('recoveryCode.rowTitle')}
          </AppText>
          <View style={[styles.frame, { backgroundColor: getTint(palette.accent) }]}>
            <AppText
              selectable
              variant="heading"
              maxSize="message"
              align="center"
              style={styles.code}
            >
              {splitIntoLines(code, hasLargeText ? 2 : 3)}
            </AppText>
          </View>
          <AppText variant="small" color="textMuted">
            {t('recoveryCode.explanation')}
          </AppText>
          <Button
            variant="secondary"
            isCompact
            icon="share-outline"
            label={t('recoveryCode.share')}
            onPress={() => shareMutation.mutate(t('recoveryCode.sharedText', { code }))}
          />
        </Card>
      )}
      {keylessLetterCount > 0 && (
        <MissingKeyNotice message={t('recoveryCode.missing', { count: keylessLetterCount })} />
      )}
    </>
  );
}

function splitIntoLines(code, groupsPerLine) {
  const lines = chunk(code.split('-'), groupsPerLine).map((groups) => groups.join('-'));
  return lines.join('\n');
}

const styles = StyleSheet.create({
  frame: { paddingVertical: SPACING.lg, borderRadius: CORNER_RADII.input },
  code: { letterSpacing: 1.5 },
});
