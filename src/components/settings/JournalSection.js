import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSelectedChild } from '../../hooks/children/useChildren.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';

export default function JournalSection() {
  const { t } = useTranslation();
  const child = useSelectedChild();

  return (
    <ListSection title={t('settings.journal')}>
      {child?.canAddMemory && (
        <ListRow
          icon="images-outline"
          title={t('timeline.importPhotos')}
          onPress={() => router.navigate('/photo-import')}
        />
      )}
      <ListRow
        icon="pie-chart-outline"
        title={t('storage.title')}
        onPress={() => router.navigate('/storage')}
      />
      <ListRow
        icon="trash-bin-outline"
        title={t('settings.recentlyDeleted')}
        onPress={() => router.navigate('/recently-deleted')}
      />
      <ListRow
        icon="trash-outline"
        color="danger"
        title={t('settings.deleteAllData')}
        onPress={() => router.navigate('/delete-all-data')}
      />
    </ListSection>
  );
}
