import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequestEmailChange, useVerifyEmailChange } from '../../hooks/account/useAccount.js';
import { showSnackbar } from '../../store/snackbar.js';
import { navigateBack } from '../../utils/navigation.js';
import Button from '../common/controls/Button.js';
import FormIntroduction from '../common/forms/FormIntroduction.js';
import FormScreen from '../common/forms/FormScreen.js';
import CodeField from './CodeField.js';

const EMPTY_CODES = { currentCode: '', newCode: '' };

export default function EmailChangeCodesForm({ currentEmail, newEmail, onChangeEmail }) {
  const { t } = useTranslation();
  const [codes, setCodes] = useState(EMPTY_CODES);
  const requestMutation = useRequestEmailChange();
  const verifyMutation = useVerifyEmailChange();
  const emailsByField = { currentCode: currentEmail, newCode: newEmail };

  function changeCodes(changedCodes) {
    verifyMutation.clearError();
    setCodes((previousCodes) => ({ ...previousCodes, ...changedCodes }));
  }

  function resendCodes() {
    changeCodes(EMPTY_CODES);
    requestMutation.mutate(newEmail);
  }

  function closeForm() {
    showSnackbar(t('emailChange.changed'));
    navigateBack();
  }

  return (
    <FormScreen
      title={t('emailChange.title')}
      footer={
        <Button
          label={t('emailChange.submit')}
          isLoading={verifyMutation.isSubmitted}
          onPress={() =>
            verifyMutation.mutate({ email: newEmail, ...codes }, { onSuccess: closeForm })
          }
        />
      }
    >
      <FormIntroduction
        icon="keypad-outline"
        title={t('emailChange.codesHeading')}
        message={t(
          requestMutation.isSuccess ? 'emailChange.codesResent' : 'emailChange.codesMessage',
        )}
      />
      {Object.entries(emailsByField).map(([field, email]) => (
        <CodeField
          key={field}
          label={t('emailChange.code', { email })}
          error={verifyMutation.getFieldError(field)}
          value={codes[field]}
          onChangeText={(code) => changeCodes({ [field]: code })}
        />
      ))}
      <View style={styles.actions}>
        <Button
          variant="text"
          label={t('emailChange.resendCodes')}
          isLoading={requestMutation.isPending}
          onPress={resendCodes}
        />
        <Button variant="text" label={t('emailChange.editEmail')} onPress={onChangeEmail} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
