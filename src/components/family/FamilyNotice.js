import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount.js';
import { useSetting } from '../../hooks/useSettings.js';
import { useEnableSync } from '../../hooks/useSync.js';
import { getErrorMessage } from '../../utils/errors.js';
import Notice from '../common/Notice.js';

/** Says why a shared journal or its member list is not current. `refresh` is `useFamilyRefresh`. */
export default function FamilyNotice({ refresh }) {
  const { t } = useTranslation();
  const account = useAccount();
  const isSyncEnabled = useSetting('isSyncEnabled');
  const enableSync = useEnableSync();

  function renderNotice(message, action) {
    return (
      <Notice icon="cloud-offline-outline" color="warning" message={message} action={action} />
    );
  }

  if (account === null) {
    return renderNotice(t('family.signedOut'), {
      label: t('family.signInAndSync'),
      onPress: enableSync,
    });
  }
  if (isSyncEnabled === false) {
    return renderNotice(t('family.syncDisabled'), {
      label: t('family.enableSync'),
      onPress: enableSync,
    });
  }
  if (!refresh.error) return null;
  return renderNotice(t('family.outdated', { reason: getErrorMessage(t, refresh.error) }), {
    label: t('common.retry'),
    isLoading: refresh.isFetching,
    onPress: refresh.refreshList,
  });
}
