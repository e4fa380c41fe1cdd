import ManagedChildScreen from '../../src/components/children/ManagedChildScreen.js';
import YearbookList from '../../src/components/yearbooks/YearbookList.js';

export default function YearbooksRoute() {
  return <ManagedChildScreen>{(child) => <YearbookList child={child} />}</ManagedChildScreen>;
}
