import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import AccountForm from '../src/components/account/AccountForm.js';
import MessageView from '../src/components/common/MessageView.js';
import ScrollScreen from '../src/components/common/ScrollScreen.js';
import { useAccount } from '../src/hooks/useAccount.js';

export default function AccountRoute() {
  const { t } = useTranslation();
  const account = useAccount();
  if (account) return <AccountForm key={account.id} account={account} />;

  return (
    <ScrollScreen title={t('account.title')}>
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
