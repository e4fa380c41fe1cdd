import { useTranslation } from 'react-i18next';
import { useUnconfirmedHidings } from '../../hooks/useHidings.js';
import { useTitleSuggestion } from '../../hooks/useTitleSuggestion.js';
import { useToday } from '../../hooks/useToday.js';
import DateField from '../common/DateField.js';
import Notice from '../common/Notice.js';
import TextField from '../common/TextField.js';
import PrivateSwitch from './PrivateSwitch.js';

export default function MemoryFields({ child, editor }) {
  const { t } = useTranslation();
  const today = useToday();
  const setTypedTitle = useTitleSuggestion(editor);
  const hidings = useUnconfirmedHidings(child.id);
  const { isNew, memory, initialMemory, rejectedCaptureDate } = editor.draft;
  const { getFieldError } = editor.saveMutation;
  const isBodyFirst = memory.kind === 'text' || memory.kind === 'quote';
  const wasShared = child.sharedCloud && !isNew && !initialMemory.isPrivate;

  const bodyField = (
    <TextField
      multiline
      label={t('composer.body', { context: memory.kind })}
      placeholder={t('composer.bodyPlaceholder', { context: memory.kind, name: child.name })}
      value={memory.body}
      error={getFieldError('body')}
      onChangeText={(body) => editor.updateMemory({ body })}
    />
  );

  return (
    <>
      {isBodyFirst && bodyField}
      <TextField
        label={t('composer.title')}
        placeholder={t('composer.titlePlaceholder')}
        hint={memory.titleSuggested ? t('composer.suggestedTitleHint') : null}
        selectTextOnFocus={memory.titleSuggested}
        value={memory.title}
        error={getFieldError('title')}
        onChangeText={setTypedTitle}
      />
      {rejectedCaptureDate && (
        <Notice
          icon="calendar-outline"
          color="warning"
          message={t(
            rejectedCaptureDate < child.birthDate
              ? 'composer.captureBeforeBirth'
              : 'composer.captureInFuture',
            { date: rejectedCaptureDate, name: child.name },
          )}
        />
      )}
      <DateField
        label={t('memory.date')}
        value={memory.date}
        minimumDate={child.birthDate}
        maximumDate={today}
        error={getFieldError('date')}
        onChange={editor.chooseDate}
      />
      {!isBodyFirst && bodyField}
      {(child.sharedCloud || initialMemory.isPrivate) && (
        <PrivateSwitch
          value={memory.isPrivate}
          isStillShared={wasShared || hidings.some(({ id }) => id === memory.id)}
          onChange={(isPrivate) => editor.updateMemory({ isPrivate })}
        />
      )}
    </>
  );
}
