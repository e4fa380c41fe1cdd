import { useTranslation } from 'react-i18next';
import { useRequestSignInCode } from '../../hooks/account/useSignIn.js';
import Button from '../common/controls/Button.js';
import FormIntroduction from '../common/forms/FormIntroduction.js';
import FormScreen from '../common/forms/FormScreen.js';
import EmailField from './EmailField.js';

export default function EmailForm({ email, isSessionExpired, onChangeEmail, onCodeSent }) {
  const { t } = useTranslation();
  const requestMutation = useRequestSignInCode();
  const requestCode = () =>
    requestMutation.mutate(email, { onSuccess: (recipient) => onCodeSent(recipient) });

  return (
    <FormScreen
      title={t('signIn.title')}
      footer={
        <Button
          label={t('signIn.sendCode')}
          isLoading={requestMutation.isPending}
          onPress={requestCode}
        />
      }
    >
      <FormIntroduction
        icon="mail-outline"
        title={t(isSessionExpired ? 'signIn.expiredHeading' : 'signIn.emailHeading')}
        message={t(isSessionExpired ? 'signIn.expiredMessage' : 'signIn.emailMessage')}
      />
      <EmailField
        label={t('signIn.email')}
        hint={!isSessionExpired && t('signIn.emailHint')}
        mutation={requestMutation}
        value={email}
        onChangeText={onChangeEmail}
        onSubmitEditing={requestCode}
      />
    </FormScreen>
  );
}
