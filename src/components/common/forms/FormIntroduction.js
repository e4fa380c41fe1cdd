import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../../hooks/common/useHasLargeText.js';
import { SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import IconBadge from '../IconBadge.js';

export default function FormIntroduction({ icon, title, message }) {
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.header}>
      {!hasLargeText && <IconBadge icon={icon} size={56} />}
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText maxSize="message" color="textMuted">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm }, title: { marginTop: SPACING.sm } });
