import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/common/useDiscardGuard.js';
import { useSaveRecapSentence } from '../../hooks/recaps/useRecaps.js';
import Button from '../common/controls/Button.js';
import FormScreen from '../common/forms/FormScreen.js';
import TextField from '../common/forms/TextField.js';
import RecapCollage from './RecapCollage.js';
import RecapHeading from './RecapHeading.js';

/** Asks for one sentence about a week without words, with its pictures as a reminder. */
export default function RecapSentenceForm({ child, recap }) {
  const { t } = useTranslation();
  const [sentence, setSentence] = useState('');
  const saveMutation = useSaveRecapSentence();
  const { closeForm } = useDiscardGuard(sentence !== '');

  function updateSentence(text) {
    saveMutation.clearError();
    setSentence(text);
  }

  return (
    <FormScreen
      title={t('recaps.addSentence')}
      footer={
        <Button
          label={t('common.save')}
          isLoading={saveMutation.isSubmitted}
          onPress={() => saveMutation.mutate({ recap, sentence }, { onSuccess: closeForm })}
        />
      }
    >
      <RecapHeading child={child} recap={recap} variant="heading" />
      <TextField
        multiline
        label={t('recaps.sentence')}
        hint={t('recaps.sentenceHint')}
        value={sentence}
        error={saveMutation.getFieldError('sentence')}
        onChangeText={updateSentence}
      />
      <RecapCollage items={recap.collageItems} isRounded />
    </FormScreen>
  );
}
