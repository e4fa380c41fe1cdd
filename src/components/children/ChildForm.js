import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useChildForm } from '../../hooks/children/useChildForm.js';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard.js';
import Button from '../common/controls/Button.js';
import FormScreen from '../common/forms/FormScreen.js';
import ChildActions from './ChildActions.js';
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
      {child && <ChildActions child={child} />}
    </FormScreen>
  );
}
