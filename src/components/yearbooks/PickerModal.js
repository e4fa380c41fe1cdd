import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { SPACING } from '../../utils/theme.js';
import AppText from '../common/AppText.js';
import Button from '../common/controls/Button.js';
import AppList from '../common/lists/AppList.js';
import FooterBar from '../common/screens/FooterBar.js';
import Screen from '../common/screens/Screen.js';

/** A full-screen list with a Done button. Takes the props of `FlatList`, for items with an `id`. */
export default function PickerModal({ title, subtitle, onClose, ...listProps }) {
  const { t } = useTranslation();

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      <Screen>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" maxSize="barTitle" align="center">
            {title}
          </AppText>
          {subtitle && (
            <View aria-live="polite" collapsable={false}>
              <AppText variant="small" color="textMuted" maxSize="control" align="center">
                {subtitle}
              </AppText>
            </View>
          )}
        </View>
        <AppList contentContainerStyle={styles.list} {...listProps} />
        <FooterBar>
          <Button label={t('common.done')} onPress={onClose} />
        </FooterBar>
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, padding: SPACING.lg },
  list: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
