import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import Notice from '../common/status/Notice.js';

export default function MissingKeyNotice({ message }) {
  const { t } = useTranslation();

  return (
    <Notice
      icon="key-outline"
      color="warning"
      message={message}
      action={{ label: t('recoveryCode.enter'), onPress: () => router.navigate('/letter/recover') }}
    />
  );
}
