import { useLocalSearchParams } from 'expo-router';
import DeleteChildScreen from '../../src/components/children/DeleteChildScreen.js';
import ManagedChildScreen from '../../src/components/children/ManagedChildScreen.js';

export default function DeleteChildRoute() {
  const { childId } = useLocalSearchParams();
  return (
    <ManagedChildScreen childId={childId}>
      {(child) => <DeleteChildScreen child={child} />}
    </ManagedChildScreen>
  );
}
