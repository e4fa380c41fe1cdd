import { useTranslation } from 'react-i18next';
import AccountForm from '../src/components/account/AccountForm.js';
import AccountScreen from '../src/components/account/AccountScreen.js';

export default function AccountRoute() {
  const { t } = useTranslation();
  return (
    <AccountScreen title={t('account.title')}>
      {(account) => <AccountForm key={account.id} account={account} />}
    </AccountScreen>
  );
}
