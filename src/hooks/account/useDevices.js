import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { listDevices, signOutDevice } from '../../services/account/devices.js';
import { requireConfirmation } from '../../store/dialog.js';
import { showSnackbar } from '../../store/snackbar.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceMutation } from '../common/useServiceMutation.js';

const QUERY_KEY = ['devices'];

export function useDevices() {
  return useLocalQuery(QUERY_KEY, listDevices);
}

export function useSignOutDevice() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  return useServiceMutation(async (context, { id, name }) => {
    await requireConfirmation({
      icon: 'log-out-outline',
      title: t('devices.signOutTitle', { name }),
      message: t('devices.signOutMessage'),
      confirmLabel: t('account.signOut'),
      isDestructive: true,
    });
    await signOutDevice(context, { id });
    showSnackbar(t('devices.signedOut', { name }));
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  });
}
