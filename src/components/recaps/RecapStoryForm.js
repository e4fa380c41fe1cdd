import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard.js';
import {
  useAcceptRecapSuggestion,
  useSaveRecapStory,
  useSuggestRecapStory,
} from '../../hooks/recaps/useRecaps.js';
import Button from '../common/controls/Button.js';
import FormScreen from '../common/forms/FormScreen.js';
import TextField from '../common/forms/TextField.js';
import Notice from '../common/status/Notice.js';
import RecapHeading from './RecapHeading.js';

/** With `isReview`, saving also takes the private and deleted memories out of the recap. */
export default function RecapStoryForm({ child, recap, isReview }) {
  const { t } = useTranslation();
  const [{ story: baseStory, memoryIds: baseMemoryIds }] = useState(recap);
  const [suggestion, setSuggestion] = useState(null);
  const [story, setStory] = useState(baseStory);
  const saveMutation = useSaveRecapStory();
  const acceptMutation = useAcceptRecapSuggestion();
  const suggestMutation = useSuggestRecapStory();
  const hasChanges = story !== baseStory;
  const { closeForm } = useDiscardGuard(hasChanges);

  function saveStory() {
    const { id } = recap;
    const callbacks = { onSuccess: closeForm };
    const memoryIds = suggestion?.memoryIds ?? baseMemoryIds;
    if (story === suggestion?.story) {
      acceptMutation.mutate({ id, suggestion, baseStory }, callbacks);
    } else if (hasChanges || isReview) {
      saveMutation.mutate({ id, story, baseStory, memoryIds, shouldRelist: isReview }, callbacks);
    } else closeForm();
  }

  function showSuggestion(newSuggestion) {
    setSuggestion(newSuggestion);
    updateStory(newSuggestion.story);
  }

  function updateStory(text) {
    saveMutation.clearError();
    setStory(text);
  }

  function suggestStory() {
    const hasTypedText = hasChanges && story !== suggestion?.story;
    suggestMutation.mutate({ id: recap.id, hasTypedText }, { onSuccess: showSuggestion });
  }

  return (
    <FormScreen
      title={t('recaps.editStory')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={saveMutation.isSubmitted || acceptMutation.isSubmitted}
          onPress={saveStory}
        />
      }
    >
      <RecapHeading child={child} recap={recap} variant="heading" />
      {isReview && (
        <Notice
          icon="lock-closed-outline"
          color="warning"
          message={t(recap.isOutdated ? 'recaps.outdatedHint' : 'recaps.reviewHint')}
        />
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
      {recap.hasSharedMemories && (
        <Button
          variant="secondary"
          isCompact
          icon="sparkles-outline"
          label={t('recaps.suggest')}
          isLoading={suggestMutation.isPending}
          onPress={suggestStory}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ story: { minHeight: 280 } });
