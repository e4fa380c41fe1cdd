import { useTranslation } from 'react-i18next';
import { useCanHaveDeletedChildren } from '../../hooks/children/useChildDeletion.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';

export default function ExistingJournalOptions() {
  const { t } = useTranslation();
  const canHaveDeletedChildren = useCanHaveDeletedChildren();

  return (
    <ListSection>
      <ListRow icon="people-outline" title={t('onboarding.join')} href="/join" />
      <ListRow icon="cloud-outline" title={t('onboarding.signIn')} href="/sign-in?intent=sync" />
      <ListRow icon="archive-outline" title={t('onboarding.restore')} href="/restore" />
      {canHaveDeletedChildren && (
        <ListRow
          icon="trash-bin-outline"
          title={t('settings.recentlyDeleted')}
          href="/recently-deleted"
        />
      )}
    </ListSection>
  );
}
