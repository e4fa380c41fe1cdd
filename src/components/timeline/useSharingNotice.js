import { useTranslation } from 'react-i18next';
import { useUnconfirmedHidings } from '../../hooks/family/useHidings.js';
import { useIsSyncDisabled } from '../../hooks/sync/useSync.js';
import Notice from '../common/status/Notice.js';
import RefusedHidingsNotice from '../family/RefusedHidingsNotice.js';
import SyncDisabledNotice from '../family/SyncDisabledNotice.js';

/**
 * Returns the most urgent notice of how the server's journal differs from this device's, or null.
 * An unsent hiding and the `failure` of `useSyncFailure` share one notice, so neither hides the other.
 */
export function useSharingNotice(child, failure = null) {
  const { t } = useTranslation();
  const hidings = useUnconfirmedHidings(child.id);
  const isSyncDisabled = useIsSyncDisabled();

  const refusedHidings = hidings.filter(({ hidingState }) => hidingState === 'refused');
  if (refusedHidings.length > 0) {
    return <RefusedHidingsNotice child={child} hidings={refusedHidings} />;
  }

  const message = describeHidings(t, hidings);
  if (isSyncDisabled && child.sharedCloud && child.accessStatus === 'active') {
    return <SyncDisabledNotice message={message} />;
  }
  if (failure) {
    return <Notice {...failure} message={[message, failure.message].filter(Boolean).join(' ')} />;
  }
  return message && <Notice icon="eye-outline" color="warning" message={message} />;
}

function describeHidings(t, hidings) {
  if (hidings.length === 0) return null;
  const isUnknown = hidings.some(({ hidingState }) => hidingState === 'unknown');
  return t(isUnknown ? 'hiding.unknown' : 'hiding.pending', { count: hidings.length });
}
