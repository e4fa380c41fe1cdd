import { RETENTION_DAY_COUNT } from '@minnebo/domain/retention.js';
import { useTranslation } from 'react-i18next';
import { useDeleteChild } from '../../hooks/children/useChildDeletion.js';
import { formatMemoryNames } from '../../utils/syncFormatters.js';
import PermanentDeletionForm from '../common/forms/PermanentDeletionForm.js';
import Notice from '../common/status/Notice.js';
import TransferOffer from '../family/TransferOffer.js';

/** `preview` is the data of `useChildDeletionPreview`. */
export default function DeleteChildForm({ child, preview }) {
  const { t } = useTranslation();
  const deleteMutation = useDeleteChild();
  const { id, name, sharedCloud } = child;
  const { isSynced, memoryCount, unsentMemoryCount, unsentMemories } = preview;
  const values = { name, dayCount: RETENTION_DAY_COUNT };
  const contents = t('childDeletion.contents', { name, count: memoryCount });
  const consequence = t(isSynced ? 'childDeletion.synced' : 'childDeletion.local', values);

  return (
    <PermanentDeletionForm
      title={t('child.deleteJournal', values)}
      alternative={isSynced && <TransferOffer child={child} />}
      warningTitle={isSynced ? t('childDeletion.syncedTitle', values) : undefined}
      warning={`${contents} ${consequence}`}
      submitLabel={isSynced ? t('childDeletion.submit') : undefined}
      expectedText={name}
      mutation={deleteMutation}
      onSubmit={(confirmationText) => deleteMutation.mutate({ id, confirmationText })}
    >
      {isSynced && unsentMemoryCount > 0 && (
        <Notice
          icon="cloud-offline-outline"
          color="danger"
          message={t('childDeletion.unsent', {
            count: unsentMemoryCount,
            names: formatMemoryNames(t, unsentMemories, unsentMemoryCount),
          })}
        />
      )}
      {!isSynced && sharedCloud && (
        <Notice icon="people-outline" message={t('childDeletion.familyKeeps')} />
      )}
    </PermanentDeletionForm>
  );
}
