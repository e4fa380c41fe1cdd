import { SIGN_IN_CODE_LENGTH } from '@minnebo/domain/requestSchemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCodeVerification, useRequestSignInCode } from '../../hooks/account/useSignIn.js';
import { getErrorMessage } from '../../utils/errors.js';
import Button from '../common/controls/Button.js';
import FormIntroduction from '../common/forms/FormIntroduction.js';
import FormScreen from '../common/forms/FormScreen.js';
import CodeField from './CodeField.js';

export default function CodeForm({ email, shouldEnableSync, onChangeEmail }) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const verification = useCodeVerification({ email, shouldEnableSync });
  const requestMutation = useRequestSignInCode();
  const error = requestMutation.error ?? verification.error;

  function changeCode(text) {
    setCode(text);
    requestMutation.reset();
    verification.handleCodeChange(text);
  }

  function resendCode() {
    changeCode('');
    requestMutation.mutate(email);
  }

  return (
    <FormScreen
      title={t('signIn.title')}
      footer={
        <Button
          label={t(verification.isFetchingJournal ? 'signIn.fetchingJournal' : 'signIn.submit')}
          isLoading={verification.isVerifying}
          onPress={() => verification.submitCode(code)}
        />
      }
    >
      <FormIntroduction
        icon="keypad-outline"
        title={t('signIn.codeHeading')}
        message={t('signIn.codeMessage', { email, length: SIGN_IN_CODE_LENGTH })}
      />
      <CodeField
        label={t('signIn.code')}
        hint={t(requestMutation.isSuccess ? 'signIn.codeResent' : 'signIn.codeHint')}
        error={error && getErrorMessage(t, error)}
        value={code}
        autoFocus
        onChangeText={changeCode}
      />
      <View style={styles.actions}>
        <Button
          variant="text"
          label={t('signIn.resendCode')}
          isLoading={requestMutation.isPending}
          disabled={verification.isVerifying}
          onPress={resendCode}
        />
        <Button
          variant="text"
          label={t('signIn.changeEmail')}
          disabled={verification.isVerifying}
          onPress={onChangeEmail}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
