import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBackupReminder, useDismissBackupReminder } from '../../hooks/backup/useBackupStatus.js';
import { useEnableSync } from '../../hooks/sync/useSync.js';
import { SPACING } from '../../utils/theme.js';
import Card from '../common/cards/Card.js';
import Button from '../common/controls/Button.js';
import IconButton from '../common/controls/IconButton.js';
import RowContent from '../common/lists/RowContent.js';

export default function BackupReminder() {
  const { t } = useTranslation();
  const reminder = useBackupReminder();
  const dismissMutation = useDismissBackupReminder();
  const enableSync = useEnableSync();
  if (!reminder) return null;

  return (
    <Card>
      <RowContent
        title={t('backup.reminderTitle')}
        subtitle={t(reminder.hasMore ? 'backup.reminderMessageMore' : 'backup.reminderMessage', {
          count: reminder.memoryCount,
        })}
      >
        <IconButton
          icon="close"
          variant="plain"
          label={t('backup.dismissReminder')}
          style={styles.closeButton}
          onPress={dismissMutation.mutate}
        />
      </RowContent>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          isCompact
          label={t('backup.enableSync')}
          style={styles.action}
          onPress={enableSync}
        />
        <Button
          variant="secondary"
          isCompact
          label={t('export.submit')}
          style={styles.action}
          onPress={() => router.navigate('/export')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  closeButton: { marginRight: -SPACING.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  action: { flexGrow: 1 },
});
