import { useLocalSearchParams } from 'expo-router';
import ManagedChildScreen from '../src/components/children/ManagedChildScreen.js';
import SharingSignInScreen from '../src/components/family/invites/SharingSignInScreen.js';
import SiblingMembersForm from '../src/components/family/invites/SiblingMembersForm.js';
import { useAccount } from '../src/hooks/account/useAccount.js';

export default function SiblingMembersRoute() {
  const { childId } = useLocalSearchParams();
  const account = useAccount();
  const Content = account ? SiblingMembersForm : SharingSignInScreen;
  return (
    <ManagedChildScreen childId={childId}>
      {(child) => <Content key={child.id} child={child} account={account} />}
    </ManagedChildScreen>
  );
}
