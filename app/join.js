import { useLocalSearchParams } from 'expo-router';
import Screen from '../src/components/common/screens/Screen.js';
import JoinForm from '../src/components/family/invites/JoinForm.js';
import { useSetting } from '../src/hooks/settings/useSettings.js';

/** A link only fills in the code. Joining always takes a press. */
export default function JoinRoute() {
  const { code } = useLocalSearchParams();
  const pendingCode = useSetting('pendingInviteCode');
  if (pendingCode === undefined) return <Screen title="" />;
  return <JoinForm key={code} initialCode={String(code ?? pendingCode ?? '')} />;
}
