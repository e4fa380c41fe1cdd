import { useLocalSearchParams } from 'expo-router';
import ChildScreen from '../../src/components/children/ChildScreen.js';
import QueryScreen from '../../src/components/common/screens/QueryScreen.js';
import TransferForm from '../../src/components/siblings/TransferForm.js';
import { useTransferSource } from '../../src/hooks/siblings/useSiblings.js';

export default function TransferMemoryRoute() {
  const { memoryId } = useLocalSearchParams();

  return (
    <QueryScreen query={useTransferSource(memoryId)}>
      {(memory) => (
        <ChildScreen childId={memory.childId}>
          {(child) => <TransferForm memory={memory} sourceChild={child} />}
        </ChildScreen>
      )}
    </QueryScreen>
  );
}
