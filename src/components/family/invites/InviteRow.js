import { formatCode } from '@minnebo/domain/crockfordCode.js';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareInvite } from '../../../hooks/family/useInvites.js';
import Button from '../../common/controls/Button.js';
import ListRow from '../../common/lists/ListRow.js';
import MemberSheet from '../MemberSheet.js';
import InviteCodeCard from './InviteCodeCard.js';

export default function InviteRow({ invite }) {
  const { t } = useTranslation();
  const shareMutation = useShareInvite();
  const sheetRef = useRef(null);
  const roleName = t(`family.roles.${invite.role}`);

  async function shareInvite() {
    await sheetRef.current.closeSheet();
    shareMutation.mutate(invite);
  }

  return (
    <>
      <ListRow
        icon="hourglass-outline"
        color="warning"
        title={formatCode(invite.inviteCode)}
        subtitle={t('invite.summary', { roleName, expiresAt: invite.expiresAt })}
        onPress={() => sheetRef.current.openSheet()}
      />
      <MemberSheet
        sheetRef={sheetRef}
        title={t('invite.pendingTitle')}
        member={invite}
        removalDialog={{
          title: t('invite.cancelTitle'),
          message: t('invite.cancelMessage'),
          confirmLabel: t('invite.cancel'),
          cancelLabel: t('invite.keep'),
        }}
      >
        <InviteCodeCard invite={invite} />
        <Button icon="share-outline" label={t('invite.share')} onPress={shareInvite} />
      </MemberSheet>
    </>
  );
}
