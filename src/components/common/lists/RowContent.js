import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../../hooks/common/useHasLargeText.js';
import { SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import IconBadge from '../IconBadge.js';

/** The layout of a list row. `leading` replaces the icon, and `children` follow the text. */
export default function RowContent({ icon, color = 'accent', leading, title, subtitle, children }) {
  const hasLargeText = useHasLargeText();
  const subtitleText = Boolean(subtitle) && (
    <AppText variant="small" color="textMuted" maxSize="control">
      {subtitle}
    </AppText>
  );

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {leading ?? (icon && !hasLargeText && <IconBadge icon={icon} color={color} />)}
        <View style={styles.text}>
          <AppText
            maxSize="message"
            weight="semiBold"
            color={color === 'danger' ? 'danger' : 'text'}
          >
            {title}
          </AppText>
          {!hasLargeText && subtitleText}
        </View>
        {children}
      </View>
      {hasLargeText && subtitleText}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
