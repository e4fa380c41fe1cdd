import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useLetterEditor } from '../../hooks/letters/useLetterDraft.js';
import { showDialog } from '../../store/dialog.js';
import { showSnackbar } from '../../store/snackbar.js';
import { navigateBack } from '../../utils/navigation.js';
import Button from '../common/controls/Button.js';
import IconButton from '../common/controls/IconButton.js';
import FormScreen from '../common/forms/FormScreen.js';
import TextField from '../common/forms/TextField.js';
import Notice from '../common/status/Notice.js';
import { confirmDraftDiscard } from './confirmDraftDiscard.js';
import UnlockDateField from './UnlockDateField.js';

export default function LetterForm({ child, initialDraft }) {
  const { t } = useTranslation();
  const editor = useLetterEditor(initialDraft);
  const { draft, updateDraft, getFieldError, lockMutation } = editor;

  function closeAfterLock({ isCodeConfirmed }) {
    if (isCodeConfirmed) {
      showSnackbar(t('letters.lockedUntil', { date: draft.unlockDate }));
      navigateBack();
    } else {
      router.replace('/letter/recovery-code?reason=locked');
    }
  }

  async function confirmLock() {
    Keyboard.dismiss();
    const isConfirmed = await showDialog({
      icon: 'lock-closed-outline',
      title: t('letters.lockTitle', { date: draft.unlockDate }),
      message: t('letters.lockMessage'),
      confirmLabel: t('letters.lockConfirm'),
      cancelLabel: t('letters.continueDraft'),
    });
    if (isConfirmed) lockMutation.mutate(undefined, { onSuccess: closeAfterLock });
  }

  async function confirmDiscard() {
    const isConfirmed = await confirmDraftDiscard(t, t('letters.continueDraft'));
    if (isConfirmed) editor.discardMutation.mutate(undefined, { onSuccess: navigateBack });
  }

  const discardButton = (
    <IconButton
      icon="trash-outline"
      variant="plain"
      label={t('common.discard')}
      onPress={confirmDiscard}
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
          isLoading={lockMutation.isSubmitted}
          onPress={() => editor.validateMutation.mutate(undefined, { onSuccess: confirmLock })}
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
