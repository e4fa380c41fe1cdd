import { useLocalSearchParams } from 'expo-router';
import QueryScreen from '../../src/components/common/screens/QueryScreen.js';
import Composer from '../../src/components/composer/Composer.js';
import { useInitialDraft } from '../../src/hooks/composer/useDraft.js';

export default function MemoryFormRoute() {
  const { memoryId, childId, draftId, isBlank, milestoneId, questionKey, title } =
    useLocalSearchParams();
  const draftQuery = useInitialDraft({
    memoryId,
    childId,
    draftId,
    isBlank,
    milestoneId,
    questionKey,
    title,
  });

  return (
    <QueryScreen query={draftQuery}>
      {(draft) => <Composer key={draft.id} initialDraft={draft} />}
    </QueryScreen>
  );
}
