import { SUGGESTED_DIGEST_FREQUENCY } from '@minnebo/domain/family/digest.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../../hooks/account/useAccount.js';
import { useAcceptInvite, useSignInToJoin } from '../../../hooks/family/useInvites.js';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../../../utils/theme.js';
import DisplayNameField from '../../account/DisplayNameField.js';
import AppText from '../../common/AppText.js';
import Button from '../../common/controls/Button.js';
import FormIntroduction from '../../common/forms/FormIntroduction.js';
import FormScreen from '../../common/forms/FormScreen.js';
import TextField from '../../common/forms/TextField.js';
import DigestField from '../DigestField.js';

export default function JoinForm({ initialCode }) {
  const { t } = useTranslation();
  const account = useAccount();
  const [code, setCode] = useState(initialCode);
  const [typedName, setTypedName] = useState(null);
  const [digestFrequency, setDigestFrequency] = useState(SUGGESTED_DIGEST_FREQUENCY);
  const signInMutation = useSignInToJoin();
  const joinMutation = useAcceptInvite();
  const displayName = typedName ?? account?.displayName ?? '';

  function changeField(setValue, text) {
    signInMutation.clearError();
    joinMutation.clearError();
    setValue(text);
  }

  function submitForm() {
    if (account) joinMutation.mutate({ code, displayName, digestFrequency });
    else signInMutation.mutate(code);
  }

  return (
    <FormScreen
      title={t('join.title')}
      footer={
        <Button
          label={t(account === null ? 'join.signIn' : 'join.submit')}
          disabled={account === undefined}
          isLoading={joinMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      <FormIntroduction
        icon="people-outline"
        title={t('join.heading')}
        message={t('join.message')}
      />
      <TextField
        label={t('invite.code')}
        hint={t('join.codeHint')}
        error={signInMutation.getFieldError('code') ?? joinMutation.getFieldError('code')}
        value={code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={(text) => changeField(setCode, text)}
        style={styles.code}
      />
      {account && (
        <>
          <DisplayNameField
            placeholder={t('join.namePlaceholder')}
            error={joinMutation.getFieldError('displayName')}
            value={displayName}
            onChangeText={(text) => changeField(setTypedName, text)}
            onSubmitEditing={submitForm}
          />
          <DigestField value={digestFrequency} onChange={setDigestFrequency} />
          <AppText variant="small" color="textMuted">
            {t('join.accountHint', { email: account.email })}
          </AppText>
        </>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: TEXT_VARIANTS.heading.fontSize,
    fontFamily: FONT_FAMILIES.semiBold,
    letterSpacing: 2,
  },
});
