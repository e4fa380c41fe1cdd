import { useLocalSearchParams } from 'expo-router';
import ManagedChildScreen from '../../src/components/children/ManagedChildScreen.js';
import QueryScreen from '../../src/components/common/screens/QueryScreen.js';
import RecapSentenceForm from '../../src/components/recaps/RecapSentenceForm.js';
import RecapStoryForm from '../../src/components/recaps/RecapStoryForm.js';
import { useRecap } from '../../src/hooks/recaps/useRecaps.js';

export default function RecapFormRoute() {
  const { id, intent } = useLocalSearchParams();
  const recapQuery = useRecap(id);

  return (
    <QueryScreen query={recapQuery}>
      {(recap) => (
        <ManagedChildScreen childId={recap.childId}>
          {(child) =>
            intent === 'sentence' ? (
              <RecapSentenceForm child={child} recap={recap} />
            ) : (
              <RecapStoryForm child={child} recap={recap} isReview={intent === 'review'} />
            )
          }
        </ManagedChildScreen>
      )}
    </QueryScreen>
  );
}
