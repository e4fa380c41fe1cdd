import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount.js';
import { useSetting } from '../../hooks/settings/useSettings.js';
import { useEnableSync, useStopSync } from '../../hooks/sync/useSync.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';
import SwitchRow from '../common/lists/SwitchRow.js';
import DownloadProgress from './DownloadProgress.js';
import SyncStatusRow from './SyncStatusRow.js';

export default function AccountSection() {
  const { t } = useTranslation();
  const account = useAccount();
  const isEnabled = Boolean(useSetting('isSyncEnabled'));
  const enableSync = useEnableSync();
  const stopMutation = useStopSync();

  function toggleSync(shouldEnable) {
    if (shouldEnable) enableSync();
    else stopMutation.mutate();
  }

  return (
    <ListSection title={t('sync.section')}>
      <SwitchRow
        icon="cloud-outline"
        title={t('sync.title')}
        subtitle={t(isEnabled ? 'sync.enabledHint' : 'sync.disabledHint')}
        value={isEnabled}
        onChange={toggleSync}
      />
      <DownloadProgress mutation={stopMutation} />
      {isEnabled && account && <SyncStatusRow />}
      <ListRow
        icon="person-outline"
        title={t(account ? 'account.title' : 'signIn.title')}
        subtitle={account?.email ?? t(isEnabled ? 'sync.paused' : 'account.signInHint')}
        href={account ? '/account' : '/sign-in'}
      />
    </ListSection>
  );
}
