import { useTranslation } from 'react-i18next';
import TextField from '../common/forms/TextField.js';

/** Takes the props of `TextField`. */
export default function DisplayNameField(props) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.displayName')}
      hint={t('account.displayNameHint')}
      autoCapitalize="words"
      enterKeyHint="done"
      {...props}
    />
  );
}
