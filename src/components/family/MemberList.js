import { useTranslation } from 'react-i18next';
import { useStartInvite } from '../../hooks/useInvites.js';
import { useFamily } from '../../hooks/useMembers.js';
import GradientCard from '../common/GradientCard.js';
import ListSection from '../common/ListSection.js';
import LoadingView from '../common/LoadingView.js';
import QueryView from '../common/QueryView.js';
import TextCard from '../common/TextCard.js';
import InviteRow from './InviteRow.js';
import MemberRow from './MemberRow.js';

export default function MemberList({ child, isFetching }) {
  const { t } = useTranslation();
  const familyQuery = useFamily(child.id);
  const inviteMutation = useStartInvite();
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
      <QueryView query={familyQuery}>
        {({ members, invites }) => (
          <>
            {members.length === 0 && isFetching && <LoadingView />}
            {members.length > 0 && (
              <ListSection title={t('family.members')}>
                {members.map((member) => (
                  <MemberRow key={member.id} child={child} member={member} />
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
