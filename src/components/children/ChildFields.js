import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/common/useToday.js';
import DateField from '../common/forms/DateField.js';
import TextField from '../common/forms/TextField.js';
import ProgressPanel from '../common/status/ProgressPanel.js';
import JournalPreview from './JournalPreview.js';

/** `form` comes from `useChildForm`. */
export default function ChildFields({ form }) {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <>
      <JournalPreview form={form} />
      {form.pickMutation.isPending && (
        <ProgressPanel label={t('child.fetchingPhoto')} mutation={form.pickMutation} />
      )}
      <TextField
        label={t('child.name')}
        placeholder={t('child.namePlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        value={form.values.name}
        error={form.getFieldError('name')}
        onChangeText={(name) => form.updateValues({ name })}
      />
      <DateField
        label={t('child.birthDate')}
        value={form.values.birthDate}
        maximumDate={today}
        error={form.getFieldError('birthDate')}
        onChange={(birthDate) => form.updateValues({ birthDate })}
      />
    </>
  );
}
