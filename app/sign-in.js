import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import CodeForm from '../src/components/account/CodeForm.js';
import EmailForm from '../src/components/account/EmailForm.js';
import { useSetting } from '../src/hooks/settings/useSettings.js';

export default function SignInRoute() {
  const { intent } = useLocalSearchParams();
  const expiredSessionEmail = useSetting('expiredSessionEmail');
  const [typedEmail, setTypedEmail] = useState(null);
  const [codeRecipient, setCodeRecipient] = useState(null);

  return codeRecipient ? (
    <CodeForm
      email={codeRecipient}
      shouldEnableSync={intent === 'sync'}
      onChangeEmail={() => setCodeRecipient(null)}
    />
  ) : (
    <EmailForm
      email={typedEmail ?? expiredSessionEmail ?? ''}
      isSessionExpired={Boolean(expiredSessionEmail)}
      onChangeEmail={setTypedEmail}
      onCodeSent={setCodeRecipient}
    />
  );
}
