import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../../hooks/common/useHasLargeText.js';
import { SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import Button from '../controls/Button.js';
import IconBadge from '../IconBadge.js';

/** An empty or error state. `action` holds the props of its `Button`, and `children` follow it. */
export default function MessageView({ icon, color, title, message, action, children }) {
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.container}>
      <IconBadge icon={icon} color={color} size={hasLargeText ? 48 : 72} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message && (
          <AppText maxSize="message" color="textMuted" align="center">
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  text: { width: '100%', maxWidth: 340, gap: SPACING.sm },
});
