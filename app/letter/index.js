import ChildScreen from '../../src/components/children/ChildScreen.js';
import LetterList from '../../src/components/letters/LetterList.js';

export default function LettersRoute() {
  return <ChildScreen>{(child) => <LetterList child={child} />}</ChildScreen>;
}
