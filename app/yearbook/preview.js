import { useLocalSearchParams } from 'expo-router';
import QueryScreen from '../../src/components/common/screens/QueryScreen.js';
import BookPreview from '../../src/components/yearbooks/BookPreview.js';
import { useYearbook } from '../../src/hooks/useYearbooks.js';

export default function YearbookPreviewRoute() {
  const { id, format } = useLocalSearchParams();

  return (
    <QueryScreen query={useYearbook(id)}>
      {(yearbook) => <BookPreview yearbook={yearbook} startsWithShopFormat={format === 'shop'} />}
    </QueryScreen>
  );
}
