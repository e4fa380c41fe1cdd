import { useLocalSearchParams } from 'expo-router';
import ManagedChildScreen from '../../src/components/children/ManagedChildScreen.js';
import MergeForm from '../../src/components/siblings/MergeForm.js';

export default function MergeChildrenRoute() {
  const { childId } = useLocalSearchParams();
  return (
    <ManagedChildScreen childId={childId}>
      {(child) => <MergeForm child={child} />}
    </ManagedChildScreen>
  );
}
