import { useLocalSearchParams } from 'expo-router';
import QueryScreen from '../src/components/common/QueryScreen.js';
import ReportForm from '../src/components/report/ReportForm.js';
import { useMemory } from '../src/hooks/useMemories.js';

export default function ReportRoute() {
  const { memoryId = '' } = useLocalSearchParams();
  const memoryQuery = useMemory(memoryId);
  return (
    <QueryScreen query={memoryQuery}>{(memory) => <ReportForm memory={memory} />}</QueryScreen>
  );
}
