import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSaveExport } from '../../hooks/backup/useBackupExport.js';
import { useConfirmBackupSaved } from '../../hooks/backup/useBackupStatus.js';
import { useDirectorySaving } from '../../hooks/backup/useDirectorySaving.js';
import { navigateBack } from '../../utils/navigation.js';
import { SPACING } from '../../utils/theme.js';
import Button from '../common/controls/Button.js';
import ScrollScreen from '../common/screens/ScrollScreen.js';
import MessageView from '../common/status/MessageView.js';
import Notice from '../common/status/Notice.js';
import RecoveryCodeCard from '../letters/RecoveryCodeCard.js';

export default function ExportResult({ archive, onShare, onContinue }) {
  const { t } = useTranslation();
  const confirmMutation = useConfirmBackupSaved();
  const saveMutation = useSaveExport();
  const { canSaveToDirectory } = useDirectorySaving();
  const { format, isBackup, partNumber, partCount } = archive;
  const isLastPart = partNumber === partCount;

  function getFinalAction() {
    if (!isLastPart) return { label: t('export.confirmPartSaved'), onPress: onContinue };
    if (!isBackup) return { label: t('common.done'), onPress: navigateBack };
    return {
      label: t(partCount > 1 ? 'export.confirmAllSaved' : 'export.confirmSaved'),
      onPress: () => confirmMutation.mutate(archive),
    };
  }

  return (
    <ScrollScreen title={t('export.title')}>
      <MessageView
        icon="checkmark"
        color="success"
        title={t(partCount > 1 ? 'export.partReady' : 'export.ready', { partNumber, partCount })}
        message={t('export.readyHint', { context: format })}
      >
        <View style={styles.actions}>
          {canSaveToDirectory && (
            <Button
              icon="folder-outline"
              label={t(saveMutation.isPending ? 'export.saving' : 'export.saveToDirectory')}
              isLoading={saveMutation.isPending}
              onPress={() => saveMutation.mutate(archive)}
            />
          )}
          <Button
            variant={canSaveToDirectory ? 'secondary' : 'primary'}
            icon="share-outline"
            label={t(canSaveToDirectory ? 'export.share' : 'export.saveOrShare')}
            disabled={saveMutation.isPending}
            onPress={onShare}
          />
        </View>
      </MessageView>
      {isLastPart && format === 'json' && <RecoveryCodeCard />}
      {!isLastPart && <Notice message={t('export.nextPartHint')} />}
      {/* In a footer, this would be the only button visible on a small screen. */}
      <Button variant="secondary" {...getFinalAction()} disabled={saveMutation.isPending} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.sm } });
