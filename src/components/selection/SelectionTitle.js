import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBackButton } from '../../hooks/common/useBackButton.js';
import { clearSelection } from '../../store/timelineQuery.js';
import AppText from '../common/AppText.js';
import IconButton from '../common/controls/IconButton.js';

export default function SelectionTitle({ selectedCount }) {
  const { t } = useTranslation();
  useBackButton(clearSelection);

  return (
    <>
      <IconButton icon="close" label={t('selection.clear')} onPress={clearSelection} />
      <AppText aria-live="polite" variant="heading" maxSize="barTitle" style={styles.title}>
        {t('selection.count', { count: selectedCount })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
