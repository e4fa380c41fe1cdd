import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount.js';
import { useEnableSync } from '../../hooks/sync/useSync.js';
import Notice from '../common/status/Notice.js';

/** Offers to turn sync on for a shared journal. `message` replaces the general explanation. */
export default function SyncDisabledNotice({ message }) {
  const { t } = useTranslation();
  const account = useAccount();
  const enableSync = useEnableSync();
  if (account === undefined) return null;

  return (
    <Notice
      icon="cloud-offline-outline"
      color="warning"
      message={message ?? t(account ? 'family.syncDisabled' : 'family.signedOut')}
      action={{
        label: t(account ? 'family.enableSync' : 'family.signInAndSync'),
        onPress: enableSync,
      }}
    />
  );
}
