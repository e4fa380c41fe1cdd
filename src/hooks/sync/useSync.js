import { router } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { previewDisconnection } from '../../services/account/disconnection.js';
import { updateBackgroundSchedule } from '../../services/sync/background.js';
import { getSyncEngine } from '../../services/sync/engine.js';
import {
  enableSync,
  getOutboxSummary,
  requestSync,
  retrySync,
  runSync,
  stopSync,
} from '../../services/sync/index.js';
import { startPolling } from '../../services/sync/polling.js';
import { startAutomaticSync } from '../../services/sync/triggers.js';
import { withConfirmation } from '../../store/dialog.js';
import { showSnackbar } from '../../store/snackbar.js';
import { awaitWithTimeout } from '../../utils/cancellation.js';
import { getErrorMessage, runInBackground } from '../../utils/errors.js';
import { addDisconnectionWarnings } from '../../utils/syncFormatters.js';
import { useAccount } from '../account/useAccount.js';
import { useMutationAfterDownload } from '../account/useMutationAfterDownload.js';
import { useForegroundEffect } from '../common/useForegroundEffect.js';
import { useLocalQuery } from '../common/useLocalQuery.js';
import { useServiceContext } from '../common/useServiceContext.js';
import { useServiceMutation } from '../common/useServiceMutation.js';
import { useSetting } from '../settings/useSettings.js';

// Limits how long a list shows its spinner. The sync run continues.
const REFRESH_TIMEOUT_MS = 10_000;

export function useAutomaticSync() {
  const context = useServiceContext();
  useEffect(() => startAutomaticSync(context), [context]);
  const isEnabled = useSetting('isSyncEnabled');
  useEffect(() => runInBackground(context, updateBackgroundSchedule), [context, isEnabled]);
  useForegroundEffect(() => requestSync(context));
  useForegroundPolling(context);
}

/** Returns the `refreshing` and `onRefresh` props of a list. */
export function usePullToRefresh() {
  const isEnabled = useSetting('isSyncEnabled');
  const refreshMutation = useManualSync(runSync);
  if (!isEnabled) return {};
  return { refreshing: refreshMutation.isPending, onRefresh: () => refreshMutation.mutate() };
}

export function useRetrySync() {
  return useManualSync(retrySync);
}

/** Returns the press handler that turns sync on, or that opens the sign-in screen to do so. */
export function useEnableSync() {
  const account = useAccount();
  const mutation = useServiceMutation(useSyncActivation());
  return () => (account ? mutation.mutate() : router.navigate('/sign-in?intent=sync'));
}

/** False while the setting loads, so that a warning does not flash at startup. */
export function useIsSyncDisabled() {
  return useSetting('isSyncEnabled') === false;
}

export function useStopSync() {
  return useMutationAfterDownload(stopSync);
}

/** `pullProgress` and `uploadProgress` are 0 to 1 during a long transfer, and otherwise null. */
export function useSyncStatus() {
  const engine = getSyncEngine(useServiceContext());
  const { records, downloads } = useSyncExternalStore(
    engine.addActivityListener,
    engine.getActivity,
  );
  const { data: outbox = { pendingCount: 0, failedCount: 0, errorCode: null } } = useLocalQuery(
    ['outboxSummary'],
    getOutboxSummary,
    { tables: ['outbox', 'children'] },
  );

  return {
    ...outbox,
    isEnabled: Boolean(useSetting('isSyncEnabled')),
    lastSyncedAt: useSetting('lastSyncedAt'),
    isSyncing: records.isRunning,
    pullProgress: records.pullProgress,
    uploadProgress: records.progress,
    runError: records.error,
    isDownloading: downloads.isRunning,
    downloadError: downloads.error,
  };
}

/** Returns an `enableSync` that asks first if the journal has synced with another account. */
export function useSyncActivation() {
  const { t } = useTranslation();
  const context = useServiceContext();

  return withConfirmation(enableSync, async ({ details }) => {
    const question = t('sync.otherAccountMessage', { email: details.email });
    return {
      icon: 'swap-horizontal-outline',
      title: t('sync.otherAccountTitle'),
      message: addDisconnectionWarnings(t, question, await previewDisconnection(context)),
      confirmLabel: t('sync.otherAccountConfirm'),
      cancelLabel: t('common.notNow'),
    };
  });
}

function useForegroundPolling(context) {
  useEffect(() => {
    let stopPolling = startPolling(context);
    const subscription = AppState.addEventListener('change', (appState) => {
      stopPolling();
      if (appState === 'active') stopPolling = startPolling(context);
    });
    return () => {
      subscription.remove();
      stopPolling();
    };
  }, [context]);
}

function useManualSync(service) {
  const { t } = useTranslation();
  return useServiceMutation((context) => awaitWithTimeout(service(context), REFRESH_TIMEOUT_MS), {
    onError(error) {
      if (!['timeout', 'cancelled'].includes(error.code)) showSnackbar(getErrorMessage(t, error));
    },
  });
}
