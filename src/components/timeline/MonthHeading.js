import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMonthSelection } from '../../hooks/selection/useSelection.js';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import AppPressable from '../common/controls/AppPressable.js';
import Icon from '../common/Icon.js';

/** A tap opens the month picker. A long press or the check mark selects the month's matches of `query`. */
export default function MonthHeading({ monthStart, query, isSelectable, onPress }) {
  const { t } = useTranslation();
  const { isSelected, toggleMonth } = useMonthSelection(query, monthStart);
  const month = t('format.month', { date: monthStart });

  return (
    <View style={styles.row}>
      <AppPressable
        label={t('browsing.chooseMonth', { month })}
        onPress={() => onPress(monthStart)}
        onLongPress={isSelectable ? toggleMonth : undefined}
        style={styles.month}
      >
        <AppText role="heading" variant="heading" maxSize="barTitle" style={styles.title}>
          {month}
        </AppText>
        <Icon name="chevron-down" size={16} color="accent" />
      </AppPressable>
      {isSelectable && (
        <AppPressable
          role="checkbox"
          label={t('selection.selectMonth', { month })}
          aria-checked={isSelected}
          onPress={toggleMonth}
          style={styles.checkbox}
        >
          <Icon
            name={isSelected ? 'checkmark-circle' : 'checkmark-circle-outline'}
            size={26}
            color={isSelected ? 'accent' : 'outline'}
          />
        </AppPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: SPACING.sm,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.lg + SPACING.xs,
  },
  month: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  title: { flexShrink: 1 },
  checkbox: { alignItems: 'center', justifyContent: 'center' },
});
