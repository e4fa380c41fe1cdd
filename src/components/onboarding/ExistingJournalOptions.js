import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCanHaveDeletedChildren } from '../../hooks/children/useChildDeletion.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';

export default function ExistingJournalOptions() {
  const { t } = useTranslation();
  const canHaveDeletedChildren = useCanHaveDeletedChildren();

  return (
    <ListSection>
      <ListRow
        icon="people-outline"
        title={t('onboarding.join')}
        onPress={() => router.navigate('/join')}
      />
      <ListRow
        icon="cloud-outline"
        title={t('onboarding.signIn')}
        onPress={() => router.navigate('/sign-in?intent=sync')}
      />
      <ListRow
        icon="archive-outline"
        title={t('onboarding.restore')}
        onPress={() => router.navigate('/restore')}
      />
      {canHaveDeletedChildren && (
        <ListRow
          icon="trash-bin-outline"
          title={t('settings.recentlyDeleted')}
          onPress={() => router.navigate('/recently-deleted')}
        />
      )}
    </ListSection>
  );
}
