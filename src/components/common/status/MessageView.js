import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import Button from '../controls/Button.js';
import IconBadge from '../IconBadge.js';

/** An empty or error state. `action` holds the props of its `Button`, and `children` follow it. */
export default function MessageView({ icon, color, title, message, action, children }) {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} color={color} size={72} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message && (
          <AppText color="textMuted" align="center">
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
  text: { maxWidth: 340, gap: SPACING.sm },
});
