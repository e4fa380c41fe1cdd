import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useChildForm } from '../../hooks/useChildForm.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import Button from '../common/Button.js';
import FormScreen from '../common/FormScreen.js';
import ListRow from '../common/ListRow.js';
import ListSection from '../common/ListSection.js';
import MergeRow from '../siblings/MergeRow.js';
import ChildFields from './ChildFields.js';

/** Edits `child`, or creates one if it is undefined. */
export default function ChildForm({ child }) {
  const { t } = useTranslation();
  const form = useChildForm(child);
  // Deleting the child closes this form from the screen above it, and leaves nothing to keep.
  const isFocused = useIsFocused();
  const { closeForm } = useDiscardGuard(form.hasChanges && isFocused);

  return (
    <FormScreen
      title={t(child ? 'child.editTitle' : 'child.add')}
      footer={
        <Button
          label={t('common.save')}
          disabled={form.pickMutation.isPending}
          isLoading={form.isSaving}
          onPress={() => form.saveForm(closeForm)}
        />
      }
    >
      <ChildFields form={form} />
      {child && (
        <ListSection>
          <MergeRow child={child} />
          <ListRow
            icon="trash-outline"
            color="danger"
            title={t('child.deleteJournal', { name: child.name })}
            onPress={() => router.navigate(`/child/delete?childId=${child.id}`)}
          />
        </ListSection>
      )}
    </FormScreen>
  );
}
