import { useTranslation } from 'react-i18next';
import { useRegenerateRecap, useSaveRecapStory } from '../../hooks/useRecaps.js';
import Notice from '../common/Notice.js';

/** Tells the owner that the recap no longer matches its period's memories. */
export default function RecapNotice({ recap, onUpdate }) {
  const { t } = useTranslation();
  const regenerateMutation = useRegenerateRecap();
  const saveMutation = useSaveRecapStory();
  const { id, story, memoryCount, hiddenMemoryCount, addedMemoryCount } = recap;
  const hasSharedMemories = memoryCount + addedMemoryCount > hiddenMemoryCount;
  const isHidden = !recap.sentAt && !recap.hidingState;

  function addMemories() {
    if (recap.isStoryEdited) {
      saveMutation.mutate({ id, story, baseStory: story, shouldRelist: true });
    } else regenerateMutation.mutate(id);
  }

  if (hiddenMemoryCount > 0) {
    return (
      <Notice
        icon="lock-closed-outline"
        color="warning"
        message={t(isHidden ? 'recaps.hidden' : 'hiding.recapMemories', {
          count: hiddenMemoryCount,
        })}
        action={hasSharedMemories && { label: t('recaps.update'), onPress: onUpdate }}
      />
    );
  }
  if (addedMemoryCount === 0) return null;
  return (
    <Notice
      icon="add-circle-outline"
      message={t('recaps.added', { count: addedMemoryCount })}
      action={{
        label: t('common.add'),
        isLoading: regenerateMutation.isPending,
        onPress: addMemories,
      }}
    />
  );
}
