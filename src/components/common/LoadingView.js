import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { usePalette } from '../../hooks/usePalette.js';
import { SPACING } from '../../utils/theme.js';

export default function LoadingView() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={palette.accent}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flexGrow: 1, padding: SPACING.xxl } });
