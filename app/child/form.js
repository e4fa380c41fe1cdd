import { useLocalSearchParams } from 'expo-router';
import ChildForm from '../../src/components/children/ChildForm.js';
import ManagedChildScreen from '../../src/components/children/ManagedChildScreen.js';

export default function ChildFormRoute() {
  const { childId } = useLocalSearchParams();
  if (!childId) return <ChildForm />;
  return (
    <ManagedChildScreen childId={childId}>
      {(child) => <ChildForm child={child} />}
    </ManagedChildScreen>
  );
}
