import { useLocalSearchParams } from 'expo-router';
import ChildScreen from '../../src/components/children/ChildScreen.js';
import QueryScreen from '../../src/components/common/screens/QueryScreen.js';
import LetterDetail from '../../src/components/letters/LetterDetail.js';
import { useLetter } from '../../src/hooks/letters/useLetters.js';

export default function LetterRoute() {
  const { id } = useLocalSearchParams();
  const letterQuery = useLetter(id);

  return (
    <QueryScreen query={letterQuery}>
      {(letter) => (
        <ChildScreen childId={letter.childId}>
          {(child) => <LetterDetail child={child} letter={letter} />}
        </ChildScreen>
      )}
    </QueryScreen>
  );
}
