import { useLocalSearchParams } from 'expo-router';
import QueryScreen from '../../src/components/common/screens/QueryScreen.js';
import PrintShopForm from '../../src/components/yearbooks/PrintShopForm.js';
import { useYearbook } from '../../src/hooks/useYearbooks.js';

export default function YearbookShopRoute() {
  const { id } = useLocalSearchParams();

  return (
    <QueryScreen query={useYearbook(id)}>
      {(yearbook) => <PrintShopForm yearbook={yearbook} />}
    </QueryScreen>
  );
}
