import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import Button from '../common/controls/Button.js';

/** Floats over the list in place of a month heading that has scrolled away. */
export default function MonthPill({ date, onPress }) {
  const { t } = useTranslation();
  const month = t('format.month', { date });

  return (
    <Button
      variant="secondary"
      isCompact
      icon="calendar-outline"
      label={month}
      accessibleLabel={t('browsing.chooseMonth', { month })}
      style={styles.pill}
      onPress={() => onPress(date)}
    />
  );
}

const styles = StyleSheet.create({
  pill: { position: 'absolute', top: SPACING.sm, alignSelf: 'center' },
});
