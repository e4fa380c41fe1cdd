import { useLocalSearchParams } from 'expo-router';
import ChildScreen from '../../src/components/children/ChildScreen.js';
import OwnMemoriesScreen from '../../src/components/family/OwnMemoriesScreen.js';

export default function OwnMemoriesRoute() {
  const { childId } = useLocalSearchParams();
  return (
    <ChildScreen childId={childId}>{(child) => <OwnMemoriesScreen child={child} />}</ChildScreen>
  );
}
