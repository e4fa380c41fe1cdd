import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useRegenerateRecap, useSaveRecapStory } from '../../hooks/recaps/useRecaps.js';
import Notice from '../common/status/Notice.js';

/** Tells the owner what the recap lacks, or that it no longer matches its period's memories. */
export default function RecapNotice({ recap, onUpdate }) {
  const { t } = useTranslation();
  const regenerateMutation = useRegenerateRecap();
  const saveMutation = useSaveRecapStory();
  const { id, story, hiddenMemoryCount, addedMemoryCount, hasSharedMemories } = recap;
  const openForm = (intent) => router.navigate(`/recap/form?id=${id}&intent=${intent}`);
  const isHidden = !recap.sentAt && !recap.hidingState;

  function addMemories() {
    if (recap.isStoryEdited) {
      saveMutation.mutate({ id, story, baseStory: story, shouldRelist: true });
    } else regenerateMutation.mutate(id);
  }

  if (!hasSharedMemories && isHidden) {
    return <Notice icon="lock-closed-outline" message={t('recaps.allHidden')} />;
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
  if (recap.isOutdated && recap.isStoryEdited) {
    return (
      <Notice
        icon="eye-off-outline"
        color="warning"
        message={t('recaps.outdated')}
        action={{ label: t('recaps.review'), onPress: () => openForm('review') }}
      />
    );
  }
  if (recap.needsWords) {
    return (
      <Notice
        icon="chatbubble-ellipses-outline"
        message={t('recaps.sentenceRequest')}
        action={{ label: t('recaps.addSentence'), onPress: () => openForm('sentence') }}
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
