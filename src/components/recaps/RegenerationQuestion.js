import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRegenerateRecap } from '../../hooks/useRecaps.js';
import Button from '../common/Button.js';
import TextCard from '../common/TextCard.js';
import SheetError, { SHEET_MUTATION_OPTIONS } from './SheetError.js';

/** The send sheet's first step, for a recap that lists a private or deleted memory. */
export default function RegenerationQuestion({ recap, closeSheet }) {
  const { t } = useTranslation();
  const regenerateMutation = useRegenerateRecap(SHEET_MUTATION_OPTIONS);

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
