import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAcknowledgeLostFiles } from '../../hooks/storage/useStorage.js';
import Notice from '../common/status/Notice.js';

export default function LostFilesNotice({ fileCount }) {
  const { t } = useTranslation();
  const acknowledgeMutation = useAcknowledgeLostFiles();

  function showLostFiles() {
    acknowledgeMutation.mutate();
    router.navigate('/storage');
  }

  return (
    <Notice
      icon="alert-circle-outline"
      color="danger"
      message={t('storage.lostBanner', { count: fileCount })}
      action={{ label: t('storage.showLost'), onPress: showLostFiles }}
    />
  );
}
