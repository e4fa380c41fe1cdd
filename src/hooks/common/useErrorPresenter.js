import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showDialog } from '../../store/dialog.js';
import { openPremiumSheet } from '../../store/premiumSheet.js';
import { getErrorMessage } from '../../utils/errors.js';
import { useServiceContext } from './useServiceContext.js';

const PERMISSION_ICONS = { microphone: 'mic-outline', notifications: 'notifications-outline' };

/** Returns `presentError(error)`, which tells the user what failed and offers the next step. */
export function useErrorPresenter() {
  const { t } = useTranslation();
  const { permissions } = useServiceContext();

  return useCallback(
    (error) => {
      if (error.code === 'cancelled') return;
      if (error.code === 'premium_required') openPremiumSheet(error.details.reason);
      else if (error.code === 'permission_denied') offerSystemSettings(t, permissions, error);
      else showDialog({ icon: 'alert-circle-outline', message: getErrorMessage(t, error) });
    },
    [permissions, t],
  );
}

async function offerSystemSettings(t, permissions, error) {
  const { reason } = error.details;
  const isConfirmed = await showDialog({
    icon: PERMISSION_ICONS[reason] ?? 'camera-outline',
    title: t('common.permissionTitle', { context: reason }),
    message: getErrorMessage(t, error),
    confirmLabel: t('common.openSettings'),
    cancelLabel: t('common.notNow'),
  });
  if (isConfirmed) await permissions.openSystemSettings();
}
