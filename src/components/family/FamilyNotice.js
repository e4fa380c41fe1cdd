import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount.js';
import { useIsSyncDisabled } from '../../hooks/sync/useSync.js';
import { getErrorMessage } from '../../utils/errors.js';
import Notice from '../common/status/Notice.js';
import SyncDisabledNotice from './SyncDisabledNotice.js';

/** Says why a shared journal or its member list is not current. `refresh` is `useFamilyRefresh`. */
export default function FamilyNotice({ refresh }) {
  const { t } = useTranslation();
  const account = useAccount();
  const isSyncDisabled = useIsSyncDisabled();
  if (account === null || isSyncDisabled) return <SyncDisabledNotice />;
  if (!refresh.error) return null;

  return (
    <Notice
      icon="cloud-offline-outline"
      color="warning"
      message={t('family.outdated', { reason: getErrorMessage(t, refresh.error) })}
      action={{ label: t('common.retry'), onPress: refresh.refreshList }}
    />
  );
}
