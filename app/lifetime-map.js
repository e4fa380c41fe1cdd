import ChildScreen from '../src/components/children/ChildScreen.js';
import LifetimeMapScreen from '../src/components/lifetimeMap/LifetimeMapScreen.js';

export default function LifetimeMapRoute() {
  return <ChildScreen>{(child) => <LifetimeMapScreen child={child} />}</ChildScreen>;
}
