import { useLocalSearchParams } from 'expo-router';
import ManagedChildScreen from '../../src/components/children/ManagedChildScreen.js';
import QueryScreen from '../../src/components/common/screens/QueryScreen.js';
import LetterForm from '../../src/components/letters/LetterForm.js';
import UnreadableDraftScreen from '../../src/components/letters/UnreadableDraftScreen.js';
import { useInitialLetterDraft } from '../../src/hooks/letters/useLetterDraft.js';

export default function LetterFormRoute() {
  const { childId } = useLocalSearchParams();
  return (
    <ManagedChildScreen childId={childId}>
      {(child) => <DraftLoader key={child.id} child={child} />}
    </ManagedChildScreen>
  );
}

function DraftLoader({ child }) {
  const draftQuery = useInitialLetterDraft(child.id);
  if (draftQuery.error?.code === 'draft_unreadable') {
    return <UnreadableDraftScreen childId={child.id} onReload={draftQuery.refetch} />;
  }
  return (
    <QueryScreen query={draftQuery}>
      {(draft) => <LetterForm child={child} initialDraft={draft} />}
    </QueryScreen>
  );
}
