import { useTranslation } from 'react-i18next';
import { useRecoveryState } from '../../hooks/letters/useLetters.js';
import ListRow from '../common/lists/ListRow.js';

/** The row in Settings. Renders nothing while the journal has no letters. */
export default function RecoveryCodeRow() {
  const { t } = useTranslation();
  const { code, keylessLetterCount } = useRecoveryState().data ?? {};
  if (!code && !keylessLetterCount) return null;

  return (
    <ListRow
      icon="key-outline"
      color={keylessLetterCount > 0 ? 'warning' : 'accent'}
      title={t('recoveryCode.rowTitle')}
      subtitle={t(keylessLetterCount > 0 ? 'recoveryCode.rowMissing' : 'recoveryCode.rowHint')}
      href={code ? '/letter/recovery-code' : '/letter/recover'}
    />
  );
}
