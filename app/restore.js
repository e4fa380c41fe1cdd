import { useTranslation } from 'react-i18next';
import RestorePreview from '../src/components/backup/RestorePreview.js';
import RestoreResult from '../src/components/backup/RestoreResult.js';
import Button from '../src/components/common/controls/Button.js';
import FooterBar from '../src/components/common/screens/FooterBar.js';
import ScrollScreen from '../src/components/common/screens/ScrollScreen.js';
import MessageView from '../src/components/common/status/MessageView.js';
import ProgressPanel from '../src/components/common/status/ProgressPanel.js';
import { useBackupRestore } from '../src/hooks/backup/useBackupRestore.js';

export default function RestoreRoute() {
  const { t } = useTranslation();
  const { openMutation, restoreMutation } = useBackupRestore();
  const backup = openMutation.data;
  if (restoreMutation.isSuccess) return <RestoreResult />;

  function renderAction() {
    if (openMutation.isPending) {
      return <ProgressPanel label={t('restore.opening')} mutation={openMutation} />;
    }
    if (restoreMutation.isPending) {
      return <ProgressPanel label={t('restore.running')} mutation={restoreMutation} />;
    }
    if (backup?.changes.hasChanges) {
      return <Button label={t('restore.submit')} onPress={() => restoreMutation.mutate(backup)} />;
    }
    const label = t(backup ? 'restore.chooseOtherFile' : 'restore.chooseFile');
    return <Button label={label} onPress={openMutation.mutate} />;
  }

  return (
    <ScrollScreen title={t('restore.title')} footer={<FooterBar>{renderAction()}</FooterBar>}>
      {backup ? (
        <RestorePreview backup={backup} />
      ) : (
        <MessageView
          icon="archive-outline"
          title={t('restore.introTitle')}
          message={t('restore.intro')}
        />
      )}
    </ScrollScreen>
  );
}
