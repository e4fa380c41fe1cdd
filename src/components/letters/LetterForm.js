import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLetterEditor } from '../../hooks/letters/useLetterDraft.js';
import Button from '../common/controls/Button.js';
import IconButton from '../common/controls/IconButton.js';
import FormScreen from '../common/forms/FormScreen.js';
import TextField from '../common/forms/TextField.js';
import Notice from '../common/status/Notice.js';
import UnlockDateField from './UnlockDateField.js';

export default function LetterForm({ child, initialDraft }) {
  const { t } = useTranslation();
  const editor = useLetterEditor(initialDraft);
  const { draft, updateDraft, getFieldError } = editor;

  const discardButton = (
    <IconButton
      icon="trash-outline"
      variant="plain"
      label={t('common.discard')}
      onPress={editor.discardAndClose}
    />
  );

  return (
    <FormScreen
      title={t('letters.formTitle')}
      headerAction={editor.hasText && discardButton}
      footer={
        <Button
          icon="lock-closed-outline"
          label={t('letters.lock')}
          isLoading={editor.isLocking}
          onPress={editor.lockAndClose}
        />
      }
    >
      {editor.isResumed && <Notice icon="time-outline" message={t('letters.draftResumed')} />}
      <TextField
        label={t('letters.titleLabel')}
        placeholder={t('letters.titlePlaceholder')}
        value={draft.title}
        error={getFieldError('title')}
        onChangeText={(title) => updateDraft({ title })}
      />
      <TextField
        multiline
        label={t('letters.bodyLabel')}
        placeholder={t('letters.bodyPlaceholder', { name: child.name })}
        value={draft.body}
        error={getFieldError('body')}
        style={styles.body}
        onChangeText={(body) => updateDraft({ body })}
      />
      <UnlockDateField
        child={child}
        value={draft.unlockDate}
        error={getFieldError('unlockDate')}
        onChange={(unlockDate) => updateDraft({ unlockDate })}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 240 } });
