import { router } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../common/Avatar.js';
import ListRow from '../common/ListRow.js';
import ListSection from '../common/ListSection.js';
import RowContent from '../common/RowContent.js';
import MemberSheet from './MemberSheet.js';

/** The user's own row opens their account, where they can change their name. */
export default function MemberRow({ child, member }) {
  const { t } = useTranslation();
  const sheetRef = useRef(null);
  const memberName = member.displayName ?? member.email ?? t('family.unnamedMember');
  const content = {
    leading: <Avatar name={memberName} />,
    title: member.isCurrentUser ? t('family.you', { memberName }) : memberName,
    subtitle: t(`family.roles.${member.role}`),
  };

  if (member.isCurrentUser) {
    return <ListRow {...content} onPress={() => router.navigate('/account')} />;
  }
  if (!child.canManage) return <RowContent {...content} />;

  return (
    <>
      <ListRow {...content} onPress={() => sheetRef.current.openSheet()} />
      <MemberSheet
        sheetRef={sheetRef}
        title={memberName}
        member={member}
        removalDialog={{
          title: t('family.removeTitle', { memberName }),
          message: t('family.removeMessage', { memberName, name: child.name }),
          confirmLabel: t('family.remove'),
          cancelLabel: t('common.cancel'),
        }}
      >
        <ListSection>
          <RowContent title={t('signIn.email')} subtitle={member.email} />
        </ListSection>
      </MemberSheet>
    </>
  );
}
