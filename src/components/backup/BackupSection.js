import { useTranslation } from 'react-i18next';
import { useLastBackup } from '../../hooks/backup/useBackupStatus.js';
import ListRow from '../common/lists/ListRow.js';
import ListSection from '../common/lists/ListSection.js';
import RowContent from '../common/lists/RowContent.js';
import RecoveryCodeRow from '../letters/RecoveryCodeRow.js';

export default function BackupSection() {
  const { t } = useTranslation();
  const lastBackup = useLastBackup();

  return (
    <ListSection title={t('backup.section')}>
      {lastBackup && (
        <RowContent
          icon="shield-checkmark-outline"
          color="success"
          title={t('backup.lastBackup')}
          subtitle={t('backup.lastBackupDate', {
            context: lastBackup.method,
            date: lastBackup.timestamp,
          })}
        />
      )}
      {lastBackup === null && (
        <RowContent
          icon="shield-outline"
          color="warning"
          title={t('backup.noBackup')}
          subtitle={t('backup.noBackupHint')}
        />
      )}
      <ListRow
        icon="share-outline"
        title={t('export.title')}
        subtitle={t('backup.exportHint')}
        href="/export"
      />
      <ListRow
        icon="archive-outline"
        title={t('restore.title')}
        subtitle={t('backup.restoreHint')}
        href="/restore"
      />
      <RecoveryCodeRow />
    </ListSection>
  );
}
