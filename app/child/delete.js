import { useLocalSearchParams } from 'expo-router';
import DeleteChildForm from '../../src/components/children/DeleteChildForm.js';
import ManagedChildScreen from '../../src/components/children/ManagedChildScreen.js';

export default function DeleteChildRoute() {
  const { childId } = useLocalSearchParams();
  return (
    <ManagedChildScreen childId={childId}>
      {(child) => <DeleteChildForm child={child} />}
    </ManagedChildScreen>
  );
}
