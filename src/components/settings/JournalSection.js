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
        <ListRow icon="images-outline" title={t('timeline.importPhotos')} href="/photo-import" />
      )}
      <ListRow icon="pie-chart-outline" title={t('storage.title')} href="/storage" />
      <ListRow
        icon="trash-bin-outline"
        title={t('settings.recentlyDeleted')}
        href="/recently-deleted"
      />
      <ListRow
        icon="trash-outline"
        color="danger"
        title={t('settings.deleteAllData')}
        href="/delete-all-data"
      />
    </ListSection>
  );
}
