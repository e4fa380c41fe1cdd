import { useLocalSearchParams } from 'expo-router';
import QueryScreen from '../../src/components/common/screens/QueryScreen.js';
import CommentsScreen from '../../src/components/feedback/CommentsScreen.js';
import { useMemory } from '../../src/hooks/memories/useMemories.js';

export default function CommentsRoute() {
  const { memoryId = '', intent } = useLocalSearchParams();
  const memoryQuery = useMemory(memoryId);
  return (
    <QueryScreen query={memoryQuery}>
      {(memory) => <CommentsScreen memory={memory} isWriting={intent === 'write'} />}
    </QueryScreen>
  );
}
