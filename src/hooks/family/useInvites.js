import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createId } from '../../services/common/ids.js';
import { assertCanInvite, createInvite, shareInvite } from '../../services/family/invites.js';
import { acceptInvite, savePendingInviteCode } from '../../services/family/membership.js';
import { withConfirmation } from '../../store/dialog.js';
import { resetTimelineQuery } from '../../store/timelineQuery.js';
import { resetToTimeline } from '../../utils/navigation.js';
import { addDisconnectionWarnings } from '../../utils/syncFormatters.js';
import { useCancellableMutation } from '../common/useCancellableMutation.js';
import { useServiceContext } from '../common/useServiceContext.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

/** Opens the invite form, or the Premium sheet at the plan's limit. */
export function useStartInvite() {
  return useServiceMutation(assertCanInvite, {
    onSuccess: (result, childId) => router.navigate({ pathname: '/invite', params: { childId } }),
  });
}

/** Every press sends the same `id`, so a retry after a lost response gets the same invite. */
export function useCreateInvite() {
  const context = useServiceContext();
  const [id] = useState(() => createId(context));
  return useCancellableMutation((_, fields, task) =>
    createInvite(context, { ...fields, id }, task),
  );
}

export function useShareInvite() {
  return useServiceMutation(shareInvite);
}

export function useSignInToJoin() {
  return useServiceMutation(savePendingInviteCode, {
    onSuccess: () => router.navigate('/sign-in'),
  });
}

export function useAcceptInvite() {
  const { t } = useTranslation();
  const confirmAndAccept = withConfirmation(acceptInvite, ({ details }) => {
    const question = t(`join.uploadMessages.${details.reason}`, { email: details.email });
    return {
      icon: 'cloud-upload-outline',
      title: t('join.uploadTitle'),
      message: addDisconnectionWarnings(t, question, details.disconnection),
      confirmLabel: t('join.uploadConfirm'),
      cancelLabel: t('common.notNow'),
    };
  });

  return useServiceMutation(confirmAndAccept, {
    onSuccess() {
      resetTimelineQuery();
      resetToTimeline();
    },
  });
}
