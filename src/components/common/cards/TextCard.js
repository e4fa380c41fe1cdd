import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../../hooks/common/useHasLargeText.js';
import { SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import IconBadge from '../IconBadge.js';
import Card from './Card.js';

/** One titled paragraph of an information page. */
export default function TextCard({ icon, color, title, text }) {
  const hasLargeText = useHasLargeText();

  return (
    <Card isPadded>
      <View style={styles.header}>
        {!hasLargeText && <IconBadge icon={icon} color={color} size={36} isSquare />}
        <AppText role="heading" weight="semiBold" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText maxSize="message" color="textMuted">
        {text}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
