import { useAccount } from '../../../hooks/account/useAccount.js';
import { useCreateInvite } from '../../../hooks/family/useInvites.js';
import InviteForm from './InviteForm.js';
import InviteResult from './InviteResult.js';
import SharingSignInScreen from './SharingSignInScreen.js';

/** Sign-in, the form, and then the new invite. */
export default function InviteFlow({ child }) {
  const account = useAccount();
  const createMutation = useCreateInvite();

  if (createMutation.isSuccess) return <InviteResult invite={createMutation.data} />;
  if (account) return <InviteForm child={child} account={account} mutation={createMutation} />;
  return <SharingSignInScreen child={child} account={account} />;
}
