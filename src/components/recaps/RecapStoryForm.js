import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useSaveRecapStory, useSuggestRecapStory } from '../../hooks/useRecaps.js';
import { showDialog } from '../../store/dialog.js';
import Button from '../common/Button.js';
import FormScreen from '../common/FormScreen.js';
import Notice from '../common/Notice.js';
import TextField from '../common/TextField.js';
import RecapHeading from './RecapHeading.js';

/** With `isReview`, saving also takes the private and deleted memories out of the recap. */
export default function RecapStoryForm({ child, recap, isReview }) {
  const { t } = useTranslation();
  const [baseStory] = useState(recap.story);
  const [story, setStory] = useState(baseStory);
  const saveMutation = useSaveRecapStory();
  const suggestMutation = useSuggestRecapStory();
  const hasChanges = story !== baseStory;
  const { closeForm } = useDiscardGuard(hasChanges);

  function saveStory() {
    const variables = { id: recap.id, story, baseStory, shouldRelist: isReview };
    if (hasChanges || isReview) saveMutation.mutate(variables, { onSuccess: closeForm });
    else closeForm();
  }

  function updateStory(text) {
    saveMutation.clearError();
    setStory(text);
  }

  function confirmReplacement() {
    return showDialog({
      icon: 'sparkles-outline',
      title: t('recaps.replaceTitle'),
      message: t('common.unsavedMessage'),
      confirmLabel: t('recaps.replaceConfirm'),
      cancelLabel: t('common.keepEditing'),
    });
  }

  async function suggestStory() {
    const hasTypedText = hasChanges && story !== suggestMutation.data;
    if (hasTypedText && !(await confirmReplacement())) return;
    suggestMutation.mutate(recap.id, { onSuccess: updateStory });
  }

  return (
    <FormScreen
      title={t('recaps.editStory')}
      footer={
        <Button label={t('common.save')} isLoading={saveMutation.isSubmitted} onPress={saveStory} />
      }
    >
      <RecapHeading child={child} recap={recap} variant="heading" />
      {isReview && (
        <Notice icon="lock-closed-outline" color="warning" message={t('recaps.reviewHint')} />
      )}
      <TextField
        multiline
        label={t('recaps.story')}
        hint={t(recap.sentAt ? 'recaps.storyHintSent' : 'recaps.storyHint')}
        value={story}
        readOnly={suggestMutation.isPending}
        error={saveMutation.getFieldError('story')}
        style={styles.story}
        onChangeText={updateStory}
      />
      <Button
        variant="secondary"
        isCompact
        icon="sparkles-outline"
        label={t('recaps.suggest')}
        isLoading={suggestMutation.isPending}
        onPress={suggestStory}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ story: { minHeight: 280 } });
