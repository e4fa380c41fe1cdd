import ManagedChildScreen from '../../src/components/children/ManagedChildScreen.js';
import YearbookForm from '../../src/components/yearbooks/YearbookForm.js';

export default function YearbookFormRoute() {
  return <ManagedChildScreen>{(child) => <YearbookForm child={child} />}</ManagedChildScreen>;
}
