import { INVITE_ROLES, ROLES } from '@minnebo/domain/permissions.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasLargeText } from '../../hooks/common/useHasLargeText.js';
import { buildOwnerDialog, formatMemberName } from '../../utils/memberFormatters.js';
import Avatar from '../common/Avatar.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';
import RowContent from '../common/lists/RowContent.js';
import MemberSheet from './MemberSheet.js';

/** The user's own row opens their account, where they can change their name. */
export default function MemberRow({ child, member, transferMutation }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const sheetRef = useRef(null);
  const memberName = formatMemberName(t, member);
  const isPrimaryAmongOwners = child.owners?.length > 1 && member.userId === child.ownerId;
  const content = {
    leading: !hasLargeText && <Avatar name={memberName} />,
    title: member.isCurrentUser ? t('family.you', { memberName }) : memberName,
    subtitle: t(isPrimaryAmongOwners ? 'owners.primary' : `family.roles.${member.role}`),
  };

  function getRoleDialog(role) {
    const values = { memberName, name: child.name, email: member.email };
    if (role === 'owner') return buildOwnerDialog(t, 'promotion', values);
    return member.role === 'owner' ? buildOwnerDialog(t, 'demotion', values) : null;
  }

  async function startTransfer() {
    await sheetRef.current.closeSheet();
    transferMutation.mutate(member);
  }

  if (member.isCurrentUser) return <ListRow {...content} href="/account" />;
  const canManageMember = member.role === 'owner' ? child.canManageOwners : child.canManage;
  if (!canManageMember) return <RowContent {...content} />;

  return (
    <>
      <ListRow {...content} onPress={() => sheetRef.current.openSheet()} />
      <MemberSheet
        sheetRef={sheetRef}
        title={memberName}
        member={member}
        roles={child.canManageOwners ? ROLES : INVITE_ROLES}
        getRoleDialog={getRoleDialog}
        removalDialog={{
          title: t('family.removeTitle', { memberName }),
          message: t('family.removeMessage', { memberName, name: child.name }),
          confirmLabel: t('family.remove'),
        }}
      >
        <ListSection>
          <RowContent title={t('signIn.email')} subtitle={member.email} />
          {member.role === 'owner' && (
            <ListRow
              icon="swap-horizontal-outline"
              title={t('owners.makePrimary')}
              disabled={transferMutation.isPending}
              onPress={startTransfer}
            />
          )}
        </ListSection>
      </MemberSheet>
    </>
  );
}
