import { useLocalSearchParams } from 'expo-router';
import QueryScreen from '../../src/components/common/screens/QueryScreen.js';
import YearbookDetail from '../../src/components/yearbooks/YearbookDetail.js';
import { useYearbook } from '../../src/hooks/useYearbooks.js';

export default function YearbookRoute() {
  const { id } = useLocalSearchParams();
  const yearbookQuery = useYearbook(id);

  return (
    <QueryScreen query={yearbookQuery}>
      {(yearbook) => <YearbookDetail yearbook={yearbook} />}
    </QueryScreen>
  );
}
