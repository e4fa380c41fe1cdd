import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';

/** A warning that is small enough to stay above the keyboard. */
export default function FooterWarning({ message, icon = 'warning-outline', color = 'warning' }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <AppText
        role="alert"
        variant="caption"
        weight="semiBold"
        color={color}
        maxSize="compact"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  message: { flex: 1 },
});
