import { useTranslation } from 'react-i18next';
import { useDeleteChild } from '../../hooks/useChildren.js';
import PermanentDeletionForm from '../common/PermanentDeletionForm.js';

export default function DeleteChildForm({ child }) {
  const { t } = useTranslation();
  const deleteMutation = useDeleteChild();
  const { id, name } = child;

  return (
    <PermanentDeletionForm
      title={t('child.deleteJournal', { name })}
      warning={t('child.deleteWarning', { name })}
      expectedText={name}
      mutation={deleteMutation}
      onSubmit={(confirmationText) => deleteMutation.mutate({ id, confirmationText })}
    />
  );
}
