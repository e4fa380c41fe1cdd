import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import IconBadge from '../IconBadge.js';

/** The layout of a list row. `leading` replaces the icon, and `children` follow the text. */
export default function RowContent({ icon, color = 'accent', leading, title, subtitle, children }) {
  return (
    <View style={styles.row}>
      {leading ?? (icon && <IconBadge icon={icon} color={color} />)}
      <View style={styles.text}>
        <AppText weight="semiBold" color={color === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="small" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
