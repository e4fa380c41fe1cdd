import { useLocalSearchParams } from 'expo-router';
import QueryScreen from '../../src/components/common/screens/QueryScreen.js';
import CoverForm from '../../src/components/yearbooks/CoverForm.js';
import { useInitialYearbook } from '../../src/hooks/useYearbooks.js';

export default function YearbookCoverRoute() {
  const { id } = useLocalSearchParams();
  const yearbookQuery = useInitialYearbook(id);

  return (
    <QueryScreen query={yearbookQuery}>
      {(yearbook) => <CoverForm yearbook={yearbook} />}
    </QueryScreen>
  );
}
