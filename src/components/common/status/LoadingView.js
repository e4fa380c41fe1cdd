import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../../hooks/common/usePalette.js';
import { SPACING } from '../../../utils/theme.js';

// The label is on a View, because the native ActivityIndicator ignores aria-label.
export default function LoadingView() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      <ActivityIndicator aria-hidden color={palette.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xxl },
});
