import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../../hooks/common/useHasLargeText.js';
import { usePalette } from '../../../hooks/common/usePalette.js';
import { SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import Card from '../cards/Card.js';
import Button from '../controls/Button.js';
import ProgressBar from './ProgressBar.js';

/** Shows a running `useCancellableMutation`. */
export default function ProgressPanel({ label, mutation }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const hasLargeText = useHasLargeText();
  // A locked screen suspends the app, which would pause work that takes minutes.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // A native step, such as zipping or printing, runs to its end after a cancellation.
  const status = mutation.isCancelled ? t('common.stopping') : label;

  return (
    <Card style={styles.panel}>
      <View style={styles.row}>
        {!hasLargeText && <ActivityIndicator aria-hidden color={palette.accent} />}
        <AppText variant="small" weight="semiBold" maxSize="control" style={styles.label}>
          {status}
        </AppText>
        <Button
          variant="text"
          label={t('common.cancel')}
          disabled={mutation.isCancelled}
          onPress={mutation.cancelMutation}
        />
      </View>
      <ProgressBar label={status} progress={mutation.progress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.lg, paddingTop: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginRight: -SPACING.lg },
  label: { flex: 1 },
});
