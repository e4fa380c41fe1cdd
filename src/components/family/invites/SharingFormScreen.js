import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../../hooks/sync/useSync.js';
import Button from '../../common/controls/Button.js';
import FormScreen from '../../common/forms/FormScreen.js';
import Notice from '../../common/status/Notice.js';
import ProgressPanel from '../../common/status/ProgressPanel.js';

/**
 * A form whose `mutation` syncs the journal before it shares a child. `textKey` is the translation
 * group with `title`, `submit` and `syncAndSubmit`.
 */
export default function SharingFormScreen({ textKey, account, mutation, onSubmit, children }) {
  const { t } = useTranslation();
  const { isEnabled: isSyncEnabled, uploadProgress } = useSyncStatus();

  return (
    <FormScreen
      title={t(`${textKey}.title`)}
      footer={
        mutation.isPending ? (
          <ProgressPanel
            label={t('invite.preparing')}
            mutation={{ ...mutation, progress: uploadProgress ?? 0 }}
          />
        ) : (
          <Button
            label={t(isSyncEnabled ? `${textKey}.submit` : `${textKey}.syncAndSubmit`)}
            onPress={onSubmit}
          />
        )
      }
    >
      {!isSyncEnabled && (
        <Notice
          icon="cloud-upload-outline"
          message={t('invite.syncNotice', { email: account.email })}
        />
      )}
      {children}
    </FormScreen>
  );
}
