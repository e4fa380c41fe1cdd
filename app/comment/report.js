import { useLocalSearchParams } from 'expo-router';
import QueryScreen from '../../src/components/common/screens/QueryScreen.js';
import ReportForm from '../../src/components/reports/ReportForm.js';
import { useComment } from '../../src/hooks/useFeedback.js';

export default function CommentReportRoute() {
  const { commentId = '' } = useLocalSearchParams();
  const commentQuery = useComment(commentId);
  return (
    <QueryScreen query={commentQuery}>
      {({ memoryId, body }) => (
        <ReportForm memoryId={memoryId} commentId={commentId} label={body} />
      )}
    </QueryScreen>
  );
}
