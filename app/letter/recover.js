import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../src/components/common/AppText.js';
import TextCard from '../../src/components/common/cards/TextCard.js';
import Button from '../../src/components/common/controls/Button.js';
import FormScreen from '../../src/components/common/forms/FormScreen.js';
import TextField from '../../src/components/common/forms/TextField.js';
import { useRecoverLetters } from '../../src/hooks/letters/useLetters.js';
import { showSnackbar } from '../../src/store/snackbar.js';
import { navigateBack } from '../../src/utils/navigation.js';

export default function RecoverLettersRoute() {
  const { t } = useTranslation();
  const [typedCode, setTypedCode] = useState('');
  const recoverMutation = useRecoverLetters();

  function closeScreen({ letterCount, isCurrentCode }) {
    showSnackbar(t('recoveryCode.accepted', { count: letterCount }));
    if (isCurrentCode) navigateBack();
    else router.dismissTo('/letter/recovery-code?reason=replaced');
  }

  function updateTypedCode(text) {
    recoverMutation.clearError();
    setTypedCode(text);
  }

  const submitCode = () => recoverMutation.mutate(typedCode, { onSuccess: closeScreen });

  return (
    <FormScreen
      title={t('recoveryCode.enterTitle')}
      footer={
        <Button
          label={t('recoveryCode.submit')}
          isLoading={recoverMutation.isSubmitted}
          onPress={submitCode}
        />
      }
    >
      <AppText color="textMuted">{t('recoveryCode.enterIntroduction')}</AppText>
      <TextField
        label={t('recoveryCode.title')}
        hint={t('recoveryCode.enterHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        value={typedCode}
        error={recoverMutation.getFieldError('code')}
        onChangeText={updateTypedCode}
        onSubmitEditing={submitCode}
      />
      <TextCard
        icon="help-circle-outline"
        title={t('recoveryCode.lostTitle')}
        text={t('recoveryCode.lostText')}
      />
    </FormScreen>
  );
}
