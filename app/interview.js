import ChildScreen from '../src/components/children/ChildScreen.js';
import InterviewScreen from '../src/components/questions/InterviewScreen.js';

export default function InterviewRoute() {
  return <ChildScreen>{(child) => <InterviewScreen child={child} />}</ChildScreen>;
}
