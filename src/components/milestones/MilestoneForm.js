import { formatAgeRange } from '@minnebo/domain/milestones/milestone.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard.js';
import { useDeleteCustomMilestone, useSaveCustomMilestone } from '../../hooks/useMilestones.js';
import { showSnackbar } from '../../store/snackbar.js';
import Button from '../common/controls/Button.js';
import FormScreen from '../common/forms/FormScreen.js';
import TextField from '../common/forms/TextField.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';
import AgeRangeField from './AgeRangeField.js';

const EMPTY_VALUES = { title: '', infoText: '', ageUnit: 'years', ageFrom: '', ageTo: '' };

/** Edits the custom `milestone`, or creates one for `child` if it is null. */
export default function MilestoneForm({ child, milestone }) {
  const { t } = useTranslation();
  const [changes, setChanges] = useState({});
  const saveMutation = useSaveCustomMilestone();
  const deleteMutation = useDeleteCustomMilestone();
  const { allowNavigation } = useDiscardGuard(Object.keys(changes).length > 0);
  const initialValues = milestone ? { ...milestone, ...formatAgeRange(milestone) } : EMPTY_VALUES;
  const values = { ...initialValues, ...changes, childId: child.id };

  function updateField(field, value) {
    saveMutation.clearError();
    setChanges((current) => ({ ...current, [field]: value }));
  }

  function getInputProps(field) {
    return {
      value: values[field],
      error: saveMutation.getFieldError(field),
      onChangeText: (text) => updateField(field, text),
    };
  }

  function closeForm(message) {
    allowNavigation();
    showSnackbar(message);
    // Custom milestones lead the full list. Another filter could hide the saved one.
    router.dismissTo('/milestone?filter=all');
  }

  function confirmDeletion() {
    deleteMutation.mutate(milestone.id, { onSuccess: () => closeForm(t('milestones.deleted')) });
  }

  return (
    <FormScreen
      title={t(milestone ? 'milestones.editTitle' : 'milestones.newTitle')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={saveMutation.isSubmitted}
          onPress={() =>
            saveMutation.mutate(values, { onSuccess: () => closeForm(t('milestones.saved')) })
          }
        />
      }
    >
      <TextField
        label={t('milestones.titleLabel')}
        placeholder={t('milestones.titlePlaceholder')}
        {...getInputProps('title')}
      />
      <TextField
        multiline
        label={t('milestones.infoLabel')}
        placeholder={t('milestones.infoPlaceholder')}
        {...getInputProps('infoText')}
      />
      <AgeRangeField
        ageUnit={values.ageUnit}
        onUnitChange={(ageUnit) => updateField('ageUnit', ageUnit)}
        getInputProps={getInputProps}
      />
      {milestone && (
        <ListSection>
          <ListRow
            icon="trash-outline"
            color="danger"
            title={t('milestones.delete')}
            onPress={confirmDeletion}
          />
        </ListSection>
      )}
    </FormScreen>
  );
}
