import ChildScreen from '../../src/components/children/ChildScreen.js';
import RecapList from '../../src/components/recaps/RecapList.js';

export default function RecapsRoute() {
  return <ChildScreen>{(child) => <RecapList child={child} />}</ChildScreen>;
}
