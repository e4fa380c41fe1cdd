import { useLocalSearchParams } from 'expo-router';
import DeleteChildScreen from '../../src/components/children/DeleteChildScreen.js';
import ManagedChildScreen from '../../src/components/children/ManagedChildScreen.js';
import PrimaryOwnerOnlyScreen from '../../src/components/children/PrimaryOwnerOnlyScreen.js';

export default function DeleteChildRoute() {
  const { childId } = useLocalSearchParams();
  return (
    <ManagedChildScreen childId={childId}>
      {(child) =>
        child.canDelete ? (
          <DeleteChildScreen child={child} />
        ) : (
          <PrimaryOwnerOnlyScreen child={child} />
        )
      }
    </ManagedChildScreen>
  );
}
