import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';

export default function MonthHeading({ date }) {
  const { t } = useTranslation();
  return (
    <AppText role="heading" variant="heading" style={styles.heading}>
      {t('format.month', { date })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.xs },
});
