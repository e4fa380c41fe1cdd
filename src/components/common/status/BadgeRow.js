import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../utils/theme.js';
import StatusPill from './StatusPill.js';

export default function BadgeRow({ badges }) {
  if (badges.length === 0) return null;
  return (
    <View style={styles.row}>
      {badges.map((badge) => (
        <StatusPill key={badge.label} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
});
