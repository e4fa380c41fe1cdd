import { StyleSheet } from 'react-native';
import { CORNER_RADII, SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import Card from './Card.js';

/** Shares a wrapping row with other tiles. */
export default function ValueTile({ label, value }) {
  return (
    <Card accessible style={styles.tile}>
      <AppText variant="overline" color="textMuted">
        {label}
      </AppText>
      <AppText weight="semiBold">{value}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 130,
    gap: SPACING.xs,
    padding: 14,
    borderRadius: CORNER_RADII.tile,
  },
});
