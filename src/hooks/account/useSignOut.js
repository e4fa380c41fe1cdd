import { useTranslation } from 'react-i18next';
import { signOut } from '../../services/account/account.js';
import { previewDisconnection } from '../../services/account/disconnection.js';
import { getSetting } from '../../services/settings.js';
import { getOutboxSummary } from '../../services/sync/index.js';
import { requireConfirmation } from '../../store/dialog.js';
import { addDisconnectionWarnings } from '../../utils/syncFormatters.js';
import { useMutationAfterDownload } from './useMutationAfterDownload.js';

/** Offers to download the missing files, says what stays unsent, and then signs out. */
export function useSignOut() {
  const { t } = useTranslation();
  return useMutationAfterDownload(async (context) => {
    const message = await describeSignOut(t, context);
    await requireConfirmation({
      icon: 'log-out-outline',
      title: t('account.signOutTitle'),
      message: addDisconnectionWarnings(t, message, await previewDisconnection(context)),
      confirmLabel: t('account.signOut'),
    });
    await signOut(context);
  });
}

async function describeSignOut(t, context) {
  if (!(await getSetting(context, 'isSyncEnabled'))) return t('account.signOutMessage');
  const { pendingCount } = await getOutboxSummary(context);
  if (pendingCount > 0) return t('account.signOutUnsent', { count: pendingCount });
  return t('account.signOutSynced');
}
