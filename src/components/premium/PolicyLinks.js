import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../common/controls/Button.js';

/** Calls `onOpen(pathname)` with the route of the pressed link. */
export default function PolicyLinks({ onOpen }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Button variant="text" label={t('settings.terms')} onPress={() => onOpen('/terms')} />
      <Button variant="text" label={t('settings.privacy')} onPress={() => onOpen('/privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
