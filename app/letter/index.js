import ManagedChildScreen from '../../src/components/children/ManagedChildScreen.js';
import LetterList from '../../src/components/letters/LetterList.js';

export default function LettersRoute() {
  return <ManagedChildScreen>{(child) => <LetterList child={child} />}</ManagedChildScreen>;
}
