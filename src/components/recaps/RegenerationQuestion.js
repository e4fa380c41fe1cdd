import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_ERROR_DIALOG } from '../../hooks/common/useServiceMutation.js';
import { useRegenerateRecap } from '../../hooks/recaps/useRecaps.js';
import { showSnackbar } from '../../store/snackbar.js';
import TextCard from '../common/cards/TextCard.js';
import Button from '../common/controls/Button.js';
import SheetError from './SheetError.js';

/** A sheet's content for a recap that lists a private or deleted memory. */
export default function RegenerationQuestion({ recap: currentRecap, closeSheet }) {
  const { t } = useTranslation();
  // Regeneration resets hiddenMemoryCount, which would change the title while the sheet closes.
  const [recap] = useState(currentRecap);
  const regenerateMutation = useRegenerateRecap({
    ...NO_ERROR_DIALOG,
    async onSuccess() {
      await closeSheet();
      showSnackbar(t('recaps.regenerated'));
    },
  });

  async function openStoryForm() {
    await closeSheet();
    router.navigate(`/recap/form?id=${recap.id}&intent=review`);
  }

  return (
    <>
      <TextCard
        icon="lock-closed-outline"
        color="warning"
        title={t('recaps.regenerateTitle', { count: recap.hiddenMemoryCount })}
        text={t(recap.isStoryEdited ? 'recaps.regenerateEdited' : 'recaps.regenerateMessage')}
      />
      <SheetError error={regenerateMutation.error} />
      <Button
        icon="sparkles-outline"
        label={t('recaps.regenerate')}
        isLoading={regenerateMutation.isPending}
        onPress={() => regenerateMutation.mutate(recap.id)}
      />
      {recap.isStoryEdited && (
        <Button
          variant="secondary"
          label={t('recaps.keepStory')}
          disabled={regenerateMutation.isPending}
          onPress={openStoryForm}
        />
      )}
    </>
  );
}
