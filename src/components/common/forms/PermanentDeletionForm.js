import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import TextCard from '../cards/TextCard.js';
import Button from '../controls/Button.js';
import ListRow from '../lists/ListRow.js';
import ListSection from '../lists/ListSection.js';
import FormScreen from './FormScreen.js';
import TextField from './TextField.js';

/**
 * Warns, offers an export, and asks the user to type `expectedText`. `alternative` precedes the
 * warning, which fills a small screen, and `children` follow it.
 */
export default function PermanentDeletionForm({
  title,
  alternative,
  warningTitle,
  warning,
  submitLabel,
  expectedText,
  mutation,
  onSubmit,
  children,
}) {
  const { t } = useTranslation();
  const [confirmationText, setConfirmationText] = useState('');

  return (
    <FormScreen
      title={title}
      footer={
        <Button
          variant="danger"
          label={submitLabel ?? t('deletion.submit')}
          isLoading={mutation.isPending}
          onPress={() => onSubmit(confirmationText)}
        />
      }
    >
      {alternative}
      <TextCard
        icon="warning-outline"
        color="danger"
        title={warningTitle ?? t('deletion.warningTitle')}
        text={warning}
      />
      {children}
      <ListSection>
        <ListRow
          icon="download-outline"
          title={t('deletion.exportFirst')}
          subtitle={t('deletion.exportHint')}
          href="/export"
        />
      </ListSection>
      <TextField
        label={t('deletion.confirmationLabel', { expectedText })}
        autoCorrect={false}
        value={confirmationText}
        error={mutation.getFieldError('confirmationText')}
        onChangeText={setConfirmationText}
      />
    </FormScreen>
  );
}
