import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AccountScreen from '../src/components/account/AccountScreen.js';
import EmailChangeCodesForm from '../src/components/account/EmailChangeCodesForm.js';
import NewEmailForm from '../src/components/account/NewEmailForm.js';

export default function ChangeEmailRoute() {
  const { t } = useTranslation();
  const [typedEmail, setTypedEmail] = useState('');
  const [newEmail, setNewEmail] = useState(null);

  return (
    <AccountScreen title={t('emailChange.title')}>
      {(account) =>
        newEmail ? (
          <EmailChangeCodesForm
            currentEmail={account.email}
            newEmail={newEmail}
            onChangeEmail={() => setNewEmail(null)}
          />
        ) : (
          <NewEmailForm
            currentEmail={account.email}
            email={typedEmail}
            onChangeEmail={setTypedEmail}
            onCodesSent={setNewEmail}
          />
        )
      }
    </AccountScreen>
  );
}
