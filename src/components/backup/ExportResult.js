import { useTranslation } from 'react-i18next';
import { useConfirmBackupSaved } from '../../hooks/useBackupStatus.js';
import { navigateBack } from '../../utils/navigation.js';
import Button from '../common/Button.js';
import FooterBar from '../common/FooterBar.js';
import MessageView from '../common/MessageView.js';
import ScrollScreen from '../common/ScrollScreen.js';
import RecoveryCodeCard from '../letters/RecoveryCodeCard.js';

export default function ExportResult({ archive, onShare }) {
  const { t } = useTranslation();
  const confirmMutation = useConfirmBackupSaved();
  const { format, isBackup } = archive;

  const footer = (
    <FooterBar>
      <Button
        label={t(isBackup ? 'export.confirmSaved' : 'common.done')}
        onPress={isBackup ? () => confirmMutation.mutate(archive) : navigateBack}
      />
    </FooterBar>
  );

  return (
    <ScrollScreen title={t('export.title')} footer={footer}>
      <MessageView
        icon="checkmark"
        color="success"
        title={t('export.ready')}
        message={t('export.readyHint', { context: format })}
        action={{
          variant: 'secondary',
          icon: 'share-outline',
          label: t('export.share'),
          onPress: onShare,
        }}
      />
      {format === 'json' && <RecoveryCodeCard />}
    </ScrollScreen>
  );
}
