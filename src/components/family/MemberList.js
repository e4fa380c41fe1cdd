import { useTranslation } from 'react-i18next';
import { useStartInvite } from '../../hooks/family/useInvites.js';
import { useFamily, useTransferChild } from '../../hooks/family/useMembers.js';
import DownloadProgress from '../account/DownloadProgress.js';
import GradientCard from '../common/cards/GradientCard.js';
import TextCard from '../common/cards/TextCard.js';
import ListSection from '../common/lists/ListSection.js';
import LoadingView from '../common/status/LoadingView.js';
import QueryView from '../common/status/QueryView.js';
import InviteRow from './invites/InviteRow.js';
import MemberRow from './MemberRow.js';

export default function MemberList({ child, isFetching }) {
  const { t } = useTranslation();
  const familyQuery = useFamily(child.id);
  const inviteMutation = useStartInvite();
  const transferMutation = useTransferChild(child);
  const { name } = child;

  return (
    <>
      {child.canManage && (
        <GradientCard
          icon="person-add-outline"
          overline={t(child.sharedCloud ? 'family.shared' : 'family.notShared')}
          title={t('invite.title')}
          subtitle={t('family.inviteHint', { name })}
          onPress={() => inviteMutation.mutate(child.id)}
        />
      )}
      {!child.sharedCloud && (
        <TextCard
          icon="lock-closed-outline"
          title={t('family.emptyTitle')}
          text={t('family.emptyMessage')}
        />
      )}
      <DownloadProgress mutation={transferMutation} />
      <QueryView query={familyQuery}>
        {({ members, invites }) => (
          <>
            {members.length === 0 && isFetching && <LoadingView />}
            {members.length > 0 && (
              <ListSection title={t('family.members')}>
                {members.map((member) => (
                  <MemberRow
                    key={member.id}
                    child={child}
                    member={member}
                    transferMutation={transferMutation}
                  />
                ))}
              </ListSection>
            )}
            {invites.length > 0 && (
              <ListSection title={t('family.pendingInvites')}>
                {invites.map((invite) => (
                  <InviteRow key={invite.id} invite={invite} />
                ))}
              </ListSection>
            )}
          </>
        )}
      </QueryView>
    </>
  );
}
