import { useLocalSearchParams } from 'expo-router';
import ChildScreen from '../../src/components/children/ChildScreen.js';
import QueryScreen from '../../src/components/common/QueryScreen.js';
import Composer from '../../src/components/composer/Composer.js';
import { useInitialDraft } from '../../src/hooks/useDraft.js';

export default function MemoryFormRoute() {
  const { memoryId, childId, milestoneId, title } = useLocalSearchParams();
  const draftQuery = useInitialDraft({ memoryId, childId, milestoneId, title });

  return (
    <QueryScreen query={draftQuery}>
      {(draft) => (
        <ChildScreen childId={draft.childId}>
          {(child) => <Composer key={draft.id} child={child} initialDraft={draft} />}
        </ChildScreen>
      )}
    </QueryScreen>
  );
}
