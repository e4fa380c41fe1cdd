import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { useServiceMutation } from '../../hooks/common/useServiceMutation.js';
import { useFamilyRefresh, useLeaveFamily } from '../../hooks/family/useMembers.js';
import ChildSwitcher from '../children/ChildSwitcher.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';
import TabScreen from '../common/screens/TabScreen.js';
import AccessRemovedView from './AccessRemovedView.js';
import DigestRow from './DigestRow.js';
import FamilyNotice from './FamilyNotice.js';
import MemberList from './MemberList.js';

export default function FamilyOverview({ child }) {
  const { t } = useTranslation();
  const refresh = useFamilyRefresh(child);
  const pullMutation = useServiceMutation(() => refresh.refreshList?.());
  const leaveMutation = useLeaveFamily();
  const { name } = child;

  return (
    <TabScreen
      title={t('tabs.family')}
      refreshControl={
        <RefreshControl refreshing={pullMutation.isPending} onRefresh={pullMutation.mutate} />
      }
    >
      <ChildSwitcher child={child} />
      {child.accessStatus === 'removed' ? (
        <AccessRemovedView child={child} />
      ) : (
        <>
          {child.sharedCloud && <FamilyNotice refresh={refresh} />}
          <MemberList child={child} isFetching={refresh.isFetching} />
          <ListSection>
            {refresh.refreshList && <DigestRow childId={child.id} />}
            <ListRow
              icon="key-outline"
              title={t('family.join')}
              subtitle={t('family.joinHint')}
              href="/join"
            />
            {child.canLeave && (
              <ListRow
                icon="exit-outline"
                color="danger"
                title={t('family.leave', { name })}
                disabled={leaveMutation.isPending}
                onPress={() => leaveMutation.mutate(child)}
              />
            )}
          </ListSection>
        </>
      )}
    </TabScreen>
  );
}
