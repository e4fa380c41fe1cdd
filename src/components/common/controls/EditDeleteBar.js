import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FooterBar from '../screens/FooterBar.js';
import Button from './Button.js';
import IconButton from './IconButton.js';

/** The footer of a detail screen. `action` holds the props of the wide button, which defaults to Edit. */
export default function EditDeleteBar({ action, onDelete }) {
  const { t } = useTranslation();

  return (
    <FooterBar style={styles.bar}>
      <IconButton
        icon="trash-outline"
        variant="danger"
        size="regular"
        label={t('common.delete')}
        onPress={onDelete}
      />
      <Button icon="create-outline" label={t('common.edit')} style={styles.action} {...action} />
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  action: { flex: 1 },
});
