import { useLocalSearchParams } from 'expo-router';
import ChildScreen from '../../src/components/children/ChildScreen.js';
import QueryScreen from '../../src/components/common/screens/QueryScreen.js';
import MemoryDetail from '../../src/components/memories/MemoryDetail.js';
import { useMemory } from '../../src/hooks/memories/useMemories.js';

export default function MemoryRoute() {
  const { id } = useLocalSearchParams();
  const memoryQuery = useMemory(id);

  return (
    <QueryScreen query={memoryQuery}>
      {(memory) => (
        <ChildScreen childId={memory.childId}>
          {(child) => <MemoryDetail child={child} memory={memory} />}
        </ChildScreen>
      )}
    </QueryScreen>
  );
}
