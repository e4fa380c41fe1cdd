import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import Card from '../cards/Card.js';

/** A card of rows under an optional heading. */
export default function ListSection({ title, children }) {
  return (
    <View style={styles.section}>
      {title && (
        <AppText role="heading" variant="overline" color="textMuted" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  title: { marginTop: SPACING.sm, paddingHorizontal: SPACING.sm },
  card: { paddingVertical: SPACING.xs },
});
