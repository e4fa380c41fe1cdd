import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { deleteAllData } from '../services/deleteAllData.js';
import { getDeviceLanguage } from '../services/settings.js';
import { showSnackbar } from '../store/snackbar.js';
import { resetTimelineQuery } from '../store/timelineQuery.js';
import { useConfirmedMutation } from './useConfirmedMutation.js';
import { useJournal } from './useJournal.js';

/** Deletes everything, and returns to onboarding. */
export function useDeleteAllData() {
  const { t } = useTranslation();
  const context = useJournal();

  return useConfirmedMutation(deleteAllData, {
    getDialogOptions: ({ reason, email }) => ({
      icon: 'cloud-outline',
      title: t('deleteAllData.remainingTitle'),
      message: t(`deleteAllData.remainingMessages.${reason}`, { email }),
      confirmLabel: t('deleteAllData.remainingConfirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    }),
    onSuccess({ isAccountDeleted }) {
      const key = isAccountDeleted ? 'deleteAllData.accountDeleted' : 'deleteAllData.deviceDeleted';
      resetTimelineQuery();
      router.dismissTo('/');
      // The chosen language was deleted too.
      showSnackbar(t(key, { lng: getDeviceLanguage(context) }));
    },
  });
}
