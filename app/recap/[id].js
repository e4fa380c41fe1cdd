import { useLocalSearchParams } from 'expo-router';
import ChildScreen from '../../src/components/children/ChildScreen.js';
import QueryScreen from '../../src/components/common/screens/QueryScreen.js';
import RecapDetail from '../../src/components/recaps/RecapDetail.js';
import { useRecap } from '../../src/hooks/recaps/useRecaps.js';

export default function RecapRoute() {
  const { id } = useLocalSearchParams();
  const recapQuery = useRecap(id);

  return (
    <QueryScreen query={recapQuery}>
      {(recap) => (
        <ChildScreen childId={recap.childId}>
          {(child) => <RecapDetail child={child} recap={recap} />}
        </ChildScreen>
      )}
    </QueryScreen>
  );
}
