import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { deleteAllData } from '../../services/account/deleteAllData.js';
import { getDeviceLanguage } from '../../services/settings.js';
import { showDialog, withConfirmation } from '../../store/dialog.js';
import { showSnackbar } from '../../store/snackbar.js';
import { resetTimelineQuery } from '../../store/timelineQuery.js';
import { useServiceContext } from '../common/useServiceContext.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

export function useDeleteAllData() {
  const { t, i18n } = useTranslation();
  const context = useServiceContext();

  const confirmAndDelete = withConfirmation(deleteAllData, ({ details: { reason, email } }) => ({
    icon: 'cloud-outline',
    title: t('deleteAllData.remainingTitle'),
    message: t(`deleteAllData.remainingMessages.${reason}`, { email }),
    confirmLabel: t('deleteAllData.remainingConfirm'),
    isDestructive: true,
  }));

  return useServiceMutation(confirmAndDelete, {
    onSuccess(result) {
      resetTimelineQuery();
      router.dismissTo('/');
      // The setting `language` is deleted, but `t` still uses it.
      showResult(i18n.getFixedT(getDeviceLanguage(context)), result);
    },
  });
}

function showResult(t, { isAccountDeleted, isCacheCleared }) {
  if (isCacheCleared) {
    showSnackbar(
      t(isAccountDeleted ? 'deleteAllData.accountDeleted' : 'deleteAllData.deviceDeleted'),
    );
  } else {
    showDialog({
      icon: 'alert-circle-outline',
      message: t('deleteAllData.cacheRemains'),
      confirmLabel: t('common.ok'),
    });
  }
}
