import { StyleSheet } from 'react-native';
import { useHasLargeText } from '../../../hooks/common/useHasLargeText.js';
import { CORNER_RADII, SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import Card from './Card.js';

/** Shares a wrapping row with other tiles. */
export default function ValueTile({ label, value }) {
  const hasLargeText = useHasLargeText();

  return (
    <Card accessible style={[styles.tile, hasLargeText && styles.fullWidth]}>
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
  fullWidth: { flexBasis: '100%' },
});
