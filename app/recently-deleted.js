import { useTranslation } from 'react-i18next';
import Screen from '../src/components/common/screens/Screen.js';
import QueryView from '../src/components/common/status/QueryView.js';
import DeletedMemoryList from '../src/components/recentlyDeleted/DeletedMemoryList.js';
import { useDeletedMemories } from '../src/hooks/useRecentlyDeleted.js';

export default function RecentlyDeletedRoute() {
  const { t } = useTranslation();
  const memoriesQuery = useDeletedMemories();
  return (
    <Screen title={t('settings.recentlyDeleted')}>
      <QueryView query={memoriesQuery}>
        {(memories) => <DeletedMemoryList memories={memories} />}
      </QueryView>
    </Screen>
  );
}
