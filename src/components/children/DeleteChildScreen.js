import { useTranslation } from 'react-i18next';
import { useChildDeletionPreview } from '../../hooks/children/useChildDeletion.js';
import { getErrorMessage } from '../../utils/errors.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import LoadingView from '../common/status/LoadingView.js';
import MessageView from '../common/status/MessageView.js';
import DeleteChildForm from './DeleteChildForm.js';
import { getRecoveryAction } from './getRecoveryAction.js';

/** Shows the form once the child's memories are counted, which for a synced child needs the server. */
export default function DeleteChildScreen({ child }) {
  const { t } = useTranslation();
  const previewQuery = useChildDeletionPreview(child.id);
  if (previewQuery.isSuccess) return <DeleteChildForm child={child} preview={previewQuery.data} />;

  return (
    <ScrollScreen title={t('child.deleteJournal', { name: child.name })}>
      {previewQuery.isError ? (
        <MessageView
          icon="cloud-offline-outline"
          title={t('childDeletion.unavailableTitle')}
          message={t('childDeletion.unavailableMessage', {
            reason: getErrorMessage(t, previewQuery.error),
          })}
          action={getRecoveryAction(t, previewQuery)}
        />
      ) : (
        <LoadingView />
      )}
    </ScrollScreen>
  );
}
