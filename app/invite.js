import { useLocalSearchParams } from 'expo-router';
import ManagedChildScreen from '../src/components/children/ManagedChildScreen.js';
import InviteFlow from '../src/components/family/invites/InviteFlow.js';

export default function InviteRoute() {
  const { childId } = useLocalSearchParams();
  return (
    <ManagedChildScreen childId={childId}>
      {(child) => <InviteFlow key={child.id} child={child} />}
    </ManagedChildScreen>
  );
}
