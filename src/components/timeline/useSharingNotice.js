import { useTranslation } from 'react-i18next';
import { useDiscardRefusedHidings, useUnconfirmedHidings } from '../../hooks/useHidings.js';
import { useIsSyncDisabled } from '../../hooks/useSync.js';
import { formatMemoryNames } from '../../utils/syncFormatters.js';
import Notice from '../common/Notice.js';
import SyncDisabledNotice from '../family/SyncDisabledNotice.js';

/**
 * Returns the most urgent notice of how the server's journal differs from this device's, or null.
 * An unsent hiding and the `failure` of `useSyncFailure` share one notice, so neither hides the other.
 */
export function useSharingNotice(child, failure = null) {
  const { t } = useTranslation();
  const hidings = useUnconfirmedHidings(child.id);
  const isSyncDisabled = useIsSyncDisabled();
  const discardMutation = useDiscardRefusedHidings();

  const refusedMemories = hidings
    .filter(({ type, hidingState }) => type === 'memory' && hidingState === 'refused')
    .flatMap(({ sharedData }) => sharedData ?? []);
  if (refusedMemories.length > 0) {
    const names = formatMemoryNames(t, refusedMemories);
    return (
      <Notice
        icon="eye-outline"
        color="warning"
        message={t('hiding.refused', { count: refusedMemories.length, names })}
        action={{ label: t('hiding.acknowledge'), onPress: () => discardMutation.mutate(child.id) }}
      />
    );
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
