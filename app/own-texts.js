import { useLocalSearchParams } from 'expo-router';
import ChildScreen from '../src/components/children/ChildScreen.js';
import OwnTextsScreen from '../src/components/family/OwnTextsScreen.js';

export default function OwnTextsRoute() {
  const { childId } = useLocalSearchParams();
  return <ChildScreen childId={childId}>{(child) => <OwnTextsScreen child={child} />}</ChildScreen>;
}
