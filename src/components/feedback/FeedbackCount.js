import { StyleSheet, View } from 'react-native';
import { CONTROL_SIZES, SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import AppPressable from '../common/controls/AppPressable.js';
import Icon from '../common/Icon.js';

/** An icon and a count that `countLabel` describes. With `action`, `{ label, onPress }`, it is a button. */
export default function FeedbackCount({ icon, color = 'textMuted', count, countLabel, action }) {
  const content = (
    <>
      <Icon name={icon} size={24} color={color} />
      {count > 0 && (
        <AppText variant="small" weight="semiBold" color={color}>
          {count}
        </AppText>
      )}
    </>
  );

  if (action) {
    const label = count > 0 ? `${action.label}, ${countLabel}` : action.label;
    return (
      <AppPressable label={label} onPress={action.onPress} style={styles.row}>
        {content}
      </AppPressable>
    );
  }
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={countLabel} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_SIZES.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
  },
});
