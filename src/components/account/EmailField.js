import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils/errors.js';
import TextField from '../common/forms/TextField.js';

/** Shows any error of `mutation` until the next edit. Takes the props of `TextField`. */
export default function EmailField({ mutation, onChangeText, ...props }) {
  const { t } = useTranslation();

  function changeText(text) {
    mutation.clearError();
    onChangeText(text);
  }

  return (
    <TextField
      error={mutation.error && getErrorMessage(t, mutation.error)}
      autoFocus
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      onChangeText={changeText}
      {...props}
    />
  );
}
