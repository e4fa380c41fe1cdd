import { useTranslation } from 'react-i18next';
import { useRequestEmailChange } from '../../hooks/account/useAccount.js';
import { NO_ERROR_DIALOG } from '../../hooks/common/useServiceMutation.js';
import Button from '../common/controls/Button.js';
import FormIntroduction from '../common/forms/FormIntroduction.js';
import FormScreen from '../common/forms/FormScreen.js';
import EmailField from './EmailField.js';

export default function NewEmailForm({ currentEmail, email, onChangeEmail, onCodesSent }) {
  const { t } = useTranslation();
  const requestMutation = useRequestEmailChange(NO_ERROR_DIALOG);
  const requestCodes = () =>
    requestMutation.mutate(email, { onSuccess: (newEmail) => onCodesSent(newEmail) });

  return (
    <FormScreen
      title={t('emailChange.title')}
      footer={
        <Button
          label={t('emailChange.sendCodes')}
          isLoading={requestMutation.isPending}
          onPress={requestCodes}
        />
      }
    >
      <FormIntroduction
        icon="mail-outline"
        title={t('emailChange.emailHeading')}
        message={t('emailChange.emailMessage', { email: currentEmail })}
      />
      <EmailField
        label={t('emailChange.email')}
        hint={t('emailChange.emailHint')}
        mutation={requestMutation}
        value={email}
        onChangeText={onChangeEmail}
        onSubmitEditing={requestCodes}
      />
    </FormScreen>
  );
}
