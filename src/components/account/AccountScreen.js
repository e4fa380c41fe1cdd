import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/account/useAccount.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import MessageView from '../common/status/MessageView.js';

/** Renders the screen of `children(account)`, or offers to sign in. */
export default function AccountScreen({ title, children }) {
  const { t } = useTranslation();
  const account = useAccount();
  if (account) return children(account);

  return (
    <ScrollScreen title={title}>
      {account === null && (
        <MessageView
          icon="person-outline"
          title={t('account.signedOutTitle')}
          message={t('account.signedOutMessage')}
          action={{ label: t('signIn.title'), onPress: () => router.navigate('/sign-in') }}
        />
      )}
    </ScrollScreen>
  );
}
