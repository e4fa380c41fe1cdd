import ChildScreen from '../../src/components/children/ChildScreen.js';
import MilestonesScreen from '../../src/components/milestones/MilestonesScreen.js';

export default function MilestonesRoute() {
  return <ChildScreen>{(child) => <MilestonesScreen child={child} />}</ChildScreen>;
}
