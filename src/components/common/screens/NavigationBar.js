import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { navigateBack } from '../../../utils/navigation.js';
import { CONTROL_SIZES, SPACING } from '../../../utils/theme.js';
import AppText from '../AppText.js';
import IconButton from '../controls/IconButton.js';

/** `action` is an optional `IconButton` at the right edge. */
export default function NavigationBar({ title, action }) {
  const { t } = useTranslation();

  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        variant="plain"
        label={t('common.back')}
        onPress={navigateBack}
      />
      <View style={styles.title}>
        {title !== '' && (
          <AppText
            role="heading"
            variant="heading"
            maxSize="barTitle"
            align="center"
            numberOfLines={2}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.sm },
  title: { flex: 1 },
  action: { minWidth: CONTROL_SIZES.minimum },
});
