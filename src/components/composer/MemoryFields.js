import { useTranslation } from 'react-i18next';
import { useHasLargeText } from '../../hooks/common/useHasLargeText.js';
import { useTitleSuggestion } from '../../hooks/composer/useTitleSuggestion.js';
import TextField from '../common/forms/TextField.js';

export default function MemoryFields({ child, editor }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const setTypedTitle = useTitleSuggestion(editor);
  const { memory } = editor.draft;
  const { getFieldError } = editor.saveMutation;
  const isBodyFirst = memory.kind === 'text' || memory.kind === 'quote';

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
        multiline={hasLargeText}
        submitBehavior="blurAndSubmit"
        label={t('composer.title')}
        placeholder={t('composer.titlePlaceholder')}
        hint={memory.titleSuggested ? t('composer.suggestedTitleHint') : null}
        selectTextOnFocus={memory.titleSuggested}
        value={memory.title}
        error={getFieldError('title')}
        onChangeText={setTypedTitle}
      />
      {!isBodyFirst && bodyField}
    </>
  );
}
