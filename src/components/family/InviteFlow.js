import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount.js';
import { useCreateInvite } from '../../hooks/useInvites.js';
import MessageView from '../common/MessageView.js';
import ScrollScreen from '../common/ScrollScreen.js';
import InviteForm from './InviteForm.js';
import InviteResult from './InviteResult.js';

/** Sign-in, the form, and then the new invite. */
export default function InviteFlow({ child }) {
  const { t } = useTranslation();
  const account = useAccount();
  const createMutation = useCreateInvite();

  if (createMutation.isSuccess) return <InviteResult invite={createMutation.data} />;
  if (account) return <InviteForm child={child} account={account} mutation={createMutation} />;

  // Signing in leaves sync off, so nothing is uploaded before the form has asked what to share.
  return (
    <ScrollScreen title={t('invite.title')}>
      {account === null && (
        <MessageView
          icon="people-outline"
          title={t('invite.signInTitle')}
          message={t('invite.signInMessage', { name: child.name })}
          action={{ label: t('signIn.title'), onPress: () => router.navigate('/sign-in') }}
        />
      )}
    </ScrollScreen>
  );
}
