import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import IconBadge from '../IconBadge.js';

export default function FormIntroduction({ icon, title, message }) {
  return (
    <View style={styles.header}>
      <IconBadge icon={icon} size={56} />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.sm }, title: { marginTop: SPACING.sm } });
