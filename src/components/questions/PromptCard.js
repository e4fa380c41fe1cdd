import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Card from '../common/cards/Card.js';
import IconButton from '../common/controls/IconButton.js';

/** `children` are its buttons, and `dismissAction` is an optional `{ label, onPress }`. */
export default function PromptCard({ overline, title, dismissAction, children }) {
  return (
    <Card isPadded>
      <View style={styles.text}>
        <AppText variant="overline" color="accent" style={dismissAction && styles.buttonInset}>
          {overline}
        </AppText>
        <AppText variant="heading" aria-live="polite">
          {title}
        </AppText>
      </View>
      <View style={styles.buttons}>{children}</View>
      {dismissAction && (
        <IconButton icon="close" variant="plain" style={styles.dismissButton} {...dismissAction} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs },
  buttonInset: { paddingRight: SPACING.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  dismissButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
