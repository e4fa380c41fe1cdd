import ChildScreen from '../src/components/children/ChildScreen.js';
import OnThisDayScreen from '../src/components/onThisDay/OnThisDayScreen.js';

export default function OnThisDayRoute() {
  return <ChildScreen>{(child) => <OnThisDayScreen child={child} />}</ChildScreen>;
}
