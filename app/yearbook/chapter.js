import { useLocalSearchParams } from 'expo-router';
import QueryScreen from '../../src/components/common/screens/QueryScreen.js';
import ChapterForm from '../../src/components/yearbooks/ChapterForm.js';
import { useInitialChapter } from '../../src/hooks/useYearbooks.js';

export default function YearbookChapterRoute() {
  const { id, month } = useLocalSearchParams();
  const chapterQuery = useInitialChapter(id, Number(month));

  return (
    <QueryScreen query={chapterQuery}>{(chapter) => <ChapterForm chapter={chapter} />}</QueryScreen>
  );
}
